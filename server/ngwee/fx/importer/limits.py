"""The importer's stated limits. The Bank of Zambia's workbook uses a quarter of each or less."""

from zipfile import ZipFile

from ngwee.formatting import format_megabytes
from ngwee.fx.importer.records import RateFileError

MAX_FILE_BYTES = 5_000_000
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 40
MAX_UNPACKED_BYTES = 16_000_000
# openpyxl builds an object for each XML element of a row, of the styles and of the strings.
MAX_SHEET_ELEMENT_COUNT = 400_000
MAX_OTHER_ELEMENT_COUNT = 50_000


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise RateFileError(
            f"The file is larger than the limit of {format_megabytes(MAX_FILE_BYTES)}."
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise RateFileError(f"The file has more than the limit of {MAX_ROW_COUNT:,} rows.")


def check_workbook_size(archive: ZipFile) -> None:
    # `zipfile` never reads a member past its declared size.
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
        limit = format_megabytes(MAX_UNPACKED_BYTES)
        raise RateFileError(f"The workbook unpacks to more than the limit of {limit}.")
    sheet_element_count = other_element_count = 0
    for member in archive.infolist():
        content = archive.read(member)
        element_count = content.count(b"<") - content.count(b"</")
        if "/worksheets/" in member.filename:
            sheet_element_count += element_count
        else:
            other_element_count += element_count
    advice = "Save the sheet of rates as CSV and upload that."
    if sheet_element_count > MAX_SHEET_ELEMENT_COUNT:
        raise RateFileError(f"The workbook has too many cells. {advice}")
    if other_element_count > MAX_OTHER_ELEMENT_COUNT:
        raise RateFileError(f"The workbook has too many styles, texts or pictures. {advice}")
