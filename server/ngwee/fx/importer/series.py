"""Groups rates by currency for the rules that compare a rate with its neighbours."""

from collections import defaultdict
from collections.abc import Sequence

from ngwee.fx.importer.records import Rate, RateMap
from ngwee.fx.thinning import Point


def build_series(rates: Sequence[Rate], stored_rates: RateMap) -> dict[str, list[Point]]:
    """Return each currency's date-ordered points as they would be after importing `rates`."""
    merged_rates = {**stored_rates, **{rate.key: rate.zmw_per_unit for rate in rates}}
    series: dict[str, list[Point]] = defaultdict(list)
    for (currency, day), zmw_per_unit in sorted(merged_rates.items()):
        series[currency].append((day, zmw_per_unit))
    return series
