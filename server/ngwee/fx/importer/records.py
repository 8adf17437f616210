"""The values that pass between the importer's stages."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import NamedTuple

RateKey = tuple[str, date]
RateMap = Mapping[RateKey, Decimal]


class RateFileError(ValueError):
    """The whole file is refused. The message is shown to the operator."""


class Row(NamedTuple):
    """A non-empty row, with its 1-based number as a spreadsheet shows it."""

    number: int
    cells: tuple[str, ...]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


class Quote(NamedTuple):
    """One currency's unparsed cells in one row: a mid rate, or Buy and Sale."""

    row_number: int
    date_text: str
    currency_text: str
    price_texts: tuple[str, ...]


class Rate(NamedTuple):
    """Kwacha per unit of `currency` on `day`."""

    row_number: int
    currency: str
    day: date
    zmw_per_unit: Decimal

    @property
    def key(self) -> RateKey:
        return self.currency, self.day


class SkippedCell(NamedTuple):
    """A value that is not imported. `currency` is empty when the whole row is skipped."""

    row_number: int
    currency: str
    reason: str

    def format_location(self) -> str:
        return f"row {self.row_number}, {self.currency}".removesuffix(", ")


@dataclass
class RateBatch:
    """The rates that have passed the checks so far, and the cells that have not."""

    rates: list[Rate] = field(default_factory=list)
    skipped_cells: list[SkippedCell] = field(default_factory=list)

    def skip_rates(self, reasons: Mapping[Rate, str]) -> None:
        self.rates = [rate for rate in self.rates if rate not in reasons]
        self.skipped_cells.extend(
            SkippedCell(rate.row_number, rate.currency, reason) for rate, reason in reasons.items()
        )


def quote_text(cell_text: str) -> str:
    """Return a cell's text for a message: in quotation marks, printable and short."""
    printable_text = "".join(char if char.isprintable() else " " for char in cell_text[:30])
    return f'"{printable_text}"'
