"""The console's exchange-rate forms."""

from decimal import Decimal
from typing import Any

from flask_wtf.file import FileField, FileRequired
from wtforms import BooleanField, Field, StringField, ValidationError
from wtforms.widgets import HiddenInput

from ngwee.clock import get_today
from ngwee.console.forms import REQUIRED, ConsoleForm, IsoDateField
from ngwee.fx.currencies import CURRENCIES, CURRENCY_NAMES, round_rate
from ngwee.fx.day_entry import DayRates
from ngwee.fx.importer.rules.date_range import describe_date_error
from ngwee.fx.importer.rules.value_range import describe_value_error
from ngwee.typed_numbers import parse_typed_number


class UploadForm(ConsoleForm):
    file = FileField("Workbook or CSV file", [FileRequired("Choose a file.")])


class DayPickerForm(ConsoleForm):
    date = IsoDateField("Date", [REQUIRED])

    def validate_date(self, field: Field) -> None:
        if field.data and (error := describe_date_error(field.data, get_today())):
            raise ValidationError(error)


class RateField(StringField):
    """Kwacha per unit. `data` keeps the typed text; `rate` is None for an empty field."""

    rate: Decimal | None = None

    def process_formdata(self, valuelist: list[Any]) -> None:
        super().process_formdata(valuelist)
        if not self.data or not self.data.strip():
            return
        try:
            rate = parse_typed_number(self.data, is_comma_decimal=True)
        except ValueError as error:
            raise ValueError("Enter a number, such as 22.4839.") from error
        if value_error := describe_value_error(rate):
            raise ValueError(value_error)
        self.rate = round_rate(rate)


class DayRatesForm(ConsoleForm):
    """Has a field per currency, and a hidden one for the rate that the operator was shown."""

    is_confirmed = BooleanField("I have checked these figures")

    def get_original_rates(self) -> DayRates:
        return {currency: self[f"original_{currency}"].rate for currency in CURRENCIES}

    def get_changes(self) -> DayRates:
        return {
            currency: self[currency].rate
            for currency, original_rate in self.get_original_rates().items()
            if self[currency].rate != original_rate
        }

    def show_original_rates(self, rates: DayRates) -> None:
        for currency, rate in rates.items():
            self[f"original_{currency}"].data = str(rate or "")


for _currency, _name in CURRENCY_NAMES.items():
    setattr(DayRatesForm, _currency, RateField(f"{_name} ({_currency})"))
    setattr(DayRatesForm, f"original_{_currency}", RateField(widget=HiddenInput()))
