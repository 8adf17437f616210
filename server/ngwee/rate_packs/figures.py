"""A pack's figures and names as operators read them."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from ngwee.formatting import format_date
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.revisions import FIGURE_FIELDS, SCALE_KINDS

STATUS_LABELS = {
    "official": "Official",
    "corroborated": "Cross-checked",
    "single-source": "One source",
    "unconfirmed": "Unconfirmed",
}
FIGURE_LABELS = {
    "percent": "Rate",
    "price": "Price",
    "kwacha": "Amount",
    "number": "Number",
    "date": "Date",
}


@dataclass(frozen=True)
class IndicatorDescription:
    title: str
    suffix: str = ""

    def format_value(self, value: float) -> str:
        return f"{format_number(value)}{self.suffix}"


INDICATOR_DESCRIPTIONS = {
    "inflation": IndicatorDescription("Annual inflation", "%"),
    "consumer-price-index": IndicatorDescription("Consumer price index"),
    "policy-rate": IndicatorDescription("Policy rate", "%"),
}


def describe_indicator(name: str) -> IndicatorDescription:
    return INDICATOR_DESCRIPTIONS.get(name, IndicatorDescription(name))


def convert_to_json_number(value: Decimal) -> int | float:
    return int(value) if value == value.to_integral_value() else float(value)


def convert_to_displayed_number(value: float, unit: str) -> Decimal:
    """Return a stored figure as it is shown and typed: a `percent` fraction becomes percent."""
    number = (Decimal(str(value)) * (100 if unit == "percent" else 1)).normalize()
    has_ngwee = unit == "price" or (unit == "kwacha" and number % 1 != 0)
    return round(number, 2) if has_ngwee and number == round(number, 2) else number


def format_number(value: float, unit: str = "number") -> str:
    return f"{convert_to_displayed_number(value, unit):,f}"


def get_figure(row: JsonObject, unit: str) -> Any:
    return row[FIGURE_FIELDS[unit]]


def format_figure(row: JsonObject, unit: str) -> str:
    figure = get_figure(row, unit)
    if unit == "date":
        return format_date(figure)
    template = {"percent": "{}%", "number": "{}"}.get(unit, "K{}")
    return template.format(format_number(figure, unit))


def format_range(row: JsonObject) -> str:
    if row["to"] is None:
        return f"above {format_number(row['from'])}" if row["from"] else "any size"
    if row["from"] == 0:
        return f"up to {format_number(row['to'])}"
    return f"{format_number(row['from'])} to {format_number(row['to'])}"


def get_row_label(row: JsonObject) -> str:
    return str(row.get("label") or row.get("key", ""))


def format_row_name(table: JsonObject, row: JsonObject) -> str:
    label = get_row_label(row)
    if table["kind"] not in SCALE_KINDS:
        return label or FIGURE_LABELS[table["unit"]]
    return f"{label}, {format_range(row)}" if label else format_range(row).capitalize()


def is_monthly_period(period: str) -> bool:
    return len(period) == len("YYYY-MM")


def format_period(period: str) -> str:
    """Format an indicator period, YYYY-MM or YYYY-MM-DD."""
    if is_monthly_period(period):
        return f"{date.fromisoformat(f'{period}-01'):%B %Y}"
    return format_date(period)


def format_source(source: JsonObject) -> str:
    return f"{source['authority']}: {source['title']}"
