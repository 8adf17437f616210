from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ngwee.fx.importer.records import RateFileError
from tests.fx.rate_files import (
    build_bank_workbook,
    build_plain_csv,
    build_workbook,
    format_rates,
    parse_file,
)

EXPECTED_RATES = ["2026-09-18,USD,19.2291"]


@pytest.mark.parametrize(
    "text",
    [
        "\ufeffdate,currency,zmw_per_unit\r\n2026-09-18,USD,19.2291\r\n",
        "date,currency,zmw_per_unit\r2026-09-18,USD,19.2291",
        "sep=;\ndate;currency;zmw_per_unit\n2026-09-18;USD;19,2291\n;;\n",
        "date\tcurrency\tzmw_per_unit\n2026-09-18\tUSD\t19.2291\n",
        'Rates, September\n\n"Date", "Currency", "ZMW per unit"\n\n2026-09-18, usd , K19.2291\n',
        "note,zmw_per_unit,currency,date\nchecked,1.92291E+01,US dollar,2026-09-18\n",
    ],
)
def test_plain_file_as_people_save_it_gives_the_same_rates(text):
    assert format_rates(parse_file(text.encode())) == EXPECTED_RATES


@pytest.mark.parametrize(
    "date_text",
    [
        "18/09/2026",
        "9/18/2026",
        "18/9/26",
        "18.09.2026",
        "2026/9/18",
        "20260918",
        "18-Sep-26",
        "18 Sept 2026",
        "18 September 2026",
        '"Friday, September 18, 2026"',
        "2026-09-18T00:00:00",
        "46283",
    ],
)
def test_date_spelling_gives_the_same_rates(date_text):
    assert format_rates(parse_file(build_plain_csv(f"{date_text},USD,19.2291"))) == EXPECTED_RATES


@pytest.mark.parametrize(
    ("other_date", "expected_day"), [("30/01/2026", "2026-02-01"), ("01/30/2026", "2026-01-02")]
)
def test_order_of_day_and_month_comes_from_the_other_rows(other_date, expected_day):
    batch = parse_file(build_plain_csv("01/02/2026,USD,22", f"{other_date},EUR,24"))
    assert f"{expected_day},USD,22.0000" in format_rates(batch)


def test_binary_noise_does_not_change_the_rounding():
    content = build_plain_csv("2026-09-18,USD,19.229049999999997")
    assert format_rates(parse_file(content)) == EXPECTED_RATES


def test_plain_layout_is_read_from_a_workbook():
    rows = [["date", "currency", "zmw_per_unit"], [date(2026, 9, 18), "USD", 19.2291]]
    assert format_rates(parse_file(build_workbook(rows))) == EXPECTED_RATES


@pytest.mark.parametrize(
    "text",
    [
        ',,\n,,   Dollar,\n,Date,Buy,Sale\n,3-Jan-06,"3,467.4074 ","3,528.5185 "\n',
        ",,Dollar,\nAverage rates\n\n,Date,Buy,Sale\n,2006-01-03,3467.4074,3528.5185\n",
        ";;\n;;   Dollar;\n;Date;Buy;Sale\n;03.01.2006;3 467,4074;3.528,5185\n",
    ],
)
def test_bank_workbook_saved_as_csv_gives_the_same_rates(text):
    workbook = build_bank_workbook([date(2006, 1, 3), 3467.4074074, 3528.5185185])
    assert format_rates(parse_file(text.encode())) == ["2006-01-03,USD,3.4980"]
    assert format_rates(parse_file(workbook)) == ["2006-01-03,USD,3.4980"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "The file is empty"),
        (build_plain_csv(), "headings but no rates"),
        (b"day,rate\n2026-09-18,19.2\n", "column headings were not found"),
        (b"date,currency,zmw_per_unit,Date\n", 'two columns named "date"'),
        (b",Dollar\nDate,Buy\n", "each Buy column needs a Sale"),
        (b"Date,Buy,Sale\n2026-09-18,19.2,19.3\n", "no currency's name above it"),
        (build_plain_csv("01/02/2026,USD,22"), "row 2 could have the day or the month first"),
        (build_plain_csv("30/01/2026,USD,22", "01/30/2026,EUR,24"), "row 3 puts the month first"),
        (build_plain_csv("2026-09-18,USD,19,2291"), "Row 2 has more cells than"),
        (build_bank_workbook()[:900], "damaged"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "old .xls workbook"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_unreadable_file_gets_a_message_that_names_the_cause(content, expected_message):
    with pytest.raises(RateFileError, match=expected_message):
        parse_file(content)


@settings(derandomize=True, deadline=None, max_examples=150)
@given(st.lists(st.text('0123456789,./-eE "KUSD\x00é', max_size=14), min_size=3, max_size=3))
def test_arbitrary_cells_never_add_a_rate_outside_the_rules(cells):
    try:
        rates = parse_file(build_plain_csv("2026-09-18,USD,19.2291", ",".join(cells))).rates
    except RateFileError:
        return
    assert all(0.1 <= rate.zmw_per_unit <= 1000 and rate.day.year >= 2006 for rate in rates)
