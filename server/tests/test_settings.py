import pytest

from studshelf_server import create_app

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql+psycopg:///absent",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "test",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_server_refuses_to_start_without_a_required_variable(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name} is not set"):
        create_app()


@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("DOWNLOAD_ATTEMPTS", "0", "DOWNLOAD_ATTEMPTS"),
        ("DATABASE_URL", "sqlite://", "DATABASE_URL"),
        ("MAIL_SERVER", "127.0.0.1", "ALERT_RECIPIENTS"),
    ],
)
def test_invalid_setting_is_named(monkeypatch, name, value, expected_name):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{expected_name} is invalid"):
        create_app()
