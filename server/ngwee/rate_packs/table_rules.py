"""Rules across the revisions and rows of one table. Paths are relative to the table."""

from collections.abc import Iterator
from itertools import pairwise

from ngwee.rate_packs.figures import FIGURE_LABELS, format_number, get_figure
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.problems import Problem
from ngwee.rate_packs.revisions import SCALE_KINDS, group_rows, list_revisions


def check_table(table: JsonObject, effective_date: str, source_ids: set[str]) -> Iterator[Problem]:
    revisions = list_revisions(table)
    if revisions[0]["asOf"] > effective_date:
        yield (), f"Has no figures for {effective_date}. They start on {revisions[0]['asOf']}."
    for index, revision in enumerate(revisions):
        is_history = index < len(revisions) - 1
        prefix = ("history", index) if is_history else ()
        if is_history and revision["asOf"] >= revisions[index + 1]["asOf"]:
            yield prefix, f"Must be dated before the next revision, {revisions[index + 1]['asOf']}."
        for path, message in _check_revision(table, revision, source_ids):
            yield (*prefix, *path), message


def _check_revision(
    table: JsonObject, revision: JsonObject, source_ids: set[str]
) -> Iterator[Problem]:
    if not revision["sourceIds"] and revision["verificationStatus"] != "unconfirmed":
        yield (), "Needs a source, unless it is marked unconfirmed."
    for source_id in revision["sourceIds"]:
        if source_id not in source_ids:
            yield (), f"The source “{source_id}” is not listed under “sources”."
    rows = revision["rows"]
    for index, row in enumerate(rows):
        if message := _find_figure_problem(row, table["unit"]):
            yield ("rows", index), message
    if table["kind"] in SCALE_KINDS:
        for scale in group_rows(rows).values():
            yield from _check_scale(scale, table["kind"])
    else:
        yield from _check_single_figures(rows, table["kind"])


def _find_figure_problem(row: JsonObject, unit: str) -> str | None:
    if unit == "date" and "date" not in row:
        return "Needs a “date”."
    if unit == "percent" and row["rate"] >= 1:
        return (
            f"The rate {row['rate']} means {format_number(row['rate'], unit)}%. "
            "A file holds percentages as fractions below 1, such as 0.165 for 16.5%."
        )
    if unit in ("price", "number") and get_figure(row, unit) <= 0:
        return f"The {FIGURE_LABELS[unit].lower()} must be above 0."
    return None


def _check_single_figures(rows: list[JsonObject], kind: str) -> Iterator[Problem]:
    if kind == "flat" and len(rows) != 1:
        yield (), f"A flat table has exactly one row, not {len(rows)}."
    for key, group in group_rows(rows).items():
        for position, (index, row) in enumerate(group):
            if (row["from"], row["to"]) != (0, None):
                yield ("rows", index), "Must have “from” 0 and “to” null."
            if kind == "flat" and key is not None:
                yield ("rows", index), "The row of a flat table has no “key”."
            if kind == "values" and key is None:
                yield ("rows", index), "Needs a “key”."
            elif kind == "values" and position > 0:
                yield ("rows", index), f"The key “{key}” is used by an earlier row."


def _check_scale(scale: list[tuple[int, JsonObject]], kind: str) -> Iterator[Problem]:
    (first_index, first_row), (last_index, last_row) = scale[0], scale[-1]
    if kind != "fee-grid" and first_row["from"] != 0:
        yield ("rows", first_index), "The first band must start at 0."
    if kind != "fee-grid" and last_row["to"] is not None:
        yield ("rows", last_index), "The last band must have no upper limit (“to” null)."
    for index, row in scale:
        if row["to"] is not None and row["to"] <= row["from"]:
            yield ("rows", index), f"Must end above its start, {format_number(row['from'])}."
    for (previous_index, previous_row), (index, row) in pairwise(scale):
        if previous_row["to"] is None:
            yield ("rows", previous_index), "Only the last band may have no upper limit."
        elif row["from"] != previous_row["to"]:
            previous_end = format_number(previous_row["to"])
            yield ("rows", index), f"Must start at {previous_end}, where the band before it ends."
