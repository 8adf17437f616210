"""Moves that are possible, but large enough that an operator should check them."""

from collections.abc import Sequence
from decimal import Decimal

from ngwee.formatting import format_date
from ngwee.fx.importer.records import Rate, RateMap
from ngwee.fx.importer.series import build_series
from ngwee.fx.thinning import Point

MAX_USUAL_MOVE = Decimal("0.05")


def describe_large_move(currency: str, rate: Decimal, previous_point: Point) -> str | None:
    previous_day, previous_rate = previous_point
    move = rate / previous_rate - 1
    if abs(move) <= MAX_USUAL_MOVE:
        return None
    return (
        f"{currency} at K{rate} is {abs(move):,.0%} {'above' if move > 0 else 'below'} "
        f"the K{previous_rate} of {format_date(previous_day)}."
    )


def list_newest_moves(written_rates: Sequence[Rate], stored_rates: RateMap) -> list[str]:
    """Describe large moves into a currency's newest day, which the spike rule cannot judge."""
    written_keys = {rate.key for rate in written_rates}
    descriptions = (
        describe_large_move(currency, points[-1][1], points[-2])
        for currency, points in build_series(written_rates, stored_rates).items()
        if len(points) > 1 and (currency, points[-1][0]) in written_keys
    )
    return list(filter(None, descriptions))
