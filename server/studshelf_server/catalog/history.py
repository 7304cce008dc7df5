"""The record of builds."""

from datetime import UTC, datetime

from sqlalchemy import func, select, update

from studshelf_server.catalog.lock import select_publication_lock
from studshelf_server.catalog.models import Build, BuildStatus, OperatorImport, SetCorrection
from studshelf_server.database import db

FAIL_RUNNING_BUILDS = (
    update(Build)
    .where(Build.status == BuildStatus.RUNNING)
    .values(status=BuildStatus.FAILED, error="The process ended before the build finished.")
)


def start_build(started_by: str) -> Build:
    """Commit a running build. The caller holds the lock, so any other one was interrupted."""
    db.session.execute(FAIL_RUNNING_BUILDS)
    build = Build(started_by=started_by, status=BuildStatus.RUNNING, started_at=datetime.now(UTC))
    db.session.add(build)
    db.session.commit()
    return build


def fail_interrupted_builds() -> None:
    """Mark a running build as failed when no process holds the lock."""
    db.session.execute(FAIL_RUNNING_BUILDS.where(~select_publication_lock()))
    db.session.commit()


def list_builds(limit: int) -> list[Build]:
    return list(db.session.scalars(select(Build).order_by(Build.id.desc()).limit(limit)))


def find_last_successful_build() -> Build | None:
    return db.session.scalar(
        select(Build).where(Build.sha256.is_not(None)).order_by(Build.id.desc()).limit(1)
    )


def has_unpublished_changes() -> bool:
    """Return whether an upload or a correction is newer than the last successful build."""
    upload_time = select(func.max(OperatorImport.imported_at)).where(
        OperatorImport.uploaded_by.is_not(None)
    )
    correction_time = select(func.max(SetCorrection.updated_at))
    changed_at = db.session.scalar(
        select(func.greatest(upload_time.scalar_subquery(), correction_time.scalar_subquery()))
    )
    build = find_last_successful_build()
    return changed_at is not None and (build is None or changed_at > build.started_at)
