"""Single-use, expiring password reset links. The database holds only a hash of each token."""

import hashlib
import secrets
from datetime import timedelta

from celery import shared_task
from flask import render_template
from sqlalchemy import select

from ngwee.clock import get_now
from ngwee.extensions import db
from ngwee.mailer import build_public_url, send_mail
from ngwee.operators.accounts import find_operator
from ngwee.operators.models import Operator

RESET_LIFETIME_MINUTES = 30


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


@shared_task(ignore_result=True, autoretry_for=(OSError,), retry_backoff=10, max_retries=4)
def send_reset_link(email: str) -> None:
    """Mail a link that replaces any earlier one, if `email` belongs to an enabled account.

    The lookup is part of the task, so the web response is the same for every address.
    """
    operator = find_operator(email)
    if operator is None or not operator.is_enabled:
        return
    token = secrets.token_urlsafe()
    operator.reset_token_hash = _hash_token(token)
    operator.reset_expires_at = get_now() + timedelta(minutes=RESET_LIFETIME_MINUTES)
    db.session.commit()
    body = render_template(
        "mail/password_reset.txt",
        url=build_public_url("accounts.reset_password", token=token),
        lifetime_minutes=RESET_LIFETIME_MINUTES,
    )
    send_mail([operator.email], "Reset your Ngwee console password", body)


def lock_operator_by_token(token: str) -> Operator | None:
    """Return the owner of an unexpired `token`. The row lock lets only one request use it."""
    return db.session.scalar(
        select(Operator)
        .filter_by(reset_token_hash=_hash_token(token), is_enabled=True)
        .where(Operator.reset_expires_at > get_now())
        .with_for_update()
    )
