import pytest
from sqlalchemy import select

from studshelf_server.catalog.models import OperatorImport
from tests.support.helpers import SAMPLE_DIRECTORY, download_bundle, download_set


@pytest.fixture(autouse=True)
def build_sample(settings, run_build):
    settings.catalog_source_directory = SAMPLE_DIRECTORY
    run_build()


def test_source_directory_replaces_every_download(sources):
    assert sources.request_counts == {}


def test_operator_files_import_without_problems(database_connection):
    assert database_connection.scalars(select(OperatorImport.problem_count)).all() == [0, 0]


def test_complete_series_has_the_figures_of_its_subsets(client):
    assert len(download_set(client, "71045-13")["minifigs"]) == 12


def test_documented_codes_resolve_to_their_figures(client):
    expected_counts = {"2000000710457": 12, "2000000990019": 2, "9000001": 1}

    codes = [code for figure in download_bundle(client)["minifigs"] for code in figure["barcodes"]]

    assert {code: codes.count(code) for code in expected_counts} == expected_counts
