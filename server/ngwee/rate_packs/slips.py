"""Changes that look like typing slips. Each warning is written for operators."""

from datetime import timedelta
from typing import Any

from ngwee.clock import get_today
from ngwee.rate_packs import figures

SLIP_RATIO = 1.5
SLIP_LEAD_TIME = timedelta(days=366)


def find_slip(old_value: Any, new_value: Any) -> str | None:
    """Return a warning if two numbers differ by a factor of SLIP_RATIO or more."""
    are_numbers = all(isinstance(value, int | float) for value in (old_value, new_value))
    if not are_numbers or old_value == new_value:
        return None
    if old_value == 0 or new_value == 0:
        return "It was zero before." if old_value == 0 else "It drops to zero."
    ratio = new_value / old_value
    if ratio < 0:
        return "Its sign changes."
    if ratio >= SLIP_RATIO:
        return f"That is {figures.format_number(round(min(ratio, 1e9), 1))} times the last figure."
    if ratio <= 1 / SLIP_RATIO:
        return f"That is {min(1 - ratio, 0.99):.0%} below the last figure."
    return None


def find_date_slip(day: str) -> str | None:
    """Return a warning if a revision dated `day` starts more than SLIP_LEAD_TIME from today."""
    return "That is over a year away." if day > (get_today() + SLIP_LEAD_TIME).isoformat() else None
