"""Account and session operations. Each change is committed with its audit event."""

import secrets
from datetime import timedelta
from functools import cache

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import delete, select
from werkzeug.security import check_password_hash, generate_password_hash

from ngwee.audit import record_audit_event
from ngwee.clock import get_now
from ngwee.extensions import db
from ngwee.operators.models import Operator, OperatorSession

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200
SESSION_LIFETIME = timedelta(hours=12)


class AccountError(Exception):
    """An invalid account operation. The message is written for operators."""


def normalize_email(email: str | None) -> str:
    return (email or "").strip().lower()


def check_new_password(password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise AccountError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    if len(password) > MAX_PASSWORD_LENGTH:
        raise AccountError(f"Use at most {MAX_PASSWORD_LENGTH} characters.")


def find_operator(email: str) -> Operator | None:
    return db.session.scalar(select(Operator).filter_by(email=normalize_email(email)))


def list_enabled_emails() -> list[str]:
    statement = select(Operator.email).where(Operator.is_enabled).order_by(Operator.email)
    return list(db.session.scalars(statement))


def create_operator(email: str, password: str, actor: str) -> Operator:
    email = normalize_email(email)
    try:
        validate_email(email, check_deliverability=False)
    except EmailNotValidError as error:
        raise AccountError(f"{email!r} is not an email address. {error}") from error
    if find_operator(email):
        raise AccountError(f"An operator with the address {email} already exists.")
    check_new_password(password)
    operator = Operator(email=email, password_hash=generate_password_hash(password))
    db.session.add(operator)
    record_audit_event(actor, "operator.created", f"Created the account {email}")
    db.session.commit()
    return operator


def set_enabled(operator: Operator, *, is_enabled: bool, actor: str) -> None:
    operator.is_enabled = is_enabled
    if not is_enabled:
        _revoke_access(operator)
    verb = "Enabled" if is_enabled else "Disabled"
    record_audit_event(actor, f"operator.{verb.lower()}", f"{verb} the account {operator.email}")
    db.session.commit()


def set_password(operator: Operator, password: str, actor: str) -> None:
    """Replace the password, and end every session and reset link of `operator`."""
    check_new_password(password)
    operator.password_hash = generate_password_hash(password)
    _revoke_access(operator)
    record_audit_event(
        actor, "operator.password-changed", f"Changed the password of {operator.email}"
    )
    db.session.commit()


def _revoke_access(operator: Operator) -> None:
    operator.reset_token_hash = None
    operator.reset_expires_at = None
    # The UPDATE waits for a concurrent sign-in's row lock, so the DELETE sees its session.
    db.session.flush()
    db.session.execute(delete(OperatorSession).filter_by(operator_id=operator.id))


@cache
def _get_placeholder_hash() -> str:
    return generate_password_hash(secrets.token_hex())


def start_session(email: str, password: str) -> OperatorSession | None:
    """Return a new session, or None if the credentials match no enabled account."""
    operator = db.session.scalar(
        select(Operator).filter_by(email=normalize_email(email), is_enabled=True).with_for_update()
    )
    # An unknown address costs one hash too, so response time does not reveal accounts.
    password_hash = operator.password_hash if operator else _get_placeholder_hash()
    if not check_password_hash(password_hash, password) or operator is None:
        db.session.rollback()
        return None
    now = get_now()
    db.session.execute(delete(OperatorSession).where(OperatorSession.expires_at <= now))
    operator_session = OperatorSession(
        id=secrets.token_urlsafe(), operator=operator, expires_at=now + SESSION_LIFETIME
    )
    db.session.add(operator_session)
    record_audit_event(operator.email, "operator.signed-in", "Signed in")
    db.session.commit()
    return operator_session


def end_session(session_id: str) -> None:
    db.session.execute(delete(OperatorSession).filter_by(id=session_id))
    db.session.commit()


def find_active_session(session_id: str) -> OperatorSession | None:
    return db.session.scalar(
        select(OperatorSession)
        .filter_by(id=session_id)
        .where(OperatorSession.expires_at > get_now())
    )
