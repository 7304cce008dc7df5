"""The current catalog, the build history, Build now and rollback."""

from flask import Blueprint, flash, redirect, render_template, request, url_for
from werkzeug import Response

from studshelf_server.admin.security import get_current_operator
from studshelf_server.bundles.archive import list_bundles
from studshelf_server.bundles.storage import get_version, read_manifest
from studshelf_server.catalog.build import is_set_count_failure
from studshelf_server.catalog.errors import CatalogError
from studshelf_server.catalog.history import (
    fail_interrupted_builds,
    has_unpublished_changes,
    list_builds,
)
from studshelf_server.catalog.models import BuildStatus
from studshelf_server.catalog.publish import restore_bundle
from studshelf_server.catalog.tasks import enqueue_build
from studshelf_server.settings import get_settings

HISTORY_LENGTH = 20

blueprint = Blueprint("overview", __name__)


@blueprint.get("/")
def show_overview() -> str:
    fail_interrupted_builds()
    manifest = read_manifest()
    bundles = list_bundles()
    builds = list_builds(HISTORY_LENGTH)
    return render_template(
        "admin/overview.html",
        manifest=manifest,
        current_bundle=next((b for b in bundles if manifest and b.sha256 == manifest.sha256), None),
        bundles=bundles,
        builds=builds,
        is_queued=request.args.get("queued_after", type=int) == get_last_build_id(),
        is_running=any(build.status is BuildStatus.RUNNING for build in builds),
        has_set_count_failure=bool(builds) and is_set_count_failure(builds[0]),
        has_unpublished_changes=has_unpublished_changes(),
        has_alerts=get_settings().mail_server is not None,
    )


@blueprint.post("/builds")
def request_build() -> Response:
    last_build_id = get_last_build_id()
    try:
        enqueue_build(get_current_operator().email, "allow_set_count_drop" in request.form)
    except CatalogError as error:
        flash(str(error), "danger")
        return redirect(url_for(".show_overview"))
    return redirect(url_for(".show_overview", queued_after=last_build_id))


@blueprint.post("/bundles/<sha256>/restore")
def restore_version(sha256: str) -> Response:
    try:
        restore_bundle(sha256)
        flash(f"Version {get_version(sha256)} is now the current catalog.", "success")
    except CatalogError as error:
        flash(str(error), "danger")
    return redirect(url_for(".show_overview"))


def get_last_build_id() -> int:
    return max((build.id for build in list_builds(1)), default=0)
