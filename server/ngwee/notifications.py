"""Events between processes, over PostgreSQL's LISTEN and NOTIFY.

A command or a worker publishes an event, and each web process passes it to its own sockets.
"""

import json
import logging
import threading
import time
from collections.abc import Callable
from typing import Any

import psycopg
from flask import Flask, current_app
from sqlalchemy import Connection, func, select

from ngwee.settings import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "ngwee_events"
# Dispatched locally after an outage, during which events may have been missed.
RECONNECTED_EVENT = "reconnected"
RETRY_SECONDS = 2
HEARTBEAT_SECONDS = 30

EventHandler = Callable[..., None]


def publish_event(connection: Connection, name: str, **arguments: Any) -> None:
    """Send an event when the transaction of `connection` commits; a rollback discards it."""
    connection.execute(select(func.pg_notify(CHANNEL, json.dumps([name, arguments]))))


class EventListener:
    """Calls handlers in an application context, on a thread with its own connection."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._handlers: list[tuple[str, EventHandler]] = []
        self._thread = threading.Thread(target=self._listen, name="event-listener", daemon=True)
        self._start_lock = threading.Lock()
        self._first_attempt = threading.Event()

    def subscribe(self, name: str, handler: EventHandler) -> None:
        self._handlers.append((name, handler))

    def start(self) -> None:
        """Start listening, once. Called on demand, so commands and workers never listen."""
        with self._start_lock:
            if self._thread.ident is None:
                self._thread.start()
        self._first_attempt.wait(CONNECT_TIMEOUT_SECONDS)

    def _listen(self) -> None:
        url = self._app.config["SQLALCHEMY_DATABASE_URI"].set(drivername="postgresql")
        is_outage = False
        while True:
            try:
                with psycopg.connect(
                    url.render_as_string(hide_password=False),
                    autocommit=True,
                    connect_timeout=CONNECT_TIMEOUT_SECONDS,
                ) as connection:
                    connection.execute(f"LISTEN {CHANNEL}")
                    self._first_attempt.set()
                    if is_outage:
                        is_outage = False
                        self._dispatch(RECONNECTED_EVENT, {})
                    self._receive_events(connection)
            except psycopg.Error as error:
                if not is_outage:
                    logger.warning("Event listener disconnected: %s", error)
                is_outage = True
                self._first_attempt.set()
                time.sleep(RETRY_SECONDS)

    def _receive_events(self, connection: psycopg.Connection[Any]) -> None:
        while True:
            for notification in connection.notifies(timeout=HEARTBEAT_SECONDS):
                self._dispatch(*json.loads(notification.payload))
            connection.execute("SELECT 1")  # Detects a connection that a firewall has dropped.

    def _dispatch(self, name: str, arguments: dict[str, Any]) -> None:
        for handler in (handler for event, handler in self._handlers if event == name):
            try:
                with self._app.app_context():
                    handler(**arguments)
            except Exception:
                logger.exception("Handler for event %s failed", name)


def start_event_listener() -> None:
    current_app.extensions["event_listener"].start()
