"""Receives telemetry from phones whose user has turned it on."""

from datetime import UTC, datetime

from flask import Blueprint, abort, request
from pydantic import ValidationError
from werkzeug import Response

from studshelf_server.telemetry.counters import record_message
from studshelf_server.telemetry.schemas import TelemetryMessage

MAX_MESSAGE_BYTES = 8 * 1024

blueprint = Blueprint("telemetry", __name__)


@blueprint.post("/telemetry")
def post_telemetry() -> Response:
    body = request.stream.read(MAX_MESSAGE_BYTES + 1)
    if len(body) > MAX_MESSAGE_BYTES:
        abort(413, "The body exceeds the limit of 8 KB.")
    try:
        message = TelemetryMessage.model_validate_json(body, by_name=False)
    except ValidationError as error:
        detail = error.errors()[0]
        abort(400, f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}")
    record_message(message.root, datetime.now(UTC).date())
    return Response(status=204)
