"""The current time. Calendar dates are those of Zambia."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ZAMBIA_TIME_ZONE = ZoneInfo("Africa/Lusaka")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return get_now().astimezone(ZAMBIA_TIME_ZONE).date()


def format_timestamp(moment: datetime) -> str:
    """Format `moment` as an RFC 3339 UTC timestamp with whole seconds."""
    return moment.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
