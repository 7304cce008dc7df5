"""The public API: its routes, error format and cross-origin policy."""

from flask import Blueprint, current_app
from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from werkzeug import Response
from werkzeug.exceptions import HTTPException, ServiceUnavailable

from studshelf_server.api_schemas import ApiError, HealthStatus
from studshelf_server.bundles import views as bundle_views
from studshelf_server.bundles.storage import read_manifest
from studshelf_server.database import db
from studshelf_server.telemetry import views as telemetry_views

blueprint = Blueprint("api", __name__)
blueprint.register_blueprint(bundle_views.blueprint)
blueprint.register_blueprint(telemetry_views.blueprint)


@blueprint.get("/health")
def get_health() -> dict[str, object]:
    db.session.execute(select(1))
    manifest = read_manifest()
    version = manifest.version if manifest else None
    return HealthStatus(status="ok", catalog_version=version).model_dump()


@blueprint.errorhandler(HTTPException)
def render_api_error(error: HTTPException) -> Response:
    body = ApiError(message=error.description or error.name).model_dump_json()
    return Response(body, error.code, mimetype="application/json")


@blueprint.errorhandler(OperationalError)
def render_database_error(error: OperationalError) -> Response:
    current_app.logger.error("Database error: %s", error.orig)
    return render_api_error(ServiceUnavailable("The database is unreachable."))


@blueprint.after_request
def allow_cross_origin_requests(response: Response) -> Response:
    # The API is public and uses no credentials, so any origin may call it.
    response.access_control_allow_origin = "*"
    response.headers["Access-Control-Allow-Headers"] = "*"
    response.headers["Access-Control-Expose-Headers"] = "Content-Range, ETag"
    return response
