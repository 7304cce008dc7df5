"""The lock that serializes builds and rollbacks across processes and hosts."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select

from studshelf_server.database import db

PUBLICATION_LOCK_ID = 1


class BuildInProgressError(Exception):
    def __init__(self) -> None:
        super().__init__("Another catalog build is running.")


@contextmanager
def acquire_publication_lock() -> Iterator[None]:
    """Hold an advisory lock, which PostgreSQL releases even when the process is killed."""
    with db.engine.begin() as connection:
        if not connection.scalar(select(func.pg_try_advisory_xact_lock(PUBLICATION_LOCK_ID))):
            raise BuildInProgressError
        yield
