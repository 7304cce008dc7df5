"""Finds sets for the operator by number, name or barcode."""

import re
import unicodedata
from contextlib import suppress
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, false, func, literal_column, or_, select

from studshelf_server.catalog.models import ImportedSet, ImportedTheme, SetCorrection, SetDetail
from studshelf_server.database import db
from studshelf_server.sources.set_fields import EAN, UPC, SetFields
from studshelf_server.sources.values import create_set_key, parse_barcode

MAX_RESULT_COUNT = 50
IGNORED_CHARACTERS = "[^a-z0-9 ]"

SortKey = ColumnElement[bool] | ColumnElement[datetime]


class SetListing(NamedTuple):
    set: ImportedSet
    theme_name: str
    imported_fields: SetFields
    corrected_fields: SetFields

    @property
    def fields(self) -> SetFields:
        return self.imported_fields | self.corrected_fields


def find_set(set_num: str) -> SetListing | None:
    return next(iter(list_sets(ImportedSet.set_num == set_num)), None)


def list_corrected_sets() -> list[SetListing]:
    return list_sets(SetCorrection.fields != {}, SetCorrection.updated_at.desc())


def search_sets(query: str) -> list[SetListing]:
    """Match words in any order, ignoring case, accents and punctuation."""
    words = re.sub(IGNORED_CHARACTERS, "", unicodedata.normalize("NFKD", query).lower()).split()
    if not words:
        return []
    text = func.normalize(ImportedSet.set_num + " " + ImportedSet.name, literal_column("NFKD"))
    searchable_text = func.regexp_replace(func.lower(text), IGNORED_CHARACTERS, "", "g")
    has_all_words = and_(*(searchable_text.contains(word) for word in words))
    is_exact_match = ImportedSet.set_key == create_set_key(query)
    return list_sets(or_(has_all_words, match_barcode(query)), is_exact_match.desc())


def match_barcode(query: str) -> ColumnElement[bool]:
    with suppress(ValueError):
        barcode = parse_barcode(query)
        return or_(
            *(
                func.coalesce(
                    SetCorrection.fields[field].astext, SetDetail.fields[field].astext
                ).contains(barcode)
                for field in (EAN, UPC)
            )
        )
    return false()


def list_sets(condition: ColumnElement[bool], *ordering: SortKey) -> list[SetListing]:
    rows = db.session.execute(
        select(ImportedSet, ImportedTheme.name, SetDetail.fields, SetCorrection.fields)
        .join(ImportedTheme, ImportedTheme.id == ImportedSet.theme_id)
        .outerjoin(SetDetail, SetDetail.set_key == ImportedSet.set_key)
        .outerjoin(SetCorrection, SetCorrection.set_key == ImportedSet.set_key)
        .where(condition)
        .order_by(*ordering, ImportedSet.num_parts.desc(), ImportedSet.set_num)
        .limit(MAX_RESULT_COUNT)
    )
    return [
        SetListing(imported_set, theme_name, details or {}, corrections or {})
        for imported_set, theme_name, details, corrections in rows
    ]
