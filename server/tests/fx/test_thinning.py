from datetime import date, timedelta
from decimal import Decimal
from random import Random

import pytest

from ngwee.fx.thinning import thin_points


def build_points(count):
    random = Random(count)
    return [
        (date(2006, 1, 3) + timedelta(days=index), Decimal(random.randrange(1, 10**6)))
        for index in range(count)
    ]


@pytest.mark.parametrize("count", [0, 1, 600])
def test_short_series_is_unchanged(count):
    assert thin_points(build_points(count)) == build_points(count)


@pytest.mark.parametrize("count", [601, 897, 5211])
def test_long_series_becomes_at_most_600_real_observations_in_order(count):
    points = build_points(count)
    thinned = thin_points(points)
    assert 500 < len(thinned) <= 600
    assert thinned == sorted(set(thinned) & set(points))


@pytest.mark.parametrize("count", [601, 897, 5211])
def test_first_last_high_and_low_are_kept(count):
    points = build_points(count)
    by_value = sorted(points, key=lambda point: point[1])
    assert {points[0], points[-1], by_value[0], by_value[-1]} <= set(thin_points(points))
