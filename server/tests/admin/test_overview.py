import base64
import json

import pytest

from studshelf_server.catalog.history import start_build
from studshelf_server.catalog.lock import acquire_publication_lock
from tests.support.helpers import (
    OPERATOR_EMAIL,
    create_unreachable_redis_url,
    get_manifest,
    log_in,
    submit_form,
)


@pytest.fixture
def old_sha256(run_build, client, sources):
    """Publish two bundles and return the digest of the first."""
    run_build()
    sha256 = get_manifest(client)["sha256"]
    sources.set_set_count(4)
    run_build()
    return sha256


def restore_version(admin_client, sha256):
    return submit_form(admin_client, f"/admin/bundles/{sha256}/restore")


def test_overview_has_an_empty_state(admin_client):
    assert "No catalog yet" in admin_client.get("/admin/").text


def test_overview_shows_the_version_and_coverage(old_sha256, admin_client):
    page = admin_client.get("/admin/").text

    assert get_manifest(admin_client)["version"] in page
    assert page.count("1 of 4 sets") == 3


def test_history_shows_the_error_of_a_failed_build(run_cli, sources, admin_client):
    del sources.files["sets.csv.gz"]
    run_cli("catalog", "build")

    assert "Download of sets.csv.gz" in admin_client.get("/admin/").text


def test_build_is_running_while_its_process_holds_the_lock(app, admin_client):
    with app.app_context(), acquire_publication_lock():
        start_build("test")

        assert "A build is running" in admin_client.get("/admin/").text


def test_build_of_a_killed_process_is_shown_as_failed(app, admin_client):
    with app.app_context():
        start_build("test")

    page = admin_client.get("/admin/").text

    assert "The process ended before the build finished" in page
    assert "A build is running" not in page


def test_set_count_failure_offers_to_allow_the_drop(old_sha256, run_cli, sources, admin_client):
    sources.set_set_count(2)
    run_cli("catalog", "build")

    assert "allow_set_count_drop" in admin_client.get("/admin/").text


def test_download_failure_does_not_offer_to_allow_a_drop(run_cli, sources, admin_client):
    del sources.files["sets.csv.gz"]
    run_cli("catalog", "build")

    assert "allow_set_count_drop" not in admin_client.get("/admin/").text


def test_build_now_queues_a_task_with_its_options(admin_client, settings, redis):
    response = submit_form(admin_client, "/admin/builds", allow_set_count_drop="on")

    message = json.loads(redis.lpop(f"{settings.celery_queue}:{settings.celery_queue}"))
    assert json.loads(base64.b64decode(message["body"]))[0] == [OPERATOR_EMAIL, True]
    assert "The build is queued" in response.text


def test_build_now_explains_that_redis_is_down(make_app, operator):
    client = make_app(redis_url=create_unreachable_redis_url()).test_client()
    log_in(client)

    assert "The build was not queued" in submit_form(client, "/admin/builds").text


def test_rollback_switches_the_manifest(old_sha256, admin_client):
    restore_version(admin_client, old_sha256)

    assert get_manifest(admin_client)["sha256"] == old_sha256


def test_rollback_persists_while_the_data_is_unchanged(old_sha256, admin_client, run_build):
    restore_version(admin_client, old_sha256)

    run_build()

    assert get_manifest(admin_client)["sha256"] == old_sha256


def test_changed_data_ends_a_rollback(old_sha256, admin_client, run_build, sources):
    restore_version(admin_client, old_sha256)
    sources.set_set_count(5)

    run_build()

    assert get_manifest(admin_client)["sha256"] != old_sha256


def test_rollback_to_a_missing_bundle_changes_nothing(old_sha256, admin_client):
    expected_manifest = get_manifest(admin_client)

    assert "no longer exists" in restore_version(admin_client, "0" * 64).text
    assert get_manifest(admin_client) == expected_manifest


def test_rollback_is_refused_during_a_build(app, old_sha256, admin_client):
    with app.app_context(), acquire_publication_lock():
        response = restore_version(admin_client, old_sha256)

    assert "A catalog build is running" in response.text
    assert get_manifest(admin_client)["sha256"] != old_sha256
