"""A production deployment on loopback: gunicorn, Celery, Redis and an SMTP server."""

import email
import email.policy
import os
import subprocess
from contextlib import ExitStack, contextmanager

import psycopg
import requests
import socketio
from aiosmtpd.controller import Controller

from ngwee.settings import parse_database_url
from tests.console_client import OPERATOR_EMAIL, OPERATOR_PASSWORD, parse_page
from tests.system.processes import (
    SERVER_DIRECTORY,
    build_module_command,
    find_free_port,
    kill_process_group,
    start_process,
    wait_for_port,
)
from tests.waiting import TIMEOUT_SECONDS, wait_until

CELERY_COMMAND = build_module_command("celery", "--app", "ngwee.jobs.worker")


def build_environment(database_url, web_port, redis_port, mail_port):
    return os.environ | {
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
        "PUBLIC_URL": "https://ngwee.example.org",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(mail_port),
        "MAIL_SECURITY": "none",
        "MAIL_DEFAULT_SENDER": "ngwee@example.org",
        "WEB_BIND": f"127.0.0.1:{web_port}",
        "FLASK_APP": "ngwee",
    }


class Mailbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


class HttpClient(requests.Session):
    """Stands where the HTTPS proxy does, so it returns Secure cookies over plain HTTP."""

    def __init__(self, base_url):
        super().__init__()
        self.base_url = base_url
        self.trust_env = False

    def request(self, method, path, **options):
        response = super().request(method, self.base_url + path, timeout=TIMEOUT_SECONDS, **options)
        for cookie in self.cookies:
            cookie.secure = False
        return response

    def submit_form(self, path, files=None, **values):
        token = parse_page(self.get("/console/account")).select_one("[name=csrf_token]")["value"]
        data = {"csrf_token": token, **values}
        response = self.post(path, data=data, files=files, allow_redirects=False)
        return self.get(response.headers["Location"]) if response.is_redirect else response


class Deployment(ExitStack):
    def __init__(self, database_url, directory):
        super().__init__()
        self.directory = directory
        self.database_url = parse_database_url(database_url).set(drivername="postgresql")
        self.web_port, self.redis_port, self.mail_port = (find_free_port() for _ in range(3))
        self.url = f"http://127.0.0.1:{self.web_port}"
        self.mailbox = Mailbox()
        self.redis_process = None
        self.environment = build_environment(
            database_url, self.web_port, self.redis_port, self.mail_port
        )

    def start(self):
        mail_server = Controller(
            self.mailbox, hostname="127.0.0.1", port=self.mail_port, ready_timeout=TIMEOUT_SECONDS
        )
        mail_server.start()
        self.callback(mail_server.stop)
        self.start_redis()
        command = build_module_command("gunicorn")
        self.enter_context(start_process(command, self.directory / "web.log", self.environment))
        wait_for_port(self.web_port)

    def start_redis(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.redis_port)]
        command += ["--save", "", "--dir", str(self.directory)]
        self.redis_process = self.enter_context(
            start_process(command, self.directory / "redis.log")
        )
        wait_for_port(self.redis_port)

    @contextmanager
    def stop_redis(self):
        kill_process_group(self.redis_process)
        try:
            yield
        finally:
            self.start_redis()

    @contextmanager
    def stop_database(self):
        """End every connection and refuse new ones, as a restart does, for this database alone."""
        name = self.database_url.database
        with self.connect_database("postgres") as connection:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
            try:
                connection.execute(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                    "WHERE datname = %s",
                    [name],
                )
                yield
            finally:
                connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    def start_worker(self):
        command = [*CELERY_COMMAND, "worker", "--concurrency=1", "--without-mingle"]
        return start_process(command, self.directory / "worker.log", self.environment)

    def run_command(self, command):
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=self.environment, check=True)

    def import_rates(self, content):
        path = self.directory / "rates.csv"
        path.write_bytes(content)
        self.run_command(build_module_command("flask", "fx", "import", path))

    def connect_database(self, name=None):
        url = self.database_url.set(database=name or self.database_url.database)
        return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)

    def query_value(self, statement):
        with self.connect_database() as connection:
            return connection.execute(statement).fetchone()[0]

    def sign_in(self):
        client = HttpClient(self.url)
        client.get("/console/sign-in")
        client.submit_form("/console/sign-in", email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD)
        return client

    @contextmanager
    def open_rates_socket(self):
        """Yield the list to which the payload of each `rates` event is appended."""
        payloads = []
        client = socketio.Client(reconnection=False, handle_sigint=False)
        client.on("rates", payloads.append, namespace="/fx")
        client.connect(
            self.url, namespaces=["/fx"], transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        try:
            yield payloads
        finally:
            client.disconnect()

    def wait_for_mail(self, subject):
        return wait_until(
            lambda: [message for message in self.mailbox.messages if subject in message["Subject"]]
        )[0]
