"""What installed apps need from the next pack, beyond a valid structure."""

from collections.abc import Iterator

from ngwee.rate_packs.figures import get_figure
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.problems import Problem, raise_for_problems
from ngwee.rate_packs.revisions import find_revision, list_revision_dates

# The app builds calendar dates from these tables.
CALENDAR_TABLE_MAXIMUMS = {"due-days": 31, "due-months": 12}
# The app does not render a longer guide. It counts UTF-16 code units.
MAX_GUIDE_LENGTH = 20_000


def validate_compatibility(pack: JsonObject, published_pack: JsonObject) -> None:
    """Raise InvalidPackError unless apps that run on `published_pack` can run on `pack`."""
    raise_for_problems(pack, _check_compatibility(pack, published_pack))


def _check_compatibility(pack: JsonObject, published_pack: JsonObject) -> Iterator[Problem]:
    for table_id, published_table in published_pack["tables"].items():
        table = pack["tables"].get(table_id)
        for message in _compare_tables(table, published_table, pack["effectiveDate"]):
            yield ("tables", table_id), message
    published_names = {point["indicator"] for point in published_pack["indicators"]}
    for name in sorted(published_names - {point["indicator"] for point in pack["indicators"]}):
        yield (), f"The indicator “{name}” is missing. Installed apps need it."
    for index, guide in enumerate(pack["guides"]):
        if len(guide["bodyMarkdown"].encode("utf-16-le")) // 2 > MAX_GUIDE_LENGTH:
            yield ("guides", index), f"The app shows at most {MAX_GUIDE_LENGTH:,} characters."
    yield from _check_calendar_tables(pack)


def _compare_tables(
    table: JsonObject | None, published_table: JsonObject, effective_date: str
) -> Iterator[str]:
    if table is None:
        yield "Is missing. Installed apps need it."
        return
    for name in ("kind", "unit"):
        if table[name] != published_table[name]:
            yield f"Its “{name}” must stay “{published_table[name]}”. Installed apps rely on it."
    for day, rows in find_missing_rows(table, published_table, effective_date).items():
        for key in dict.fromkeys(row.get("key") for row in rows):
            subject = f"The key “{key}” is" if key else "The rows without a key are"
            yield f"{subject} missing from {day}. Installed apps need the same keys."


def find_missing_rows(
    table: JsonObject, published_table: JsonObject, first_day: str
) -> dict[str, list[JsonObject]]:
    """Return, by date from `first_day` on, the published rows whose key `table` lacks."""
    missing_rows = {}
    later_days = [day for day in list_revision_dates(table, published_table) if day > first_day]
    for day in (first_day, *later_days):
        revision, published_revision = (find_revision(t, day) for t in (table, published_table))
        if revision and published_revision:
            keys = {row.get("key") for row in revision["rows"]}
            if rows := [row for row in published_revision["rows"] if row.get("key") not in keys]:
                missing_rows[day] = rows
    return missing_rows


def _check_calendar_tables(pack: JsonObject) -> Iterator[Problem]:
    for table_id, maximum in CALENDAR_TABLE_MAXIMUMS.items():
        if not (table := pack["tables"].get(table_id)):
            continue
        history = [
            (("history", i), revision) for i, revision in enumerate(table.get("history", []))
        ]
        for prefix, revision in [*history, ((), table)]:
            for index, row in enumerate(revision["rows"]):
                if get_figure(row, "number") not in range(1, maximum + 1):
                    path = ("tables", table_id, *prefix, "rows", index)
                    yield path, f"Must be a whole number from 1 to {maximum}."
