"""Forms that start and publish a draft."""

from datetime import date
from typing import Any

from flask_wtf.file import FileField, FileRequired
from wtforms import BooleanField, HiddenField, RadioField, SelectChoice, ValidationError
from wtforms.validators import StopValidation

from ngwee.clock import get_today
from ngwee.console.forms import REQUIRED, ConsoleForm, IsoDateField
from ngwee.formatting import format_date
from ngwee.rate_packs.console.fields import validate_year


class UploadForm(ConsoleForm):
    pack_file = FileField("Pack file", [FileRequired("Choose a file.")])


def _skip_unless_scheduled(form: ConsoleForm, field: IsoDateField) -> None:
    if form.timing.data != "later":
        field.errors = []
        raise StopValidation


class PublishForm(ConsoleForm):
    state_token = HiddenField()
    timing = RadioField(
        "When",
        choices=[SelectChoice("now", "Now"), SelectChoice("later", "On a date")],
        default="now",
    )
    publish_date = IsoDateField(
        "Publish on",
        [_skip_unless_scheduled, REQUIRED, validate_year],
        description="It goes out soon after midnight. The figures apply from the dates shown.",
    )
    are_slips_confirmed = BooleanField("I checked the marked figures, and they are right")

    def __init__(self, earliest_date: date, has_slips: bool, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.earliest_date = earliest_date
        self.has_slips = has_slips

    def _check_earliest_date(self, day: date) -> None:
        if day < self.earliest_date:
            start = format_date(self.earliest_date)
            raise ValidationError(f"The file takes effect on {start}. Pick that day or later.")

    def validate_timing(self, field: RadioField) -> None:
        if field.data == "now":
            self._check_earliest_date(get_today())

    def validate_publish_date(self, field: IsoDateField) -> None:
        if field.data is None:
            return
        if field.data <= get_today():
            raise ValidationError("Pick a day after today, or choose Now.")
        self._check_earliest_date(field.data)

    def validate_are_slips_confirmed(self, field: BooleanField) -> None:
        if self.has_slips and not field.data:
            raise ValidationError("Correct the marked figures, or tick this box.")
