"""A rate that jumps and returns the next day, in one currency alone, is a typing error.

A real move of the kwacha either lasts or shows in the other currencies too.
"""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from ngwee.fx.currencies import CURRENCIES
from ngwee.fx.importer.records import Rate, RateKey, RateMap
from ngwee.fx.importer.series import build_series

MIN_SPIKE = Decimal("0.04")
MAX_NEIGHBOUR_GAP = timedelta(days=5)
# Another currency confirms a spike when it makes at least this share of the same move.
CONFIRMING_SHARE = Decimal("0.5")


def find_spikes(rates: Sequence[Rate], stored_rates: RateMap) -> dict[Rate, str]:
    reversals = _measure_reversals(rates, stored_rates)
    reasons = {}
    for rate in rates:
        reversal = reversals.get(rate.key, Decimal(0))
        if abs(reversal) > MIN_SPIKE and not any(
            reversals.get((currency, rate.day), 0) / reversal >= CONFIRMING_SHARE
            for currency in CURRENCIES
            if currency != rate.currency
        ):
            direction = "above" if reversal > 0 else "below"
            reasons[rate] = (
                f"{rate.zmw_per_unit} on {rate.day} is a one-day spike, "
                f"{abs(reversal):.0%} {direction} the days on both sides."
            )
    return reasons


def _measure_reversals(rates: Sequence[Rate], stored_rates: RateMap) -> dict[RateKey, Decimal]:
    """Return, for each peak and trough, its relative distance from the closer neighbour."""
    reversals = {}
    for currency, points in build_series(rates, stored_rates).items():
        for before, (day, value), after in zip(points, points[1:], points[2:], strict=False):
            changes = (value / before[1] - 1, value / after[1] - 1)
            is_adjacent = max(day - before[0], after[0] - day) <= MAX_NEIGHBOUR_GAP
            if is_adjacent and changes[0] * changes[1] > 0:
                reversals[currency, day] = min(changes, key=abs)
    return reversals
