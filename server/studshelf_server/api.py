"""The public API: its routes and cross-origin policy."""

from flask import Blueprint
from sqlalchemy import select
from werkzeug import Response

from studshelf_server.api_schemas import HealthStatus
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


@blueprint.after_request
def allow_cross_origin_requests(response: Response) -> Response:
    # The API is public and uses no credentials, so any origin may call it.
    response.access_control_allow_origin = "*"
    response.headers["Access-Control-Allow-Headers"] = "*"
    response.headers["Access-Control-Expose-Headers"] = "Content-Range, ETag"
    return response
