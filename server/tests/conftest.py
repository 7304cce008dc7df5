import email.policy
import re
from uuid import uuid4

import hypothesis
import pytest
from aiosmtpd.controller import Controller
from flask_migrate import upgrade
from jinja2 import FileSystemBytecodeCache
from redis import Redis
from sqlalchemy import NullPool, create_engine
from werkzeug.security import generate_password_hash

from studshelf_server import create_app
from studshelf_server.database import Base, db
from studshelf_server.operators.models import Operator
from studshelf_server.settings import Settings
from tests.support import helpers
from tests.support.database import create_temporary_database, get_redis_url
from tests.support.source_server import SourceServer

hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    max_examples=60,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(scope="session", autouse=True)
def isolate_environment():
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields:
            monkeypatch.delenv(name.upper(), raising=False)
        # A proxy on loopback would carry requests past pytest-socket's block.
        monkeypatch.setenv("no_proxy", "*")
        yield


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        app = create_app(Settings(database_url=url, redis_url=get_redis_url(), secret_key="test"))
        with app.app_context():
            upgrade()
        yield url


@pytest.fixture(scope="session")
def database_connection(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        yield connection


@pytest.fixture(scope="session")
def httpserver_listen_address():
    return ("127.0.0.1", 0)


@pytest.fixture
def sources(httpserver):
    server = SourceServer()
    httpserver.expect_request(re.compile("")).respond_with_handler(server.handle_request)
    return server


@pytest.fixture
def settings(database_url, database_connection, sources, httpserver, tmp_path):
    """Settings for an empty database and the loopback sources. Tests may modify them."""
    for table in Base.metadata.sorted_tables:
        database_connection.execute(table.delete())
    return Settings(
        database_url=database_url,
        redis_url=get_redis_url(),
        secret_key="test",
        data_directory=tmp_path / "data",
        celery_queue=f"studshelf-test-{uuid4().hex}",
        rebrickable_base_url=httpserver.url_for("/"),
        rebrickable_cache_hours=0,
        exchange_rates_url=httpserver.url_for("/eurofxref-daily.xml"),
        set_details_url=httpserver.url_for("/set_details.csv"),
        download_attempts=1,
    )


@pytest.fixture(scope="session")
def template_cache(tmp_path_factory):
    return FileSystemBytecodeCache(tmp_path_factory.mktemp("templates"))


@pytest.fixture
def make_app(settings, template_cache):
    """Return a factory, for settings that are read only when the application is created."""
    apps = []

    def create_test_app(**overrides):
        apps.append(create_app(settings.model_copy(update=overrides) if overrides else settings))
        apps[-1].jinja_env.bytecode_cache = template_cache
        return apps[-1]

    yield create_test_app
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(make_app):
    return make_app()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def run_cli(app):
    return lambda *args, **options: app.test_cli_runner().invoke(
        args=[str(argument) for argument in args], catch_exceptions=False, **options
    )


@pytest.fixture
def run_build(run_cli):
    """Return a function that runs a build, which must succeed."""

    def run_successful_build(*args):
        result = run_cli("catalog", "build", *args)
        assert result.exit_code == 0, result.output
        return result

    return run_successful_build


@pytest.fixture
def operator(app):
    # One iteration keeps the many logins of the test suite fast.
    password_hash = generate_password_hash(helpers.OPERATOR_PASSWORD, "pbkdf2:sha256:1")
    with app.app_context():
        db.session.add(
            Operator(email=helpers.OPERATOR_EMAIL, password_hash=password_hash, session_token="t")
        )
        db.session.commit()


@pytest.fixture
def admin_client(app, operator):
    client = app.test_client()
    helpers.log_in(client)
    return client


@pytest.fixture
def redis(settings):
    with Redis.from_url(settings.redis_url) as connection:
        yield connection
        for key in connection.scan_iter(f"{settings.celery_queue}:*"):
            connection.delete(key)


@pytest.fixture
def received_emails(settings):
    """The messages that a loopback SMTP server receives. Request it before `app`."""
    messages = []

    class Handler:
        async def handle_DATA(self, server, session, envelope):  # noqa: N802
            messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
            return "250 OK"

    controller = Controller(Handler(), hostname="127.0.0.1", port=helpers.find_unused_port())
    controller.start()
    settings.mail_server = controller.hostname
    settings.mail_port = controller.port
    settings.alert_recipients = "first@example.com, second@example.com"
    yield messages
    controller.stop()
