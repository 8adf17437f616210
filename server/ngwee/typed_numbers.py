"""Numbers as operators type them into a form."""

import re
from decimal import Decimal

MAX_TEXT_LENGTH = 40
CURRENCY_AND_PERCENT = re.compile(r"^(ZMW|K)\s*|\s*%$", re.IGNORECASE)
UNGROUPED = re.compile(r"(?P<whole>\d*)([.,](?P<fraction>\d*))?", re.ASCII)
SPACE_GROUPED = re.compile(r"(?P<whole>[1-9]\d{0,2}( \d{3})+)([.,](?P<fraction>\d*))?", re.ASCII)
COMMA_GROUPED = re.compile(r"(?P<whole>[1-9]\d{0,2}(,\d{3})+)(\.(?P<fraction>\d*))?", re.ASCII)
POINT_GROUPED = re.compile(r"(?P<whole>[1-9]\d{0,2}(\.\d{3})+),(?P<fraction>\d*)", re.ASCII)


def parse_typed_number(text: str, *, is_comma_decimal: bool) -> Decimal:
    """Parse `text`, or raise ValueError with a message for the operator.

    `is_comma_decimal` decides the one ambiguous form: "3,875" is 3.875 if true and 3875 if false.
    """
    normalized_text = " ".join(text.replace("\N{MINUS SIGN}", "-").split())
    sign = "-" if normalized_text.startswith("-") else ""
    digits = CURRENCY_AND_PERCENT.sub("", normalized_text.removeprefix(sign))
    patterns = (UNGROUPED, COMMA_GROUPED) if is_comma_decimal else (COMMA_GROUPED, UNGROUPED)
    if len(digits) <= MAX_TEXT_LENGTH and re.search("[0-9]", digits):
        for pattern in (*patterns, SPACE_GROUPED, POINT_GROUPED):
            if match := pattern.fullmatch(digits):
                whole = re.sub(r"\D", "", match["whole"])
                return Decimal(f"{sign}0{whole}.{match['fraction'] or ''}")
    raise ValueError("Enter a number, such as 1250.50.")
