"""The catalog build: fetch the sources, import them in one transaction, publish a bundle."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime
from pathlib import Path

from flask import current_app
from sqlalchemy import func, select, update

from studshelf_server.bundles.archive import prune_bundles, store_bundle
from studshelf_server.bundles.storage import read_manifest, switch_manifest
from studshelf_server.catalog.assemble import assemble_catalog_bundle
from studshelf_server.catalog.imports import (
    import_fetched_file,
    import_rate_table,
    import_rebrickable_catalog,
)
from studshelf_server.catalog.lock import acquire_publication_lock
from studshelf_server.catalog.models import Build, BuildStatus, ImportedSet
from studshelf_server.database import db
from studshelf_server.settings import get_settings
from studshelf_server.sources import fetch
from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.rates import parse_rate_table
from studshelf_server.sources.rebrickable import parse_rebrickable_files

MAX_SET_COUNT_DROP_PERCENT = 2


@dataclass(frozen=True)
class BuildOptions:
    started_by: str
    allow_set_count_drop: bool = False
    operator_file_paths: Mapping[fetch.OperatorFileKind, Path | None] = field(default_factory=dict)


def build_catalog(options: BuildOptions) -> Build:
    """Run a build and return its record. A failure leaves the data and the manifest unchanged.

    Raises BuildInProgressError when another build holds the lock.
    """
    with acquire_publication_lock():
        build = start_build(options.started_by)
        try:
            import_sources(options)
            sha256 = store_bundle(assemble_catalog_bundle()).sha256
            db.session.commit()
            build.status = publish_bundle(sha256)
            build.sha256 = sha256
        except Exception as error:
            db.session.rollback()
            build.status = BuildStatus.FAILED
            build.error = describe_failure(error)
        build.finished_at = datetime.now(UTC)
        db.session.commit()
        prune_bundles()
    return build


def start_build(started_by: str) -> Build:
    # The caller holds the lock, so the process of any build still marked as running is gone.
    db.session.execute(
        update(Build)
        .where(Build.status == BuildStatus.RUNNING)
        .values(status=BuildStatus.FAILED, error="The process ended before the build finished.")
    )
    build = Build(started_by=started_by, status=BuildStatus.RUNNING, started_at=datetime.now(UTC))
    db.session.add(build)
    db.session.commit()
    return build


def import_sources(options: BuildOptions) -> None:
    settings = get_settings()
    rebrickable_files = fetch.fetch_rebrickable_files(settings)
    rate_table = parse_rate_table(fetch.fetch_rates_file(settings))
    operator_files = {
        kind: fetch.read_source_file(path)
        if (path := options.operator_file_paths.get(kind))
        else fetch.fetch_operator_file(kind, settings)
        for kind in fetch.OperatorFileKind
    }
    try:
        catalog = parse_rebrickable_files(rebrickable_files)
        if not options.allow_set_count_drop:
            check_set_count(len(catalog.sets))
    except SourceError:
        fetch.clear_download_cache(settings)
        raise

    import_rebrickable_catalog(catalog)
    import_rate_table(rate_table)
    for kind, file in operator_files.items():
        if file is not None:
            import_fetched_file(kind, file)


def check_set_count(set_count: int) -> None:
    previous_count = db.session.scalars(select(func.count()).select_from(ImportedSet)).one()
    if (previous_count - set_count) * 100 > previous_count * MAX_SET_COUNT_DROP_PERCENT:
        raise SourceError(
            f"The set count fell from {previous_count:,} to {set_count:,}, by more than "
            f"{MAX_SET_COUNT_DROP_PERCENT}%. If that is correct, build with "
            "--allow-set-count-drop."
        )


def publish_bundle(sha256: str) -> BuildStatus:
    manifest = read_manifest()
    previous_build = find_last_successful_build()
    # Comparing with the previous build keeps a rollback in force until the data changes.
    is_repeated = previous_build is not None and previous_build.sha256 == sha256
    if manifest is not None and (is_repeated or manifest.sha256 == sha256):
        return BuildStatus.UNCHANGED
    switch_manifest(sha256)
    return BuildStatus.PUBLISHED


def find_last_successful_build() -> Build | None:
    return db.session.scalar(
        select(Build).where(Build.sha256.is_not(None)).order_by(Build.id.desc()).limit(1)
    )


def describe_failure(error: Exception) -> str:
    if isinstance(error, SourceError):
        return str(error)
    current_app.logger.error("The catalog build failed unexpectedly.", exc_info=error)
    return f"Unexpected {type(error).__name__}. The server log has the traceback."
