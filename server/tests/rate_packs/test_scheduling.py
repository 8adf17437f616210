import pytest

from ngwee.extensions import mail
from ngwee.rate_packs.scheduling import publish_due_packs
from tests.concurrency import run_concurrently
from tests.console_client import OPERATOR_EMAIL, get_text
from tests.packs import DIESEL_PRICE_PATH, VAT_RATE_PATH
from tests.rate_packs.console_steps import (
    edit_table,
    get_feed_value,
    publish_diesel_price,
    publish_draft,
    schedule_draft,
)

MIDNIGHT_IN_LUSAKA = "2027-01-31T22:00:00+00:00"


@pytest.fixture
def run_scheduler(app, console, published_pack):
    """Schedules a diesel price of K36 for 2027-02-01, and returns the scheduler's job."""
    edit_table(console, "fuel-prices", {"Diesel": "36", "Applies from": "2027-02-01"})
    schedule_draft(console, "2027-02-01")

    def run_job():
        with app.app_context():
            return publish_due_packs()

    return run_job


def test_draft_is_not_published_before_its_day(run_scheduler, clock):
    clock.move_to("2027-01-31T21:59:59+00:00")

    assert run_scheduler() == []


def test_draft_is_published_on_its_day(run_scheduler, clock, client):
    clock.move_to(MIDNIGHT_IN_LUSAKA)

    assert run_scheduler() == ["2027.02.01.01"]
    assert get_feed_value(client, *DIESEL_PRICE_PATH) == 36


def test_concurrent_runs_publish_once(run_scheduler, clock):
    clock.move_to(MIDNIGHT_IN_LUSAKA)

    assert sorted(run_concurrently(run_scheduler, run_scheduler)) == [[], ["2027.02.01.01"]]


def test_scheduled_draft_keeps_what_was_published_meanwhile(run_scheduler, console, clock):
    edit_table(console, "vat", {"Rate": "17"})
    publish_draft(console)
    clock.move_to(MIDNIGHT_IN_LUSAKA)

    run_scheduler()

    assert get_feed_value(console, *VAT_RATE_PATH) == 0.17
    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 36


def test_conflicting_draft_is_stopped_with_one_mail(run_scheduler, console, clock):
    publish_diesel_price(console, "35.83")
    clock.move_to(MIDNIGHT_IN_LUSAKA)

    with mail.record_messages() as outbox:
        assert run_scheduler() + run_scheduler() == []

    [message] = outbox
    assert message.recipients == [OPERATOR_EMAIL]
    assert "http://localhost/console/scheduled/1" in message.body
    assert get_feed_value(console, *DIESEL_PRICE_PATH) == 35.83


def test_review_warns_of_a_scheduled_change_to_the_same_table(run_scheduler, console):
    page = edit_table(console, "fuel-prices", {"Diesel": "35.83"})

    assert "publication scheduled for 1 Feb 2027 changes the same figures" in get_text(page)


def test_cancelled_draft_is_not_published(run_scheduler, colleague, clock):
    colleague.submit_form(colleague.get("/console/scheduled/1"), "Cancel publication")
    clock.move_to(MIDNIGHT_IN_LUSAKA)

    assert run_scheduler() == []


def test_another_operator_can_take_over_a_scheduled_draft(run_scheduler, colleague):
    colleague.submit_form(colleague.get("/console/scheduled/1"), "Move to my draft")
    publish_draft(colleague)

    assert get_feed_value(colleague, *DIESEL_PRICE_PATH) == 36


@pytest.mark.parametrize(
    ("day", "expected_error"),
    [("2027-01-11", "Pick a day after today, or choose Now."), ("", "Required")],
)
def test_schedule_needs_a_future_day(console, published_pack, day, expected_error):
    edit_table(console, "vat", {"Rate": "17"})

    assert get_text(schedule_draft(console, day), ".field-error") == expected_error
