"""The structure rules of a pack. The app applies the same rules before it activates one."""

import math
from collections.abc import Iterator
from typing import Any

from ngwee.errors import ErrorPath, flatten_messages
from ngwee.feed import serialize_json
from ngwee.rate_packs.figures import is_monthly_period
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.problems import InvalidPackError, Problem, raise_for_problems
from ngwee.rate_packs.schemas import RatePackSchema
from ngwee.rate_packs.table_rules import check_table
from ngwee.schema_fields import is_iso_date, is_storable_text

MAX_PACK_BYTES = 1_000_000
MAX_NESTING_DEPTH = 20
# More rows than fit in MAX_PACK_BYTES. It bounds the cost of validating empty or malformed ones.
MAX_ENTRY_COUNT = 30_000


def validate_pack(pack: Any) -> None:
    """Raise InvalidPackError unless `pack`, any parsed JSON value, is a valid pack."""
    if not isinstance(pack, dict) or "tables" not in pack:
        raise InvalidPackError(
            "This is not a rate pack: it has no “tables”. Start from a downloaded pack."
        )
    _check_size(pack)
    raise_for_problems(pack, _check_values(pack, ()))
    if _count_entries(pack) > MAX_ENTRY_COUNT:
        raise InvalidPackError(
            f"The pack has more than {MAX_ENTRY_COUNT:,} rows and other entries."
        )
    raise_for_problems(pack, _check_fields(pack))
    raise_for_problems(pack, _check_references(pack))


def _check_size(pack: JsonObject) -> None:
    try:
        byte_count = len(serialize_json(pack))
    except (ValueError, RecursionError):
        return  # _check_values reports the value that cannot be serialized.
    if byte_count > MAX_PACK_BYTES:
        raise InvalidPackError(
            f"The pack has {byte_count:,} bytes without its spacing. "
            f"Phones accept at most {MAX_PACK_BYTES:,}."
        )


def _check_values(value: Any, path: ErrorPath) -> Iterator[Problem]:
    """Check what applies to every value, including those of unknown fields."""
    if len(path) > MAX_NESTING_DEPTH:
        yield path[:1], f"Must not be nested more than {MAX_NESTING_DEPTH} levels deep."
    elif isinstance(value, str) and not is_storable_text(value):
        yield path, "Contains a hidden character that is not text."
    elif isinstance(value, float) and not math.isfinite(value):
        yield path, "Must be a finite number."
    elif isinstance(value, list):
        for index, item in enumerate(value):
            yield from _check_values(item, (*path, index))
    elif isinstance(value, dict):
        for key, item in value.items():
            yield from _check_values(key, path)
            yield from _check_values(item, (*path, key))


def _count_entries(pack: JsonObject) -> int:
    """Count the tables and the items of every list."""
    tables = pack["tables"]
    return _count_list_items(pack) + (len(tables) if isinstance(tables, dict) else 0)


def _count_list_items(value: Any) -> int:
    if isinstance(value, list):
        return len(value) + sum(map(_count_list_items, value))
    return sum(map(_count_list_items, value.values())) if isinstance(value, dict) else 0


def _check_fields(pack: JsonObject) -> Iterator[Problem]:
    for path, message in flatten_messages(RatePackSchema().validate(pack)):
        # marshmallow nests the errors of a mapping's entry under "value".
        yield ((*path[:2], *path[3:]) if path[0] == "tables" else path), message


def _check_references(pack: JsonObject) -> Iterator[Problem]:
    yield from _check_unique(pack, "sources", ("id",))
    yield from _check_unique(pack, "guides", ("id",))
    yield from _check_unique(pack, "indicators", ("indicator", "period"))
    source_ids = {source["id"] for source in pack["sources"]}
    for index, point in enumerate(pack["indicators"]):
        for message in _check_indicator_point(point, source_ids):
            yield ("indicators", index), message
    for table_id, table in pack["tables"].items():
        if table["id"] != table_id:
            yield ("tables", table_id, "id"), "Must equal the table’s name under “tables”."
        for path, message in check_table(table, pack["effectiveDate"], source_ids):
            yield ("tables", table_id, *path), message


def _check_unique(
    pack: JsonObject, collection_name: str, field_names: tuple[str, ...]
) -> Iterator[Problem]:
    seen_identities = set()
    for index, item in enumerate(pack[collection_name]):
        identity = tuple(item[name] for name in field_names)
        if identity in seen_identities:
            yield (collection_name, index), f"“{' '.join(identity)}” is listed more than once."
        seen_identities.add(identity)


def _check_indicator_point(point: JsonObject, source_ids: set[str]) -> Iterator[str]:
    period = point["period"]
    if not is_iso_date(f"{period}-01" if is_monthly_period(period) else period):
        yield f"The period {period} is not a real month or date."
    if point["source"] not in source_ids:
        yield f"The source “{point['source']}” is not listed under “sources”."
    if point["indicator"] == "consumer-price-index" and point["value"] <= 0:
        yield f"The index for {period} must be above 0."
