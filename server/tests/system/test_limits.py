"""Each stated limit, against web processes that run under a memory cap."""

import io
import struct
import zlib
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.console_client import get_text
from tests.fx.rate_files import build_plain_csv, build_workbook

pytestmark = pytest.mark.slow

RATES_UPLOAD = ("/console/exchange-rates", "file")
PACK_UPLOAD = ("/console/draft/upload", "pack_file")
PHOTO_UPLOAD = ("/console/evidence/tables/vat", "photo")
SHEET_PART = "xl/worksheets/sheet1.xml"


def build_padded_workbook(part_name, marker, padding, repeat_count):
    """A plain-layout workbook with `padding` repeated before `marker` in one of its parts."""
    source = ZipFile(io.BytesIO(build_workbook([["date", "currency", "zmw_per_unit"]])))
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            before, separator, after = source.read(name).partition(marker)
            with archive.open(name, "w") as part:
                part.write(before)
                for _ in range(repeat_count if name == part_name else 0):
                    part.write(padding)
                part.write(separator + after)
    return output.getvalue()


def build_png_header(width, height):
    def build_chunk(kind, data):
        return (
            struct.pack(">I", len(data)) + kind + data + struct.pack(">I", zlib.crc32(kind + data))
        )

    header = struct.pack(">IIBBBBB", width, height, 8, 6, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + build_chunk(b"IHDR", header) + build_chunk(b"IDAT", b"")


CASES = {
    "rate file size": (RATES_UPLOAD, lambda: bytes(5_000_001), "limit of 5 MB"),
    "rate request size": (RATES_UPLOAD, lambda: bytes(5_100_000), "5 MB"),
    "CSV rows": (RATES_UPLOAD, lambda: build_plain_csv(*["1"] * 2_000_000), "50,000 rows"),
    "CSV cell size": (RATES_UPLOAD, lambda: build_plain_csv("1" * 4_000_000), "field limit"),
    "workbook rows": (
        RATES_UPLOAD,
        lambda: build_padded_workbook(
            SHEET_PART, b"</sheetData>", b"<row><c><v>1</v></c></row>", 60_000
        ),
        "50,000 rows",
    ),
    "workbook columns": (
        RATES_UPLOAD,
        lambda: build_padded_workbook(SHEET_PART, b"</row>", b"<c/>" * 1000, 3_900),
        "too many cells",
    ),
    "widest accepted row": (
        RATES_UPLOAD,
        lambda: build_padded_workbook(SHEET_PART, b"</row>", b"<c/>" * 1000, 399),
        "headings but no rates",
    ),
    "unpacked size": (
        RATES_UPLOAD,
        lambda: build_padded_workbook(SHEET_PART, b"</sheetData>", b" " * 1_000_000, 600),
        "limit of 16 MB",
    ),
    "style count": (
        RATES_UPLOAD,
        lambda: build_padded_workbook("xl/styles.xml", b"</cellXfs>", b"<xf/>" * 1000, 790),
        "too many styles",
    ),
    "pack file size": (PACK_UPLOAD, lambda: b" " * 4_000_001, "limit is 4 MB"),
    "pack nesting": (PACK_UPLOAD, lambda: b"[" * 3_000_000, "nested too deeply"),
    "photo size": (PHOTO_UPLOAD, lambda: bytes(10_100_000), "10 MB"),
    "photo pixels": (PHOTO_UPLOAD, lambda: build_png_header(12_000, 12_000), "25 megapixels"),
}


@pytest.mark.parametrize(("upload", "build_content", "expected_text"), CASES.values(), ids=CASES)
def test_upload_past_a_limit_is_refused_with_that_limit(
    operator, upload, build_content, expected_text
):
    path, field_name = upload

    response = operator.submit_form(path, {field_name: ("upload", build_content())})

    assert response.status_code in (413, 422)
    assert expected_text in get_text(response, ".field-error, .notice, .empty-state")


def test_crash_report_past_16_kb_is_refused(feed):
    response = feed.post("/crash-reports", json={"errorType": "x" * 17_000})

    assert (response.status_code, response.json()["error"]["code"]) == (413, "request_too_large")
