import pytest

from ngwee.rate_packs.pack_file import read_pack_file
from tests.console_client import get_text, parse_page
from tests.packs import (
    BUNDLED_PACK_PATH,
    DIESEL_PRICE_PATH,
    VAT_RATE_PATH,
    build_pack,
    publish_test_pack,
)
from tests.rate_packs.console_steps import (
    edit_table,
    get_feed_value,
    publish_diesel_price,
    publish_draft,
)


def edit_indicator(client, name, values):
    return client.submit_form(
        client.get(f"/console/rates/indicators/{name}"), "Save and review", values
    )


def test_new_price_adds_a_dated_revision_and_keeps_the_old_one(console, published_pack):
    publish_diesel_price(console, "36.10")

    table = get_feed_value(console, "tables", "fuel-prices")
    assert (table["asOf"], [row["rate"] for row in table["rows"]]) == ("2027-01-11", [34.63, 36.1])
    assert table["history"][-1]["asOf"] == "2027-01-01"
    assert table["history"][-1]["rows"] == published_pack["tables"]["fuel-prices"]["rows"]


def test_saved_change_stays_off_the_feed_until_it_is_published(console, published_pack):
    page = edit_table(console, "fuel-prices", {"Diesel": "36.10"})

    assert get_text(page, ".difference") == "Diesel K35.38 K36.10"
    assert get_feed_value(console) == published_pack


def test_same_date_corrects_the_revision(console, published_pack):
    page = edit_table(console, "fuel-prices", {"Diesel": "35.83", "Applies from": "2027-01-01"})
    publish_draft(console)

    assert "Corrects the figures of 1 Jan 2027" in get_text(page)
    assert len(get_feed_value(console, "tables", "fuel-prices", "history")) == 2


def test_earlier_revision_can_be_corrected(console, published_pack):
    edit_table(console, "fuel-prices", {"Diesel": "38.81"}, "?revision=2026-12-01")
    publish_draft(console)

    assert (
        get_feed_value(console, "tables", "fuel-prices", "history", 1, "rows", 1, "rate") == 38.81
    )
    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 35.38


def test_percentage_is_shown_as_percent(console, published_pack):
    page = parse_page(console.get("/console/rates/tables/vat"))

    assert page.select_one("[name=figure_0]")["value"] == "16.5"


@pytest.mark.parametrize("text", ["17.3", "17,3", " 17.3 %"])
def test_percentage_is_typed_as_percent_and_stored_as_an_exact_fraction(
    console, published_pack, text
):
    edit_table(console, "vat", {"Rate": text})
    publish_draft(console)

    assert get_feed_value(console, *VAT_RATE_PATH) == 0.173


def test_date_figure_can_be_changed(console, published_pack):
    edit_table(console, "bond-maturities", {"7 years": "2034-01-26"})
    publish_draft(console)

    assert get_feed_value(console, "tables", "bond-maturities", "rows", 0, "date") == "2034-01-26"


def test_only_a_changed_figure_loses_its_own_date(app, console):
    rows_path = ("tables", "fuel-prices", "rows")
    publish_test_pack(app, build_pack({(*rows_path, i, "asOf"): "2026-12-01" for i in range(2)}))

    publish_diesel_price(console, "36")

    assert [row.get("asOf") for row in get_feed_value(console, *rows_path)] == ["2026-12-01", None]


def test_unknown_fields_survive_an_edit(app, console):
    paths = [("note",), ("tables", "fuel-prices", "note"), (*DIESEL_PRICE_PATH[:-1], "note")]
    publish_test_pack(app, build_pack(dict.fromkeys(paths, "kept")))

    publish_diesel_price(console, "36")

    assert [get_feed_value(console, *path) for path in paths] == ["kept"] * 3


@pytest.mark.parametrize(
    ("table_id", "values", "expected_error"),
    [
        ("fuel-prices", {"Diesel": ""}, "Required"),
        ("fuel-prices", {"Diesel": "3.5.38"}, "Enter a number, such as 1250.50."),
        ("fuel-prices", {"Diesel": "0"}, "Enter a number above 0."),
        ("fuel-prices", {"Diesel": "-1"}, "Enter a number from 0 to 1,000,000,000."),
        ("vat", {"Rate": "165"}, "Enter a percentage below 100."),
        ("transfer-fees", {"figure_0": "1.250"}, "Use at most 2 decimal places."),
        ("paye", {"bound_1": "5000"}, "Enter more than 5,100, where this band starts."),
        ("paye", {"Upper limit of new band": "9000"}, "Required"),
        ("paye", {"Upper limit of new band": "7100", "new band": "5"}, "Enter more than 7,100"),
        ("paye", {"figure_2": ""}, "Required"),
        ("vat", {"Applies from": "2026-12-01"}, "Pick 1 Jan 2027 or later."),
        ("vat", {"Applies from": "2027-02-30"}, "Enter a real date"),
        ("vat", {"Applies from": "9999-12-31"}, "Check the year."),
        ("vat", {"valid_until": "2027-01-05"}, "This is before the figures start."),
        ("vat", {"source_ids": []}, "Pick at least one source."),
        ("due-days", {"PAYE": "45"}, "row 1 (PAYE): Must be a whole number from 1 to 31."),
    ],
)
def test_invalid_input_is_explained_and_not_saved(
    console, published_pack, table_id, values, expected_error
):
    page = edit_table(console, table_id, values)

    assert page.status_code == 422
    assert expected_error in get_text(page, ".field-error, [role=alert]")
    assert "Nothing to publish" in get_text(console.get("/console/draft"))


def test_rejected_form_keeps_what_was_typed(console, published_pack):
    page = edit_table(console, "fuel-prices", {"Petrol": "35,10", "Diesel": "abc"})

    inputs = parse_page(page).select(".figure-input")
    assert [element["value"] for element in inputs] == ["35,10", "abc"]


def test_indicator_gets_the_next_month_by_default(console, published_pack):
    edit_indicator(console, "inflation", {"Figure": "6,6"})
    publish_draft(console)

    expected_point = {
        "indicator": "inflation",
        "period": "2026-12",
        "value": 6.6,
        "source": "zamstats",
    }
    assert expected_point in get_feed_value(console, "indicators")


def test_indicator_point_of_the_same_period_is_replaced(console, published_pack):
    page = edit_indicator(console, "policy-rate", {"Figure": "10.5", "Date": "2026-09-30"})

    assert get_text(page, ".difference") == "30 Sep 2026 10.75% 10.5%"


def test_indicator_period_in_the_future_is_refused(console, published_pack):
    page = edit_indicator(console, "inflation", {"Figure": "6.6", "Month": "2027-12"})

    assert get_text(page, ".field-error") == "That is in the future."


def test_search_finds_a_table_by_the_label_of_a_row(console, published_pack):
    assert get_text(console.get("/console/rates?q=DIESEL"), ".row strong") == "Fuel prices"


def test_every_bundled_table_round_trips_through_the_editor_unchanged(app, console):
    with BUNDLED_PACK_PATH.open("rb") as pack_file:
        pack = read_pack_file(pack_file) | {"version": "2027.01.01.01"}
    publish_test_pack(app, pack)

    for table_id, table in pack["tables"].items():
        page = edit_table(console, table_id, {}, f"?revision={table['asOf']}")

        assert "Nothing to publish" in get_text(page), table_id
