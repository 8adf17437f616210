"""A file may repeat a rate, but not give two values for one currency and day."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from ngwee.fx.importer.records import Rate, RateKey


def find_conflicts(rates: Sequence[Rate]) -> dict[Rate, str]:
    values: dict[RateKey, set[Decimal]] = defaultdict(set)
    for rate in rates:
        values[rate.key].add(rate.zmw_per_unit)
    return {
        rate: f"The file has {len(values[rate.key])} different rates for {rate.day}."
        for rate in rates
        if len(values[rate.key]) > 1
    }


def remove_repeats(rates: Sequence[Rate]) -> list[Rate]:
    return list({rate.key: rate for rate in rates}.values())
