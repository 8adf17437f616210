"""The Bank's workbook hides rows of other data, in which a pair of cells can pass for a rate."""

from collections.abc import Sequence
from decimal import Decimal

UNRELATED_ROW_REASON = "Most of the row is not Buy and Sale rates."


def is_unrelated_row(prices_by_currency: Sequence[Sequence[Decimal | None]]) -> bool:
    """Return whether several currencies, and over half, lack a Buy and Sale in that order."""
    malformed_count = sum(_is_malformed(prices[0], prices[-1]) for prices in prices_by_currency)
    return malformed_count > max(1, len(prices_by_currency) / 2)


def _is_malformed(buy: Decimal | None, sale: Decimal | None) -> bool:
    return buy is None or sale is None or sale < buy
