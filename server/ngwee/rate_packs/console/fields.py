"""Form fields for a pack's figures."""

from datetime import date
from typing import Any

from wtforms import Field, SelectChoice, ValidationError
from wtforms.form import BaseForm
from wtforms.widgets import TextInput

from ngwee.rate_packs.figures import (
    convert_to_displayed_number,
    convert_to_json_number,
    format_source,
)
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.schemas import MAX_NUMBER
from ngwee.typed_numbers import parse_typed_number

MIN_YEAR = 1964
MAX_YEAR = 2199


class FigureField(Field):
    """A number of a table `unit`, typed as people write it. `data` is the value as it is stored."""

    widget = TextInput()

    def __init__(self, label: str, unit: str, minimum: int = 0, **kwargs: Any) -> None:
        super().__init__(label, **kwargs)
        self.unit = unit
        self.minimum = minimum
        self.is_comma_decimal = unit not in ("kwacha", "number")
        # The decimal keypad of iOS has no minus sign.
        input_mode = "decimal" if minimum >= 0 else "text"
        attributes = {"inputmode": input_mode, "autocomplete": "off", "class": "figure-input"}
        self.render_kw = attributes | (self.render_kw or {})

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else self._format_number(self.data)

    def _format_number(self, value: float) -> str:
        number = convert_to_displayed_number(value, self.unit)
        return f"{number:f}" if self.is_comma_decimal else f"{number:,f}"

    def process_formdata(self, valuelist: list[Any]) -> None:
        text = valuelist[0] if valuelist else ""
        if self.object_data is not None and text == self._format_number(self.object_data):
            return
        self.data = None
        number = parse_typed_number(text, is_comma_decimal=self.is_comma_decimal)
        max_decimals = 2 if self.unit == "kwacha" else 6
        if not self.minimum <= number <= MAX_NUMBER:
            raise ValueError(f"Enter a number from {self.minimum} to {MAX_NUMBER:,}.")
        if -int(number.as_tuple().exponent) > max_decimals:
            raise ValueError(f"Use at most {max_decimals} decimal places.")
        if self.unit == "percent" and number >= 100:
            raise ValueError("Enter a percentage below 100.")
        self.data = convert_to_json_number(number / 100 if self.unit == "percent" else number)


def validate_positive(_form: BaseForm, field: Field) -> None:
    if field.data is not None and field.data <= 0:
        raise ValidationError("Enter a number above 0.")


def validate_year(_form: BaseForm, field: Field) -> None:
    if isinstance(field.data, date) and not MIN_YEAR <= field.data.year <= MAX_YEAR:
        raise ValidationError("Check the year.")


def build_source_choices(sources: list[JsonObject]) -> list[SelectChoice]:
    return [SelectChoice(source["id"], format_source(source)) for source in sources]
