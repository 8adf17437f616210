"""Reads a workbook or delimited text as tables of text cells."""

import csv
import io
import unicodedata
import warnings
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from itertools import chain, islice
from zipfile import ZipFile

from openpyxl import load_workbook

from ngwee.fx.importer import limits
from ngwee.fx.importer.layouts import HEADER_SEARCH_ROW_COUNT, Layout, find_layout
from ngwee.fx.importer.records import RateFileError, Row

ZIP_SIGNATURE = b"PK"
LEGACY_WORKBOOK_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ",;\t"
MAX_SHEET_ROW_NUMBER = 1_048_576

Table = tuple[Layout, list[Row]]


def read_table(content: bytes) -> Table:
    """Return the layout and data rows of the first table in `content` with known headings."""
    limits.check_file_size(len(content))
    if not content.strip():
        raise RateFileError("The file is empty.")
    if content.startswith(LEGACY_WORKBOOK_SIGNATURE):
        raise RateFileError(
            "The file is an old .xls workbook or has a password. Save it as .xlsx without one."
        )
    table = _read_workbook(content) if content.startswith(ZIP_SIGNATURE) else _read_text(content)
    if table is None:
        raise RateFileError(
            "The column headings were not found. Use an .xlsx or UTF-8 CSV file with the columns "
            "date, currency and zmw_per_unit, or the Bank of Zambia's layout: Date, then Buy and "
            "Sale under each currency's name."
        )
    return table


def _read_text(content: bytes) -> Table | None:
    text = content.decode("utf-8-sig", errors="replace")
    try:
        return _select_table(
            csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
            for delimiter in DELIMITERS
        )
    except csv.Error as error:
        raise RateFileError(f"The file is not readable as CSV: {error}.") from error


def _read_workbook(content: bytes) -> Table | None:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            limits.check_workbook_size(archive)
        with (
            warnings.catch_warnings(action="ignore", category=UserWarning),
            closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook,
        ):
            return _select_table(
                sheet.iter_rows(
                    max_row=MAX_SHEET_ROW_NUMBER, max_col=limits.MAX_COLUMN_COUNT, values_only=True
                )
                for sheet in workbook.worksheets
            )
    except RateFileError:
        raise
    except Exception as error:  # openpyxl has no exception type of its own for malformed parts.
        raise RateFileError("The file is damaged or is not an .xlsx workbook.") from error


def _select_table(candidates: Iterable[Iterable[Sequence[object]]]) -> Table | None:
    for raw_rows in candidates:
        rows = _normalize_rows(raw_rows)
        leading_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
        layout = find_layout(leading_rows)
        if layout:
            all_rows = chain(leading_rows, rows)
            return layout, [row for row in all_rows if row.number > layout.header_row_number]
    return None


def _normalize_rows(raw_rows: Iterable[Sequence[object]]) -> Iterator[Row]:
    row_count = 0
    for row_number, values in enumerate(raw_rows, start=1):
        if not any(values):
            continue
        row_count += 1
        limits.check_row_count(row_count)
        cells = tuple(_format_cell(value) for value in values[: limits.MAX_COLUMN_COUNT])
        if any(cells):
            yield Row(row_number, cells)


def _format_cell(value: object) -> str:
    return "" if value is None else unicodedata.normalize("NFKC", str(value)).strip()
