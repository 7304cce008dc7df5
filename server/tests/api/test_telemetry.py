import json
from datetime import date, timedelta

import pytest
from sqlalchemy import select

from studshelf_server.telemetry import counters
from studshelf_server.telemetry.models import TelemetryCounter
from studshelf_server.telemetry.schemas import UsageEvent

EVENT = {"type": "event", "name": "app_opened", "appVersion": "1.0.0"}
ERROR = {"type": "error", "errorClass": "TypeError", "screen": None, "appVersion": "1.0.0"}


@pytest.fixture
def list_counters(database_connection):
    """Return a function that lists the rows without their day."""
    columns = list(TelemetryCounter.__table__.columns)[1:]
    return lambda: sorted(database_connection.execute(select(*columns)))


def test_equal_events_share_one_counter(client, list_counters):
    responses = [client.post("/telemetry", json=EVENT | {"screen": "Stats"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_counters() == [("event", "app_opened", "Stats", "1.0.0", 2)]


def test_error_is_counted_by_its_class(client, list_counters):
    client.post("/telemetry", json=ERROR)

    assert list_counters() == [("error", "TypeError", "", "1.0.0", 1)]


@pytest.mark.parametrize(
    "body",
    [
        EVENT | {"name": "set_10281_added"},
        EVENT | {"deviceId": "abc"},
        EVENT | {"screen": "Living room"},
        EVENT | {"appVersion": "1.0"},
        EVENT | {"type": "other"},
        ERROR | {"errorClass": "E" * 41},
        ERROR | {"errorClass": "TypeError\n"},
        ERROR | {"message": "text"},
        [EVENT],
    ],
)
def test_message_outside_the_schema_is_refused(client, list_counters, body):
    response = client.post("/telemetry", json=body)

    assert (response.status_code, list_counters()) == (400, [])


def test_malformed_json_is_refused_with_its_cause(client):
    assert "Invalid JSON" in client.post("/telemetry", data=b"\xff{").json["message"]


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(8192, 204), (8193, 413), (10**6, 413)]
)
def test_body_is_limited_to_8_kb(client, byte_count, expected_status):
    response = client.post("/telemetry", data=json.dumps(EVENT).ljust(byte_count))

    assert response.status_code == expected_status


def test_new_keys_past_the_daily_limit_share_one_counter(client, list_counters, monkeypatch):
    monkeypatch.setattr(counters, "MAX_DAILY_ROW_COUNT", 1)

    for error_class in ("A", "B", "C", "A"):
        client.post("/telemetry", json=ERROR | {"errorClass": error_class})

    assert list_counters() == [("error", "(other)", "", "", 2), ("error", "A", "", "1.0.0", 2)]


def test_counters_expire_after_90_days(app, database_connection):
    days = [date(2027, 1, 1) + timedelta(days=offset) for offset in (0, 1, 90)]

    with app.app_context():
        for day in days:
            counters.record_message(UsageEvent.model_validate(EVENT), day)

    assert sorted(database_connection.scalars(select(TelemetryCounter.day))) == days[1:]
