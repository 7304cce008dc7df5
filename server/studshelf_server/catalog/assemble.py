"""Assembles the bundle from the database, in an order that is independent of its collation."""

import hashlib
from datetime import UTC, date, datetime

from sqlalchemy import select

from studshelf_server.bundles.schemas import (
    CatalogBundle,
    CatalogMinifig,
    CatalogSet,
    CatalogSetMinifig,
    CatalogTheme,
    RateTable,
)
from studshelf_server.catalog.barcodes import assign_minifig_barcodes
from studshelf_server.catalog.models import (
    ImportedMinifig,
    ImportedRate,
    ImportedSet,
    ImportedTheme,
    MinifigCode,
    SetCorrection,
    SetDetail,
    SetRevision,
)
from studshelf_server.database import db, replace_rows
from studshelf_server.sources import set_fields

BATCH_ROW_COUNT = 2000


def assemble_catalog_bundle() -> CatalogBundle:
    themes = db.session.scalars(select(ImportedTheme).order_by(ImportedTheme.id))
    minifigs = db.session.execute(
        select(ImportedMinifig.fig_num, ImportedMinifig.name, ImportedMinifig.image_url).order_by(
            ImportedMinifig.fig_num.collate("C")
        )
    )
    bundle = CatalogBundle(
        sets=load_sets(),
        themes=[CatalogTheme(id=row.id, name=row.name, parent_id=row.parent_id) for row in themes],
        minifigs=[
            CatalogMinifig(fig_num=fig_num, name=name, image_url=image_url, barcodes=[])
            for fig_num, name, image_url in minifigs
        ],
        rate_table=load_rate_table(),
    )
    codes = db.session.scalars(select(MinifigCode))
    assign_minifig_barcodes(bundle, {row.code: row.set_key for row in codes})
    apply_revisions(bundle.sets)
    return bundle


def load_sets() -> list[CatalogSet]:
    now = datetime.now(UTC).replace(microsecond=0)
    rows = db.session.execute(
        select(ImportedSet, SetDetail.fields, SetCorrection.fields)
        .outerjoin(SetDetail, SetDetail.set_key == ImportedSet.set_key)
        .outerjoin(SetCorrection, SetCorrection.set_key == ImportedSet.set_key)
        .order_by(ImportedSet.set_num.collate("C"))
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    return [
        create_set_record(imported_set, (details or {}) | (corrections or {}), now)
        for imported_set, details, corrections in rows
    ]


def create_set_record(row: ImportedSet, fields: set_fields.SetFields, now: datetime) -> CatalogSet:
    retire_date = fields.get(set_fields.RETIRE_DATE)
    return CatalogSet(
        set_num=row.set_num,
        name=row.name,
        year=row.year,
        theme_id=row.theme_id,
        num_parts=row.num_parts,
        image_url=row.image_url,
        barcodes=set_fields.list_barcodes(fields),
        retail_prices=set_fields.get_retail_prices(fields),
        retire_date=date.fromisoformat(retire_date) if retire_date else None,
        minifigs=[
            CatalogSetMinifig(fig_num=fig_num, qty=quantity)
            for fig_num, quantity in sorted(row.minifig_quantities.items())
        ],
        resale_estimate_usd=set_fields.get_amount(fields, set_fields.RESALE_NEW),
        resale_used_estimate_usd=set_fields.get_amount(fields, set_fields.RESALE_USED),
        updated_at=now,
    )


def load_rate_table() -> RateTable:
    rates = db.session.scalars(
        select(ImportedRate).order_by(ImportedRate.currency.collate("C"))
    ).all()
    return RateTable(
        date=rates[0].rate_date,
        units_per_eur={rate.currency: rate.units_per_eur for rate in rates},
    )


def apply_revisions(records: list[CatalogSet]) -> None:
    """Restore the previous updated_at of each unchanged record, and store the new revisions."""
    previous_rows = db.session.execute(select(SetRevision.content_hash, SetRevision.updated_at))
    times_by_hash = {content_hash: time.astimezone(UTC) for content_hash, time in previous_rows}
    revisions = []
    for record in records:
        content = record.model_dump_json(exclude={"updated_at"})
        content_hash = hashlib.sha256(content.encode()).digest()
        record.updated_at = times_by_hash.get(content_hash, record.updated_at)
        revisions.append((record.set_num, content_hash, record.updated_at))
    replace_rows(SetRevision, revisions)
