import gzip

import pytest
from hypothesis import given
from hypothesis import strategies as st

from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.fetch import SourceFile
from studshelf_server.sources.rebrickable import parse_rebrickable_files
from studshelf_server.sources.rebrickable_tables import SetRow, parse_table
from tests.support.source_server import TABLES

COMPRESSED_SETS = gzip.compress(TABLES["sets"].encode(), mtime=0)


def parse_tables(**rows_by_table):
    """Parse the default tables, with the rows of the named ones replaced."""
    texts = TABLES | {
        table: TABLES[table].splitlines(keepends=True)[0] + rows
        for table, rows in rows_by_table.items()
    }
    return parse_rebrickable_files(
        {table: SourceFile(f"{table}.csv", text.encode()) for table, text in texts.items()}
    )


def test_lowest_inventory_version_is_used_even_without_version_1():
    catalog = parse_tables(
        inventories="1,10,10281-1\n2,2,10281-1\n3,3,10281-1",
        inventory_minifigs="1,fig-1,1\n2,fig-2,1\n3,fig-1,1",
    )

    assert catalog.minifig_quantities["10281-1"] == {"fig-2": 1}


def test_figures_of_subsets_are_multiplied_and_added():
    catalog = parse_tables(inventory_minifigs="1,fig-1,1\n2,fig-1,2", inventory_sets="1,42115-1,3")

    assert catalog.minifig_quantities["10281-1"] == {"fig-1": 7}


def test_cyclic_subsets_count_each_set_once():
    catalog = parse_tables(inventory_sets="1,42115-1,1\n2,10281-1,1")

    assert catalog.minifig_quantities["42115-1"] == {"fig-1": 1}


def test_subset_with_quantity_0_adds_no_figure():
    assert list(parse_tables(inventory_sets="1,42115-1,0").minifig_quantities["10281-1"]) == []


def test_theme_cycle_is_refused():
    with pytest.raises(SourceError, match="parent_id cycle"):
        parse_tables(themes="1,Botanicals,2\n2,Technic,1")


def test_unknown_figure_is_omitted_from_a_set():
    assert parse_tables(inventory_minifigs="2,fig-9,1").minifig_quantities["42115-1"] == {}


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ("", "sets.csv has no rows"),
        ("1-1,Name,2020", "sets.csv, line 2: expected 6 cells, found 3"),
        ("1-1,Name,soon,1,5,", "sets.csv, line 2: invalid value 'soon'"),
        ("1-1,Name,2020,7,5,", "themes.csv lacks the referenced theme 7"),
        ("1-1,,2020,1,5,", "sets.csv, line 2: invalid value ''"),
        ("a1-1,Name,2020,1,5,\nA1-1,Name,2020,1,5,", "2 rows for a1-1 that differ in case"),
    ],
)
def test_irregular_table_is_refused(rows, expected_message):
    with pytest.raises(SourceError, match=expected_message):
        parse_tables(sets=rows)


@given(st.integers(0, len(COMPRESSED_SETS) - 1))
def test_every_truncation_of_a_compressed_table_is_refused(byte_count):
    with pytest.raises(SourceError):
        parse_table(SourceFile("sets.csv.gz", COMPRESSED_SETS[:byte_count]), SetRow)
