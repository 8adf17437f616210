"""The difference between two packs, with the changes that look like typing slips marked."""

import json
import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import zip_longest
from typing import Any

from ngwee.formatting import format_date
from ngwee.rate_packs import figures
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.parts import Parts, get_part_title, list_changed_keys, split_part_key
from ngwee.rate_packs.revisions import (
    FIGURE_FIELDS,
    REVISION_FIELDS,
    find_revision,
    group_rows,
    list_revision_dates,
    list_revisions,
)
from ngwee.rate_packs.slips import find_date_slip, find_slip
from ngwee.schema_fields import is_iso_date

MAX_VALUE_LENGTH = 300
FIELD_LABELS = {
    "asOf": "Date of the figure",
    "bodyMarkdown": "Text",
    "reviewIntervalDays": "Days between reviews",
    "sourceIds": "Sources",
    "updatedAt": "Updated",
    "url": "Link",
    "validUntil": "Valid until",
    "verificationStatus": "Verification",
}


@dataclass(frozen=True)
class Difference:
    """One changed value. `old_text` or `new_text` is None if the value was added or removed."""

    name: str
    old_text: str | None
    new_text: str | None
    slip_warning: str | None = None


@dataclass(frozen=True)
class DifferenceGroup:
    heading: str | None
    differences: list[Difference]


@dataclass(frozen=True)
class PartDifference:
    part_key: str
    title: str
    groups: list[DifferenceGroup]

    @property
    def slips(self) -> list[Difference]:
        return [item for group in self.groups for item in group.differences if item.slip_warning]


def compare_parts(old_parts: Parts, new_parts: Parts) -> list[PartDifference]:
    source_names = {
        source["id"]: figures.format_source(source)
        for parts in (old_parts, new_parts)
        for source in parts.get("field:sources") or []
    }
    comparer = _Comparer(source_names)
    return [
        PartDifference(
            key,
            get_part_title(key, new_parts.get(key) or old_parts.get(key)),
            list(comparer.compare_part(key, old_parts.get(key), new_parts.get(key))),
        )
        for key in list_changed_keys(old_parts, new_parts)
    ]


def _pair_rows(
    old_rows: list[JsonObject], new_rows: list[JsonObject]
) -> list[tuple[JsonObject, JsonObject]]:
    """Pair by index or, if a band was added or removed, by `to`. A missing row is empty."""
    if len(old_rows) == len(new_rows):
        return list(zip(old_rows, new_rows, strict=True))
    old_by_bound, new_by_bound = ({r["to"]: r for r in rows} for rows in (old_rows, new_rows))
    bounds = sorted(old_by_bound | new_by_bound, key=lambda bound: bound or math.inf)
    return [(old_by_bound.get(bound, {}), new_by_bound.get(bound, {})) for bound in bounds]


def _find_split_band(old_scale: list[JsonObject], added_row: JsonObject) -> JsonObject:
    """Return the old band in which `added_row` starts, or an empty row."""
    return next((row for row in old_scale if added_row["from"] < (row["to"] or math.inf)), {})


def _extract_excerpts(old_text: str | None, new_text: str | None) -> tuple[str | None, str | None]:
    """Shorten two long texts to the passage around their first difference."""
    pairs = zip_longest(old_text or "", new_text or "")
    common_length = next((index for index, (old, new) in enumerate(pairs) if old != new), 0)
    start = max(0, common_length - MAX_VALUE_LENGTH // 2)
    end = start + MAX_VALUE_LENGTH
    old_excerpt, new_excerpt = (
        text and f"{'…' if start else ''}{text[start:end]}{'…' if text[end:] else ''}"
        for text in (old_text, new_text)
    )
    return old_excerpt, new_excerpt


@dataclass(frozen=True)
class _Comparer:
    source_names: dict[str, str]

    def compare_part(self, part_key: str, old: Any, new: Any) -> Iterator[DifferenceGroup]:
        part_type, name = split_part_key(part_key)
        if part_type == "table" and old and new:
            yield from self._compare_tables(old, new)
        elif part_type == "table":
            yield self._describe_whole_table(old, new)
        elif part_type == "indicator":
            yield DifferenceGroup(None, list(self._compare_points(name, old or [], new or [])))
        elif name in ("sources", "guides"):
            yield DifferenceGroup(None, list(self._compare_records(old or [], new or [])))
        else:
            yield DifferenceGroup(None, list(self._compare_fields({name: old}, {name: new})))

    def _describe_whole_table(self, old: JsonObject, new: JsonObject) -> DifferenceGroup:
        table = new or old
        rows = self._compare_rows(table, old["rows"] if old else [], new["rows"] if new else [])
        return DifferenceGroup("New table" if new else "Removed table", list(rows))

    def _compare_tables(self, old: JsonObject, new: JsonObject) -> Iterator[DifferenceGroup]:
        old_revisions, new_revisions = (
            {revision["asOf"]: revision for revision in list_revisions(table)}
            for table in (old, new)
        )
        for day in list_revision_dates(old, new):
            if old_revisions.get(day) == new_revisions.get(day):
                continue
            if day not in new_revisions:
                heading = f"Withdraws the figures of {format_date(day)}"
            elif day in old_revisions:
                heading = f"Corrects the figures of {format_date(day)}"
            else:
                heading = f"From {format_date(day)}"
            yield DifferenceGroup(heading, list(self._compare_on_day(old, new, day)))
        if settings := list(self._compare_fields(old, new, (*REVISION_FIELDS, "history"))):
            yield DifferenceGroup("Table details", settings)

    def _compare_on_day(self, old: JsonObject, new: JsonObject, day: str) -> Iterator[Difference]:
        if day in list_revision_dates(new) and (slip_warning := find_date_slip(day)):
            yield Difference("Applies from", None, format_date(day), slip_warning)
        old_revision, new_revision = (find_revision(t, day) or {"rows": []} for t in (old, new))
        yield from self._compare_rows(new, old_revision["rows"], new_revision["rows"])
        yield from self._compare_fields(old_revision, new_revision, ("asOf", "rows"))

    def _compare_rows(
        self, table: JsonObject, old_rows: list[JsonObject], new_rows: list[JsonObject]
    ) -> Iterator[Difference]:
        old_groups, new_groups = group_rows(old_rows), group_rows(new_rows)
        for key in new_groups | old_groups:
            old_scale, new_scale = (
                [row for _, row in groups.get(key, [])] for groups in (old_groups, new_groups)
            )
            for old_row, new_row in _pair_rows(old_scale, new_scale):
                yield from self._compare_row(table, old_row, new_row, old_scale)

    def _compare_row(
        self, table: JsonObject, old: JsonObject, new: JsonObject, old_scale: list[JsonObject]
    ) -> Iterator[Difference]:
        name, unit = figures.format_row_name(table, new or old), table["unit"]
        figure_field = FIGURE_FIELDS[unit]
        old_figure, new_figure = old.get(figure_field), new.get(figure_field)
        if old_figure != new_figure:
            old_text, new_text = (figures.format_figure(r, unit) if r else None for r in (old, new))
            last_figure = (old or _find_split_band(old_scale, new)).get(figure_field)
            yield Difference(name, old_text, new_text, find_slip(last_figure, new_figure))
        if not (old and new):
            return
        if (old["from"], old["to"]) != (new["from"], new["to"]):
            label = f"{figures.get_row_label(new)} band".strip()
            old_range, new_range = figures.format_range(old), figures.format_range(new)
            slip_warning = find_slip(old["to"], new["to"])
            yield Difference(label[0].upper() + label[1:], old_range, new_range, slip_warning)
        # A changed figure loses its own date, which needs no line of its own.
        skipped_fields = ("from", "to", figure_field, "asOf" if old_figure != new_figure else "")
        yield from self._compare_fields(old, new, skipped_fields, f"{name} · ")

    def _compare_points(
        self, indicator: str, old_points: list[JsonObject], new_points: list[JsonObject]
    ) -> Iterator[Difference]:
        description = figures.describe_indicator(indicator)
        old_by_period = {point["period"]: point for point in old_points}
        new_by_period = {point["period"]: point for point in new_points}
        previous_value = None
        for period in sorted(old_by_period | new_by_period):
            old, new = old_by_period.get(period, {}), new_by_period.get(period, {})
            name = figures.format_period(period)
            if old.get("value") != new.get("value"):
                old_text, new_text = (
                    description.format_value(point["value"]) if point else None
                    for point in (old, new)
                )
                slip_warning = find_slip(old.get("value", previous_value), new.get("value"))
                yield Difference(name, old_text, new_text, slip_warning if old_points else None)
            if old and new:
                yield from self._compare_fields(old, new, ("value",), f"{name} · ")
            previous_value = new.get("value", previous_value)

    def _compare_records(
        self, old_records: list[JsonObject], new_records: list[JsonObject]
    ) -> Iterator[Difference]:
        old_by_id = {record["id"]: record for record in old_records}
        new_by_id = {record["id"]: record for record in new_records}
        for record_id in old_by_id | new_by_id:
            old, new = old_by_id.get(record_id, {}), new_by_id.get(record_id, {})
            yield from self._compare_fields(old, new, ("id",), f"{record_id} · ")

    def _compare_fields(
        self,
        old: JsonObject,
        new: JsonObject,
        skipped_fields: tuple[str, ...] = (),
        prefix: str = "",
    ) -> Iterator[Difference]:
        for name in old | new:
            if name not in skipped_fields and old.get(name) != new.get(name):
                old_text, new_text = (self._format_field(name, r.get(name)) for r in (old, new))
                label = FIELD_LABELS.get(name, name.capitalize())
                yield Difference(f"{prefix}{label}", *_extract_excerpts(old_text, new_text))

    def _format_field(self, name: str, value: Any) -> str | None:
        if value is None:
            return None
        if name == "sourceIds" and isinstance(value, list):
            value = "; ".join(self.source_names.get(str(item), str(item)) for item in value)
        if is_iso_date(value):
            return format_date(value)
        text = value if isinstance(value, str) else json.dumps(value, ensure_ascii=False)
        if name == "verificationStatus":
            return figures.STATUS_LABELS.get(text, text)
        return text or "none"
