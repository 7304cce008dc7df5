import hashlib
import json
from datetime import UTC, datetime
from unittest.mock import ANY

from sqlalchemy import update

from studshelf_server.catalog.models import SetRevision
from tests.support.helpers import (
    create_unreachable_redis_url,
    download_bundle,
    download_set,
    get_manifest,
)
from tests.support.source_server import TABLES


def test_set_record_has_the_wire_format(run_build, client):
    run_build()

    assert download_set(client, "10281-1") == {
        "setNum": "10281-1",
        "name": "Bonsai Tree",
        "year": 2021,
        "themeId": 1,
        "numParts": 878,
        "imageUrl": None,
        "barcodes": ["5702016914719"],
        "retailPrices": {"EUR": 44.99, "USD": 49.99},
        "retireDate": "2027-12-31",
        "minifigs": [],
        "resaleEstimateUsd": 70,
        "updatedAt": ANY,
    }


def test_bundle_has_themes_minifigs_and_rates(run_build, client):
    run_build()

    bundle = download_bundle(client)
    assert bundle["themes"][0] == {"id": 1, "name": "Botanicals", "parentId": None}
    assert bundle["minifigs"][0] == {
        "figNum": "fig-1",
        "name": "Driver",
        "imageUrl": None,
        "barcodes": [],
    }
    assert bundle["rateTable"] == {"date": "2027-01-04", "unitsPerEur": {"EUR": 1, "USD": 1.1}}


def test_catalog_builds_without_operator_files(settings, run_build, client):
    settings.set_details_url = None

    run_build()

    assert download_set(client, "10281-1")["retailPrices"] == {}


def test_catalog_builds_while_redis_is_down(make_app):
    app = make_app(redis_url=create_unreachable_redis_url())

    app.test_cli_runner().invoke(args=["catalog", "build"])

    assert len(download_bundle(app.test_client())["sets"]) == 2


def test_file_option_replaces_the_configured_source(run_build, client, tmp_path):
    path = tmp_path / "details.csv"
    path.write_text("Number,Value used (USD)\n10281,30")

    run_build("--set-details", path)

    record = download_set(client, "10281-1")
    assert (record["resaleUsedEstimateUsd"], record["barcodes"]) == (30, [])


def test_reordered_rows_publish_no_new_version(run_build, client, sources):
    run_build()
    expected_manifest = get_manifest(client)
    header, *rows = TABLES["sets"].splitlines()
    sources.set_table("sets", "\n".join([header, *reversed(rows)]))

    result = run_build()

    assert "unchanged" in result.output
    assert get_manifest(client) == expected_manifest


def test_only_a_changed_set_gets_a_new_updated_at(run_build, client, sources, database_connection):
    run_build()
    old_time = datetime(2020, 5, 1, tzinfo=UTC)
    database_connection.execute(update(SetRevision).values(updated_at=old_time))
    sources.set_table("sets", TABLES["sets"].replace("878", "879"))

    run_build()

    assert download_set(client, "42115-1")["updatedAt"] == "2020-05-01T00:00:00Z"
    assert download_set(client, "10281-1")["updatedAt"] > "2020-05-01T00:00:00Z"


def test_details_of_an_unknown_set_apply_once_it_is_imported(run_build, client, sources):
    sources.files["set_details.csv"] = b"Number,RRP (USD)\n0-1,5"
    run_build()
    sources.set_set_count(3)

    run_build()

    assert download_set(client, "0-1")["retailPrices"] == {"USD": 5}


def test_only_recent_bundles_stay_downloadable(settings, run_build, client, sources):
    settings.retained_bundle_count = 2
    urls = []
    for set_count in (3, 4, 5):
        sources.set_set_count(set_count)
        run_build()
        urls.append(get_manifest(client)["url"])

    assert [client.head(url).status_code for url in urls] == [404, 200, 200]


def test_rebrickable_files_are_downloaded_once_a_day(settings, run_build, sources):
    settings.rebrickable_cache_hours = 24

    run_build()
    run_build()

    assert sources.request_counts["sets.csv.gz"] == 1


def test_export_writes_the_manifest_and_its_bundle(run_build, run_cli, client, tmp_path):
    run_build()

    run_cli("catalog", "export", tmp_path / "export")

    manifest = json.loads((tmp_path / "export/manifest.json").read_text())
    content = (tmp_path / "export/catalog.json.gz").read_bytes()
    assert manifest == get_manifest(client)
    assert hashlib.sha256(content).hexdigest() == manifest["sha256"]


def test_export_fails_when_nothing_is_published(run_cli, tmp_path):
    result = run_cli("catalog", "export", tmp_path)

    assert result.exit_code == 1
    assert "No catalog bundle is published" in result.stderr
