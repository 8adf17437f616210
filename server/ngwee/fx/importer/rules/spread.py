"""Sale is at or a little above Buy; anything else is a typing error in one of them."""

from decimal import Decimal

MAX_SPREAD = Decimal("0.04")


def describe_spread_error(buy: Decimal, sale: Decimal) -> str | None:
    if sale < buy:
        return f"Sale ({sale:,.4f}) is below Buy ({buy:,.4f})."
    spread = (sale - buy) / ((sale + buy) / 2)
    if spread > MAX_SPREAD:
        return (
            f"Buy ({buy:,.4f}) and Sale ({sale:,.4f}) are {spread:.1%} apart; "
            f"the limit is {MAX_SPREAD:.0%}."
        )
    return None
