"""Loads real exchange rates from 2006 into an empty development database."""

from pathlib import Path

from ngwee.audit import CLI_ACTOR
from ngwee.extensions import db
from ngwee.fx.import_plan import apply_import, check_rate_file
from ngwee.fx.payloads import build_latest_payload

SEED_PATH = Path(__file__).with_name("exchange-rate-seed.csv")


def seed_exchange_rates() -> None:
    if build_latest_payload() is None:
        apply_import(check_rate_file(SEED_PATH.read_bytes()), SEED_PATH.name, CLI_ACTOR)
        db.session.commit()
