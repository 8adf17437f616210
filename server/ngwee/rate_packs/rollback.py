"""The content of a rollback: an earlier pack, plus what installed apps may need since."""

from ngwee.rate_packs.compatibility import find_missing_rows
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.parts import Parts, split_part_key
from ngwee.rate_packs.revisions import find_revision, put_revision


def build_rollback_parts(earlier_parts: Parts, published_parts: Parts, today: str) -> Parts:
    """Keep the tables, row keys, indicators and sources that were added after `earlier_parts`."""
    parts = dict(earlier_parts)
    for part_key, published_value in published_parts.items():
        part_type, _name = split_part_key(part_key)
        if part_type == "table" and part_key in parts:
            parts[part_key] = _add_missing_rows(parts[part_key], published_value, today)
        elif part_type != "field":
            parts.setdefault(part_key, published_value)
    earlier_ids = {source["id"] for source in earlier_parts["field:sources"]}
    added_sources = [s for s in published_parts["field:sources"] if s["id"] not in earlier_ids]
    return parts | {"field:sources": [*earlier_parts["field:sources"], *added_sources]}


def _add_missing_rows(table: JsonObject, published_table: JsonObject, today: str) -> JsonObject:
    restored_table = table
    for day, rows in find_missing_rows(table, published_table, today).items():
        revision = find_revision(table, day) or table
        # Today's revision is amended. A key that starts later gets a revision on its own date.
        revision_date = revision["asOf"] if day == today else day
        restored_table = put_revision(
            restored_table, revision | {"asOf": revision_date, "rows": [*revision["rows"], *rows]}
        )
    return restored_table
