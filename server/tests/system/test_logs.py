import json
import socket

import pytest

from tests.waiting import wait_until

pytestmark = pytest.mark.slow


def wait_for_record(deployment, text):
    def find_line():
        lines = (deployment.directory / "web.log").read_text().splitlines()
        return next((line for line in lines if text in line), None)

    return json.loads(wait_until(find_line))


def test_request_is_logged_as_json_without_its_address_or_query(deployment, feed):
    feed.get("/fx/logged?token=private", headers={"X-Forwarded-For": "203.0.113.9"})

    record = wait_for_record(deployment, "/fx/logged")

    assert (record["method"], record["path"], record["status"]) == ("GET", "/fx/logged", 404)
    assert set(record) == {
        *("timestamp", "level", "logger", "event"),
        *("method", "path", "status", "duration_ms", "bytes"),
    }


def test_malformed_request_is_logged_without_its_address(deployment):
    with socket.create_connection(("127.0.0.1", deployment.web_port)) as connection:
        connection.sendall(b"malformed\r\n\r\n")
        record = wait_for_record(deployment, "Invalid request")

    assert "127.0.0.1" not in record["event"]
