"""Stores bundles and removes old ones."""

import gzip
import hashlib
from datetime import UTC, datetime

from sqlalchemy import select

from studshelf_server.bundles.models import Bundle
from studshelf_server.bundles.schemas import CatalogBundle
from studshelf_server.bundles.storage import get_bundle_path, read_manifest
from studshelf_server.database import db
from studshelf_server.files import write_atomically
from studshelf_server.settings import get_settings


def store_bundle(bundle: CatalogBundle) -> Bundle:
    """Write the file and add its row to the session. Equal content gives an equal file."""
    content = gzip.compress(bundle.model_dump_json().encode(), compresslevel=6, mtime=0)
    sha256 = hashlib.sha256(content).hexdigest()
    write_atomically(get_bundle_path(sha256), content)
    return db.session.merge(
        Bundle(
            sha256=sha256,
            built_at=datetime.now(UTC),
            byte_count=len(content),
            set_count=len(bundle.sets),
            minifig_count=len(bundle.minifigs),
            barcode_set_count=sum(1 for record in bundle.sets if record.barcodes),
            price_set_count=sum(1 for record in bundle.sets if record.retail_prices),
            retire_date_set_count=sum(1 for record in bundle.sets if record.retire_date),
        )
    )


def list_bundles() -> list[Bundle]:
    """Return the retained bundles, newest first."""
    return list(db.session.scalars(select(Bundle).order_by(Bundle.built_at.desc())))


def prune_bundles() -> None:
    manifest = read_manifest()
    for bundle in list_bundles()[get_settings().retained_bundle_count :]:
        if manifest is None or bundle.sha256 != manifest.sha256:
            get_bundle_path(bundle.sha256).unlink(missing_ok=True)
            db.session.delete(bundle)
    db.session.commit()
