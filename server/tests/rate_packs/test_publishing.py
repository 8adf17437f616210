import io

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from ngwee.extensions import db
from ngwee.rate_packs.pack_file import MAX_PACK_FILE_BYTES, render_pack_file
from tests.console_client import OPERATOR_EMAIL, get_text
from tests.packs import DIESEL_PRICE_PATH, REMOVE, VAT_RATE_PATH, build_pack, publish_test_pack
from tests.rate_packs.console_steps import (
    edit_table,
    get_feed_value,
    publish_diesel_price,
    publish_draft,
    upload_pack,
)

FIRST_PACK_PATH = "/console/packs/2027.01.01.01"


def start_rollback(client):
    return client.submit_form(client.get(FIRST_PACK_PATH), "Roll back to this pack")


def run_publish_command(app, pack, *options):
    arguments = ["packs", "publish", "-", *options]
    return app.test_cli_runner().invoke(args=arguments, input=render_pack_file(pack))


def test_live_pack_can_be_undone(console, published_pack):
    console.submit_form(publish_diesel_price(console, "36"), "Undo this publication")
    publish_draft(console)

    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 35.38


def test_versions_count_up_within_a_day(console, published_pack):
    publish_diesel_price(console, "36")
    publish_diesel_price(console, "37")

    assert get_feed_value(console, "version") == "2027.01.11.02"


def test_pack_is_dated_by_the_day_in_lusaka(create_console_client, published_pack, clock):
    clock.move_to("2027-01-31T22:30:00+00:00")

    client = create_console_client(OPERATOR_EMAIL)
    publish_diesel_price(client, "36")

    assert get_feed_value(client, "effectiveDate") == "2027-02-01"


def test_audit_log_names_the_operator_and_the_change(console, published_pack):
    publish_diesel_price(console, "36")

    assert get_text(console.get("/console/audit"), ".list li:first-child") == (
        f"Published 2027.01.11.01: Fuel prices {OPERATOR_EMAIL} · 11 Jan 2027, 10:00"
    )


@pytest.mark.parametrize(
    ("table_id", "values", "expected_warning"),
    [
        ("fuel-prices", {"Diesel": "353.80"}, "That is 10 times the last figure."),
        ("vat", {"Rate": "0.165"}, "That is 99% below the last figure."),
        ("vat", {"Rate": "0"}, "It drops to zero."),
        ("paye", {"bound_1": "71000"}, "That is 10 times the last figure."),
        ("vat", {"Applies from": "2072-01-01"}, "That is over a year away."),
    ],
)
def test_likely_slip_is_not_published_without_confirmation(
    console, published_pack, table_id, values, expected_warning
):
    edit_table(console, table_id, values)

    page = publish_draft(console)

    assert expected_warning in get_text(page)
    assert get_feed_value(console) == published_pack


def test_confirmed_slip_is_published(console, published_pack):
    edit_table(console, "fuel-prices", {"Diesel": "70"})

    publish_draft(console, {"are_slips_confirmed": "y"})

    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 70


def test_undo_removes_one_change_and_keeps_the_others(console, published_pack):
    edit_table(console, "vat", {"Rate": "17"})
    page = edit_table(console, "fuel-prices", {"Diesel": "36"})

    page = console.submit_form(page, "Undo")

    assert get_text(page, ".difference") == "Diesel K35.38 K36.00"


def test_discarded_draft_is_gone(console, published_pack):
    console.submit_form(edit_table(console, "vat", {"Rate": "17"}), "Discard draft")

    assert "Nothing to publish" in get_text(console.get("/console/draft"))


def test_first_pack_can_be_uploaded(console):
    upload_pack(console, build_pack())
    publish_draft(console)

    assert get_feed_value(console, "tables") == build_pack()["tables"]


def test_downloaded_pack_can_be_edited_and_uploaded(console, published_pack):
    pack = console.get(f"{FIRST_PACK_PATH}/download").json
    pack["sources"][0]["title"] = "Tax rates"

    page = upload_pack(console, pack)

    assert get_text(page, ".difference") == "zra · Title Tax information Tax rates"


def test_difference_shows_the_changed_passage_of_a_long_text(app, console):
    text_path, opening = ("guides", 0, "bodyMarkdown"), "Unchanged text. " * 100
    publish_test_pack(app, build_pack({text_path: f"{opening}Old ending."}))

    page = upload_pack(console, build_pack({text_path: f"{opening}New ending."}))

    assert get_text(page, "del").endswith("Old ending.")
    assert get_text(page, "ins").endswith("New ending.")


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({VAT_RATE_PATH: 16.5}, "Table vat (VAT rate), row 1: The rate 16.5 means 1,650%."),
        ({("tables", "vat"): REMOVE}, "Table vat: Is missing."),
        ({}, "Nothing would change"),
    ],
)
def test_unusable_upload_is_explained(console, published_pack, changes, expected_error):
    page = upload_pack(console, build_pack(changes))

    assert page.status_code == 422
    assert expected_error in get_text(page, "[role=alert]")


def test_upload_does_not_replace_unpublished_changes(console, published_pack):
    edit_table(console, "fuel-prices", {"Diesel": "36"})

    page = upload_pack(console, build_pack({VAT_RATE_PATH: 0.17}))

    assert "Publish or discard it first" in get_text(page)
    assert get_text(console.get("/console/draft"), ".difference") == "Diesel K35.38 K36.00"


def test_upload_is_not_published_before_its_effective_date(console, published_pack):
    upload_pack(console, build_pack({VAT_RATE_PATH: 0.17}, effectiveDate="2027-03-01"))

    page = publish_draft(console, {"timing": "now"})

    assert "The file takes effect on 1 Mar 2027" in get_text(page, ".field-error")


def test_oversized_upload_is_refused_before_its_body_is_read(console):
    body = io.BytesIO(b"x" * 2 * MAX_PACK_FILE_BYTES)

    page = console.post(
        "/console/draft/upload", input_stream=body, content_type="multipart/form-data; boundary=x"
    )

    assert (page.status_code, body.tell()) == (413, 0)
    assert "The limit is 4 MB." in get_text(page)


def test_rollback_publishes_earlier_content_under_a_new_version(console, published_pack):
    publish_diesel_price(console, "36")

    page = start_rollback(console)
    publish_draft(console)

    assert get_text(page, ".difference") == "Diesel K36.00 K35.38"
    assert get_feed_value(console, "version") == "2027.01.11.02"
    assert get_feed_value(console, "tables") == published_pack["tables"]


def test_rollback_keeps_what_was_added_since(app, console, published_pack):
    pack = build_pack({DIESEL_PRICE_PATH: 36}, version="2027.01.02.01")
    fuel_rows = pack["tables"]["fuel-prices"]["rows"]
    fuel_rows.append(fuel_rows[0] | {"key": "kerosene"})
    pack["sources"].append(pack["sources"][0] | {"id": "new"})
    pack["tables"]["levy"] = pack["tables"]["vat"] | {"id": "levy", "sourceIds": ["new"]}
    pack["indicators"].append(pack["indicators"][0] | {"indicator": "growth"})
    publish_test_pack(app, pack)

    start_rollback(console)
    publish_draft(console)

    restored_pack = get_feed_value(console)
    restored_rows = restored_pack["tables"]["fuel-prices"]["rows"]
    assert [row["rate"] for row in restored_rows] == [34.63, 35.38, 34.63]
    assert restored_pack["tables"]["levy"] == pack["tables"]["levy"]
    assert restored_pack["indicators"] == pack["indicators"]


@pytest.mark.parametrize(
    "statement", ["UPDATE published_packs SET body = ''", "DELETE FROM published_packs"]
)
def test_database_refuses_to_change_a_published_pack(published_pack, app_context, statement):
    with pytest.raises(IntegrityError, match="immutable"):
        db.session.execute(text(statement))


def test_command_publishes_a_file_as_it_is(app, client, clock):
    result = run_publish_command(app, build_pack())

    assert result.output == "Published pack 2027.01.01.01.\n"
    assert get_feed_value(client) == build_pack()


def test_command_publishes_nothing_in_a_dry_run(app, client, clock):
    result = run_publish_command(app, build_pack(), "--dry-run")

    assert (result.exit_code, client.get("/rate-pack/latest").status_code) == (0, 404)


@pytest.mark.parametrize(
    ("header", "expected_error"),
    [
        ({}, "must be above the published 2027.01.01.01"),
        ({"version": "2072.01.01.01"}, "is dated in the future"),
        ({"version": "2027.01.02.01", "effectiveDate": "2027-01-12"}, "is in the future"),
    ],
)
def test_command_refuses_a_pack_out_of_sequence(app, published_pack, header, expected_error):
    result = run_publish_command(app, build_pack(**header))

    assert result.exit_code == 1
    assert expected_error in result.output


@pytest.mark.parametrize(("options", "expected_price"), [((), 35.38), (("--yes",), 353.8)])
def test_command_needs_confirmation_of_a_slip(app, client, published_pack, options, expected_price):
    pack = build_pack({DIESEL_PRICE_PATH: 353.8}, version="2027.01.02.01")

    run_publish_command(app, pack, *options)

    assert get_feed_value(client, *DIESEL_PRICE_PATH) == expected_price
