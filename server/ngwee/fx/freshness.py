"""The newest rate of each currency, and whether it is too old."""

from dataclasses import dataclass

from ngwee.clock import get_today
from ngwee.fx import store
from ngwee.fx.currencies import CURRENCY_NAMES
from ngwee.fx.models import ExchangeRate

# The Bank publishes on working days; the gap at Easter is five days.
MAX_AGE_DAYS = 5


@dataclass(frozen=True)
class CurrencyStatus:
    currency: str
    name: str
    newest_rate: ExchangeRate | None

    @property
    def age_days(self) -> int | None:
        return (get_today() - self.newest_rate.day).days if self.newest_rate else None

    @property
    def is_stale(self) -> bool:
        return self.age_days is None or self.age_days > MAX_AGE_DAYS


def list_currency_statuses() -> list[CurrencyStatus]:
    return [
        CurrencyStatus(currency, name, store.find_newest_rate(currency))
        for currency, name in CURRENCY_NAMES.items()
    ]
