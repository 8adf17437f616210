import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect, text

from ngwee import create_app
from ngwee.audit import CLI_ACTOR
from ngwee.crash_reports.store import store_crash_report
from ngwee.extensions import Base, db
from ngwee.factory import MIGRATIONS_DIRECTORY
from ngwee.fx.imports import confirm_import, create_import
from ngwee.operators.accounts import create_operator
from ngwee.rate_packs.publishing import publish_pack
from tests.console_client import OPERATOR_EMAIL, OPERATOR_PASSWORD
from tests.databases import build_test_settings, create_temporary_database
from tests.fx.rate_files import build_daily_csv
from tests.packs import build_pack

REVISIONS = [script.revision for script in ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()]


@pytest.fixture
def populated_database(clock):
    with create_temporary_database() as url, create_app(build_test_settings(url)).app_context():
        flask_migrate.upgrade()
        create_operator(OPERATOR_EMAIL, OPERATOR_PASSWORD, CLI_ACTOR)
        publish_pack(build_pack(), CLI_ACTOR)
        confirm_import(create_import("rates.csv", build_daily_csv(10), CLI_ACTOR), CLI_ACTOR)
        text_fields = ("error_type", "screen", "app_version", "rate_pack_version", "platform")
        store_crash_report(dict.fromkeys(text_fields, "other") | {"frames": []})
        db.session.close()
        yield
        db.engine.dispose()


def dump_tables():
    with db.engine.connect() as connection:
        return {
            name: sorted(connection.scalars(text(f"SELECT record::text FROM {name} record")))
            for name in inspect(connection).get_table_names()
            if name != "alembic_version"
        }


def list_model_differences():
    with db.engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def test_migrations_match_the_models(app_context):
    assert list_model_differences() == []


@pytest.mark.parametrize("revision", REVISIONS[1:])
def test_downgrade_and_upgrade_keep_the_rows_of_earlier_tables(populated_database, revision):
    original_tables = dump_tables()

    flask_migrate.downgrade(revision=revision)
    earlier_names = list(dump_tables())
    flask_migrate.upgrade()

    tables = dump_tables()
    assert tables["published_packs"]
    assert all(tables[name] == original_tables[name] for name in earlier_names)
    assert list_model_differences() == []


def test_full_downgrade_removes_everything_and_can_be_upgraded(populated_database):
    flask_migrate.downgrade(revision="base")
    assert dump_tables() == {}

    flask_migrate.upgrade()
    assert list_model_differences() == []
