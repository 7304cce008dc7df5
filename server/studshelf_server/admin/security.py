"""Sessions, access control and response headers of the admin pages."""

from datetime import timedelta
from typing import cast

from flask import Flask, Request, abort, redirect, request, url_for
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface
from flask_login import LoginManager, current_user
from flask_wtf import CSRFProtect
from werkzeug import Response

from studshelf_server.operators.accounts import find_operator_by_token
from studshelf_server.operators.models import Operator
from studshelf_server.settings import MAX_UPLOAD_BYTES, Settings

URL_PREFIX = "/admin"
PUBLIC_ENDPOINTS = {"admin.login.show_form", "admin.login.log_in", "admin.static"}
MAX_FORM_BYTES = 64 * 1024
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; "
    "frame-ancestors 'none'; base-uri 'none'"
)

csrf = CSRFProtect()


class AdminSessionInterface(SecureCookieSessionInterface):
    """Opens no session for the API, where `Vary: Cookie` would defeat a CDN's cache."""

    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        return super().open_session(app, request) if is_admin_request(request) else None


def is_admin_request(request: Request) -> bool:
    return request.path.startswith(URL_PREFIX)


def init_security(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_FORM_BYTES,
        PERMANENT_SESSION_LIFETIME=timedelta(hours=12),
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.session_cookie_secure,
        # authorize_request checks the token, after the login and so before any upload is read.
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
    )
    app.session_interface = AdminSessionInterface()
    csrf.init_app(app)
    # The context processor would query the database for every page, the error page included.
    LoginManager(app, add_context_processor=False).user_loader(find_operator_by_token)


def authorize_request() -> Response | None:
    """Require a login and a CSRF token by default, so that a new route cannot omit them."""
    if request.endpoint not in PUBLIC_ENDPOINTS:
        if not is_logged_in():
            return redirect(url_for("admin.login.show_form"))
        request.max_content_length = MAX_UPLOAD_BYTES + MAX_FORM_BYTES
    csrf.protect()
    texts = [request.path, *request.args.values(), *request.form.values()]
    if any("\0" in text for text in texts):
        abort(400, "The request contains a NUL character, which the database cannot store.")
    return None


def is_logged_in() -> bool:
    return isinstance(current_user, Operator)


def get_current_operator() -> Operator:
    return cast(Operator, current_user)


def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "same-origin"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
