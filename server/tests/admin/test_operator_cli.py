import pytest
from sqlalchemy import select

from studshelf_server.operators.models import Operator
from tests.support.helpers import OPERATOR_EMAIL, OPERATOR_PASSWORD, is_logged_in, log_in

NEW_PASSWORD = "another long password"


def test_created_operator_can_log_in(run_cli, client):
    run_cli("operator", "create", OPERATOR_EMAIL, input=f"{OPERATOR_PASSWORD}\n" * 2)

    log_in(client)

    assert is_logged_in(client)


def test_password_is_stored_as_a_hash(run_cli, database_connection):
    run_cli("operator", "create", OPERATOR_EMAIL, "--password", OPERATOR_PASSWORD)

    assert database_connection.scalar(select(Operator.password_hash)).startswith("scrypt:")


@pytest.mark.parametrize(
    ("args", "expected_message"),
    [
        (["create", "new@example.com", "--password", "short"], "at least 12 characters"),
        (["create", "new", "--password", NEW_PASSWORD], "not an email address"),
        (["create", OPERATOR_EMAIL, "--password", NEW_PASSWORD], "already exists"),
        (["delete", "new@example.com"], "No operator has the address"),
    ],
)
def test_invalid_request_names_the_cause(operator, run_cli, args, expected_message):
    result = run_cli("operator", *args)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_new_password_replaces_the_old_one_and_its_sessions(admin_client, run_cli):
    run_cli("operator", "set-password", OPERATOR_EMAIL, "--password", NEW_PASSWORD)

    assert not is_logged_in(admin_client)
    assert log_in(admin_client, password=NEW_PASSWORD).status_code == 200


def test_deleted_operator_loses_access(admin_client, run_cli):
    run_cli("operator", "delete", OPERATOR_EMAIL)

    assert not is_logged_in(admin_client)
