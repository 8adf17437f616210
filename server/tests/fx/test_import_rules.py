from datetime import date
from decimal import Decimal

import pytest

from ngwee.fx.importer.records import RateFileError
from tests.fx.rate_files import build_bank_workbook, build_plain_csv, format_rates, parse_file

VALID_LINE = "2026-06-01,EUR,23.5"


def test_mid_rate_is_the_mean_of_buy_and_sale():
    batch = parse_file(build_bank_workbook([date(2026, 9, 8), 19.2041, 19.2541]))
    assert format_rates(batch) == ["2026-09-08,USD,19.2291"]


def test_old_kwacha_is_rebased_and_new_kwacha_is_not():
    content = build_bank_workbook([date(2012, 12, 28), 5126, 5146], [date(2013, 1, 2), 5.2, 5.22])
    assert format_rates(parse_file(content)) == ["2012-12-28,USD,5.1360", "2013-01-02,USD,5.2100"]


def test_rebased_rate_is_not_rebased_again():
    batch = parse_file(build_plain_csv("2006-01-03,USD,3.498"))
    assert format_rates(batch) == ["2006-01-03,USD,3.4980"]


@pytest.mark.parametrize(
    ("buy", "sale", "expected_reason"),
    [
        (23.5, 23.4, "Sale (23.4000) is below Buy (23.5000)."),
        (20, 21, "Buy (20.0000) and Sale (21.0000) are 4.9% apart; the limit is 4%."),
        (20, None, "A rate is empty."),
        ("#REF!", 21, '"#REF!" is not a positive number.'),
    ],
)
def test_doubtful_cell_is_skipped_and_the_rest_of_its_row_is_kept(buy, sale, expected_reason):
    batch = parse_file(build_bank_workbook([date(2026, 9, 8), 19, 19.1, buy, sale]))
    assert format_rates(batch) == ["2026-09-08,USD,19.0500"]
    assert batch.skipped_cells == [(5, "GBP", expected_reason)]


def test_row_of_unrelated_values_is_skipped_although_one_pair_looks_like_a_rate():
    content = build_bank_workbook(
        [date(2006, 1, 3), 3460, 3520],
        [date(2006, 1, 4), 43000, 0.6, 12.8, 0.05, 12.7, 12.9, "Up", "Hold"],
    )
    batch = parse_file(content)
    assert format_rates(batch) == ["2006-01-03,USD,3.4900"]
    assert batch.skipped_cells == [(6, "", "Most of the row is not Buy and Sale rates.")]


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        ("2027-01-12,USD,22.5", "2027-01-12 is in the future."),
        ("1926-01-12,USD,22.5", "1926-01-12 is before 2006, when the history starts."),
        ("2026-02-30,USD,22.5", '"2026-02-30" is not a date.'),
        (",USD,22.5", "It has no date."),
        ("2026-01-12,JPY,0.15", '"JPY" is not one of USD, GBP, EUR, ZAR, CNY.'),
        ("2026-01-12,USD,0.0444", "0.0444 is not between 0.1 and 1,000 kwacha per unit."),
        ("2026-01-12,USD,9e99", "9e+99 is not between 0.1 and 1,000 kwacha per unit."),
        ("2026-01-12,USD,NaN", '"NaN" is not a positive number.'),
        ("2026-01-12,USD,-22.5", '"-22.5" is not a positive number.'),
        ("2026-01-12,USD,0", '"0" is not a positive number.'),
    ],
)
def test_unusable_line_is_reported_by_row(line, expected_reason):
    batch = parse_file(build_plain_csv(VALID_LINE, line))
    assert format_rates(batch) == ["2026-06-01,EUR,23.5000"]
    assert [(cell.row_number, cell.reason) for cell in batch.skipped_cells] == [
        (3, expected_reason)
    ]


def test_rate_dated_today_is_accepted():
    assert len(parse_file(build_plain_csv("2027-01-11,USD,22.5")).rates) == 1


def test_file_of_future_dates_is_refused():
    with pytest.raises(RateFileError, match="Row 2: 2027-01-12 is in the future"):
        parse_file(build_plain_csv("2027-01-12,USD,22.5"))


def test_repeated_rate_is_imported_once():
    batch = parse_file(build_plain_csv(VALID_LINE, VALID_LINE))
    assert (len(batch.rates), batch.skipped_cells) == (1, [])


def test_two_values_for_one_day_are_both_skipped():
    batch = parse_file(build_plain_csv(VALID_LINE, "2026-06-01,USD,22.1", "2026-06-01,USD,22.2"))
    assert [cell.row_number for cell in batch.skipped_cells] == [3, 4]


def build_daily_lines(currency, values):
    return [f"2020-05-{day:02},{currency},{value}" for day, value in enumerate(values, start=6)]


def test_one_day_spike_in_one_currency_is_skipped():
    lines = build_daily_lines("GBP", [22.6, 20.1, 22.9]) + build_daily_lines(
        "USD", [18, 18.3, 18.3]
    )
    assert parse_file(build_plain_csv(*lines)).skipped_cells == [
        (3, "GBP", "20.1000 on 2020-05-07 is a one-day spike, 11% below the days on both sides.")
    ]


def test_one_day_spike_shared_by_another_currency_is_kept():
    lines = build_daily_lines("USD", [12.2, 12.8, 11.7]) + build_daily_lines("EUR", [13, 13.5, 12])
    assert parse_file(build_plain_csv(*lines)).skipped_cells == []


def test_lasting_move_of_17_percent_is_kept():
    lines = build_daily_lines("USD", [4.699, 4.6462, 3.8676, 3.9963, 3.8337])
    assert parse_file(build_plain_csv(*lines)).skipped_cells == []


def test_peak_between_distant_dates_is_not_a_spike():
    lines = ["2020-03-31,USD,18", "2020-06-30,USD,22", "2020-09-30,USD,17"]
    assert parse_file(build_plain_csv(*lines)).skipped_cells == []


def test_misplaced_decimal_point_on_consecutive_days_is_skipped():
    lines = build_daily_lines("USD", [18.1, 18.2, 183, 184, 18.5])
    assert [cell.row_number for cell in parse_file(build_plain_csv(*lines)).skipped_cells] == [4, 5]


def test_newest_rate_is_checked_against_the_stored_rates():
    stored_rates = {("USD", date(2026, 6, 1)): Decimal("22.4")}
    batch = parse_file(build_plain_csv(VALID_LINE, "2026-06-02,USD,32.4"), stored_rates)
    assert batch.skipped_cells == [
        (3, "USD", "32.4000 on 2026-06-02 is far from the 22.4000 of the days around it.")
    ]
