from datetime import UTC, datetime
from functools import partial

import flask_migrate
import pytest
import time_machine
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from werkzeug.security import generate_password_hash

from ngwee import create_app
from ngwee.audit import CLI_ACTOR
from ngwee.extensions import Base, db, limiter
from ngwee.operators.accounts import create_operator
from tests.console_client import OPERATOR_EMAIL, OPERATOR_PASSWORD, ConsoleClient
from tests.databases import build_test_settings, create_temporary_database

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def use_fast_password_hash(monkeypatch):
    generate_fast_hash = partial(generate_password_hash, method="pbkdf2:sha256:1")
    monkeypatch.setattr("ngwee.operators.accounts.generate_password_hash", generate_fast_hash)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def migrated_app(database_url):
    app = create_app(build_test_settings(database_url))
    app.test_client_class = ConsoleClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """The application, with empty tables and reset rate limits. No context is pushed."""
    with migrated_app.app_context():
        table_names = ", ".join(Base.metadata.tables)
        db.session.execute(text(f"TRUNCATE {table_names} RESTART IDENTITY"))
        db.session.commit()
        limiter.reset()
    return migrated_app


@pytest.fixture
def app_context(app):
    """An application context, for tests that call functions and send no console requests."""
    with app.app_context():
        yield


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock():
    """Fixes the time at 10:00 on 2027-01-11 in Lusaka. Advance it with `clock.shift`."""
    with time_machine.travel(datetime(2027, 1, 11, 8, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def create_console_client(app):
    """A function that creates an operator and returns a client signed in as that operator."""

    def create_client(email):
        with app.app_context():
            create_operator(email, OPERATOR_PASSWORD, CLI_ACTOR)
        client = app.test_client()
        client.sign_in(email)
        return client

    return create_client


@pytest.fixture
def console(create_console_client, clock):
    """A client signed in as OPERATOR_EMAIL, with the clock fixed."""
    return create_console_client(OPERATOR_EMAIL)
