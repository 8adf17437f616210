"""Development entry point: prepares the database, then serves the feed and the console.

`flask --app ../dev/server/run.py <command>` runs a CLI command with the same settings.
"""

import os
import signal
import socket
import sys
from contextlib import suppress

from flask import Flask
from flask_mail import Message, email_dispatched
from sqlalchemy.exc import DBAPIError
from werkzeug.serving import make_server

import ngwee
from database_setup import TEST_LOGINS_PATH, create_missing_database, migrate_and_seed
from ngwee.settings import Settings, SettingsError, load_mail_settings, parse_database_url

DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///ngwee_dev"
API_HOST = os.environ.get("API_HOST") or "127.0.0.1"
API_PORT = os.environ.get("API_PORT") or "5050"
LOCAL_URL = f"http://{'127.0.0.1' if API_HOST == '0.0.0.0' else API_HOST}:{API_PORT}"


def create_app() -> Flask:
    """Create the application with local settings, which the environment overrides."""
    settings = Settings(
        database_url=DATABASE_URL,
        redis_url=os.environ.get("REDIS_URL") or None,
        secret_key=os.environ.get("SECRET_KEY") or "development-only-secret-key-of-ngwee",
        public_url=os.environ.get("PUBLIC_URL") or LOCAL_URL,
        **load_mail_settings({"MAIL_DEFAULT_SENDER": "ngwee@example.org", **os.environ}),
    )
    app = ngwee.create_app(settings)
    if settings.mail_server is None:
        email_dispatched.connect(print_mail)
    return app


def print_mail(_app: Flask, message: Message) -> None:
    recipients = ", ".join(map(str, message.recipients))
    print(f"Mail to {recipients}: {message.subject}\n{message.body}", flush=True)


def open_listener() -> socket.socket:
    try:
        return socket.create_server((API_HOST, int(API_PORT)))
    except (OSError, ValueError, OverflowError) as error:
        sys.exit(
            f"Cannot listen on {API_HOST}:{API_PORT}: {error}. "
            "Stop the program that uses the port, or set API_PORT to a free one."
        )


def prepare_app() -> Flask:
    try:
        create_missing_database(parse_database_url(DATABASE_URL))
        app = create_app()
    except SettingsError as error:
        sys.exit(str(error))
    except DBAPIError as error:
        address = parse_database_url(DATABASE_URL).set(drivername="postgresql")
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot open the database {address} ({cause}). "
            "Start PostgreSQL, or set DATABASE_URL to a server where you may create databases."
        )
    with app.app_context():
        migrate_and_seed()
    return app


def serve_app() -> None:
    with open_listener() as listener:
        # make_server has no debugger. Threads are what the WebSocket transport needs.
        server = make_server(
            API_HOST, int(API_PORT), prepare_app(), threaded=True, fd=listener.fileno()
        )
        print(f"Feed: {LOCAL_URL}/rate-pack/latest", flush=True)
        print(f"Console: {LOCAL_URL}/console/ (logins: {TEST_LOGINS_PATH})", flush=True)
        server.serve_forever()


if __name__ == "__main__":
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        serve_app()
