"""Addresses of the PostgreSQL and Redis servers that tests and benchmarks use."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url, text


def get_redis_url() -> str:
    return os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/15")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty, uniquely named database, and drop it afterwards."""
    server_url = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql+psycopg://"))
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    name = f"studshelf_test_{uuid4().hex}"
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
