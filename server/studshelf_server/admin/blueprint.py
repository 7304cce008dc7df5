"""Composes the admin pages."""

from datetime import UTC, date, datetime

from flask import Blueprint, render_template
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from studshelf_server.admin import login, overview, security, sets, uploads, usage
from studshelf_server.bundles.storage import get_version

blueprint = Blueprint(
    "admin",
    __name__,
    url_prefix=security.URL_PREFIX,
    template_folder="templates",
    static_folder="static",
)
blueprint.before_request(security.authorize_request)
blueprint.after_request(security.add_security_headers)
blueprint.add_app_template_filter(get_version, "version")
blueprint.add_app_template_global(security.get_current_operator)
for module in (login, overview, sets, uploads, usage):
    blueprint.register_blueprint(module.blueprint)


@blueprint.app_template_filter("number")
def format_number(value: int) -> str:
    return f"{value:,}"


@blueprint.app_template_filter("day")
def format_day(value: date | str) -> str:
    day = date.fromisoformat(value) if isinstance(value, str) else value
    return f"{day.day} {day:%b %Y}"


@blueprint.app_template_filter("time")
def format_time(value: datetime) -> str:
    time = value.astimezone(UTC)
    return f"{format_day(time)}, {time:%H:%M} UTC"


def render_error_page(error: HTTPException) -> str:
    message = error.description
    if isinstance(error, CSRFError):
        message = "The form has expired, and nothing was changed. Reload it and try again."
    elif isinstance(error, RequestEntityTooLarge):
        message = "The upload exceeds the limit of 50 MB. Nothing was changed."
    return render_template("admin/error.html", title=error.name.capitalize(), message=message)
