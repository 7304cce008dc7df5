"""The SQLAlchemy extension and the declarative base."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from enum import Enum
from typing import ClassVar, cast

import psycopg
from flask_sqlalchemy import SQLAlchemy
from psycopg import sql
from sqlalchemy import DateTime, MetaData, Text, delete
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar = {str: Text, datetime: DateTime(timezone=True)}


class AdvisoryLock(Enum):
    PUBLICATION = 1
    TELEMETRY_ROWS = 2
    LOGIN_ATTEMPTS = 3


db = SQLAlchemy(metadata=Base.metadata, engine_options={"pool_pre_ping": True})


def replace_rows(model: type[Base], rows: Iterable[Sequence[object]]) -> None:
    """Replace the table's content in the session's transaction; `rows` are in column order."""
    db.session.execute(delete(model))
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__),
        sql.SQL(", ").join(sql.Identifier(column.name) for column in model.__table__.columns),
    )
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
