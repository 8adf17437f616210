"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import os
import uuid
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, text

from ngwee.settings import Settings, parse_database_url

SERVER_URL = parse_database_url(os.environ.get("DATABASE_URL", "postgresql:///ngwee_dev"))


@contextmanager
def create_temporary_database():
    """Yield the URL of a new empty database, and drop the database afterwards."""
    name = f"ngwee_test_{uuid.uuid4().hex}"
    engine = create_engine(
        SERVER_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def build_test_settings(database_url, **overrides):
    defaults = {
        "secret_key": "test-secret-key-of-at-least-32-characters",
        "public_url": "http://localhost",
        "mail_default_sender": "ngwee@example.org",
        "feed_cache_seconds": 0,
    }
    return Settings(database_url=database_url, **(defaults | overrides))
