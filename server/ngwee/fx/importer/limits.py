"""The importer's stated limits. The Bank of Zambia's workbook is about a fifth of each."""

from ngwee.fx.importer.records import RateFileError

MEGABYTE = 1_000_000
MAX_FILE_BYTES = 5 * MEGABYTE
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 40
MAX_UNPACKED_BYTES = 16 * MEGABYTE
# openpyxl streams worksheets, but builds objects for all of the styles and shared strings.
MAX_UNPACKED_METADATA_BYTES = 4 * MEGABYTE


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise RateFileError(
            f"The file is larger than the limit of {MAX_FILE_BYTES // MEGABYTE} MB."
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise RateFileError(f"The file has more than the limit of {MAX_ROW_COUNT:,} rows.")


def check_unpacked_size(total_bytes: int, metadata_bytes: int) -> None:
    if total_bytes > MAX_UNPACKED_BYTES:
        raise RateFileError(
            f"The workbook unpacks to more than the limit of {MAX_UNPACKED_BYTES // MEGABYTE} MB."
        )
    if metadata_bytes > MAX_UNPACKED_METADATA_BYTES:
        raise RateFileError(
            "The workbook's styles, text and pictures unpack to more than the limit of "
            f"{MAX_UNPACKED_METADATA_BYTES // MEGABYTE} MB. Save it as CSV and upload that."
        )
