"""The row editor: one form for a revision of any table."""

from datetime import date, timedelta
from typing import Any

from wtforms import HiddenField, SelectChoice, SelectField, SelectMultipleField, ValidationError
from wtforms.validators import Optional

from ngwee.clock import get_today
from ngwee.console.forms import REQUIRED, IsoDateField
from ngwee.formatting import format_date
from ngwee.rate_packs import figures
from ngwee.rate_packs.console.fields import build_source_choices, validate_year
from ngwee.rate_packs.console.rows_form import RowsForm
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.parts import compute_fingerprint
from ngwee.rate_packs.revisions import list_revision_dates, put_revision, remove_revision


class TableForm(RowsForm):
    """A later `as_of` adds a revision, unless `is_movable`. An earlier one moves the revision."""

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
        self, revision: JsonObject, *, is_correction: bool, is_published: bool, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.revision = revision
        dates = list_revision_dates(self.table)
        index = dates.index(revision["asOf"])
        is_in_use = is_published and revision["asOf"] <= get_today().isoformat()
        self.can_move_earlier = is_correction and index > 0
        self.is_movable = self.can_move_earlier and not is_in_use
        self.first_allowed_date = dates[index - 1 if self.can_move_earlier else index]
        self.next_revision_date = next(iter(dates[index + 1 :]), None)

    def validate_as_of(self, field: IsoDateField) -> None:
        if field.data is None:
            return
        day, next_date = field.data.isoformat(), self.next_revision_date
        if day < self.first_allowed_date:
            raise ValidationError(
                f"Pick {format_date(self.first_allowed_date)} or later. "
                "To correct an earlier period or a start date, open it under History."
            )
        if next_date and day >= next_date:
            raise ValidationError(f"Pick a day before the next figures, {format_date(next_date)}.")

    def validate_valid_until(self, field: IsoDateField) -> None:
        as_of, is_edited = self.as_of.data, field.data != field.object_data
        if is_edited and field.data and as_of and field.data < as_of:
            raise ValidationError("This is before the figures start. Clear it or pick a later day.")

    def validate_source_ids(self, field: SelectMultipleField) -> None:
        if not field.data and self.verification_status.data != "unconfirmed":
            raise ValidationError("Pick at least one source.")

    def build_table(self) -> JsonObject:
        """Return the table with the submitted revision. Call it after validation."""
        previous_ids, source_ids = self.revision["sourceIds"], self.source_ids.data or []
        revision = self.revision | {
            "asOf": str(self.as_of.data),
            "rows": self.build_rows(),
            "sourceIds": previous_ids if set(source_ids) == set(previous_ids) else source_ids,
            "verificationStatus": self.verification_status.data,
        }
        table = dict(self.table)
        if revision != self.revision:
            if self.is_movable or revision["asOf"] < self.revision["asOf"]:
                table = remove_revision(table, self.revision["asOf"])
            table = put_revision(table, revision)
        if self.next_revision_date is None:
            table.pop("validUntil", None)
            if valid_until := self._select_valid_until(str(self.as_of.data)):
                table["validUntil"] = valid_until
        return table

    def _select_valid_until(self, as_of: str) -> str | None:
        """An end date that was not edited stays for as long as its figures are in force."""
        if self.valid_until.data != self.valid_until.object_data:
            return self.valid_until.data.isoformat() if self.valid_until.data else None
        valid_until: str | None = self.table.get("validUntil")
        is_superseded = valid_until and valid_until < as_of <= get_today().isoformat()
        return None if is_superseded else valid_until


def _suggest_start_date(revision_date: date, valid_until: date | None) -> date:
    """Return the day after expired figures ended, or else the first day that is not past."""
    if valid_until and revision_date <= valid_until < get_today():
        return valid_until + timedelta(days=1)
    return max(revision_date, get_today())


def _sort_sources(sources: list[JsonObject], cited_ids: list[str]) -> list[JsonObject]:
    """Put the cited sources first, then the other sources of their authorities."""
    authorities = {source["authority"] for source in sources if source["id"] in cited_ids}
    return sorted(
        sources, key=lambda s: (s["id"] not in cited_ids, s["authority"] not in authorities)
    )


def create_table_form(
    table: JsonObject,
    revision: JsonObject,
    sources: list[JsonObject],
    *,
    is_correction: bool,
    is_published: bool,
) -> TableForm:
    """Build the editor of `revision`. With `is_correction`, it opens on the revision's date."""

    class RevisionForm(TableForm):
        pass

    RevisionForm.add_row_fields(table, revision["rows"])
    revision_date = date.fromisoformat(revision["asOf"])
    valid_until = date.fromisoformat(table["validUntil"]) if "validUntil" in table else None
    as_of = revision_date if is_correction else _suggest_start_date(revision_date, valid_until)
    initial_values = {
        "fingerprint": compute_fingerprint(table),
        "as_of": as_of,
        "valid_until": valid_until if valid_until and valid_until >= as_of else None,
        "verification_status": revision["verificationStatus"],
        "source_ids": revision["sourceIds"],
    }
    form = RevisionForm(
        revision, is_correction=is_correction, is_published=is_published, data=initial_values
    )
    form.source_ids.choices = build_source_choices(_sort_sources(sources, revision["sourceIds"]))
    return form
