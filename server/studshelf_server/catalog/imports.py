"""Writes parsed sources to the database, in the caller's transaction."""

import hashlib
import json
from datetime import UTC, datetime

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from studshelf_server.bundles.schemas import RateTable
from studshelf_server.catalog.models import (
    ImportedMinifig,
    ImportedRate,
    ImportedSet,
    ImportedTheme,
    MinifigCode,
    OperatorImport,
    SetDetail,
)
from studshelf_server.database import db, replace_rows
from studshelf_server.sources.fetch import OperatorFileKind, SourceFile
from studshelf_server.sources.operator_files import (
    ParsedFile,
    parse_minifig_codes,
    parse_set_details,
)
from studshelf_server.sources.rebrickable import RebrickableCatalog
from studshelf_server.sources.set_fields import SetFields
from studshelf_server.sources.values import create_set_key

MAX_STORED_PROBLEM_COUNT = 5000


def import_rebrickable_catalog(catalog: RebrickableCatalog) -> None:
    replace_rows(ImportedTheme, catalog.themes.values())
    replace_rows(
        ImportedMinifig,
        ((row.fig_num, row.name, row.img_url or None) for row in catalog.minifigs.values()),
    )
    replace_rows(
        ImportedSet,
        (
            (
                row.set_num,
                create_set_key(row.set_num),
                row.name,
                row.year,
                row.theme_id,
                row.num_parts,
                row.img_url or None,
                json.dumps(catalog.minifig_quantities[row.set_num]),
            )
            for row in catalog.sets.values()
        ),
    )


def import_rate_table(table: RateTable) -> None:
    rates = table.units_per_eur.items()
    replace_rows(ImportedRate, ((currency, rate, table.date) for currency, rate in rates))


def import_fetched_file(kind: OperatorFileKind, file: SourceFile) -> None:
    """Import a build's operator file unless it is unchanged, which would undo later uploads."""
    previous_sha256 = db.session.scalar(
        select(OperatorImport.sha256)
        .where(OperatorImport.kind == kind, OperatorImport.uploaded_by.is_(None))
        .order_by(OperatorImport.id.desc())
        .limit(1)
    )
    if previous_sha256 != hashlib.sha256(file.content).hexdigest():
        import_operator_file(kind, file, uploaded_by=None)


def import_operator_file(
    kind: OperatorFileKind, file: SourceFile, uploaded_by: str | None
) -> OperatorImport:
    """Merge the file's values into the stored ones. Absent rows and empty cells change nothing."""
    catalog_keys = set(db.session.scalars(select(ImportedSet.set_key)))
    parsed_file: ParsedFile[SetFields] | ParsedFile[str]
    if kind is OperatorFileKind.SET_DETAILS:
        parsed_file = parse_set_details(file, catalog_keys)
        merge_set_details(parsed_file.entries)
    else:
        parsed_file = parse_minifig_codes(file, catalog_keys)
        merge_minifig_codes(parsed_file.entries)
    problems = sorted(parsed_file.problems, key=lambda problem: problem["line"])
    operator_import = OperatorImport(
        kind=kind,
        file_name=file.name,
        sha256=hashlib.sha256(file.content).hexdigest(),
        uploaded_by=uploaded_by,
        imported_at=datetime.now(UTC),
        entry_count=len(parsed_file.entries),
        problem_count=len(problems),
        problems=problems[:MAX_STORED_PROBLEM_COUNT],
    )
    db.session.add(operator_import)
    return operator_import


def merge_set_details(entries: dict[str, SetFields]) -> None:
    pairs = func.jsonb_each(bindparam("entries", entries, JSONB)).table_valued("key", "value")
    statement = insert(SetDetail).from_select(["set_key", "fields"], select(pairs))
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[SetDetail.set_key],
            set_={"fields": SetDetail.fields.concat(statement.excluded.fields)},
        )
    )


def merge_minifig_codes(entries: dict[str, str]) -> None:
    pairs = func.jsonb_each_text(bindparam("entries", entries, JSONB)).table_valued("key", "value")
    statement = insert(MinifigCode).from_select(["code", "set_key"], select(pairs))
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[MinifigCode.code], set_={"set_key": statement.excluded.set_key}
        )
    )
