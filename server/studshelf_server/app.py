"""The application factory."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from studshelf_server import api
from studshelf_server.admin.blueprint import blueprint as admin_blueprint
from studshelf_server.admin.security import init_security
from studshelf_server.alerts import init_alerts
from studshelf_server.catalog.cli import catalog_cli
from studshelf_server.catalog.tasks import init_celery
from studshelf_server.database import db
from studshelf_server.error_handlers import init_error_handlers
from studshelf_server.openapi import openapi_cli
from studshelf_server.operators.cli import operator_cli
from studshelf_server.settings import Settings, load_settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings | None = None) -> Flask:
    settings = settings or load_settings()
    app = Flask("studshelf_server", static_folder=None)
    app.extensions["settings"] = settings
    app.config.update(
        SECRET_KEY=settings.secret_key,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    init_alerts(app, settings)
    init_celery(app, settings)
    init_error_handlers(app)
    init_security(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app,
        x_for=settings.trusted_proxy_count,
        x_proto=min(settings.trusted_proxy_count, 1),
    )

    app.register_blueprint(api.blueprint)
    app.register_blueprint(admin_blueprint)
    app.cli.add_command(catalog_cli)
    app.cli.add_command(openapi_cli)
    app.cli.add_command(operator_cli)
    return app
