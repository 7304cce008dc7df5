"""Aggregates the counters for the operator."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date, timedelta

from sqlalchemy import select

from studshelf_server.database import db
from studshelf_server.telemetry.models import TelemetryCounter

SUMMARY_DAYS = 30


@dataclass
class UsageSummary:
    launches_by_day: dict[date, int]
    events: Counter[str] = field(default_factory=Counter)
    screens: Counter[str] = field(default_factory=Counter)
    errors: Counter[tuple[str, str, str]] = field(default_factory=Counter)
    """Report counts by error class, screen and app version."""


def summarize_usage(last_day: date) -> UsageSummary:
    days = [last_day - timedelta(days=offset) for offset in reversed(range(SUMMARY_DAYS))]
    summary = UsageSummary(launches_by_day=dict.fromkeys(days, 0))
    counters = db.session.scalars(
        select(TelemetryCounter).where(TelemetryCounter.day.between(days[0], last_day))
    )
    for row in counters:
        if row.type == "error":
            summary.errors[row.name, row.screen, row.app_version] += row.message_count
            continue
        summary.events[row.name] += row.message_count
        if row.name == "app_opened":
            summary.launches_by_day[row.day] += row.message_count
        if row.name == "screen_viewed" and row.screen:
            summary.screens[row.screen] += row.message_count
    return summary
