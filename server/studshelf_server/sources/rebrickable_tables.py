"""Parses one Rebrickable CSV dump. Dumps are machine-written, so any irregularity is an error."""

import csv
import gzip
import io
import zlib
from typing import Annotated, NamedTuple, TypeVar

from pydantic import BeforeValidator, Field, TypeAdapter, ValidationError

from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.fetch import SourceFile

NonEmptyText = Annotated[str, Field(min_length=1)]
Count = Annotated[int, Field(ge=0, lt=2**31)]
EMPTY_AS_NONE = BeforeValidator(lambda cell: cell or None)


class ThemeRow(NamedTuple):
    id: Count
    name: str
    parent_id: Annotated[Count | None, EMPTY_AS_NONE]


class SetRow(NamedTuple):
    set_num: NonEmptyText
    name: NonEmptyText
    year: Count
    theme_id: Count
    num_parts: Count
    img_url: str


class MinifigRow(NamedTuple):
    fig_num: NonEmptyText
    name: str
    img_url: str


class InventoryRow(NamedTuple):
    id: Count
    version: Count
    set_num: NonEmptyText


class InventoryMinifigRow(NamedTuple):
    inventory_id: Count
    fig_num: NonEmptyText
    quantity: Count


class InventorySetRow(NamedTuple):
    inventory_id: Count
    set_num: NonEmptyText
    quantity: Count


Row = TypeVar("Row", bound=NamedTuple)


def parse_table(file: SourceFile, row_type: type[Row]) -> list[Row]:
    reader = csv.reader(io.StringIO(decode_table(file), newline=""), strict=True)
    adapter = TypeAdapter(row_type)
    rows = []
    try:
        header = next(reader, [])
        if missing_columns := [name for name in row_type._fields if name not in header]:
            raise SourceError(f"{file.name} lacks the column {', '.join(missing_columns)}.")
        indexes = [header.index(name) for name in row_type._fields]
        for cells in filter(None, reader):
            if len(cells) != len(header):
                raise csv.Error(f"expected {len(header)} cells, found {len(cells)}")
            rows.append(adapter.validate_python([cells[index] for index in indexes]))
    except csv.Error as error:
        raise SourceError(f"{file.name}, line {reader.line_num}: {error}.") from error
    except ValidationError as error:
        detail = error.errors()[0]
        raise SourceError(
            f"{file.name}, line {reader.line_num}: invalid value {detail['input']!r} "
            f"({detail['msg']})."
        ) from error
    if not rows:
        raise SourceError(f"{file.name} has no rows.")
    return rows


def decode_table(file: SourceFile) -> str:
    try:
        content = gzip.decompress(file.content) if file.name.endswith(".gz") else file.content
        return content.decode("utf-8-sig")
    except (EOFError, gzip.BadGzipFile, zlib.error, UnicodeDecodeError) as error:
        raise SourceError(f"{file.name} is truncated or corrupt: {error}.") from error
