from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from studshelf_server.database import Base


class TelemetryCounter(Base):
    """How often one message arrived on one UTC day. Nothing about its sender is stored."""

    __tablename__ = "telemetry_counters"

    day: Mapped[date] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    screen: Mapped[str] = mapped_column(primary_key=True)
    app_version: Mapped[str] = mapped_column(primary_key=True)
    message_count: Mapped[int] = mapped_column(BigInteger)
