"""The lock that serializes builds and rollbacks across processes and hosts."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select

from studshelf_server.catalog.errors import BuildInProgressError
from studshelf_server.database import AdvisoryLock, db


@contextmanager
def acquire_publication_lock() -> Iterator[None]:
    """Hold an advisory lock, which PostgreSQL releases even when the process is killed."""
    with db.engine.begin() as connection:
        statement = select(func.pg_try_advisory_xact_lock(AdvisoryLock.PUBLICATION.value))
        if not connection.scalar(statement):
            raise BuildInProgressError
        yield
