"""Reads a CSV file as a spreadsheet saves it: any common separator, title rows, empty rows."""

import csv
import io
import re
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import NamedTuple, TypedDict

from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.fetch import SourceFile

SEPARATORS = ",;\t|"
MAX_HEADER_LINE = 20
MAX_QUOTED_LENGTH = 40


class RowProblem(TypedDict):
    line: int
    message: str


class TableRow(NamedTuple):
    line: int
    cells: dict[str, str]
    """The non-empty cells of recognized columns, by field name."""


@dataclass
class OperatorTable:
    headings: dict[str, str]
    """The file's own column headings, by field name."""
    rows: list[TableRow] = field(default_factory=list)
    problems: list[RowProblem] = field(default_factory=list)

    def report_problem(self, line: int, message: str) -> None:
        self.problems.append({"line": line, "message": message})

    def report_invalid_cell(self, row: TableRow, field_name: str, error: ValueError) -> None:
        text = row.cells[field_name][:MAX_QUOTED_LENGTH]
        self.report_problem(row.line, f'Skipped {self.headings[field_name]} "{text}": it {error}.')


def read_operator_table(
    file: SourceFile,
    get_field_name: Callable[[str], str | None],
    key_field: str,
    expected_columns: str,
) -> OperatorTable:
    """Read the columns that `get_field_name` recognizes by their lower-case alphanumerics."""
    # Every recognized column is ASCII, so undecodable bytes in other columns are harmless.
    text = file.content.decode("utf-8-sig", errors="replace").replace("\0", "\ufffd")
    lines = io.StringIO(text, newline=None).readlines()
    for line_index, line in enumerate(lines[:MAX_HEADER_LINE]):
        for separator in SEPARATORS:
            headings = [heading.strip(' "\n') for heading in line.split(separator)]
            if key_field not in (get_field_name(normalize_heading(h)) for h in headings):
                continue
            records = read_records(file.name, lines, line_index, separator)
            field_names = [get_field_name(normalize_heading(h)) for h in records[0][1]]
            if key_field in field_names and len(set(field_names) - {None}) > 1:
                return create_table(file.name, records, field_names)
    raise SourceError(
        f"{file.name} lacks a required column. Expected a UTF-8 CSV file whose header row has "
        f"{expected_columns}."
    )


def normalize_heading(heading: str) -> str:
    return re.sub("[^a-z0-9]", "", heading.lower())


def read_records(
    file_name: str, lines: list[str], start_index: int, separator: str
) -> list[tuple[int, list[str]]]:
    """Return the line number and trimmed cells of each non-empty record."""
    reader = csv.reader(
        lines[start_index:], delimiter=separator, skipinitialspace=True, strict=True
    )
    records = []
    line = start_index + 1
    try:
        for cells in reader:
            if any(trimmed_cells := [cell.strip() for cell in cells]):
                records.append((line, trimmed_cells))
            line = start_index + reader.line_num + 1
    except csv.Error as error:
        raise SourceError(
            f"{file_name}, line {line}: the file is truncated or has an unmatched quote ({error})."
        ) from error
    return records


def create_table(
    file_name: str, records: list[tuple[int, list[str]]], field_names: list[str | None]
) -> OperatorTable:
    headings = records[0][1]
    table = OperatorTable(headings={})
    for name, heading in zip(field_names, headings, strict=True):
        if name in table.headings:
            raise SourceError(
                f'{file_name} has the columns "{table.headings[name]}" and "{heading}" '
                "for one value. Remove one of them."
            )
        if name:
            table.headings[name] = heading
    for line, cells in records[1:]:
        if any(cells[len(headings) :]):
            table.report_problem(
                line, f"Skipped the row: it has {len(cells)} cells for {len(headings)} columns."
            )
        elif cells != headings:
            named_cells = zip(field_names, cells, strict=False)
            table.rows.append(TableRow(line, {n: cell for n, cell in named_cells if n and cell}))
    return table
