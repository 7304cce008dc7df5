from datetime import UTC, datetime

import pytest
from sqlalchemy import insert, select

from studshelf_server.bundles import archive
from studshelf_server.catalog.lock import acquire_publication_lock
from studshelf_server.catalog.models import Build, BuildStatus, ImportedSet
from tests.support.helpers import (
    create_unreachable_database_url,
    download_bundle,
    find_unused_port,
    get_manifest,
)
from tests.support.source_server import TABLES


def remove_file(sources):
    del sources.files["minifigs.csv.gz"]


def truncate_file(sources):
    sources.files["sets.csv.gz"] = sources.files["sets.csv.gz"][:-20]


def remove_column(sources):
    sources.set_table("sets", TABLES["sets"].replace("num_parts", "pieces"))


def remove_operator_column(sources):
    sources.files["set_details.csv"] = b"Name,EAN\nBonsai,5702016914719"


def remove_sets(sources):
    sources.set_set_count(97)


FAILURES = [
    (remove_file, "Download of minifigs.csv.gz from 127.0.0.1 failed: HTTP status 404"),
    (truncate_file, "sets.csv.gz is truncated"),
    (remove_column, "sets.csv.gz lacks the column num_parts"),
    (remove_operator_column, "set_details.csv lacks a required column"),
    (remove_sets, "The set count fell from 100 to 97"),
]


@pytest.mark.parametrize(("inject_fault", "expected_message"), FAILURES)
def test_failure_keeps_the_bundle_and_alerts_the_operator(
    received_emails, sources, run_build, run_cli, client, inject_fault, expected_message
):
    sources.set_set_count(100)
    run_build()
    expected_manifest = get_manifest(client)
    inject_fault(sources)

    result = run_cli("catalog", "build")

    assert result.exit_code == 1
    assert result.stderr.startswith(f"Error: {expected_message}")
    assert len(result.stderr.splitlines()) == 1
    assert get_manifest(client) == expected_manifest
    assert len(download_bundle(client)["sets"]) == 100
    [alert] = received_emails
    assert alert["Subject"] == "[Studshelf] The catalog build failed"
    assert set(alert["To"].split(", ")) == {"first@example.com", "second@example.com"}
    assert expected_message in alert.get_body().get_content()


def test_late_failure_rolls_back_the_whole_import(sources, run_build, run_cli, database_connection):
    run_build()
    sources.set_set_count(5)
    remove_operator_column(sources)

    run_cli("catalog", "build")

    assert len(database_connection.execute(select(ImportedSet.set_num)).all()) == 2


def test_manifest_stays_when_the_bundle_cannot_be_written(
    sources, run_build, run_cli, client, monkeypatch
):
    def raise_disk_full(path, content):
        raise OSError("No space left on device")

    run_build()
    expected_manifest = get_manifest(client)
    sources.set_set_count(5)
    monkeypatch.setattr(archive, "write_atomically", raise_disk_full)

    assert run_cli("catalog", "build").exit_code == 1
    assert get_manifest(client) == expected_manifest


@pytest.mark.parametrize(("set_count", "options"), [(98, []), (50, ["--allow-set-count-drop"])])
def test_small_or_allowed_drop_is_published(sources, run_build, client, set_count, options):
    sources.set_set_count(100)
    run_build()
    sources.set_set_count(set_count)

    run_build(*options)

    assert len(download_bundle(client)["sets"]) == set_count


def test_corrupt_download_is_not_reused(settings, sources, run_cli):
    settings.rebrickable_cache_hours = 24
    truncate_file(sources)
    run_cli("catalog", "build")
    sources.set_table("sets", TABLES["sets"])

    assert run_cli("catalog", "build").exit_code == 0


def test_unreachable_database_alerts_the_operator(received_emails, make_app):
    app = make_app(database_url=create_unreachable_database_url())

    app.test_cli_runner().invoke(args=["catalog", "build"])

    assert "Database error" in received_emails[0].get_body().get_content()


def test_unreachable_mail_server_does_not_hide_the_failure(sources, make_app):
    app = make_app(mail_server="127.0.0.1", mail_port=find_unused_port(), alert_recipients="a@b.c")
    truncate_file(sources)

    result = app.test_cli_runner().invoke(args=["catalog", "build"])

    assert "Error: sets.csv.gz is truncated" in result.stderr


def test_only_one_build_runs_at_a_time(app, run_cli, sources):
    with app.app_context(), acquire_publication_lock():
        result = run_cli("catalog", "build")

    assert (result.exit_code, sources.request_counts) == (1, {})
    assert "A catalog build is running" in result.stderr


def test_next_build_marks_an_interrupted_one_as_failed(run_build, database_connection):
    database_connection.execute(
        insert(Build).values(started_by="x", status="RUNNING", started_at=datetime.now(UTC))
    )

    run_build()

    statuses = database_connection.scalars(select(Build.status).order_by(Build.id)).all()
    assert statuses == [BuildStatus.FAILED, BuildStatus.PUBLISHED]
