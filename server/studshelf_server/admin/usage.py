"""The telemetry counters."""

from datetime import UTC, datetime

from flask import Blueprint, render_template

from studshelf_server.telemetry.summary import summarize_usage

blueprint = Blueprint("usage", __name__)


@blueprint.get("/usage")
def show_usage() -> str:
    return render_template("admin/usage.html", summary=summarize_usage(datetime.now(UTC).date()))
