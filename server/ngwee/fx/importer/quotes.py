"""Turns rows of text into mid rates, and reports the cells that cannot be used."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from ngwee.fx.currencies import CURRENCIES
from ngwee.fx.importer.dates import parse_dates
from ngwee.fx.importer.layouts import Layout, find_currency
from ngwee.fx.importer.numbers import parse_price
from ngwee.fx.importer.records import Quote, Rate, RateBatch, Row, SkippedCell, quote_text
from ngwee.fx.importer.rules.spread import describe_spread_error
from ngwee.fx.importer.rules.unrelated_row import UNRELATED_ROW_REASON, is_unrelated_row


def parse_rows(layout: Layout, rows: Sequence[Row]) -> RateBatch:
    quotes_by_row = [quotes for row in rows if (quotes := list(layout.read_quotes(row)))]
    days = parse_dates([quotes[0] for quotes in quotes_by_row])
    batch = RateBatch()
    for quotes in quotes_by_row:
        row_number, date_text = quotes[0].row_number, quotes[0].date_text
        day = days[date_text]
        prices = [[parse_price(text) for text in quote.price_texts] for quote in quotes]
        if day is None:
            reason = f"{quote_text(date_text)} is not a date." if date_text else "It has no date."
            batch.skipped_cells.append(SkippedCell(row_number, "", reason))
        elif is_unrelated_row(prices):
            batch.skipped_cells.append(SkippedCell(row_number, "", UNRELATED_ROW_REASON))
        else:
            for quote, quote_prices in zip(quotes, prices, strict=True):
                result = _parse_quote(quote, day, quote_prices)
                if isinstance(result, Rate):
                    batch.rates.append(result)
                else:
                    batch.skipped_cells.append(result)
    return batch


def _parse_quote(quote: Quote, day: date, prices: Sequence[Decimal | None]) -> Rate | SkippedCell:
    currency = find_currency(quote.currency_text)
    if currency is None:
        reason = f"{quote_text(quote.currency_text)} is not one of {', '.join(CURRENCIES)}."
        return SkippedCell(quote.row_number, "", reason)
    valid_prices = []
    for text, price in zip(quote.price_texts, prices, strict=True):
        if price is None:
            reason = f"{quote_text(text)} is not a positive number." if text else "A rate is empty."
            return SkippedCell(quote.row_number, currency, reason)
        valid_prices.append(price)
    if spread_error := describe_spread_error(buy=valid_prices[0], sale=valid_prices[-1]):
        return SkippedCell(quote.row_number, currency, spread_error)
    return Rate(quote.row_number, currency, day, (valid_prices[0] + valid_prices[-1]) / 2)
