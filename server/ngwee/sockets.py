"""The Socket.IO server. Each process serves its own sockets; see `ngwee.notifications`."""

import threading
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import SocketIO
from werkzeug.exceptions import ServiceUnavailable

from ngwee.audiences import SOCKET_PREFIX
from ngwee.notifications import EventListener

# An open socket occupies a gunicorn thread, so gunicorn.conf.py runs more threads than this.
MAX_SOCKET_COUNT = 100
MAX_MESSAGE_BYTES = 2_000


class SocketLimit:
    """WSGI middleware that refuses sockets past MAX_SOCKET_COUNT, so the feed keeps threads."""

    def __init__(self, application: WSGIApplication) -> None:
        self._application = application
        self._slots = threading.BoundedSemaphore(MAX_SOCKET_COUNT)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PREFIX):
            return self._application(environ, start_response)
        if not self._slots.acquire(blocking=False):
            return ServiceUnavailable("Too many open sockets.")(environ, start_response)
        try:
            return self._application(environ, start_response)
        finally:
            self._slots.release()


def init_sockets(app: Flask) -> None:
    app.extensions["event_listener"] = EventListener(app)
    # Any origin may open the public namespace. The console's checks a CSRF token instead.
    SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="threading",
        transports=["websocket"],
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    app.wsgi_app = SocketLimit(app.wsgi_app)  # type: ignore[method-assign]


def get_socket_server() -> SocketIO:
    server: SocketIO = current_app.extensions["socketio"]
    return server
