import io

import pytest

from studshelf_server.admin import security, uploads
from tests.support.helpers import download_bundle, download_set, submit_form


@pytest.fixture(autouse=True)
def build_first_catalog(run_build):
    run_build()


def upload_file(client, text, kind="set_details", file_name="prices.csv"):
    return submit_form(client, f"/admin/files/{kind}", file=(io.BytesIO(text.encode()), file_name))


def test_partial_file_updates_only_the_values_that_it_has(admin_client, run_build):
    upload_file(admin_client, "Number,EAN,RRP (USD)\n10281,,39.99")

    run_build()

    record = download_set(admin_client, "10281-1")
    assert record["retailPrices"] == {"USD": 39.99, "EUR": 44.99}
    assert (record["barcodes"], record["retireDate"]) == (["5702016914719"], "2027-12-31")


def test_partial_file_keeps_the_sets_that_it_lacks(admin_client, run_build):
    expected_record = download_set(admin_client, "10281-1")
    upload_file(admin_client, "Number,RRP (USD)\n42115,449.99")

    run_build()

    assert download_set(admin_client, "10281-1") == expected_record


def test_uploaded_box_code_reaches_its_figure(admin_client, run_build):
    upload_file(admin_client, "code,set_num\n9000001,42115-1", kind="minifig_codes")

    run_build()

    assert download_bundle(admin_client)["minifigs"][0]["barcodes"] == ["9000001"]


def test_upload_is_flagged_until_a_build_publishes_it(admin_client, run_build):
    upload_file(admin_client, "Number,RRP (USD)\n42115,449.99")
    assert "aren't published yet" in admin_client.get("/admin/").text

    run_build()

    assert "aren't published yet" not in admin_client.get("/admin/").text


def test_report_lists_a_skipped_value_as_text(admin_client):
    page = upload_file(admin_client, "Number,EAN\n\n10281,<script>").text

    assert "Line 3" in page
    assert "Skipped EAN &#34;&lt;script&gt;&#34;" in page


def test_file_name_is_sanitized(admin_client):
    upload_file(admin_client, "Number,EAN", file_name="../../my prices.csv")

    assert "<h3>my_prices.csv</h3>" in admin_client.get("/admin/files").text


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [("prices.xlsx", "prices.xlsx lacks a required column"), ("", "Choose a CSV file")],
)
def test_unusable_upload_is_refused(admin_client, file_name, expected_message):
    response = upload_file(admin_client, "PK\3\4\0", file_name=file_name)

    assert response.status_code == 400
    assert expected_message in response.text


@pytest.mark.parametrize("byte_count", [101, 100_000])
def test_oversized_upload_names_the_limit(admin_client, monkeypatch, byte_count):
    monkeypatch.setattr(security, "MAX_UPLOAD_BYTES", 100)
    monkeypatch.setattr(uploads, "MAX_UPLOAD_BYTES", 100)

    response = upload_file(admin_client, "x" * byte_count)

    assert response.status_code == 413
    assert "limit of 50 MB" in response.text
