"""The currencies that the feed carries, and the precision of their rates."""

from datetime import date
from decimal import ROUND_HALF_UP, Context, Decimal

CURRENCY_NAMES = {
    "USD": "US dollar",
    "GBP": "British pound",
    "EUR": "Euro",
    "ZAR": "South African rand",
    "CNY": "Chinese yuan",
}
CURRENCIES = tuple(CURRENCY_NAMES)

FIRST_RATE_DATE = date(2006, 1, 1)
RATE_PRECISION = Decimal("0.0001")
INVERSE_CONTEXT = Context(prec=10, rounding=ROUND_HALF_UP)


def round_rate(zmw_per_unit: Decimal) -> Decimal:
    """Round to the four decimal places that the Bank of Zambia quotes."""
    return zmw_per_unit.quantize(RATE_PRECISION, rounding=ROUND_HALF_UP)


def invert_rate(zmw_per_unit: Decimal) -> float:
    """Return foreign units per kwacha, to 10 significant digits."""
    return float(INVERSE_CONTEXT.divide(1, zmw_per_unit))
