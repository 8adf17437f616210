from datetime import timedelta

import pytest

from tests.console_client import get_text

DAY_PATH = "/console/exchange-rates/day?date=2027-01-08"


def save_rates(console, values, page=None):
    return console.submit_form(page or console.get(DAY_PATH), "Save rates", values)


def get_points(console, currency):
    return console.get(f"/fx/history?pair={currency}&range=all").json["points"]


def test_form_opens_on_today(console):
    page = console.get("/console/exchange-rates/day", follow_redirects=True)

    assert "Rates for Monday 11 Jan 2027" in get_text(page)


@pytest.mark.parametrize("text", ["3.372", "3,372", " K3.372 "])
def test_yuan_can_be_entered(console, text):
    save_rates(console, {"Chinese yuan (CNY)": text})

    assert get_points(console, "CNY") == [["2027-01-08", 3.372]]


def test_correction_is_audited_and_outlasts_a_later_import(console, import_lines):
    import_lines("2027-01-08,USD,22.9")
    save_rates(console, {"USD": "22.5"})

    result = import_lines("2027-01-08,USD,22.9")

    assert get_points(console, "USD") == [["2027-01-08", 22.5]]
    assert "the 22.5000 entered by hand is kept" in result.output
    assert "USD 22.9000 → 22.5000" in get_text(console.get("/console/audit"))


def test_untouched_field_can_still_be_changed_by_an_import(console, import_lines):
    import_lines("2027-01-08,USD,22.9")
    save_rates(console, {"CNY": "3.37"})

    assert "1 changed" in import_lines("2027-01-08,USD,22.5").output


def test_large_move_is_saved_only_after_confirmation(console, import_lines):
    import_lines("2027-01-07,USD,22.5")

    warning_page = save_rates(console, {"USD": "225"})

    assert "USD at K225.0000 is 900% above the K22.5000 of 7 Jan 2027." in get_text(warning_page)
    assert len(get_points(console, "USD")) == 1
    save_rates(console, {"is_confirmed": "y"}, warning_page)
    assert get_points(console, "USD")[-1] == ["2027-01-08", 225]


def test_cleared_rate_is_removed_only_after_confirmation(console, import_lines):
    import_lines("2027-01-08,USD,22.5")

    warning_page = save_rates(console, {"USD": ""})

    assert len(get_points(console, "USD")) == 1
    save_rates(console, {"is_confirmed": "y"}, warning_page)
    assert get_points(console, "USD") == []


def test_removal_of_the_newest_rate_advances_fetched_at(console, import_lines, clock):
    import_lines("2027-01-07,USD,22.4", "2027-01-08,USD,22.5")
    clock.shift(timedelta(minutes=5))

    save_rates(console, {"USD": "", "is_confirmed": "y"})

    latest = console.get("/fx/latest").json
    assert (latest["date"], latest["fetchedAt"]) == ("2027-01-07", "2027-01-11T08:05:00Z")


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        ("1.2.3", "Enter a number, such as 22.4839."),
        ("0.044", "0.044 is not between 0.1 and 1,000 kwacha per unit."),
    ],
)
def test_invalid_rate_saves_nothing_and_keeps_the_typed_text(console, text, expected_error):
    response = save_rates(console, {"USD": text, "CNY": "3.37"})

    assert get_text(response, ".field-error") == expected_error
    assert f'value="{text}"' in response.text
    assert get_points(console, "CNY") == []


@pytest.mark.parametrize(
    ("day", "expected_error"),
    [("2027-01-12", "2027-01-12 is in the future."), ("2026-02-30", "Enter a real date")],
)
def test_invalid_date_saves_nothing(console, day, expected_error):
    data = {"csrf_token": console.get_csrf_token(), "USD": "22.5"}

    response = console.post(f"/console/exchange-rates/day?date={day}", data=data)

    assert get_text(response, ".field-error").startswith(expected_error)
    assert get_points(console, "USD") == []


def test_concurrent_edit_is_shown_before_it_is_replaced(console):
    outdated_page = console.get(DAY_PATH)
    save_rates(console, {"USD": "22.4"})

    conflict_page = save_rates(console, {"USD": "22.5"}, outdated_page)

    assert "USD is now 22.4000" in get_text(conflict_page)
    assert get_points(console, "USD") == [["2027-01-08", 22.4]]
    save_rates(console, {}, conflict_page)
    assert get_points(console, "USD") == [["2027-01-08", 22.5]]
