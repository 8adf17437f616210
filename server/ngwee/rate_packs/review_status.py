"""Which published tables need an operator's attention."""

from dataclasses import dataclass
from datetime import date, timedelta

from ngwee.clock import get_today
from ngwee.formatting import format_date
from ngwee.rate_packs.figures import describe_indicator
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.queries import find_latest_pack
from ngwee.rate_packs.revisions import find_revision


@dataclass(frozen=True)
class StaleTable:
    table_id: str
    title: str
    reason: str
    is_expired: bool
    # Operators see an indicator as a table; `table_id` is then its name.
    is_indicator: bool = False


def check_staleness(table: JsonObject, today: date) -> StaleTable | None:
    """Return why `table` is past its `validUntil` or its `reviewIntervalDays`, if it is."""
    valid_until = table.get("validUntil")
    revision = find_revision(table, today.isoformat()) or table
    if valid_until and revision["asOf"] <= valid_until < today.isoformat():
        reason = f"Expired on {format_date(valid_until)}"
        return StaleTable(table["id"], table["title"], reason, is_expired=True)
    age_days = (today - date.fromisoformat(table["asOf"])).days
    if "reviewIntervalDays" in table and age_days > table["reviewIntervalDays"]:
        reason = f"Not reviewed since {format_date(table['asOf'])}"
        return StaleTable(table["id"], table["title"], reason, is_expired=False)
    return None


def _list_stale_indicators(points: list[JsonObject], today: date) -> list[StaleTable]:
    """Return the monthly indicators whose newest period is before last month."""
    last_month = f"{today.replace(day=1) - timedelta(days=1):%Y-%m}"
    newest_periods = {
        point["indicator"]: point["period"]
        for point in sorted(points, key=lambda point: point["period"])
    }
    return [
        StaleTable(
            name,
            describe_indicator(name).title,
            f"No figure since {date.fromisoformat(period + '-01'):%B %Y}",
            is_expired=False,
            is_indicator=True,
        )
        for name, period in newest_periods.items()
        if len(period) == len(last_month) and period < last_month
    ]


def list_stale_tables() -> list[StaleTable]:
    """Return the published tables that are expired or due for review, the expired ones first."""
    published_pack = find_latest_pack()
    if published_pack is None:
        return []
    pack = published_pack.parse_body()
    today = get_today()
    stale_tables = [
        *filter(None, (check_staleness(table, today) for table in pack["tables"].values())),
        *_list_stale_indicators(pack["indicators"], today),
    ]
    return sorted(stale_tables, key=lambda stale_table: not stale_table.is_expired)
