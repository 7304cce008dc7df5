"""Error responses: a page under /admin, and JSON elsewhere."""

from flask import Flask, current_app, request
from sqlalchemy.exc import OperationalError
from werkzeug import Response
from werkzeug.exceptions import HTTPException, ServiceUnavailable

from studshelf_server.admin.blueprint import render_error_page
from studshelf_server.admin.security import add_security_headers, is_admin_request
from studshelf_server.api_schemas import ApiError


def init_error_handlers(app: Flask) -> None:
    # A blueprint's handler would not receive the errors of a request that matches no route.
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_error)


def handle_http_error(error: HTTPException) -> Response:
    response = Response(status=error.code, headers=error.get_headers())
    if is_admin_request(request):
        response.set_data(render_error_page(error))
        return add_security_headers(response)
    response.set_data(ApiError(message=error.description or error.name).model_dump_json())
    response.content_type = "application/json"
    return response


def handle_database_error(error: OperationalError) -> Response:
    current_app.logger.error("Database error: %s", error.orig)
    return handle_http_error(ServiceUnavailable("The database is unreachable."))
