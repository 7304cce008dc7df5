"""Stores an operator's corrections, which no import overwrites."""

from datetime import UTC, datetime

from studshelf_server.catalog.models import SetCorrection
from studshelf_server.catalog.search import SetListing
from studshelf_server.database import db
from studshelf_server.sources.set_fields import SetFields


def correct_set(listing: SetListing, submitted_fields: SetFields) -> None:
    """Store only the changed values, so that the others keep following the imports."""
    corrected_fields = dict(listing.corrected_fields)
    for field, value in submitted_fields.items():
        if value == listing.fields.get(field, ""):
            continue
        if value == listing.imported_fields.get(field, ""):
            del corrected_fields[field]
        else:
            corrected_fields[field] = value
    store_corrections(listing, corrected_fields)


def remove_corrections(listing: SetListing) -> None:
    store_corrections(listing, {})


def store_corrections(listing: SetListing, fields: SetFields) -> None:
    # An emptied row remains, because its updated_at marks the removal as unpublished.
    if fields != listing.corrected_fields:
        db.session.merge(
            SetCorrection(set_key=listing.set.set_key, fields=fields, updated_at=datetime.now(UTC))
        )
        db.session.commit()
