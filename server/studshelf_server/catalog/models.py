"""Catalog tables. A build replaces the Imported* tables; operator data persists across builds."""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Enum
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from studshelf_server.database import Base
from studshelf_server.sources.operator_table import RowProblem
from studshelf_server.sources.set_fields import SetFields


class ImportedTheme(Base):
    __tablename__ = "imported_themes"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    parent_id: Mapped[int | None]


class ImportedSet(Base):
    __tablename__ = "imported_sets"

    set_num: Mapped[str] = mapped_column(primary_key=True)
    set_key: Mapped[str]
    name: Mapped[str]
    year: Mapped[int]
    theme_id: Mapped[int]
    num_parts: Mapped[int]
    image_url: Mapped[str | None]
    minifig_quantities: Mapped[dict[str, int]] = mapped_column(JSONB)


class ImportedMinifig(Base):
    __tablename__ = "imported_minifigs"

    fig_num: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    image_url: Mapped[str | None]


class ImportedRate(Base):
    __tablename__ = "imported_rates"

    currency: Mapped[str] = mapped_column(primary_key=True)
    units_per_eur: Mapped[float]
    rate_date: Mapped[date]


class SetDetail(Base):
    """Values from operator files. There is no foreign key, since a set may be imported later."""

    __tablename__ = "set_details"

    set_key: Mapped[str] = mapped_column(primary_key=True)
    fields: Mapped[SetFields] = mapped_column(JSONB)


class SetCorrection(Base):
    """Values that an operator typed. They take precedence over SetDetail."""

    __tablename__ = "set_corrections"

    set_key: Mapped[str] = mapped_column(primary_key=True)
    fields: Mapped[SetFields] = mapped_column(JSONB)
    updated_at: Mapped[datetime]


class MinifigCode(Base):
    __tablename__ = "minifig_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    set_key: Mapped[str]


class SetRevision(Base):
    """Records when each set's bundle record last changed."""

    __tablename__ = "set_revisions"

    set_num: Mapped[str] = mapped_column(primary_key=True)
    content_hash: Mapped[bytes]
    updated_at: Mapped[datetime]


class OperatorImport(Base):
    __tablename__ = "operator_imports"

    id: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[str]
    file_name: Mapped[str]
    sha256: Mapped[str]
    uploaded_by: Mapped[str | None]
    """The operator's email address, or None when a build fetched the file."""
    imported_at: Mapped[datetime]
    entry_count: Mapped[int]
    problem_count: Mapped[int]
    problems: Mapped[list[RowProblem]] = mapped_column(JSONB, deferred=True)


class BuildStatus(StrEnum):
    RUNNING = "running"
    PUBLISHED = "published"
    UNCHANGED = "unchanged"
    FAILED = "failed"


class Build(Base):
    __tablename__ = "builds"

    id: Mapped[int] = mapped_column(primary_key=True)
    started_by: Mapped[str]
    status: Mapped[BuildStatus] = mapped_column(Enum(BuildStatus, native_enum=False))
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
    sha256: Mapped[str | None]
    error: Mapped[str | None]
