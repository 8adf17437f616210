"""Marshmallow fields that accept only the exact JSON type, as the app's validators do."""

import re
from datetime import date, datetime
from typing import Any

from marshmallow import ValidationError, fields, validate

# The app reads a year below 100 as 19xx and rejects the date, so no year starts with 0.
DATE_PATTERN = re.compile(r"[1-9]\d{3}-\d{2}-\d{2}", re.ASCII)
TIMESTAMP_PATTERN = re.compile(
    r"[1-9]\d{3}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d{1,9})?(Z|[+-]\d{2}:[0-5]\d)", re.ASCII
)


class JsonNumber(fields.Float):
    """A finite JSON number. Numeric strings are invalid."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> float:
        if isinstance(value, str):
            raise ValidationError("Must be a number without quotation marks, such as 1250.5.")
        return super()._deserialize(value, attr, data, **kwargs)


class JsonDate(fields.Date):
    """A date spelled YYYY-MM-DD. Other ISO 8601 spellings are invalid."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> date:
        if not is_iso_date(value):
            raise ValidationError("Must be a real date, written as YYYY-MM-DD.")
        return date.fromisoformat(value)


class JsonTimestamp(fields.DateTime):
    """An RFC 3339 timestamp with a time zone."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        if not isinstance(value, str) or not TIMESTAMP_PATTERN.fullmatch(value):
            raise ValidationError("Must be a time, written as YYYY-MM-DDThh:mm:ssZ.")
        return super()._deserialize(value, attr, data, **kwargs)


class PrintableRegexp(validate.Regexp):
    """Also refuses unprintable characters, on which Python and JavaScript patterns disagree."""

    def __call__(self, value: Any) -> Any:
        if not value.isprintable():
            raise ValidationError(self.error)
        return super().__call__(value)


def is_iso_date(value: object) -> bool:
    if not isinstance(value, str) or not DATE_PATTERN.fullmatch(value):
        return False
    try:
        date.fromisoformat(value)
    except ValueError:
        return False
    return True


def is_storable_text(text: str) -> bool:
    """Return whether PostgreSQL can store `text`: it has no NUL and no unpaired surrogate."""
    return re.search("[\x00\ud800-\udfff]", text) is None
