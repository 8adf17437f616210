"""The console's error page. It renders without the database."""

from flask import Response, make_response, render_template, request
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException

from ngwee.console.access import get_upload_limit
from ngwee.formatting import format_megabytes

# Icon, title and message by status code.
ERROR_TEXTS = {
    400: ("exclamation-circle", "That request didn’t work", "Go back, reload and try again."),
    404: ("magnifying-glass", "Page not found", "Check the address, or start from the overview."),
    409: ("arrows-right-left", "Not saved", "The figures have changed. Go back and reload."),
    413: ("scale", "That is too large", "Nothing was saved. Go back and send less text."),
    429: ("clock", "Too many attempts", "Wait 15 minutes, then try again."),
    500: ("wrench-screwdriver", "Something went wrong", "The fault is logged. Try again."),
    503: ("signal-slash", "Temporarily unavailable", "Wait a minute, then try again."),
}


def render_error_page(error: HTTPException) -> Response:
    status_code = error.code or 500
    icon_name, title, message = ERROR_TEXTS.get(
        status_code, ERROR_TEXTS[500 if status_code >= 500 else 400]
    )
    if isinstance(error, CSRFError):
        title, message = "This form has expired", "Nothing was saved. Go back, reload and resend."
    elif status_code == 413 and (upload_limit := get_upload_limit()):
        title = "That file is too large"
        message = f"The limit is {format_megabytes(upload_limit)}. Go back and pick a smaller file."
    elif status_code == 429 and request.endpoint == "accounts.request_password_reset":
        message = "Use the link in the newest email, or wait 15 minutes and try again."
    page = render_template(
        "console/error.html",
        icon_name=icon_name,
        title=title,
        message=message,
        status_code=status_code,
    )
    return make_response(page, status_code)
