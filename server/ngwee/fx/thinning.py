"""Downsampling of a rate series for the history chart."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from itertools import pairwise

MAX_POINT_COUNT = 600

Point = tuple[date, Decimal]


def thin_points(points: Sequence[Point], max_count: int = MAX_POINT_COUNT) -> list[Point]:
    """Return at most `max_count` of the date-ordered `points`, none of them interpolated.

    The first and last points are kept, with the minimum and maximum of each of a run of
    equal buckets. The overall high and low, and every sharp move, therefore survive.
    """
    if len(points) <= max_count:
        return list(points)
    bucket_count = (max_count - 2) // 2
    boundaries = [len(points) * index // bucket_count for index in range(bucket_count + 1)]
    kept_points = {points[0], points[-1]}
    for start, end in pairwise(boundaries):
        bucket = points[start:end]
        kept_points.add(min(bucket, key=lambda point: point[1]))
        kept_points.add(max(bucket, key=lambda point: point[1]))
    return sorted(kept_points)
