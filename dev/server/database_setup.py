"""Creates, migrates and seeds the development database. Every step can run again."""

import json
import sys
from pathlib import Path

import flask_migrate
from sqlalchemy import URL, Engine, NullPool, create_engine, select, text
from sqlalchemy.exc import OperationalError

from exchange_rate_seed import seed_exchange_rates
from ngwee.extensions import db
from ngwee.operators.accounts import create_operator
from ngwee.operators.models import Operator
from ngwee.rate_packs.pack_file import read_pack_file
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.publishing import publish_pack
from ngwee.rate_packs.queries import find_latest_pack
from ngwee.settings import CONNECT_TIMEOUT_SECONDS

SEED_ACTOR = "Development seed"
TEST_LOGINS_PATH = Path(__file__).resolve().parent / "test-logins.json"
BUNDLED_PACK_PATH = TEST_LOGINS_PATH.parents[2] / "mobile/src/rate-pack/bundled-pack.json"


def _create_engine(url: URL) -> Engine:
    return create_engine(
        url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_missing_database(url: URL) -> None:
    try:
        _create_engine(url).connect().close()
    except OperationalError:
        with _create_engine(url.set(database="postgres")).connect() as connection:
            name = connection.dialect.identifier_preparer.quote_identifier(url.database or "")
            connection.execute(text(f"CREATE DATABASE {name}"))


def migrate_and_seed() -> None:
    flask_migrate.upgrade()
    _seed_bundled_pack()
    seed_exchange_rates()
    _seed_test_logins()


def _seed_test_logins() -> None:
    """Leave a database that has an operator alone, so that a real one never gets these logins."""
    if db.session.scalar(select(Operator).limit(1)) is None:
        for login in json.loads(TEST_LOGINS_PATH.read_text()):
            create_operator(login["email"], login["password"], SEED_ACTOR)


def _seed_bundled_pack() -> None:
    """Publish the bundled pack, unless it or a later pack is already published."""
    published_pack = find_latest_pack()
    try:
        with BUNDLED_PACK_PATH.open("rb") as pack_file:
            pack = read_pack_file(pack_file)
        if published_pack is None or pack["version"] > published_pack.version:
            publish_pack(pack, SEED_ACTOR)
    except InvalidPackError as error:
        sys.exit(f"Cannot publish {BUNDLED_PACK_PATH.name}: {error}")
