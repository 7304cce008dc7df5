"""Daily counters. Anyone can post a message, so their number and their age are bounded."""

from datetime import date, timedelta
from typing import NamedTuple

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from studshelf_server.database import AdvisoryLock, db
from studshelf_server.telemetry.models import TelemetryCounter
from studshelf_server.telemetry.schemas import ErrorReport, UsageEvent

MAX_DAILY_ROW_COUNT = 1000
RETENTION_DAYS = 90
OVERFLOW_NAME = "(other)"


class CounterKey(NamedTuple):
    day: date
    type: str
    name: str
    screen: str
    app_version: str


def record_message(message: UsageEvent | ErrorReport, day: date) -> None:
    key = CounterKey(
        day=day,
        type=message.type,
        name=message.name if isinstance(message, UsageEvent) else message.error_class,
        screen=message.screen.root if message.screen else "",
        app_version=message.app_version,
    )
    if not increment_existing_counter(key):
        create_counter(key)
    db.session.commit()


def increment_existing_counter(key: CounterKey) -> bool:
    message_count = db.session.scalar(
        update(TelemetryCounter)
        .filter_by(**key._asdict())
        .values(message_count=TelemetryCounter.message_count + 1)
        .returning(TelemetryCounter.message_count)
    )
    return message_count is not None


def create_counter(key: CounterKey) -> None:
    """Start a counter. Past the daily limit, count the message in its type's overflow row."""
    db.session.execute(select(func.pg_advisory_xact_lock(AdvisoryLock.TELEMETRY_ROWS.value)))
    expiry_day = key.day - timedelta(days=RETENTION_DAYS)
    db.session.execute(delete(TelemetryCounter).where(TelemetryCounter.day <= expiry_day))
    row_count = db.session.scalars(
        select(func.count()).where(TelemetryCounter.day == key.day)
    ).one()
    if row_count >= MAX_DAILY_ROW_COUNT:
        key = key._replace(name=OVERFLOW_NAME, screen="", app_version="")
    db.session.execute(
        insert(TelemetryCounter)
        .values(**key._asdict(), message_count=1)
        .on_conflict_do_update(
            index_elements=key._fields,
            set_={"message_count": TelemetryCounter.message_count + 1},
        )
    )
