"""Serves the manifest and the bundles."""

from flask import Blueprint, abort, request, send_from_directory
from werkzeug import Response

from studshelf_server.bundles.storage import get_bundle_directory, read_manifest

MANIFEST_MAX_AGE_SECONDS = 300
BUNDLE_MAX_AGE_SECONDS = 365 * 24 * 3600

blueprint = Blueprint("bundles", __name__, url_prefix="/catalog")


@blueprint.get("/manifest")
def get_manifest() -> Response:
    manifest = read_manifest()
    if manifest is None:
        abort(404, "No catalog bundle is published.")
    response = Response(manifest.model_dump_json(), mimetype="application/json")
    response.add_etag()
    # Only shared caches may reuse the response: "Check now" on a phone must revalidate.
    response.headers["Cache-Control"] = f"public, max-age=0, s-maxage={MANIFEST_MAX_AGE_SECONDS}"
    return response.make_conditional(request)


@blueprint.get("/bundles/<sha256>.json.gz")
def get_bundle(sha256: str) -> Response:
    # Without an explicit mimetype, Flask adds Content-Encoding: gzip. Clients would then
    # decompress the body, and its digest would not match the manifest.
    response = send_from_directory(
        get_bundle_directory(),
        f"{sha256}.json.gz",
        mimetype="application/gzip",
        etag=sha256,
        max_age=BUNDLE_MAX_AGE_SECONDS,
    )
    response.cache_control.immutable = True
    response.cache_control.no_transform = True
    return response
