"""A pack as independent parts: each table, each indicator, and each other top-level field.

A draft records changes part by part, so drafts that touch different parts do not conflict.
"""

import hashlib
import json
from typing import Any

from ngwee.rate_packs.figures import describe_indicator
from ngwee.rate_packs.models import JsonObject

# Publication sets these.
HEADER_FIELDS = ("schemaVersion", "version", "effectiveDate", "fetchedAt")

# Values by "table:<id>", "indicator:<name>" or "field:<name>".
Parts = dict[str, Any]


def split_part_key(part_key: str) -> tuple[str, str]:
    part_type, _, name = part_key.partition(":")
    return part_type, name


def split_pack(pack: JsonObject) -> Parts:
    parts: Parts = {}
    for field_name, value in pack.items():
        if field_name == "tables":
            parts |= {f"table:{table_id}": table for table_id, table in value.items()}
        elif field_name == "indicators":
            parts |= {f"indicator:{point['indicator']}": [] for point in value}
            for point in sorted(value, key=lambda point: point["period"]):
                parts[f"indicator:{point['indicator']}"].append(point)
        elif field_name not in HEADER_FIELDS:
            parts[f"field:{field_name}"] = value
    return parts


def join_parts(parts: Parts) -> JsonObject:
    """Build a pack without its HEADER_FIELDS. A part whose value is None is left out."""
    pack: JsonObject = {"tables": {}, "sources": [], "indicators": [], "guides": []}
    for part_key, value in parts.items():
        part_type, name = split_part_key(part_key)
        if value is None:
            continue
        if part_type == "table":
            pack["tables"][name] = value
        elif part_type == "indicator":
            pack["indicators"].extend(value)
        else:
            pack[name] = value
    return pack


def list_changed_keys(old_parts: Parts, new_parts: Parts) -> list[str]:
    return [key for key in old_parts | new_parts if old_parts.get(key) != new_parts.get(key)]


def compute_fingerprint(value: Any) -> str:
    return hashlib.sha256(json.dumps(value, sort_keys=True).encode()).hexdigest()


def get_part_title(part_key: str, value: Any) -> str:
    part_type, name = split_part_key(part_key)
    if part_type == "table" and value:
        return str(value["title"])
    return describe_indicator(name).title if part_type == "indicator" else name.capitalize()


def summarize_changes(old_parts: Parts, new_parts: Parts) -> str:
    """Name the changed parts in one line, such as "Fuel prices, VAT rate and 2 more"."""
    if not old_parts:
        return "First pack"
    keys = list_changed_keys(old_parts, new_parts)
    titles = ", ".join(get_part_title(key, new_parts.get(key)) for key in keys[:3])
    return f"{titles} and {len(keys) - 3} more" if len(keys) > 3 else titles or "No change"
