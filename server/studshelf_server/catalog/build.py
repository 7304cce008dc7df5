"""The catalog build: fetch the sources, import them in one transaction, publish a bundle."""

import gc
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime
from pathlib import Path

from flask import current_app
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError, ProgrammingError

from studshelf_server.alerts import send_operator_alert
from studshelf_server.bundles.archive import prune_bundles, store_bundle
from studshelf_server.catalog.assemble import assemble_catalog_bundle
from studshelf_server.catalog.errors import BuildFailedError, BuildInProgressError
from studshelf_server.catalog.history import start_build
from studshelf_server.catalog.imports import (
    import_fetched_file,
    import_rate_table,
    import_rebrickable_catalog,
)
from studshelf_server.catalog.lock import acquire_publication_lock
from studshelf_server.catalog.models import Build, BuildStatus, ImportedSet
from studshelf_server.catalog.publish import publish_bundle
from studshelf_server.database import db
from studshelf_server.settings import get_settings
from studshelf_server.sources import fetch
from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.rates import parse_rate_table
from studshelf_server.sources.rebrickable import parse_rebrickable_files

MAX_SET_COUNT_DROP_PERCENT = 2
SET_COUNT_ERROR_PREFIX = "The set count fell"


@dataclass(frozen=True)
class BuildOptions:
    started_by: str
    allow_set_count_drop: bool = False
    operator_file_paths: Mapping[fetch.OperatorFileKind, Path | None] = field(default_factory=dict)


def build_catalog(options: BuildOptions) -> Build:
    """Run a build and return its record.

    A failure keeps the current bundle, alerts the operator and raises BuildFailedError.
    Raises BuildInProgressError when another build holds the lock.
    """
    try:
        with acquire_publication_lock(), pause_garbage_collection():
            return run_recorded_build(options)
    except BuildInProgressError:
        raise
    except Exception as error:
        if not isinstance(error, SourceError | OperationalError | ProgrammingError):
            current_app.logger.exception("The catalog build failed unexpectedly.")
        message = describe_failure(error)
        send_operator_alert(
            "The catalog build failed",
            f"{message}\n\nStarted by: {options.started_by}\nThe published catalog is unchanged.\n",
        )
        raise BuildFailedError(message) from error


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    # A build allocates many long-lived, acyclic objects, which the cycle collector would
    # traverse repeatedly without freeing any.
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def run_recorded_build(options: BuildOptions) -> Build:
    build = start_build(options.started_by)
    try:
        import_sources(options)
        sha256 = store_bundle(assemble_catalog_bundle()).sha256
        db.session.commit()
        prune_bundles()
        build.status = publish_bundle(sha256)
        build.sha256 = sha256
    except Exception as error:
        db.session.rollback()
        build.status = BuildStatus.FAILED
        build.error = describe_failure(error)
        raise
    finally:
        build.finished_at = datetime.now(UTC)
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
            f"{SET_COUNT_ERROR_PREFIX} from {previous_count:,} to {set_count:,}, by more than "
            f"{MAX_SET_COUNT_DROP_PERCENT}%. If that is correct, allow the drop on the admin "
            "overview or with --allow-set-count-drop."
        )


def is_set_count_failure(build: Build) -> bool:
    return (build.error or "").startswith(SET_COUNT_ERROR_PREFIX)


def describe_failure(error: Exception) -> str:
    if isinstance(error, SourceError):
        return str(error)
    if isinstance(error, OperationalError | ProgrammingError):
        cause = str(error.orig).partition("\n")[0]
        return f"Database error: {cause}. Check DATABASE_URL and run `db upgrade`."
    return f"Unexpected {type(error).__name__}. The server log has the traceback."
