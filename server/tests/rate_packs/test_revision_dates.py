from datetime import date

import pytest

from ngwee.rate_packs.review_status import check_staleness
from ngwee.rate_packs.revisions import list_revision_dates
from tests.console_client import get_text, parse_page
from tests.packs import build_pack, publish_test_pack
from tests.rate_packs.console_steps import edit_table, get_feed_value, publish_draft


def publish_fuel_edit(console, values, query=""):
    edit_table(console, "fuel-prices", {"Diesel": "36"} | values, query)
    publish_draft(console)
    return get_feed_value(console, "tables", "fuel-prices")


def publish_end_date(app, valid_until):
    publish_test_pack(app, build_pack({("tables", "fuel-prices", "validUntil"): valid_until}))


def test_date_of_an_unpublished_revision_can_be_moved(console, published_pack):
    edit_table(console, "fuel-prices", {"Diesel": "36", "Applies from": "2027-12-01"})

    page = edit_table(
        console, "fuel-prices", {"Applies from": "2027-01-12"}, "?revision=2027-12-01"
    )

    assert get_text(page, ".difference-group") == "From 12 Jan 2027 Diesel K35.38 K36.00"


@pytest.mark.parametrize(
    ("wrong_date", "corrected_date"), [("2027-01-11", "2027-01-05"), ("2027-02-01", "2027-03-01")]
)
def test_date_of_a_published_revision_can_be_corrected(
    console, published_pack, wrong_date, corrected_date
):
    publish_fuel_edit(console, {"Applies from": wrong_date})

    table = publish_fuel_edit(console, {"Applies from": corrected_date}, f"?revision={wrong_date}")

    assert list_revision_dates(table)[-2:] == ["2027-01-01", corrected_date]


def test_review_links_to_the_revision_that_was_changed(console, published_pack):
    page = edit_table(console, "fuel-prices", {"Diesel": "38.81"}, "?revision=2026-12-01")

    assert parse_page(page).find("a", string="Edit")["href"].endswith("?revision=2026-12-01")


def test_new_figures_start_the_day_after_expired_ones(app, console):
    publish_end_date(app, "2027-01-04")

    assert publish_fuel_edit(console, {})["asOf"] == "2027-01-05"


def test_new_figures_drop_an_end_date_that_has_passed(app, console):
    publish_end_date(app, "2027-01-04")

    assert "validUntil" not in publish_fuel_edit(console, {})


def test_correction_of_expired_figures_keeps_their_end_date(app, console):
    publish_end_date(app, "2027-01-04")

    assert publish_fuel_edit(console, {"Applies from": "2027-01-01"})["validUntil"] == "2027-01-04"


@pytest.mark.parametrize(
    ("today", "is_expired"), [(date(2027, 1, 31), True), (date(2027, 2, 1), False)]
)
def test_table_stays_expired_until_its_new_figures_start(app, console, today, is_expired):
    publish_end_date(app, "2027-01-04")

    table = publish_fuel_edit(console, {"Applies from": "2027-02-01"})

    assert (check_staleness(table, today) is not None) == is_expired


def test_next_period_can_be_entered_before_the_current_one_ends(app, console):
    publish_end_date(app, "2027-01-31")

    assert publish_fuel_edit(console, {"Applies from": "2027-02-01"})["asOf"] == "2027-02-01"


def test_end_date_can_be_cleared(app, console):
    publish_end_date(app, "2027-01-31")

    assert "validUntil" not in publish_fuel_edit(console, {"valid_until": ""})
