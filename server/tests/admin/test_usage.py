from datetime import date, timedelta

from studshelf_server.telemetry.counters import record_message
from studshelf_server.telemetry.schemas import UsageEvent
from studshelf_server.telemetry.summary import summarize_usage


def test_page_explains_the_absence_of_counts(admin_client):
    assert "Nothing reported yet" in admin_client.get("/admin/usage").text


def test_page_shows_screens_and_errors(admin_client):
    common_fields = {"screen": "Wishlist", "appVersion": "1.2.0"}
    admin_client.post("/telemetry", json={"type": "event", "name": "screen_viewed"} | common_fields)
    admin_client.post("/telemetry", json={"type": "error", "errorClass": "Abort"} | common_fields)

    page = admin_client.get("/admin/usage").text

    assert "<span>Wishlist</span><strong>1</strong>" in page
    assert "Wishlist · version 1.2.0" in page


def test_summary_covers_the_last_30_days(app):
    last_day = date(2027, 3, 1)
    event = UsageEvent(type="event", name="app_opened", app_version="1.0.0")

    with app.app_context():
        for age_days in (30, 29, 0, 0):
            record_message(event, last_day - timedelta(days=age_days))
        summary = summarize_usage(last_day)

    assert list(summary.launches_by_day.values()) == [1, *[0] * 28, 2]
