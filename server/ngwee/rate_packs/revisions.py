"""Reading and writing a table's dated revisions. The table itself is its newest revision."""

from ngwee.rate_packs.models import JsonObject

SCALE_KINDS = ("bands", "tiered", "fee-grid")
FIGURE_FIELDS = {
    "percent": "rate",
    "price": "rate",
    "kwacha": "fixed",
    "number": "fixed",
    "date": "date",
}
REVISION_FIELDS = ("asOf", "rows", "sourceIds", "verificationStatus")


def list_revisions(table: JsonObject) -> list[JsonObject]:
    """Return the revisions of `table`, oldest first, each with its `verificationStatus`."""
    inherited_fields = {"verificationStatus": table["verificationStatus"]}
    history = [inherited_fields | revision for revision in table.get("history", [])]
    return [*history, {name: table[name] for name in REVISION_FIELDS}]


def find_revision(table: JsonObject, day: str) -> JsonObject | None:
    """Return the revision in force on `day` (YYYY-MM-DD)."""
    revisions = [revision for revision in list_revisions(table) if revision["asOf"] <= day]
    return revisions[-1] if revisions else None


def put_revision(table: JsonObject, revision: JsonObject) -> JsonObject:
    """Return a copy of `table` with `revision`, which replaces one of the same date."""
    revisions_by_date = {item["asOf"]: item for item in [*list_revisions(table), revision]}
    return _replace_revisions(table, [revisions_by_date[day] for day in sorted(revisions_by_date)])


def remove_revision(table: JsonObject, day: str) -> JsonObject:
    """Return a copy of `table` without the revision dated `day`, which is not its only one."""
    return _replace_revisions(table, [r for r in list_revisions(table) if r["asOf"] != day])


def _replace_revisions(table: JsonObject, revisions: list[JsonObject]) -> JsonObject:
    *history, newest = revisions
    return table | newest | ({"history": history} if history or "history" in table else {})


def list_revision_dates(*tables: JsonObject) -> list[str]:
    return sorted({revision["asOf"] for table in tables for revision in list_revisions(table)})


def group_rows(rows: list[JsonObject]) -> dict[str | None, list[tuple[int, JsonObject]]]:
    """Group (index, row) pairs by row key. In a scale table, each group is one scale."""
    groups: dict[str | None, list[tuple[int, JsonObject]]] = {}
    for index, row in enumerate(rows):
        groups.setdefault(row.get("key"), []).append((index, row))
    return groups
