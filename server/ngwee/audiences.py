"""The split between the public API and the console: sessions and response headers."""

from flask import Flask, Request, Response, current_app, request
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface

from ngwee.feed import add_cors_headers

CONSOLE_PREFIX = "/console"
SOCKET_PREFIX = "/socket.io"
CONSOLE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; "
        "connect-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Cross-Origin-Resource-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
    "X-Robots-Tag": "noindex",
}


class ConsoleSessionInterface(SecureCookieSessionInterface):
    """Gives API requests a null session, so they get no cookie and no `Vary: Cookie`."""

    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        if request.path.startswith((CONSOLE_PREFIX, SOCKET_PREFIX)):
            return super().open_session(app, request)
        return None


def is_console_request() -> bool:
    return request.path.startswith(CONSOLE_PREFIX)


def add_response_headers(response: Response) -> Response:
    if not is_console_request():
        add_cors_headers(response)
        return response
    response.headers.update(CONSOLE_HEADERS)
    response.headers.setdefault("Cache-Control", "no-store")
    if current_app.config["SESSION_COOKIE_SECURE"]:
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
