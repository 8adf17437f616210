"""Dates, sizes and counts as operators read them."""

from datetime import date, datetime

from ngwee.clock import ZAMBIA_TIME_ZONE


def format_date(day: date | str) -> str:
    """Format a date or a YYYY-MM-DD string as "11 Jan 2027"."""
    parsed_day = date.fromisoformat(day) if isinstance(day, str) else day
    return f"{parsed_day.day} {parsed_day:%b %Y}"


def format_datetime(moment: datetime) -> str:
    """Format `moment` in Zambian time as "11 Jan 2027, 10:00"."""
    local_moment = moment.astimezone(ZAMBIA_TIME_ZONE)
    return f"{format_date(local_moment)}, {local_moment:%H:%M}"


def format_megabytes(byte_count: int) -> str:
    return f"{byte_count / 1_000_000:.3g} MB"


def format_count(count: int, noun: str) -> str:
    """Format `count` with a `noun` whose plural ends in s: "1 table", "1,200 tables"."""
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"
