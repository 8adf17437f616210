"""Outgoing mail."""

from flask import current_app
from flask_mail import Message

from ngwee.extensions import mail


def send_mail(recipients: list[str], subject: str, body: str) -> None:
    """Send `body` as plain text, so that no part of it is interpreted as markup."""
    if recipients:
        mail.send(Message(subject=subject, recipients=list(recipients), body=body))


def build_public_url(endpoint: str, **values: str) -> str:
    """Build an absolute URL from PUBLIC_URL. A request's Host header has no effect on it."""
    path = current_app.url_map.bind("").build(endpoint, values)
    return f"{current_app.config['PUBLIC_URL']}{path}"
