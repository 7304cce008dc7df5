"""Login and logout."""

from flask import Blueprint, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import login_user, logout_user

from studshelf_server.admin.security import get_current_operator, is_logged_in
from studshelf_server.operators import throttle
from studshelf_server.operators.accounts import authenticate_operator, revoke_sessions

blueprint = Blueprint("login", __name__)


@blueprint.get("/login")
def show_form() -> ResponseReturnValue:
    if is_logged_in():
        return redirect(url_for("admin.overview.show_overview"))
    return render_template("admin/login.html")


@blueprint.post("/login")
def log_in() -> ResponseReturnValue:
    email = request.form["email"]
    if not throttle.reserve_login_attempt(email, request.remote_addr or ""):
        error = f"Too many failed attempts. Try again in {throttle.WINDOW_MINUTES} minutes."
        return render_template("admin/login.html", error=error), 429
    operator = authenticate_operator(email, request.form["password"])
    if operator is None:
        return render_template("admin/login.html", error="The email or password is wrong."), 401
    throttle.clear_login_attempts(email)
    session.clear()
    login_user(operator)
    return redirect(url_for("admin.overview.show_overview"))


@blueprint.post("/logout")
def log_out() -> ResponseReturnValue:
    # A signed cookie stays valid after the browser drops it, unless its token is revoked.
    revoke_sessions(get_current_operator())
    logout_user()
    return redirect(url_for(".show_form"))
