"""The form fields of a revision's rows: figures, band limits, and added or removed bands."""

from bisect import insort
from datetime import date
from math import inf
from typing import Any

from wtforms import Field
from wtforms.validators import StopValidation

from ngwee.console.forms import REQUIRED, ConsoleForm, IsoDateField
from ngwee.rate_packs import figures
from ngwee.rate_packs.console.fields import FigureField, validate_positive, validate_year
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.revisions import FIGURE_FIELDS, SCALE_KINDS, group_rows

IndexedRows = list[tuple[int, JsonObject]]


class RowsForm(ConsoleForm):
    """`add_row_fields` adds figure_<index> for each row, and bound_<index> if it has a `to`.

    Each scale ends with a blank band. A band whose two fields are empty is left out.
    """

    table: JsonObject
    row_groups: list[IndexedRows]

    @classmethod
    def add_row_fields(cls, table: JsonObject, rows: list[JsonObject]) -> None:
        cls.table = table
        cls.row_groups = list(group_rows(rows).values())
        for index, row in enumerate(rows):
            name, figure = (
                figures.format_row_name(table, row),
                figures.get_figure(row, table["unit"]),
            )
            cls._add_fields(index, row, name, figure)
        if table["kind"] not in SCALE_KINDS:
            return
        for index, scale in enumerate(cls.row_groups, start=len(rows)):
            blank_row = _create_blank_row(scale[0][1])
            cls._add_fields(
                index, blank_row, f"{figures.get_row_label(blank_row)} new band".strip()
            )
            scale.append((index, blank_row))

    @classmethod
    def _add_fields(cls, index: int, row: JsonObject, name: str, figure: Any = None) -> None:
        validators: list[Any] = [REQUIRED]
        if row["to"] is not None:
            validators = [_skip_empty_band, REQUIRED]
            label, bound = f"Upper limit of {name}", row["to"] or None
            bound_field = FigureField(label, "number", validators=validators, default=bound)
            setattr(cls, f"bound_{index}", bound_field)
        figure_field = _create_figure_field(name, cls.table["unit"], figure, validators)
        setattr(cls, f"figure_{index}", figure_field)

    def get_figure_field(self, row_index: int) -> Field:
        field: Field = self[f"figure_{row_index}"]
        return field

    def get_bound_field(self, row_index: int) -> Field | None:
        name = f"bound_{row_index}"
        return self[name] if name in self else None

    def is_band_empty(self, row_index: int) -> bool:
        fields = (self.get_bound_field(row_index), self.get_figure_field(row_index))
        return all(field and not "".join(field.raw_data or []).strip() for field in fields)

    def validate(self, extra_validators: Any = None) -> bool:
        if not super().validate(extra_validators):
            return False
        for index, row in self._build_indexed_rows():
            bound_field = self.get_bound_field(index)
            if bound_field and row["to"] <= row["from"]:
                lower_bound = figures.format_number(row["from"])
                bound_field.errors = [f"Enter more than {lower_bound}, where this band starts."]
        return not self.errors

    def build_rows(self) -> list[JsonObject]:
        return [row for _index, row in self._build_indexed_rows()]

    def _build_indexed_rows(self) -> IndexedRows:
        return [pair for group in self.row_groups for pair in self._build_group(group)]

    def _build_group(self, group: IndexedRows) -> IndexedRows:
        rows = [(i, self._build_row(i, row)) for i, row in group if not self.is_band_empty(i)]
        if self.table["kind"] in SCALE_KINDS and not self.is_band_empty(group[-1][0]):
            added_band = rows.pop()
            insort(rows, added_band, key=lambda pair: pair[1]["to"] or inf)
        lower_bound = group[0][1]["from"]
        for _index, row in rows:
            row["from"], lower_bound = lower_bound, row["to"]
        return rows

    def _build_row(self, index: int, original_row: JsonObject) -> JsonObject:
        row = dict(original_row)
        figure_name, figure = FIGURE_FIELDS[self.table["unit"]], self.get_figure_field(index).data
        figure = figure.isoformat() if isinstance(figure, date) else figure
        if figure != row.get(figure_name):
            row[figure_name] = figure
            row.pop("asOf", None)
        if bound_field := self.get_bound_field(index):
            row["to"] = bound_field.data
        return row


def _create_blank_row(scale_row: JsonObject) -> JsonObject:
    names = {name: scale_row[name] for name in ("key", "label") if name in scale_row}
    return names | {"from": 0, "to": 0, "rate": 0, "fixed": 0}


def _skip_empty_band(form: RowsForm, field: Field) -> None:
    if form.is_band_empty(int(field.name.rpartition("_")[2])):
        field.errors = []
        raise StopValidation


def _create_figure_field(label: str, unit: str, figure: Any, validators: list[Any]) -> Any:
    if unit == "date":
        default = figure and date.fromisoformat(figure)
        return IsoDateField(label, [*validators, validate_year], default=default)
    if unit in ("price", "number"):
        validators = [*validators, validate_positive]
    return FigureField(label, unit, validators=validators, default=figure)
