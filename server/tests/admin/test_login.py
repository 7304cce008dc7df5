from datetime import timedelta

import pytest
from sqlalchemy import update

from studshelf_server.operators import throttle
from studshelf_server.operators.models import LoginAttempt
from tests.support.helpers import OPERATOR_EMAIL, is_logged_in, log_in, submit_form

pytestmark = pytest.mark.usefixtures("operator")


def fail_logins(client, attempt_count=throttle.MAX_ATTEMPTS_PER_CLIENT):
    for _ in range(attempt_count):
        assert log_in(client, password="wrong").status_code == 401


def create_client(app, **environ):
    client = app.test_client()
    client.environ_base.update(environ)
    return client


def test_email_matches_in_any_case(client):
    log_in(client, email=f" {OPERATOR_EMAIL.upper()} ")

    assert is_logged_in(client)


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"email": "other@example.com"}])
def test_invalid_credentials_get_the_same_message(client, credentials):
    assert "The email or password is wrong" in log_in(client, **credentials).text
    assert not is_logged_in(client)


def test_repeated_failures_block_the_correct_password_too(client):
    fail_logins(client)

    assert log_in(client).status_code == 429
    assert not is_logged_in(client)


def test_block_ends_after_its_window(client, database_connection):
    fail_logins(client)
    earlier_time = LoginAttempt.attempted_at - timedelta(minutes=throttle.WINDOW_MINUTES + 1)
    database_connection.execute(update(LoginAttempt).values(attempted_at=earlier_time))

    assert log_in(client).status_code == 200


def test_successful_login_resets_the_count(app, client):
    fail_logins(client, throttle.MAX_ATTEMPTS_PER_CLIENT - 1)
    log_in(client)

    assert log_in(app.test_client()).status_code == 200


def test_failures_from_many_clients_block_the_email(app, client, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_ATTEMPTS_PER_EMAIL", 3)
    for index in range(3):
        fail_logins(create_client(app, REMOTE_ADDR=f"192.0.2.{index}"), 1)

    assert log_in(client).status_code == 429


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 200)])
def test_forwarded_address_counts_only_behind_a_proxy(make_app, proxy_count, expected_status):
    app = make_app(trusted_proxy_count=proxy_count)
    fail_logins(create_client(app, HTTP_X_FORWARDED_FOR="192.0.2.1"))

    response = log_in(create_client(app, HTTP_X_FORWARDED_FOR="192.0.2.2"))

    assert response.status_code == expected_status


def test_logout_invalidates_a_copy_of_the_cookie(admin_client, client):
    cookie = admin_client.get_cookie("session", path="/admin")
    client.set_cookie("session", cookie.value, path="/admin")
    assert is_logged_in(client)

    submit_form(admin_client, "/admin/logout")

    assert not is_logged_in(client)
