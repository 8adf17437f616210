"""The bodies of /fx/latest and /fx/history."""

from calendar import monthrange
from datetime import date
from typing import Any

from ngwee.clock import format_timestamp
from ngwee.fx import store
from ngwee.fx.currencies import CURRENCIES, invert_rate
from ngwee.fx.schemas import RANGE_MONTH_COUNTS
from ngwee.fx.thinning import thin_points


def build_latest_payload() -> dict[str, Any] | None:
    """Return None when the store is empty."""
    # One query, so that an import that commits meanwhile cannot mix two days in the reply.
    rates = store.list_newest_rates(count_per_currency=2)
    rate_pairs = [[rate for rate in rates if rate.currency == currency] for currency in CURRENCIES]
    newest_rates = [pair[0] for pair in rate_pairs if pair]
    previous_rates = [pair[1] for pair in rate_pairs if len(pair) > 1]
    if not newest_rates:
        return None
    return {
        "date": max(rate.day for rate in newest_rates).isoformat(),
        "fetchedAt": format_timestamp(max(rate.stored_at for rate in newest_rates)),
        "rates": {rate.currency: invert_rate(rate.zmw_per_unit) for rate in newest_rates},
        "rateDates": {rate.currency: rate.day.isoformat() for rate in newest_rates},
        "previousRates": {rate.currency: invert_rate(rate.zmw_per_unit) for rate in previous_rates},
    }


def build_history_payload(currency: str, range_name: str) -> dict[str, Any]:
    """The range ends at the currency's newest stored date."""
    newest = store.find_newest_rate(currency)
    month_count = RANGE_MONTH_COUNTS[range_name]
    first_day = subtract_months(newest.day, month_count) if newest and month_count else date.min
    points = thin_points(store.list_points(currency, first_day))
    return {"pair": currency, "points": [[day.isoformat(), float(rate)] for day, rate in points]}


def subtract_months(day: date, month_count: int) -> date:
    """Clamp to the end of a shorter month: one month before 31 March is the end of February."""
    year, month_index = divmod(day.year * 12 + day.month - 1 - month_count, 12)
    return date(year, month_index + 1, min(day.day, monthrange(year, month_index + 1)[1]))
