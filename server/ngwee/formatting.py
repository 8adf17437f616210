"""Dates, sizes, counts and file names as operators read them."""

from datetime import date, datetime

from werkzeug.utils import secure_filename

from ngwee.clock import ZAMBIA_TIME_ZONE

MAX_FILE_NAME_LENGTH = 100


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


def format_file_name(uploaded_name: str | None) -> str:
    """Return an uploaded file's name with no directory, markup or control character."""
    return secure_filename(uploaded_name or "")[-MAX_FILE_NAME_LENGTH:] or "unnamed"
