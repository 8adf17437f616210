"""The row editor: one form for a revision of any table."""

from datetime import date
from typing import Any

from wtforms import (
    Field,
    HiddenField,
    SelectChoice,
    SelectField,
    SelectMultipleField,
    ValidationError,
)
from wtforms.validators import Optional

from ngwee.clock import get_today
from ngwee.console.forms import REQUIRED, ConsoleForm, IsoDateField
from ngwee.formatting import format_date
from ngwee.rate_packs import figures
from ngwee.rate_packs.console.fields import (
    FigureField,
    build_source_choices,
    validate_positive,
    validate_year,
)
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.parts import compute_fingerprint
from ngwee.rate_packs.revisions import (
    FIGURE_FIELDS,
    group_rows,
    list_revision_dates,
    put_revision,
    remove_revision,
)


class TableForm(ConsoleForm):
    """`create_table_form` adds figure_<index> for each row, and bound_<index> if it has a `to`."""

    fingerprint = HiddenField()
    as_of = IsoDateField("Applies from", [REQUIRED, validate_year])
    valid_until = IsoDateField(
        "Valid until (optional)",
        [Optional(), validate_year],
        description="After this day, the app notes that the figures may be out of date.",
    )
    verification_status = SelectField(
        "Verification",
        description="Choose Official only if you read the authority’s own text.",
        choices=[SelectChoice(*item) for item in figures.STATUS_LABELS.items()],
    )
    source_ids = SelectMultipleField("Sources")

    def __init__(
        self, table: JsonObject, revision: JsonObject, is_movable: bool, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.table = table
        self.revision = revision
        dates = list_revision_dates(table)
        index = dates.index(revision["asOf"])
        self.is_movable = is_movable and index > 0
        self.first_allowed_date = dates[index - 1 if self.is_movable else index]
        self.next_revision_date = next(iter(dates[index + 1 :]), None)

    def get_figure_field(self, row_index: int) -> Field:
        field: Field = self[f"figure_{row_index}"]
        return field

    def get_bound_field(self, row_index: int) -> Field | None:
        name = f"bound_{row_index}"
        return self[name] if name in self else None

    def validate_as_of(self, field: IsoDateField) -> None:
        if field.data is None:
            return
        day, next_date = field.data.isoformat(), self.next_revision_date
        if day < self.first_allowed_date:
            raise ValidationError(
                f"Pick {format_date(self.first_allowed_date)} or later. "
                "To change an earlier period, open it under History."
            )
        if next_date and day >= next_date:
            raise ValidationError(f"Pick a day before the next figures, {format_date(next_date)}.")

    def validate_valid_until(self, field: IsoDateField) -> None:
        as_of = self.as_of.data
        if field.data and as_of and field.data < as_of:
            raise ValidationError("This is before the figures start. Clear it or pick a later day.")

    def validate_source_ids(self, field: SelectMultipleField) -> None:
        if not field.data and self.verification_status.data != "unconfirmed":
            raise ValidationError("Pick at least one source.")

    def validate(self, extra_validators: Any = None) -> bool:
        if not super().validate(extra_validators):
            return False
        for index, row in enumerate(self._build_rows()):
            bound_field = self.get_bound_field(index)
            if bound_field and row["to"] <= row["from"]:
                lower_bound = figures.format_number(row["from"])
                bound_field.errors = [f"Enter more than {lower_bound}, where this band starts."]
        return not self.errors

    def _build_rows(self) -> list[JsonObject]:
        rows = [dict(row) for row in self.revision["rows"]]
        figure_name = FIGURE_FIELDS[self.table["unit"]]
        for scale in group_rows(rows).values():
            lower_bound = scale[0][1]["from"]
            for index, row in scale:
                figure = self.get_figure_field(index).data
                figure = figure.isoformat() if isinstance(figure, date) else figure
                if figure != row[figure_name]:
                    row[figure_name] = figure
                    row.pop("asOf", None)
                row["from"] = lower_bound
                if bound_field := self.get_bound_field(index):
                    row["to"] = lower_bound = bound_field.data
        return rows

    def build_table(self) -> JsonObject:
        """Return the table with the submitted revision. Call it after validation."""
        previous_ids, source_ids = self.revision["sourceIds"], self.source_ids.data or []
        revision = self.revision | {
            "asOf": str(self.as_of.data),
            "rows": self._build_rows(),
            "sourceIds": previous_ids if set(source_ids) == set(previous_ids) else source_ids,
            "verificationStatus": self.verification_status.data,
        }
        table = dict(self.table)
        if revision != self.revision:
            if self.is_movable:
                table = remove_revision(table, self.revision["asOf"])
            table = put_revision(table, revision)
        if self.next_revision_date is None:
            table.pop("validUntil", None)
            if self.valid_until.data:
                table["validUntil"] = self.valid_until.data.isoformat()
        return table


def _create_figure_field(table: JsonObject, row: JsonObject) -> Any:
    unit, label = table["unit"], figures.format_row_name(table, row)
    figure = figures.get_figure(row, unit)
    if unit == "date":
        return IsoDateField(label, [REQUIRED, validate_year], default=date.fromisoformat(figure))
    validators = [REQUIRED, validate_positive] if unit in ("price", "number") else [REQUIRED]
    return FigureField(label, unit, validators=validators, default=figure)


def create_table_form(
    table: JsonObject,
    revision: JsonObject,
    sources: list[JsonObject],
    *,
    is_correction: bool,
    is_published: bool,
) -> TableForm:
    """Build the editor of `revision`. Its date starts as today unless `is_correction` is true.

    A new date adds a revision, except in the correction of an unpublished one, which it moves.
    """

    class RevisionForm(TableForm):
        pass

    for index, row in enumerate(revision["rows"]):
        setattr(RevisionForm, f"figure_{index}", _create_figure_field(table, row))
        if row["to"] is not None:
            label = f"Upper limit of {figures.format_row_name(table, row)}"
            bound_field = FigureField(label, "number", validators=[REQUIRED], default=row["to"])
            setattr(RevisionForm, f"bound_{index}", bound_field)

    revision_date = date.fromisoformat(revision["asOf"])
    as_of = revision_date if is_correction else max(revision_date, get_today())
    # An end date that has passed does not carry over to new figures.
    is_open = table["asOf"] == revision["asOf"] and table.get("validUntil", "") >= str(as_of)
    initial_values = {
        "fingerprint": compute_fingerprint(table),
        "as_of": as_of,
        "valid_until": date.fromisoformat(table["validUntil"]) if is_open else None,
        "verification_status": revision["verificationStatus"],
        "source_ids": revision["sourceIds"],
    }
    form = RevisionForm(table, revision, is_correction and not is_published, data=initial_values)
    cited_first = sorted(sources, key=lambda source: source["id"] not in revision["sourceIds"])
    form.source_ids.choices = build_source_choices(cited_first)
    return form
