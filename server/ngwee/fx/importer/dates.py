"""Parses a file's date column, whichever spelling it uses."""

import re
from collections.abc import Sequence
from contextlib import suppress
from datetime import date, datetime, timedelta

from ngwee.fx.importer.records import Quote, RateFileError, quote_text

MAX_TEXT_LENGTH = 50
SPREADSHEET_EPOCH = date(1899, 12, 30)
SERIAL_NUMBER = re.compile(r"(\d{5})(?:\.\d+)?", re.ASCII)
TIME_SUFFIX = re.compile(r"[ T]\d{1,2}:\d\d.*")
WEEKDAY_PREFIX = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? ", re.IGNORECASE)
SEPARATORS = re.compile(r"[\s,./-]+")
AMBIGUOUS_DATE = re.compile(r"(\d\d?)[/-](\d\d?)[/-](?:\d\d|\d{4})", re.ASCII)
YEAR_FIRST_DATE = re.compile(r"(\d{4}) ?(\d\d) ?(\d\d)|(\d{4}) (\d\d?) (\d\d?)", re.ASCII)
DAY_FIRST_FORMATS = ("%d %b", "%d %B", "%d %m")
MONTH_FIRST_FORMATS = ("%b %d", "%B %d")


def parse_dates(quotes: Sequence[Quote]) -> dict[str, date | None]:
    """Map each distinct `date_text` of `quotes` to its date, or to None if it is not one."""
    is_month_first = _detect_month_first(quotes)
    date_texts = {quote.date_text for quote in quotes}
    return {text: _parse_date(text, is_month_first) for text in date_texts}


def _strip_date(text: str) -> str:
    return WEEKDAY_PREFIX.sub("", TIME_SUFFIX.sub("", text[:MAX_TEXT_LENGTH]))


def _detect_month_first(quotes: Sequence[Quote]) -> bool:
    """Decide the order of dates such as 03/01/2024 from the ones with a day above 12."""
    day_first = month_first = undecided = None
    for quote in reversed(quotes):
        if match := AMBIGUOUS_DATE.fullmatch(_strip_date(quote.date_text)):
            first, second = int(match[1]), int(match[2])
            if first > 12 >= second:
                day_first = quote
            elif second > 12 >= first:
                month_first = quote
            elif first != second and max(first, second) <= 12:
                undecided = quote
    advice = "Write the dates as YYYY-MM-DD."
    if day_first and month_first:
        raise RateFileError(
            f"{_describe_date(day_first)} puts the day first, but "
            f"{_describe_date(month_first).lower()} puts the month first. {advice}"
        )
    if undecided and not (day_first or month_first):
        raise RateFileError(
            f"{_describe_date(undecided)} could have the day or the month first. {advice}"
        )
    return month_first is not None


def _describe_date(quote: Quote) -> str:
    return f"The date {quote_text(quote.date_text)} in row {quote.row_number}"


def _parse_date(raw_text: str, is_month_first: bool) -> date | None:
    text = _strip_date(raw_text)
    if match := SERIAL_NUMBER.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
    words = SEPARATORS.sub(" ", text).strip().lower().replace("sept ", "sep ")
    if match := YEAR_FIRST_DATE.fullmatch(words):
        with suppress(ValueError):
            return date(*(int(group) for group in match.groups() if group))
        return None
    if is_month_first and AMBIGUOUS_DATE.fullmatch(text):
        return _parse_words(words, ("%m %d",))
    return _parse_words(words, DAY_FIRST_FORMATS + MONTH_FIRST_FORMATS)


def _parse_words(words: str, day_month_formats: Sequence[str]) -> date | None:
    year_format = "%Y" if words[-4:].isdigit() else "%y"
    for day_month_format in day_month_formats:
        with suppress(ValueError):
            return datetime.strptime(words, f"{day_month_format} {year_format}").date()  # noqa: DTZ007
    return None
