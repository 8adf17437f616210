"""A rate is dated from 2006 to today."""

from datetime import date

from ngwee.fx.currencies import FIRST_RATE_DATE


def describe_date_error(day: date, today: date) -> str | None:
    if day > today:
        return f"{day} is in the future."
    if day < FIRST_RATE_DATE:
        return f"{day} is before {FIRST_RATE_DATE.year}, when the history starts."
    return None
