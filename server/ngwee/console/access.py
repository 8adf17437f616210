"""Access control. Every path under /console needs a session unless its view opts out."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import Flask, abort, current_app, redirect, request, url_for
from flask_login import current_user
from werkzeug import Response

from ngwee.audiences import is_console_request
from ngwee.extensions import csrf, login_manager
from ngwee.operators.accounts import find_active_session
from ngwee.operators.models import Operator
from ngwee.schema_fields import is_storable_text

View = TypeVar("View", bound=Callable[..., Any])

# Room for the multipart headers and the other fields of an upload form.
FORM_OVERHEAD_BYTES = 20_000


def allow_anonymous(view: View) -> View:
    """Open `view` to requests without a session. CSRF protection still applies."""
    view.is_anonymous_allowed = True  # type: ignore[attr-defined]
    return view


def limit_upload(max_bytes: int) -> Callable[[View], View]:
    """Let a view take a file of up to `max_bytes`. A larger request gets 413 before it is read."""

    def decorate_view(view: View) -> View:
        view.max_upload_bytes = max_bytes  # type: ignore[attr-defined]
        return view

    return decorate_view


def get_upload_limit() -> int | None:
    """Return the `limit_upload` value of the current request's view."""
    return getattr(_get_view(), "max_upload_bytes", None)


def get_current_operator() -> Operator:
    operator: Operator = current_user.operator
    return operator


def _get_view() -> Callable[..., Any] | None:
    return current_app.view_functions.get(request.endpoint or "")


def guard_console_request() -> Response | None:
    if not is_console_request() or request.endpoint == "static":
        return None
    is_anonymous_allowed = getattr(_get_view(), "is_anonymous_allowed", False)
    if not is_anonymous_allowed and not current_user.is_authenticated:
        next_path = request.full_path.rstrip("?") if request.method == "GET" else None
        return redirect(url_for("accounts.sign_in", next=next_path))
    if not is_storable_text(request.path):
        abort(404)
    if upload_limit := get_upload_limit():
        request.max_content_length = upload_limit + FORM_OVERHEAD_BYTES
    csrf.protect()
    return None


def init_access_control(app: Flask) -> None:
    # The context processor would query the database while the outage page renders.
    login_manager.init_app(app, add_context_processor=False)
    login_manager.user_loader(find_active_session)
    app.before_request(guard_console_request)
