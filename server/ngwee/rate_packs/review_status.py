"""Which published tables need an operator's attention."""

from dataclasses import dataclass
from datetime import date

from ngwee.clock import get_today
from ngwee.formatting import format_date
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.queries import find_latest_pack
from ngwee.rate_packs.revisions import find_revision


@dataclass(frozen=True)
class StaleTable:
    table_id: str
    title: str
    reason: str
    is_expired: bool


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


def list_stale_tables() -> list[StaleTable]:
    """Return the published tables that are expired or due for review, the expired ones first."""
    published_pack = find_latest_pack()
    tables = published_pack.parse_body()["tables"].values() if published_pack else []
    today = get_today()
    stale_tables = filter(None, (check_staleness(table, today) for table in tables))
    return sorted(stale_tables, key=lambda stale_table: not stale_table.is_expired)
