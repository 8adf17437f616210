import pytest
from werkzeug.test import Client

from ngwee import sockets
from ngwee.extensions import db
from ngwee.fx import imports
from ngwee.jobs.models import Job, JobKind
from tests.fx.rate_files import build_daily_csv
from tests.waiting import wait_until


@pytest.fixture
def open_socket(app):
    clients = []

    def connect_client(namespace, **options):
        clients.append(
            (app.extensions["socketio"].test_client(app, namespace, **options), namespace)
        )
        return clients[-1][0]

    yield connect_client
    for client, namespace in clients:
        if client.is_connected(namespace):
            client.disconnect(namespace)


def receive_events(socket, namespace, last_event):
    """Return the (name, arguments) pairs that `socket` gets until `last_event` arrives."""
    events = []

    def has_last_event():
        events.extend((event["name"], event["args"]) for event in socket.get_received(namespace))
        return last_event in events

    wait_until(has_last_event)
    return events


def test_import_sends_the_latest_body_to_an_open_socket(client, open_socket, import_lines):
    socket = open_socket("/fx")

    import_lines("2027-01-08,USD,22.5")

    expected_event = ("rates", [client.get("/fx/latest").json])
    assert receive_events(socket, "/fx", expected_event)[-1] == expected_event


def test_operator_gets_progress_and_then_the_end(app, console, open_socket):
    with app.app_context():
        import_id = imports.create_import("rates.csv", build_daily_csv(1500), "operator").id
        db.session.add(Job(id=901, kind=JobKind.IMPORT))
        db.session.commit()
    auth = {"csrfToken": console.get_csrf_token(), "jobId": 901}
    socket = open_socket("/console", flask_test_client=console, auth=auth)

    with app.app_context():
        imports.run_import.delay(901, import_id, "operator")

    assert receive_events(socket, "/console", ("finished", [])) == [
        ("progress", [{"savedCount": 1000, "totalCount": 1500}]),
        ("progress", [{"savedCount": 1500, "totalCount": 1500}]),
        ("finished", []),
    ]


def test_console_socket_needs_a_session(client, open_socket):
    auth = {"csrfToken": client.get_csrf_token(), "jobId": 1}

    assert not open_socket("/console", flask_test_client=client, auth=auth).is_connected("/console")


@pytest.mark.parametrize("auth", [None, {"jobId": 1}, {"csrfToken": "forged", "jobId": 1}])
def test_console_socket_needs_the_csrf_token(console, open_socket, auth):
    socket = open_socket("/console", flask_test_client=console, auth=auth)

    assert not socket.is_connected("/console")


def test_socket_past_the_limit_is_refused_while_the_feed_answers(monkeypatch):
    monkeypatch.setattr(sockets, "MAX_SOCKET_COUNT", 1)
    statuses = {}

    def serve_request(environ, start_response):
        if environ["PATH_INFO"] == "/socket.io/first":
            statuses.update({path: client.get(path).status_code for path in ("/socket.io/", "/fx")})
        start_response("200 OK", [])
        return []

    client = Client(sockets.SocketLimit(serve_request))
    client.get("/socket.io/first")

    assert statuses == {"/socket.io/": 503, "/fx": 200}
    assert client.get("/socket.io/").status_code == 200
