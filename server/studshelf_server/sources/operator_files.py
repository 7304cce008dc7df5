"""Parses set_details.csv and minifig_codes.csv. A bad value is reported and the rest is kept."""

import re
from collections.abc import Container
from dataclasses import dataclass
from typing import Generic, TypeVar

from studshelf_server.sources import set_fields
from studshelf_server.sources.fetch import SourceFile
from studshelf_server.sources.operator_table import (
    OperatorTable,
    RowProblem,
    TableRow,
    read_operator_table,
)
from studshelf_server.sources.set_fields import SetFields, normalize_field
from studshelf_server.sources.values import create_set_key, is_month_first_column, parse_digits

SET_NUM = "set_num"
VARIANT = "variant"
CODE = "code"
SET_NUM_HEADINGS = {"number": SET_NUM, "setnum": SET_NUM, "setnumber": SET_NUM}
MINIFIG_CODE_HEADINGS = {**SET_NUM_HEADINGS, "code": CODE}
SET_DETAIL_HEADINGS = {
    **SET_NUM_HEADINGS,
    "variant": VARIANT,
    "ean": set_fields.EAN,
    "upc": set_fields.UPC,
    "valuenewusd": set_fields.RESALE_NEW,
    "valueusedusd": set_fields.RESALE_USED,
    "exitdate": set_fields.RETIRE_DATE,
    # Older Brickset exports name prices by country.
    "usprice": f"{set_fields.PRICE_PREFIX}USD",
    "ukprice": f"{set_fields.PRICE_PREFIX}GBP",
    "caprice": f"{set_fields.PRICE_PREFIX}CAD",
    "euprice": f"{set_fields.PRICE_PREFIX}EUR",
}
SET_KEY_PATTERN = re.compile(r"\w[\w.-]{0,39}")
MAX_CODE_LENGTH = 20

Value = TypeVar("Value")


@dataclass(frozen=True)
class ParsedFile(Generic[Value]):
    entries: dict[str, Value]
    problems: list[RowProblem]


def parse_set_details(file: SourceFile, catalog_keys: Container[str]) -> ParsedFile[SetFields]:
    """Return the valid values by set key."""
    table = read_operator_table(
        file, get_detail_field_name, SET_NUM, "Number and one of EAN, UPC, RRP (USD) or Exit date"
    )
    is_month_first = is_month_first_column(
        {row.cells.get(set_fields.RETIRE_DATE, "") for row in table.rows}
    )
    entries: dict[str, SetFields] = {}
    for row in table.rows:
        if (set_key := read_set_key(table, row, catalog_keys)) is None:
            continue
        for field, text in row.cells.items():
            if field in (SET_NUM, VARIANT):
                continue
            try:
                value = normalize_field(field, text, is_month_first)
                entries.setdefault(set_key, {})[field] = value
            except ValueError as error:
                table.report_invalid_cell(row, field, error)
    return ParsedFile(entries, table.problems)


def parse_minifig_codes(file: SourceFile, catalog_keys: Container[str]) -> ParsedFile[str]:
    """Return set keys by box code."""
    table = read_operator_table(file, MINIFIG_CODE_HEADINGS.get, SET_NUM, "code and set_num")
    entries = {}
    for row in table.rows:
        if CODE not in row.cells:
            table.report_problem(row.line, "Skipped the row: it has no code.")
        elif (set_key := read_set_key(table, row, catalog_keys)) is not None:
            try:
                entries[parse_box_code(row.cells[CODE])] = set_key
            except ValueError as error:
                table.report_invalid_cell(row, CODE, error)
    return ParsedFile(entries, table.problems)


def get_detail_field_name(heading: str) -> str | None:
    if re.fullmatch("rrp[a-z]{3}", heading):
        return set_fields.PRICE_PREFIX + heading[-3:].upper()
    return SET_DETAIL_HEADINGS.get(heading)


def parse_box_code(text: str) -> str:
    """Return the first field of a Data Matrix code, which identifies the figure."""
    code = parse_digits(re.sub(r"(?<=[0-9]{7})\s.*", "", text))
    if len(code) > MAX_CODE_LENGTH:
        raise ValueError(f"exceeds {MAX_CODE_LENGTH} digits")
    return code


def read_set_key(table: OperatorTable, row: TableRow, catalog_keys: Container[str]) -> str | None:
    if SET_NUM not in row.cells:
        table.report_problem(row.line, "Skipped the row: it has no set number.")
        return None
    set_num = row.cells[SET_NUM]
    if VARIANT in row.cells and "-" not in set_num:
        set_num += f"-{row.cells[VARIANT]}"
    set_key = create_set_key(set_num)
    if set_key in catalog_keys:
        return set_key
    if not SET_KEY_PATTERN.fullmatch(set_key):
        table.report_invalid_cell(row, SET_NUM, ValueError("is not a set number"))
        return None
    # Price lists often name a set before Rebrickable does, so the values are kept.
    table.report_problem(row.line, f"{set_num} is not in the catalog. The row applies once it is.")
    return set_key
