"""Sign-in, sign-out and password pages."""

import re

from flask import Blueprint, abort, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user, login_user
from kombu.exceptions import OperationalError as BrokerError
from werkzeug import Response

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.console.access import allow_anonymous, get_current_operator
from ngwee.console.forms import render_form_page
from ngwee.extensions import hash_rate_limit_key, limiter
from ngwee.operators import accounts
from ngwee.operators.forms import ChangePasswordForm, EmailForm, NewPasswordForm, SignInForm
from ngwee.operators.known_browser import find_browser_id, set_browser_cookie
from ngwee.operators.models import Operator
from ngwee.operators.password_reset import (
    RESET_LIFETIME_MINUTES,
    lock_operator_by_token,
    send_reset_link,
)

ACCOUNT_FAILURE_LIMIT = "5 per 15 minutes"
CLIENT_FAILURE_LIMIT = "20 per 15 minutes"
ACCOUNT_RESET_LIMIT = "3 per 15 minutes"
CLIENT_RESET_LIMIT = "10 per 15 minutes"
CONSOLE_PATH_PATTERN = re.compile(rf"{CONSOLE_PREFIX}/[\w\-./?=&%]*", re.ASCII)

blueprint = Blueprint("accounts", __name__, url_prefix=CONSOLE_PREFIX)


def _get_submitted_email() -> str:
    return accounts.normalize_email(request.form.get("email"))


def _get_submitted_email_key() -> str:
    return hash_rate_limit_key(_get_submitted_email())


def _is_known_browser() -> bool:
    return find_browser_id(_get_submitted_email()) is not None


def _get_attempt_key() -> str:
    """A known browser has its own count. All other browsers share the account's."""
    return find_browser_id(_get_submitted_email()) or _get_submitted_email_key()


def _get_operator_key() -> str:
    return str(current_user.operator_id)


def _is_rejected(response: Response) -> bool:
    return response.status_code == 422


@blueprint.route("/sign-in", methods=["GET", "POST"])
@allow_anonymous
@limiter.limit(
    CLIENT_FAILURE_LIMIT, methods=["POST"], deduct_when=_is_rejected, exempt_when=_is_known_browser
)
@limiter.limit(ACCOUNT_FAILURE_LIMIT, key_func=_get_attempt_key, methods=["POST"])
def sign_in() -> ResponseReturnValue:
    if current_user.is_authenticated:
        return _redirect_to_next_page()
    form = SignInForm()
    if form.validate_on_submit():
        operator_session = accounts.start_session(form.email.data or "", form.password.data or "")
        if operator_session:
            _clear_attempt_counts()
            session.clear()
            login_user(operator_session)
            return set_browser_cookie(_redirect_to_next_page(), operator_session.operator.email)
        form.form_errors.append("That email and password don’t match an account.")
    return render_form_page("console/accounts/sign_in.html", form)


def _clear_attempt_counts() -> None:
    """Attempts on an account are counted before they run, so concurrent guesses count too."""
    for request_limit in limiter.current_limits:
        if _get_attempt_key() in request_limit.request_args:
            limiter.limiter.clear(request_limit.limit, *request_limit.request_args)


def _redirect_to_next_page() -> Response:
    next_path = request.args.get("next", "")
    is_console_path = CONSOLE_PATH_PATTERN.fullmatch(next_path)
    return redirect(next_path if is_console_path else url_for("console.show_dashboard"))


def _redirect_signed_out(message: str) -> Response:
    session.clear()
    flash(message, "success")
    return redirect(url_for(".sign_in"))


@blueprint.post("/sign-out")
def sign_out() -> Response:
    accounts.end_session(current_user.id)
    return _redirect_signed_out("You are signed out.")


@blueprint.route("/forgot-password", methods=["GET", "POST"])
@allow_anonymous
@limiter.limit(CLIENT_RESET_LIMIT, methods=["POST"])
@limiter.limit(ACCOUNT_RESET_LIMIT, key_func=_get_submitted_email_key, methods=["POST"])
def request_password_reset() -> ResponseReturnValue:
    form = EmailForm()
    if not form.validate_on_submit():
        return render_form_page("console/accounts/forgot_password.html", form)
    try:
        send_reset_link.delay(form.email.data or "")
    except BrokerError:
        abort(503)
    flash(
        "If that address has an account, a reset link is on its way. "
        f"It works once, for {RESET_LIFETIME_MINUTES} minutes.",
        "success",
    )
    return redirect(url_for(".sign_in"))


@blueprint.route("/reset-password", methods=["GET", "POST"])
@allow_anonymous
def reset_password() -> ResponseReturnValue:
    operator = lock_operator_by_token(request.args.get("token", ""))
    if operator is None:
        return render_template("console/accounts/expired_link.html"), 410
    form = NewPasswordForm()
    if not form.validate_on_submit():
        return render_form_page("console/accounts/reset_password.html", form)
    return _save_password(operator, form)


@blueprint.route("/account", methods=["GET", "POST"])
@limiter.limit(
    ACCOUNT_FAILURE_LIMIT, key_func=_get_operator_key, methods=["POST"], deduct_when=_is_rejected
)
def change_password() -> ResponseReturnValue:
    form = ChangePasswordForm()
    if not form.validate_on_submit():
        return render_form_page("console/accounts/account.html", form)
    return _save_password(get_current_operator(), form)


def _save_password(operator: Operator, form: NewPasswordForm) -> Response:
    accounts.set_password(operator, form.new_password.data or "", actor=operator.email)
    response = _redirect_signed_out("Your password is changed. Sign in with the new one.")
    return set_browser_cookie(response, operator.email)
