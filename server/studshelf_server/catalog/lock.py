"""The lock that serializes builds and rollbacks across processes and hosts."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Exists, column, exists, func, select, table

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


def select_publication_lock() -> Exists:
    """Return the SQL condition that a process holds the lock. Evaluating it acquires no lock."""
    locks = table("pg_locks", column("locktype"), column("objid"), column("database"))
    databases = table("pg_database", column("oid"), column("datname"))
    return exists().where(
        locks.c.locktype == "advisory",
        locks.c.objid == AdvisoryLock.PUBLICATION.value,
        locks.c.database == databases.c.oid,
        databases.c.datname == func.current_database(),
    )
