import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.fetch import SourceFile
from studshelf_server.sources.operator_files import parse_minifig_codes, parse_set_details

CATALOG_KEYS = {"10281-1", "6848-2"}
EXPECTED_ENTRIES = {"10281-1": {"price_USD": "49.99", "retire_date": "2027-12-31"}}


def parse_details(text, encoding="utf-8"):
    return parse_set_details(SourceFile("details.csv", text.encode(encoding)), CATALOG_KEYS)


def parse_codes(text):
    return parse_minifig_codes(SourceFile("codes.csv", text.encode()), CATALOG_KEYS)


@pytest.mark.parametrize(
    "text",
    [
        "Number,RRP (USD),Exit date\n10281-1,49.99,31/12/2027\n",
        "\ufeffNumber;RRP (USD);Exit date\r\n10281-1;49,99;31.12.2027\r\n",
        "NUMBER\trrp_usd\tExit Date\r10281\t$49.99\t2027-12-31",
        "Prices, by number\n\nNumber, RRP (USD), Exit date\n,,\n10281-1, 49.99, 12/31/2027\n\n",
        'sep=;\nExit date;"Notes; mine";Number;USPrice\n31 Dec 2027;"a;\nb";10281-1;49.99;\n',
    ],
    ids=["clean", "european", "tabs", "title-and-month-first", "other-columns"],
)
def test_spreadsheet_spellings_give_the_same_entries(text):
    parsed_file = parse_details(text)

    assert (parsed_file.entries, parsed_file.problems) == (EXPECTED_ENTRIES, [])


@given(st.sampled_from(",;\t"), st.permutations(range(4)), st.text('aé€ ,;"\t\r\n\0'))
def test_separator_column_order_and_notes_do_not_affect_entries(separator, order, note):
    rows = [["Number", "RRP (USD)", "Exit date", "Notes"], ["10281", "49,99", "31/12/2027", note]]
    output = io.StringIO()
    writer = csv.writer(output, delimiter=separator, quoting=csv.QUOTE_ALL)
    writer.writerows([row[index] for index in order] for row in rows)

    assert parse_details(output.getvalue()).entries == EXPECTED_ENTRIES


@given(st.binary())
def test_arbitrary_rows_never_crash_the_parser(content):
    try:
        parsed_file = parse_set_details(SourceFile("a.csv", b"Number,EAN\n" + content), set())
    except SourceError:
        return

    assert all(problem["line"] >= 2 for problem in parsed_file.problems)


def test_windows_1252_text_in_an_ignored_column_is_accepted():
    text = "Number,Name,RRP (USD),Exit date\n10281,Bonsaï,49.99,31/12/2027"

    assert parse_details(text, "cp1252").entries == EXPECTED_ENTRIES


def test_variant_column_completes_the_number():
    assert list(parse_details("Number,Variant,RRP (USD)\n6848,2,5").entries) == ["6848-2"]


@pytest.mark.parametrize(
    ("other_date", "expected_date"),
    [("", "2027-02-01"), ("31/12/2027", "2027-02-01"), ("12/31/2027", "2027-01-02")],
)
def test_dates_are_day_first_unless_the_column_shows_otherwise(other_date, expected_date):
    parsed_file = parse_details(f"Number,Exit date\n10281,01/02/2027\n6848-2,{other_date}")

    assert parsed_file.entries["10281-1"] == {"retire_date": expected_date}


def test_invalid_value_is_reported_and_the_rest_of_its_row_is_kept():
    parsed_file = parse_details("Title\nNumber,EAN,RRP (USD)\n\n10281,5702016914710,5")

    assert parsed_file.entries == {"10281-1": {"price_USD": "5.00"}}
    assert parsed_file.problems == [
        {"line": 4, "message": 'Skipped EAN "5702016914710": it has an invalid check digit.'}
    ]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [("10281,49,99", "3 cells for 2 columns"), (",5", "no set number"), ("a b,5", "not a set")],
)
def test_unusable_row_is_skipped_with_its_cause(row, expected_cause):
    parsed_file = parse_details(f"Number,RRP (USD)\n{row}")

    assert parsed_file.entries == {}
    assert expected_cause in parsed_file.problems[0]["message"]


def test_row_of_an_unknown_set_is_kept_and_reported():
    parsed_file = parse_details("Number,RRP (USD)\n99999,5")

    assert parsed_file.entries == {"99999-1": {"price_USD": "5.00"}}
    assert "99999 is not in the catalog" in parsed_file.problems[0]["message"]


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("", "lacks a required column"),
        ("Name,EAN\nBonsai,5702016914719", "lacks a required column"),
        ("Number,Name\n10281,Bonsai", "lacks a required column"),
        ("Number,EAN,ean\n10281,1,2", 'columns "EAN" and "ean"'),
        ('Number,EAN\n10281,"570', "line 2: the file is truncated"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(text, expected_cause):
    with pytest.raises(SourceError, match=expected_cause):
        parse_details(text)


@pytest.mark.parametrize("code", ["9000001", "9000001.0", "9000001 123A4 55500011 000111"])
def test_box_code_is_the_first_field(code):
    assert parse_codes(f"code,set_num\n{code},6848-2").entries == {"9000001": "6848-2"}


@pytest.mark.parametrize("code", ["", "abc", "1" * 21])
def test_invalid_box_code_is_reported(code):
    parsed_file = parse_codes(f"code,set_num\n{code},6848-2")

    assert (parsed_file.entries, len(parsed_file.problems)) == ({}, 1)
