"""Base class and field types of console forms."""

from datetime import date
from typing import Any

from flask import render_template
from flask_wtf import FlaskForm
from wtforms import DateField, Field, ValidationError
from wtforms.form import BaseForm
from wtforms.validators import InputRequired

from ngwee.schema_fields import is_storable_text

REQUIRED = InputRequired("Required")


class ConsoleForm(FlaskForm):
    """A form with no token field: the access guard has already checked the CSRF token."""

    class Meta:
        csrf = False


class IsoDateField(DateField):
    """A date picker. Browsers submit YYYY-MM-DD in every locale."""

    def process_formdata(self, valuelist: list[Any]) -> None:
        try:
            super().process_formdata(valuelist)
        except ValueError as error:
            example = date(2027, 1, 31).strftime(self.format[0])
            raise ValueError(f"Enter a real date, such as {example}.") from error


def validate_storable(_form: BaseForm, field: Field) -> None:
    if not is_storable_text(field.data or ""):
        raise ValidationError("Remove the hidden control characters.")


def strip_text(text: str | None) -> str:
    return (text or "").strip()


def render_form_page(template_name: str, form: ConsoleForm, **context: Any) -> tuple[str, int]:
    """Render a page around `form`, with status 422 if the form has errors."""
    return render_template(template_name, form=form, **context), 422 if form.errors else 200
