"""Catches a misplaced decimal point, also on the newest day or on several days in a row."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from operator import itemgetter
from statistics import median

from ngwee.fx.importer.records import Rate, RateMap
from ngwee.fx.importer.series import build_series

WINDOW = timedelta(days=14)
# The largest real move since 2006 is a ratio of 1.21, on 2008-10-31.
MAX_RATIO = Decimal("1.35")


def find_outliers(rates: Sequence[Rate], stored_rates: RateMap) -> dict[Rate, str]:
    """Return the rates that are far from the median of the days around them."""
    series = build_series(rates, stored_rates)
    reasons = {}
    for rate in rates:
        points = series[rate.currency]
        start = bisect_left(points, rate.day - WINDOW, key=itemgetter(0))
        end = bisect_right(points, rate.day + WINDOW, key=itemgetter(0))
        values = [value for _, value in points[start:end]]
        if len(values) == 2:  # The median of a pair is their mean, which hides the difference.
            values.remove(rate.zmw_per_unit)
        usual_rate = median(values)
        if not 1 / MAX_RATIO <= rate.zmw_per_unit / usual_rate <= MAX_RATIO:
            reasons[rate] = (
                f"{rate.zmw_per_unit} on {rate.day} is far from the {usual_rate:.4f} "
                "of the days around it."
            )
    return reasons
