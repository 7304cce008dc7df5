from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.fetch import SourceFile
from studshelf_server.sources.rates import parse_rate_table
from tests.support.source_server import RATES


def parse_rates(text):
    return parse_rate_table(SourceFile("rates.xml", text.encode()))


def test_table_has_the_date_and_includes_the_euro():
    table = parse_rates(RATES)

    assert (table.date, table.units_per_eur) == (date(2027, 1, 4), {"EUR": 1, "USD": 1.1})


@pytest.mark.parametrize(
    "text",
    ["<html/>", RATES.replace("1.1", "0"), RATES.replace("1.1", "nan"), RATES.replace("USD", "X")],
)
def test_document_without_usable_rates_is_refused(text):
    with pytest.raises(SourceError, match=r"rates\.xml"):
        parse_rates(text)


@given(st.integers(0, len(RATES) - 1))
def test_every_truncation_is_refused(length):
    with pytest.raises(SourceError, match="truncated or corrupt"):
        parse_rates(RATES[:length])
