from tests.console_client import get_text
from tests.rate_packs.console_steps import edit_table, get_feed_value, publish_draft

NEW_BAND = {"Upper limit of new band": "6,000", "new band": "15"}


def publish_paye_bounds(console, values):
    edit_table(console, "paye", values)
    publish_draft(console)
    return [(row["from"], row["to"]) for row in get_feed_value(console, "tables", "paye", "rows")]


def test_new_upper_limit_moves_the_start_of_the_next_band(console, published_pack):
    bounds = publish_paye_bounds(console, {"bound_0": "5,500"})

    assert bounds == [(0, 5500), (5500, 7100), (7100, None)]


def test_added_band_is_put_in_order(console, published_pack):
    bounds = publish_paye_bounds(console, NEW_BAND)

    assert bounds == [(0, 5100), (5100, 6000), (6000, 7100), (7100, None)]


def test_emptied_band_is_removed(console, published_pack):
    bounds = publish_paye_bounds(console, {"bound_1": "", "figure_1": ""})

    assert bounds == [(0, 5100), (5100, None)]


def test_added_band_belongs_to_its_own_scale(console, published_pack):
    rows = published_pack["tables"]["transfer-fees"]["rows"]
    edit_table(
        console, "transfer-fees", {f"bound_{len(rows)}": "99,000", f"figure_{len(rows)}": "9"}
    )
    publish_draft(console, {"are_slips_confirmed": "y"})

    new_rows = get_feed_value(console, "tables", "transfer-fees", "rows")
    assert [row["key"] for row in new_rows if row["to"] == 99000] == [rows[0]["key"]]


def test_review_shows_an_added_band_without_shifting_the_others(console, published_pack):
    page = edit_table(console, "paye", NEW_BAND)

    expected_text = "5,100 to 6,000 New 15% Band 5,100 to 7,100 6,000 to 7,100"
    assert get_text(page, ".difference") == expected_text


def test_added_band_far_from_the_band_it_splits_is_a_slip(console, published_pack):
    page = edit_table(console, "paye", NEW_BAND | {"new band": "0.15"})

    assert "That is 99% below the last figure." in get_text(page, ".difference")
