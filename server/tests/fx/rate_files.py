"""Builders of small files in the two layouts that the importer reads."""

import io
from datetime import date, timedelta
from math import sin

from openpyxl import Workbook

from ngwee.fx.importer.pipeline import parse_rate_file

TODAY = date(2027, 1, 11)
BANK_HEADER_ROWS = [
    [],
    [],
    [None, None, "      Dollar", None, "     Pound", None, "    Euro", None, "   Rand"],
    [None, "Date", *["Buy", "Sale"] * 4],
]


def build_plain_csv(*lines):
    return "\n".join(["date,currency,zmw_per_unit", *lines, ""]).encode()


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_bank_workbook(*rows):
    """Each of `rows` is a date, then Buy and Sale for each currency; the first is row 5."""
    return build_workbook(BANK_HEADER_ROWS + [[None, *row] for row in rows])


def parse_file(content, stored_rates=None):
    return parse_rate_file(content, TODAY, stored_rates or {})


def format_rates(batch):
    return sorted(f"{rate.day},{rate.currency},{rate.zmw_per_unit}" for rate in batch.rates)


def build_daily_csv(day_count, currencies=("USD",)):
    """A plain file of a slow wave, with a rate on each of `day_count` days from 2006-01-03."""
    return build_plain_csv(
        *(
            f"{date(2006, 1, 3) + timedelta(days=index)},{currency},"
            f"{12 + 8 * sin(index / 500) + sin(index) / 50:.4f}"
            for index in range(day_count)
            for currency in currencies
        )
    )
