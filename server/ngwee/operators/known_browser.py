"""A cookie that marks a browser in which an operator has signed in or reset the password.

Such a browser has its own count of sign-in attempts, which a stranger's guesses cannot exhaust.
The cookie grants no access.
"""

import secrets
from datetime import timedelta

from flask import current_app, request
from itsdangerous import BadData, URLSafeTimedSerializer
from werkzeug import Response

from ngwee.audiences import CONSOLE_PREFIX

COOKIE_NAME = "ngwee-browser"
COOKIE_LIFETIME = timedelta(days=365)


def _create_serializer(email: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt=f"{COOKIE_NAME}:{email}")


def set_browser_cookie(response: Response, email: str) -> Response:
    response.set_cookie(
        COOKIE_NAME,
        _create_serializer(email).dumps(secrets.token_urlsafe(16)),
        max_age=COOKIE_LIFETIME,
        path=CONSOLE_PREFIX,
        secure=current_app.config["SESSION_COOKIE_SECURE"],
        httponly=True,
        samesite="Lax",
    )
    return response


def find_browser_id(email: str) -> str | None:
    """Return the id in the request's cookie, if the cookie was issued for `email`."""
    cookie = request.cookies.get(COOKIE_NAME, "")
    try:
        return str(_create_serializer(email).loads(cookie, int(COOKIE_LIFETIME.total_seconds())))
    except BadData:
        return None
