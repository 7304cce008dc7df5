from contextlib import suppress
from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from studshelf_server.sources.set_fields import EAN, RESALE_NEW, RETIRE_DATE, normalize_field
from studshelf_server.sources.values import create_set_key, parse_amount, parse_barcode, parse_date

AMOUNTS = st.integers(0, 999_999_999).map(lambda cents: Decimal(cents) / 100)
DATES = st.dates(date(1950, 1, 1), date(2100, 12, 31))


@pytest.mark.parametrize("text", ["EG00029-1", " eg00029 ", "#EG00029"])
def test_set_key_ignores_case_decoration_and_the_default_suffix(text):
    assert create_set_key(text) == "eg00029-1"


@pytest.mark.parametrize(
    "text",
    [
        "036000291452",
        "36000291452",
        "0036000291452",
        "0 36000 29145 2",
        "36000291452.0",
        "36,000,291,452",
    ],
)
def test_barcode_is_padded_to_13_digits(text):
    assert parse_barcode(text) == "0036000291452"


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("5702016914710", "check digit"),
        ("5.70202E+12", "scientific notation"),
        ("0", "12 or 13 digits"),
        ("57020169147190", "12 or 13 digits"),
        ("unknown", "only digits"),
    ],
)
def test_invalid_barcode_names_the_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_barcode(text)


@given(st.integers(10**10, 10**12 - 1))
def test_exactly_one_check_digit_is_valid(prefix):
    valid_barcodes = []
    for digit in range(10):
        with suppress(ValueError):
            valid_barcodes.append(parse_barcode(f"{prefix}{digit}"))

    assert len(valid_barcodes) == 1


def test_one_cell_can_hold_several_barcodes():
    assert normalize_field(EAN, "5702016914719;36000291452") == "5702016914719, 0036000291452"


@pytest.mark.parametrize(
    "text", ["1299.9", "1299,90", "1,299.90", "1.299,90", "1 299,90 €", "EUR 1299.9000", "1'299.90"]
)
def test_amount_spellings_are_equal(text):
    assert parse_amount(text, "EUR") == Decimal("1299.90")


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("1.299", "ambiguous"),
        ("1,299", "ambiguous"),
        ("-5", "not an amount"),
        ("$5", "not an amount in EUR"),
        ("€", "not an amount"),
        ("NaN", "not an amount"),
        ("10000000", "exceeds the limit"),
    ],
)
def test_invalid_amount_names_the_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_amount(text, "EUR")


@given(AMOUNTS, st.sampled_from([",.", ".,", " ,"]))
def test_formatted_amount_round_trips(amount, separators):
    text = f"{amount:,.2f}".translate(str.maketrans(",.", separators))

    assert parse_amount(text, "USD") == amount


@given(DATES, st.sampled_from(["%d/%m/%Y", "%d.%m.%Y", "%Y-%m-%dT00:00", "%d %B %Y", "%b %d, %Y"]))
def test_formatted_date_round_trips(expected_date, date_format):
    assert parse_date(expected_date.strftime(date_format)) == expected_date


@pytest.mark.parametrize("text", ["31/02/2027", "2027", "46387", "01/01/0001"])
def test_invalid_date_names_the_expected_form(text):
    with pytest.raises(ValueError, match="day/month/year"):
        parse_date(text)


@given(st.sampled_from([EAN, RESALE_NEW, RETIRE_DATE]), st.text("0123456789.,/- $E", min_size=1))
def test_accepted_text_normalizes_to_a_fixed_point(field, text):
    try:
        canonical_text = normalize_field(field, text)
    except ValueError:
        return

    assert normalize_field(field, canonical_text) == canonical_text
