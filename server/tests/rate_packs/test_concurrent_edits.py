from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.console_client import get_text
from tests.packs import DIESEL_PRICE_PATH, VAT_RATE_PATH, build_pack
from tests.rate_packs.console_steps import (
    edit_table,
    get_feed_value,
    publish_diesel_price,
    publish_draft,
    upload_pack,
)

pytestmark = pytest.mark.usefixtures("published_pack")


def test_publication_leaves_out_another_operators_draft(console, colleague):
    edit_table(colleague, "vat", {"Rate": "17"})

    publish_diesel_price(console, "36")

    assert get_feed_value(console, *VAT_RATE_PATH) == 0.165


def test_drafts_of_different_tables_both_reach_the_feed(console, colleague):
    edit_table(console, "vat", {"Rate": "17"})
    publish_diesel_price(colleague, "36")

    publish_draft(console)

    assert get_feed_value(console, *VAT_RATE_PATH) == 0.17
    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 36


def test_editor_opened_before_another_publication_cannot_be_saved(console, colleague):
    editor = console.get("/console/rates/tables/fuel-prices")
    publish_diesel_price(colleague, "36")

    page = console.submit_form(editor, "Save and review", {"Petrol": "35"})

    assert page.status_code == 409
    assert "Nothing to publish" in get_text(console.get("/console/draft"))


def test_review_opened_before_another_edit_cannot_be_published(console):
    review = edit_table(console, "fuel-prices", {"Diesel": "36"})
    edit_table(console, "vat", {"Rate": "17"})

    page = console.submit_form(review, "Publish now")

    assert "Nothing was done" in get_text(page)
    assert get_feed_value(console, "version") == "2027.01.01.01"


def test_conflict_blocks_publication_even_after_another_edit(console, colleague):
    edit_table(console, "fuel-prices", {"Petrol": "35"})
    publish_diesel_price(colleague, "36")
    review = edit_table(console, "fuel-prices", {"Petrol": "35.10"})

    # The page has no Publish button, so its state token is posted from another form.
    console.submit_form(review, "Discard draft", action="/console/draft")

    assert "published again after your change began" in get_text(console.get("/console/draft"))
    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 36


def test_operator_can_keep_their_side_of_a_conflict(console, colleague):
    edit_table(console, "fuel-prices", {"Diesel": "37"})
    publish_diesel_price(colleague, "36")

    console.submit_form(console.get("/console/draft"), "Keep mine")
    publish_draft(console)

    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 37


def test_file_from_an_older_pack_does_not_silently_revert_a_newer_change(console, colleague):
    publish_diesel_price(colleague, "36")
    review = upload_pack(console, build_pack({VAT_RATE_PATH: 0.17}))

    console.submit_form(review, "Keep what is published")
    publish_draft(console)

    assert get_feed_value(console, *VAT_RATE_PATH) == 0.17
    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 36


def test_concurrent_publications_give_one_winner(create_console_client):
    prices = [36, 37, 38, 39]
    submissions = []
    for price in prices:
        client = create_console_client(f"operator-{price}@example.org")
        review = edit_table(client, "fuel-prices", {"Diesel": str(price)})
        submissions.append(partial(client.submit_form, review, "Publish now"))

    pages = run_concurrently(*submissions)

    winning_prices = [
        price for price, page in zip(prices, pages, strict=True) if "Live" in get_text(page)
    ]
    assert winning_prices == [get_feed_value(client, *DIESEL_PRICE_PATH)]
    assert get_feed_value(client, "version") == "2027.01.11.01"
    assert {page.status_code for page in pages} == {200}
