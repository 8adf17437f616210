"""Catches a rate in the wrong direction (dollars per kwacha) or in the wrong unit."""

from decimal import Decimal

MIN_RATE = Decimal("0.1")
MAX_RATE = Decimal(1000)


def describe_value_error(zmw_per_unit: Decimal) -> str | None:
    if MIN_RATE <= zmw_per_unit <= MAX_RATE:
        return None
    return f"{zmw_per_unit:.6g} is not between {MIN_RATE} and {MAX_RATE:,} kwacha per unit."
