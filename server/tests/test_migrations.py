from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from studshelf_server.database import db
from tests.support.database import create_temporary_database


def test_models_match_the_migrations(run_cli):
    result = run_cli("db", "check")

    assert result.exit_code == 0, result.output


def test_migrations_are_reversible(make_app):
    with create_temporary_database() as url, make_app(database_url=url).app_context():
        upgrade()

        downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
