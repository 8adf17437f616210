"""Parses a rate as spreadsheets and people write it."""

import re
from decimal import Context, Decimal

from ngwee.typed_numbers import parse_typed_number

# The forms that spreadsheets export, with or without an exponent.
EXPORTED_NUMBER = re.compile(r"\d{1,15}(?:\.\d{1,20})?(?:[eE][+-]?\d{1,2})?", re.ASCII)
# Digits past the 15th are binary noise, which could tip a rate's rounding.
SPREADSHEET_PRECISION = Context(prec=15)


def parse_price(text: str) -> Decimal | None:
    """Return the positive number in `text`, or None.

    A lone comma is the decimal mark: "22,484" is 22.484. Only old-kwacha rates reach the
    thousands, and "3,467" rebased is the same 3.467, so no reading is ambiguous.
    """
    if EXPORTED_NUMBER.fullmatch(text):
        return SPREADSHEET_PRECISION.create_decimal(text) or None
    try:
        price = parse_typed_number(text, is_comma_decimal=True)
    except ValueError:
        return None
    return price if price > 0 and "%" not in text else None
