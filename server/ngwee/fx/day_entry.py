"""One day's rates, typed by an operator."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal

from ngwee.audit import record_audit_event
from ngwee.extensions import db
from ngwee.formatting import format_date
from ngwee.fx import store
from ngwee.fx.currencies import CURRENCIES
from ngwee.fx.large_moves import describe_large_move

# Kwacha per unit by currency. None is "no rate on this day".
DayRates = Mapping[str, Decimal | None]


class EditConflictError(Exception):
    """A rate was changed by someone else after the form was opened."""


def load_day_rates(day: date) -> DayRates:
    stored_rates = store.load_rates(day=day)
    return {currency: stored_rates.get((currency, day)) for currency in CURRENCIES}


def list_warnings(day: date, changes: DayRates) -> list[str]:
    """Describe each removal, and each move that looks like a typing error."""
    warnings = []
    for currency, rate in changes.items():
        if rate is None:
            warnings.append(f"The {currency} rate for this day will be removed.")
        elif previous := store.find_newest_rate(currency, before=day):
            previous_point = (previous.day, previous.zmw_per_unit)
            if description := describe_large_move(currency, rate, previous_point):
                warnings.append(description)
    return warnings


def save_day_rates(day: date, changes: DayRates, original_rates: DayRates, actor: str) -> None:
    """Apply and commit `changes`, or raise EditConflictError if `original_rates` are outdated."""
    store.lock_rates()
    stored_rates = load_day_rates(day)
    if any(stored_rates[currency] != original_rates[currency] for currency in changes):
        db.session.rollback()
        raise EditConflictError
    store.save_rates(
        [((currency, day), rate) for currency, rate in changes.items() if rate], is_manual=True
    )
    store.delete_rates([(currency, day) for currency, rate in changes.items() if rate is None])
    details = ", ".join(
        f"{currency} {stored_rates[currency] or 'none'} → {rate or 'none'}"
        for currency, rate in changes.items()
    )
    record_audit_event(actor, "fx.entered", f"Entered rates for {format_date(day)}: {details}.")
    db.session.commit()
