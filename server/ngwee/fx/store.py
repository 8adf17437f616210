"""Reads and writes of the exchange-rate table. Callers commit."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import (
    ARRAY,
    Date,
    Numeric,
    Text,
    delete,
    func,
    literal,
    select,
    text,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert

from ngwee.clock import get_now
from ngwee.extensions import db
from ngwee.fx.currencies import CURRENCIES
from ngwee.fx.importer.records import RateKey
from ngwee.fx.models import ExchangeRate
from ngwee.fx.thinning import Point
from ngwee.notifications import publish_event

RATES_CHANGED_EVENT = "rates_changed"


def find_newest_rate(currency: str, before: date = date.max) -> ExchangeRate | None:
    return db.session.scalar(
        select(ExchangeRate)
        .where(ExchangeRate.currency == currency, ExchangeRate.day < before)
        .order_by(ExchangeRate.day.desc())
        .limit(1)
    )


def list_newest_rates(count_per_currency: int) -> list[ExchangeRate]:
    """Return the newest rates of every currency, newest first."""
    statement = union_all(
        *(
            select(ExchangeRate)
            .filter_by(currency=currency)
            .order_by(ExchangeRate.day.desc())
            .limit(count_per_currency)
            for currency in CURRENCIES
        )
    )
    rates = db.session.scalars(select(ExchangeRate).from_statement(statement))
    return sorted(rates, key=lambda rate: rate.day, reverse=True)


def list_points(currency: str, first_day: date) -> list[Point]:
    rows = db.session.execute(
        select(ExchangeRate.day, ExchangeRate.zmw_per_unit)
        .where(ExchangeRate.currency == currency, ExchangeRate.day >= first_day)
        .order_by(ExchangeRate.day)
    )
    return [(day, zmw_per_unit) for day, zmw_per_unit in rows]


def load_rates(*, day: date | None = None, is_manual: bool | None = None) -> dict[RateKey, Decimal]:
    """Return the stored rates, all of them unless a filter is given."""
    filters = {"day": day, "is_manual": is_manual}
    rows = db.session.execute(
        select(ExchangeRate.currency, ExchangeRate.day, ExchangeRate.zmw_per_unit).filter_by(
            **{name: value for name, value in filters.items() if value is not None}
        )
    )
    return {(currency, rate_day): zmw_per_unit for currency, rate_day, zmw_per_unit in rows}


def lock_rates() -> None:
    """Make other writers wait until this transaction ends. Readers are not blocked."""
    db.session.execute(text(f"LOCK TABLE {ExchangeRate.__tablename__} IN EXCLUSIVE MODE"))


def save_rates(rates: Sequence[tuple[RateKey, Decimal]], *, is_manual: bool) -> None:
    """Insert or replace `rates`. Open screens are told when the transaction commits."""
    if not rates:
        return
    # One statement over three arrays is several times faster than one statement per rate.
    source = select(
        func.unnest(literal([currency for (currency, _), _ in rates], ARRAY(Text))),
        func.unnest(literal([day for (_, day), _ in rates], ARRAY(Date))),
        func.unnest(literal([zmw_per_unit for _, zmw_per_unit in rates], ARRAY(Numeric))),
        literal(is_manual),
        literal(get_now()),
    )
    key_columns, value_columns = ["currency", "day"], ["zmw_per_unit", "is_manual", "stored_at"]
    statement = insert(ExchangeRate).from_select(key_columns + value_columns, source)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=key_columns,
            set_={name: statement.excluded[name] for name in value_columns},
        )
    )
    _announce_change()


def delete_rates(keys: Sequence[RateKey]) -> None:
    if not keys:
        return
    key_columns = tuple_(ExchangeRate.currency, ExchangeRate.day)
    db.session.execute(delete(ExchangeRate).where(key_columns.in_(keys)))
    # Phones accept earlier rate dates only with a later fetchedAt, which comes from stored_at.
    for rate in list_newest_rates(count_per_currency=1):
        rate.stored_at = get_now()
    _announce_change()


def _announce_change() -> None:
    # PostgreSQL delivers identical notifications of one transaction only once.
    publish_event(db.session.connection(), RATES_CHANGED_EVENT)
