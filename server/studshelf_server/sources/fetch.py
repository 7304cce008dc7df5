"""Obtains the source files from CATALOG_SOURCE_DIRECTORY, or else by download."""

import shutil
import time
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from studshelf_server.files import write_atomically
from studshelf_server.settings import Settings
from studshelf_server.sources.download import download_file
from studshelf_server.sources.errors import SourceError

REBRICKABLE_TABLES = (
    "themes",
    "sets",
    "minifigs",
    "inventories",
    "inventory_minifigs",
    "inventory_sets",
)
RATES_FILE_NAME = "eurofxref-daily.xml"


class OperatorFileKind(StrEnum):
    SET_DETAILS = "set_details"
    MINIFIG_CODES = "minifig_codes"


@dataclass(frozen=True)
class SourceFile:
    name: str
    content: bytes


def read_source_file(path: Path) -> SourceFile:
    try:
        return SourceFile(path.name, path.read_bytes())
    except OSError as error:
        raise SourceError(f"Cannot read {path}: {error.strerror}.") from error


def fetch_rebrickable_files(settings: Settings) -> dict[str, SourceFile]:
    """Return the files by table name."""
    if settings.catalog_source_directory is None:
        return {table: download_table(table, settings) for table in REBRICKABLE_TABLES}
    directory = settings.catalog_source_directory / "rebrickable"
    return {table: read_source_file(find_table(directory, table)) for table in REBRICKABLE_TABLES}


def fetch_rates_file(settings: Settings) -> SourceFile:
    if settings.catalog_source_directory is None:
        content = download_file(RATES_FILE_NAME, settings.exchange_rates_url, settings)
        return SourceFile(RATES_FILE_NAME, content)
    return read_source_file(settings.catalog_source_directory / RATES_FILE_NAME)


def fetch_operator_file(kind: OperatorFileKind, settings: Settings) -> SourceFile | None:
    """Return the file, or None when the operator provides none."""
    file_name = f"{kind}.csv"
    if settings.catalog_source_directory is not None:
        path = settings.catalog_source_directory / file_name
        return read_source_file(path) if path.exists() else None
    url = {
        OperatorFileKind.SET_DETAILS: settings.set_details_url,
        OperatorFileKind.MINIFIG_CODES: settings.minifig_codes_url,
    }[kind]
    return SourceFile(file_name, download_file(file_name, url, settings)) if url else None


def find_table(directory: Path, table: str) -> Path:
    plain_path = directory / f"{table}.csv"
    return plain_path if plain_path.exists() else directory / f"{table}.csv.gz"


def download_table(table: str, settings: Settings) -> SourceFile:
    # Rebrickable allows one automated download a day, and an operator may build more often.
    path = get_cache_directory(settings) / f"{table}.csv.gz"
    expiry_time = time.time() - settings.rebrickable_cache_hours * 3600
    if not path.exists() or path.stat().st_mtime <= expiry_time:
        url = f"{settings.rebrickable_base_url.rstrip('/')}/{path.name}"
        write_atomically(path, download_file(path.name, url, settings))
    return read_source_file(path)


def get_cache_directory(settings: Settings) -> Path:
    return settings.data_directory / "downloads"


def clear_download_cache(settings: Settings) -> None:
    shutil.rmtree(get_cache_directory(settings), ignore_errors=True)
