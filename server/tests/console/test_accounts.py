import re
from datetime import timedelta
from functools import partial

import pytest

from ngwee.extensions import mail
from tests.concurrency import run_concurrently
from tests.console_client import OPERATOR_EMAIL, OPERATOR_PASSWORD, get_text

NEW_PASSWORD = "a different long password"
NEW_PASSWORD_VALUES = {"New password": NEW_PASSWORD, "New password again": NEW_PASSWORD}


def run_command(app, *arguments, password=""):
    runner = app.test_cli_runner()
    return runner.invoke(args=["operators", *arguments], input=f"{password}\n{password}\n")


def request_reset(client, email=OPERATOR_EMAIL):
    """Return the page that follows the request, and the links that were mailed."""
    with mail.record_messages() as outbox:
        page = client.get("/console/forgot-password")
        page = client.submit_form(page, "Send the link", {"Email": email})
    return page, [re.search(r"http\S+", message.body)[0] for message in outbox]


def test_created_operator_signs_in_with_any_letter_case(app, client):
    run_command(app, "create", "New@Example.org", password=NEW_PASSWORD)

    client.sign_in(" NEW@example.ORG ", NEW_PASSWORD)

    assert client.is_signed_in()


@pytest.mark.parametrize(
    ("email", "password", "expected_error"),
    [
        ("new@example.org", "short", "Use at least 12 characters."),
        ("new", NEW_PASSWORD, "is not an email address"),
        (OPERATOR_EMAIL.upper(), NEW_PASSWORD, "already exists"),
    ],
)
def test_command_refuses_an_invalid_account(app, console, email, password, expected_error):
    result = run_command(app, "create", email, password=password)

    assert result.exit_code == 1
    assert expected_error in result.output


def test_wrong_password_and_unknown_address_get_the_same_answer(console, client):
    pages = [client.sign_in(password="wrong"), client.sign_in(email="nobody@example.org")]

    assert {(page.status_code, get_text(page, "[role=alert]")) for page in pages} == {
        (422, "That email and password don’t match an account.")
    }


def test_control_character_in_an_address_is_a_field_error(client):
    assert client.sign_in(email="a\x00@example.org").status_code == 422


def test_five_failures_block_an_account_from_every_unknown_browser(app, console, client):
    for index in range(5):
        client.environ_base["REMOTE_ADDR"] = f"192.0.2.{index}"
        client.sign_in(password="wrong")

    assert app.test_client().sign_in().status_code == 429


def exhaust_sign_in_attempts(client, email=OPERATOR_EMAIL):
    for _ in range(5):
        client.sign_in(email, password="wrong")


def sign_out(client):
    client.submit_form(client.get("/console/more"), "Sign out")


def test_failures_elsewhere_do_not_block_a_known_browser(console, client):
    sign_out(console)
    exhaust_sign_in_attempts(client)

    console.sign_in()

    assert console.is_signed_in()


def test_password_reset_lets_a_new_browser_past_a_block(app, console, client):
    exhaust_sign_in_attempts(app.test_client())
    _page, [link] = request_reset(client)

    client.submit_form(client.get(link), "Change password", NEW_PASSWORD_VALUES)
    client.sign_in(password=NEW_PASSWORD)

    assert client.is_signed_in()


def test_known_browser_is_blocked_by_its_own_failures(console):
    sign_out(console)
    exhaust_sign_in_attempts(console)

    assert console.sign_in().status_code == 429


def test_browser_is_known_for_one_account_only(console, client):
    sign_out(console)
    exhaust_sign_in_attempts(client, "colleague@example.org")

    assert console.sign_in("colleague@example.org").status_code == 429


def test_concurrent_guesses_are_throttled_too(app, console):
    guesses = [partial(app.test_client().sign_in, password="wrong") for _ in range(10)]

    status_codes = [page.status_code for page in run_concurrently(*guesses)]

    assert sorted(status_codes) == [422] * 5 + [429] * 5


def test_successful_sign_ins_are_not_throttled(app, console):
    assert {app.test_client().sign_in().status_code for _ in range(6)} == {200}


def test_block_ends_after_15_minutes(console, client, clock):
    exhaust_sign_in_attempts(client)
    clock.shift(timedelta(minutes=15, seconds=1))

    client.sign_in()

    assert client.is_signed_in()


def test_one_client_cannot_try_many_accounts(client, clock):
    status_codes = [client.sign_in(f"{index}@example.org").status_code for index in range(21)]

    assert status_codes == [422] * 20 + [429]


def test_copied_cookie_is_useless_after_sign_out(console, client):
    client.set_cookie("ngwee-session", console.get_cookie("ngwee-session").value)
    assert client.is_signed_in()

    sign_out(console)

    assert not client.is_signed_in()


def test_session_ends_after_12_hours(console, clock):
    clock.shift(timedelta(hours=12))

    assert not console.is_signed_in()


def test_password_change_ends_every_session(console, client):
    client.sign_in()
    values = NEW_PASSWORD_VALUES | {"Current password": OPERATOR_PASSWORD}

    console.submit_form(console.get("/console/account"), "Change password", values)

    assert (console.is_signed_in(), client.is_signed_in()) == (False, False)


def test_password_change_needs_the_current_password(console):
    values = NEW_PASSWORD_VALUES | {"Current password": "wrong"}

    page = console.submit_form(console.get("/console/account"), "Change password", values)

    assert get_text(page, ".field-error") == "That is not your current password."


def test_disabled_operator_cannot_sign_in(app, console, client):
    run_command(app, "disable", OPERATOR_EMAIL)

    assert client.sign_in().status_code == 422


def test_enabling_an_account_does_not_revive_its_sessions(app, console):
    run_command(app, "disable", OPERATOR_EMAIL)
    run_command(app, "enable", OPERATOR_EMAIL)

    assert run_command(app, "list").output == f"{OPERATOR_EMAIL}\tenabled\n"
    assert not console.is_signed_in()


def test_reset_link_sets_the_password_and_ends_sessions(console, client):
    _page, [link] = request_reset(client)

    client.submit_form(client.get(link), "Change password", NEW_PASSWORD_VALUES)
    client.sign_in(password=NEW_PASSWORD)

    assert (client.is_signed_in(), console.is_signed_in()) == (True, False)


def test_reset_link_works_once(console, client):
    _page, [link] = request_reset(client)

    client.submit_form(client.get(link), "Change password", NEW_PASSWORD_VALUES)

    assert client.get(link).status_code == 410


def test_reset_link_expires(console, client, clock):
    _page, [link] = request_reset(client)

    clock.shift(timedelta(minutes=30))

    assert client.get(link).status_code == 410


def test_reset_request_does_not_reveal_accounts(console, client):
    known_page, _links = request_reset(client)

    unknown_page, links = request_reset(client, "nobody@example.org")

    assert (get_text(unknown_page), links) == (get_text(known_page), [])


def test_reset_link_uses_the_public_url(app, console, client, monkeypatch):
    monkeypatch.setitem(app.config, "PUBLIC_URL", "https://rates.example.org")

    _page, [link] = request_reset(client)

    assert link.startswith("https://rates.example.org/console/reset-password?token=")


def test_reset_requests_are_throttled(console, client):
    assert [len(request_reset(client)[1]) for _ in range(4)] == [1, 1, 1, 0]
