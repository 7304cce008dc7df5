import re

import pytest

from tests.support.helpers import download_set, submit_form

SET_PATH = "/admin/sets/10281-1"


@pytest.fixture(autouse=True)
def build_first_catalog(run_build):
    run_build()


def search_sets(client, query):
    page = client.get("/admin/sets", query_string={"q": query}).text
    return re.findall(r'href="/admin/sets/([^"]+)"', page)


@pytest.mark.parametrize(
    ("query", "expected_set_nums"),
    [
        ("#10281", ["10281-1"]),
        ("5702016914719", ["10281-1"]),
        ("sian LAMBO", ["42115-1"]),
        ("%", []),
        ("' OR 9=9 --", []),
    ],
)
def test_search_matches_number_barcode_or_name(admin_client, query, expected_set_nums):
    assert search_sets(admin_client, query) == expected_set_nums


def test_empty_search_lists_the_corrected_sets(admin_client):
    submit_form(admin_client, SET_PATH, price_USD="1")

    assert search_sets(admin_client, "") == ["10281-1"]


def test_corrections_survive_a_changed_import(admin_client, sources, run_build):
    submit_form(
        admin_client, SET_PATH, ean="36000291452", price_USD="39,99", retire_date="2028-07-31"
    )
    sources.files["set_details.csv"] = b"Number,RRP (USD),Exit date\n10281,59.99,31/12/2029"

    run_build()

    record = download_set(admin_client, "10281-1")
    assert record["barcodes"] == ["0036000291452"]
    assert (record["retailPrices"]["USD"], record["retireDate"]) == (39.99, "2028-07-31")


def test_unedited_field_keeps_following_the_imports(admin_client, sources, run_build):
    submit_form(admin_client, SET_PATH, price_USD="39.99", price_EUR="44.99")
    sources.files["set_details.csv"] = b"Number,RRP (EUR)\n10281,54.99"

    run_build()

    assert download_set(admin_client, "10281-1")["retailPrices"] == {"USD": 39.99, "EUR": 54.99}


def test_emptied_field_removes_the_value(admin_client, run_build):
    submit_form(admin_client, SET_PATH, retire_date="", ean="")

    run_build()

    record = download_set(admin_client, "10281-1")
    assert (record["retireDate"], record["barcodes"]) == (None, [])


def test_retyping_the_imported_value_ends_the_correction(admin_client):
    submit_form(admin_client, SET_PATH, price_USD="1")

    submit_form(admin_client, SET_PATH, price_USD="49.99")

    assert search_sets(admin_client, "") == []


def test_removed_corrections_restore_the_imported_values(admin_client, run_build):
    submit_form(admin_client, SET_PATH, price_USD="1")

    submit_form(admin_client, f"{SET_PATH}/reset")
    run_build()

    assert download_set(admin_client, "10281-1")["retailPrices"]["USD"] == 49.99


def test_invalid_field_saves_nothing_and_keeps_the_typed_text(admin_client):
    response = submit_form(admin_client, SET_PATH, ean="5702016914710", price_USD="12,5")

    assert "invalid check digit" in response.text
    assert 'value="12,5"' in response.text
    assert search_sets(admin_client, "") == []


def test_unknown_set_is_404(admin_client):
    assert admin_client.get("/admin/sets/1-9").status_code == 404
