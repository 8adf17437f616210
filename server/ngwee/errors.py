"""Error handlers: one JSON shape for the API, and an HTML page for the console."""

import logging
from typing import Any

from flask import Flask, Response, jsonify
from marshmallow import Schema, fields
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, ServiceUnavailable

from ngwee.audiences import is_console_request
from ngwee.console.error_pages import render_error_page

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
RETRY_AFTER_SECONDS = 5
ERROR_CODES = {
    400: "bad_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    422: "validation_failed",
    429: "too_many_requests",
    500: "internal_error",
    503: "service_unavailable",
}

ErrorPath = tuple[str | int, ...]


class ApiErrorBodySchema(Schema):
    code = fields.String(required=True, metadata={"description": "A snake_case identifier."})
    message = fields.String(required=True)
    details = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        metadata={"description": "Validation messages by field."},
    )


class ApiErrorSchema(Schema):
    error = fields.Nested(ApiErrorBodySchema, required=True)


def flatten_messages(messages: Any, path: ErrorPath = ()) -> list[tuple[ErrorPath, str]]:
    """Flatten marshmallow's nested error `messages` to (path, message) pairs."""
    if isinstance(messages, dict):
        return [
            pair
            for key, nested in messages.items()
            for pair in flatten_messages(nested, path if key == "_schema" else (*path, key))
        ]
    if isinstance(messages, list):
        return [pair for nested in messages for pair in flatten_messages(nested, path)]
    return [(path, str(messages))]


def render_json_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    # flask-smorest's abort() and its request parser attach their arguments as `data`.
    data = getattr(error, "data", {})
    body: dict[str, Any] = {
        "code": ERROR_CODES.get(status_code, "request_failed"),
        "message": data.get("message") or error.description or error.name,
    }
    if "messages" in data:
        body["message"] = "The request is invalid."
        body["details"] = {}
        for (location, *field_path), message in flatten_messages(data["messages"]):
            field_name = ".".join(map(str, field_path)) or location
            body["details"].setdefault(field_name, []).append(message)
    response = jsonify(error=body)
    response.status_code = status_code
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def register_error_handlers(app: Flask) -> None:
    def handle_http_error(error: HTTPException) -> Response:
        return render_error_page(error) if is_console_request() else render_json_error(error)

    def handle_database_outage(error: Exception) -> Response:
        logger.error("Database unavailable: %s", error)
        return handle_http_error(
            ServiceUnavailable("The database is unavailable.", retry_after=RETRY_AFTER_SECONDS)
        )

    app.register_error_handler(HTTPException, handle_http_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)
