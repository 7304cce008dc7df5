"""Upload of the operator files, and their reports."""

from flask import Blueprint, abort, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from werkzeug.utils import secure_filename

from studshelf_server.admin.security import get_current_operator
from studshelf_server.catalog.imports import import_operator_file
from studshelf_server.catalog.models import OperatorImport
from studshelf_server.database import db
from studshelf_server.settings import MAX_UPLOAD_BYTES
from studshelf_server.sources.errors import SourceError
from studshelf_server.sources.fetch import OperatorFileKind, SourceFile

HISTORY_LENGTH = 20

blueprint = Blueprint("uploads", __name__, url_prefix="/files")


@blueprint.get("")
def list_files() -> str:
    return render_files_page(errors={})


@blueprint.post(f"/<any({', '.join(OperatorFileKind)}):kind>")
def upload_file(kind: str) -> ResponseReturnValue:
    upload = request.files.get("file")
    if upload is None or not upload.filename:
        return render_files_page({kind: "Choose a CSV file first."}), 400
    file = SourceFile(secure_filename(upload.filename) or f"{kind}.csv", upload.stream.read())
    if len(file.content) > MAX_UPLOAD_BYTES:
        abort(413)
    try:
        operator_import = import_operator_file(
            OperatorFileKind(kind), file, get_current_operator().email
        )
    except SourceError as error:
        return render_files_page({kind: f"{error} Nothing was changed."}), 400
    db.session.commit()
    return redirect(url_for(".show_report", import_id=operator_import.id))


@blueprint.get("/<int(max=2147483647):import_id>")
def show_report(import_id: int) -> str:
    report = db.get_or_404(OperatorImport, import_id, description="That import does not exist.")
    return render_template("admin/report.html", report=report)


def render_files_page(errors: dict[str, str]) -> str:
    imports = db.session.scalars(
        select(OperatorImport).order_by(OperatorImport.id.desc()).limit(HISTORY_LENGTH)
    )
    return render_template("admin/files.html", imports=imports.all(), errors=errors)
