"""Recognises the two column layouts by their headings."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from ngwee.fx.currencies import CURRENCY_NAMES
from ngwee.fx.importer.records import Quote, RateFileError, Row, quote_text

HEADER_SEARCH_ROW_COUNT = 30
PLAIN_HEADINGS = ("date", "currency", "zmwperunit")
BUY_HEADINGS = {"buy", "buying"}
SALE_HEADINGS = {"sale", "sell", "selling"}


def normalize_name(text: str) -> str:
    return re.sub(r"[\s_.()-]", "", text).casefold()


CURRENCY_BY_NAME = {
    normalize_name(alias): currency
    for currency, name in CURRENCY_NAMES.items()
    for alias in (currency, name, name.split()[-1])
}


def find_currency(text: str) -> str | None:
    """Return the ISO code for a code or a name such as "Dollar"."""
    return CURRENCY_BY_NAME.get(normalize_name(text))


@dataclass(frozen=True)
class PlainLayout:
    """One rate per row: date, currency, zmw_per_unit."""

    header_row_number: int
    date_index: int
    currency_index: int
    rate_index: int
    is_rate_last: bool

    def read_quotes(self, row: Row) -> Iterator[Quote]:
        rate_text, next_text = row.get_cell(self.rate_index), row.get_cell(self.rate_index + 1)
        if rate_text.isdigit() and next_text.isdigit() and self.is_rate_last:
            raise RateFileError(
                f"Row {row.number} has more cells than the headings: a decimal comma has split "
                f"{quote_text(f'{rate_text},{next_text}')} in two. Write rates with a point."
            )
        yield Quote(
            row.number,
            row.get_cell(self.date_index),
            row.get_cell(self.currency_index),
            (rate_text,),
        )


@dataclass(frozen=True)
class BankLayout:
    """One day per row, with a Buy and a Sale column under each currency's name."""

    header_row_number: int
    date_index: int
    price_indexes: list[tuple[str, int, int]]

    def read_quotes(self, row: Row) -> Iterator[Quote]:
        for currency_text, buy_index, sale_index in self.price_indexes:
            price_texts = (row.get_cell(buy_index), row.get_cell(sale_index))
            if any(price_texts):
                yield Quote(row.number, row.get_cell(self.date_index), currency_text, price_texts)


Layout = PlainLayout | BankLayout


def find_layout(rows: Sequence[Row]) -> Layout | None:
    """Return the layout of the first heading row among `rows`; titles above it are ignored."""
    for row_index, row in enumerate(rows):
        headings = [normalize_name(cell) for cell in row.cells]
        if all(heading in headings for heading in PLAIN_HEADINGS):
            return _build_plain_layout(row, headings)
        if "date" in headings and BUY_HEADINGS.intersection(headings):
            name_row = max(rows[:row_index], key=_count_currency_names, default=Row(0, ()))
            price_indexes = _find_price_indexes(row, headings, name_row)
            return BankLayout(row.number, headings.index("date"), price_indexes)
    return None


def _count_currency_names(row: Row) -> int:
    return sum(find_currency(cell) is not None for cell in row.cells)


def _build_plain_layout(row: Row, headings: list[str]) -> PlainLayout:
    for heading in PLAIN_HEADINGS:
        if headings.count(heading) > 1:
            cell_text = quote_text(row.cells[headings.index(heading)])
            raise RateFileError(f"Row {row.number} has two columns named {cell_text}. Remove one.")
    date_index, currency_index, rate_index = (headings.index(name) for name in PLAIN_HEADINGS)
    is_last = not row.get_cell(rate_index + 1)
    return PlainLayout(row.number, date_index, currency_index, rate_index, is_last)


def _find_price_indexes(
    header_row: Row, headings: list[str], name_row: Row
) -> list[tuple[str, int, int]]:
    buy_indexes = [index for index, name in enumerate(headings) if name in BUY_HEADINGS]
    sale_indexes = [index for index, name in enumerate(headings) if name in SALE_HEADINGS]
    is_paired = len(buy_indexes) == len(sale_indexes) and all(
        abs(buy - sale) == 1 for buy, sale in zip(buy_indexes, sale_indexes, strict=True)
    )
    if not is_paired:
        raise RateFileError(f"In row {header_row.number}, each Buy column needs a Sale beside it.")
    price_indexes = []
    for buy_index, sale_index in zip(buy_indexes, sale_indexes, strict=True):
        currency_text = name_row.get_cell(buy_index) or name_row.get_cell(sale_index)
        if not currency_text:
            raise RateFileError(
                f"In row {header_row.number}, the Buy in column {buy_index + 1} "
                "has no currency's name above it."
            )
        price_indexes.append((currency_text, buy_index, sale_index))
    return price_indexes
