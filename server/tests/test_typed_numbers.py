from decimal import Decimal

import pytest

from ngwee.typed_numbers import parse_typed_number


@pytest.mark.parametrize("is_comma_decimal", [True, False])
@pytest.mark.parametrize(
    "text",
    ["1250.50", "1250,50", "1,250.50", "1.250,50", "1\u00a0250,50", "K 1,250.50", "ZMW1250.5"],
)
def test_unambiguous_spellings_give_the_same_number(text, is_comma_decimal):
    assert parse_typed_number(text, is_comma_decimal=is_comma_decimal) == Decimal("1250.5")


@pytest.mark.parametrize(
    ("text", "is_comma_decimal", "expected"),
    [
        ("3,875", True, "3.875"),
        ("3,875", False, "3875"),
        ("0,125", False, "0.125"),
        ("12.", False, "12"),
        (".5%", True, "0.5"),
        ("\u22122,5", True, "-2.5"),
    ],
)
def test_number_is_parsed(text, is_comma_decimal, expected):
    assert parse_typed_number(text, is_comma_decimal=is_comma_decimal) == Decimal(expected)


@pytest.mark.parametrize(
    "text", ["", "K", ".", "1.2.3", "1e5", "12,34,5", "35 38", "NaN", "9" * 50]
)
def test_other_text_is_refused(text):
    with pytest.raises(ValueError, match="Enter a number"):
        parse_typed_number(text, is_comma_decimal=False)
