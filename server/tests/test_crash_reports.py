from datetime import timedelta

import pytest
from sqlalchemy import text

from ngwee.crash_reports.store import delete_expired_crash_reports, list_crash_causes
from ngwee.extensions import db, get_client_key
from tests.crash_reports import build_crash_report, build_frame

CLIENT_ADDRESS = "192.0.2.7"


def test_report_is_stored_without_the_client_address(client, app_context):
    response = client.post(
        "/crash-reports", json=build_crash_report(), environ_base={"REMOTE_ADDR": CLIENT_ADDRESS}
    )

    stored_row = db.session.scalar(text("SELECT crash_reports::text FROM crash_reports"))
    assert response.status_code == 202
    assert "TypeError" in stored_row
    assert CLIENT_ADDRESS not in stored_row


def test_rate_limit_key_does_not_hold_the_client_address(app):
    with app.test_request_context(environ_base={"REMOTE_ADDR": CLIENT_ADDRESS}):
        assert CLIENT_ADDRESS not in get_client_key()


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"message": "Cannot format 40000"}, "message"),
        ({"frames": [build_frame(arguments=[40000])]}, "frames.0.arguments"),
        ({"frames": [build_frame()] * 31}, "frames"),
        ({"platform": "web"}, "platform"),
        ({"screen": "a\x00"}, "screen"),
        ({"errorType": "\ud800"}, "errorType"),
    ],
)
def test_invalid_report_names_the_field(client, overrides, expected_field):
    response = client.post("/crash-reports", json=build_crash_report(**overrides))

    assert response.status_code == 422
    assert list(response.json["error"]["details"]) == [expected_field]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [("{", "bad_request"), ("[" * 16_000, "bad_request"), (" " * 16_385, "request_too_large")],
    ids=["malformed", "nested", "oversized"],
)
def test_unreadable_body_gets_the_error_shape(client, body, expected_code):
    response = client.post("/crash-reports", data=body, content_type="application/json")

    assert response.json["error"]["code"] == expected_code


def test_one_client_is_rate_limited(client, clock):
    responses = [client.post("/crash-reports", json=build_crash_report()) for _ in range(61)]

    assert [response.status_code for response in responses] == [202] * 60 + [429]
    assert responses[-1].json["error"]["code"] == "too_many_requests"


def test_reports_are_grouped_by_cause_across_builds(client, app_context):
    for overrides in ({"errorType": "RangeError"}, {}, {"frames": [build_frame(column=99)]}):
        client.post("/crash-reports", json=build_crash_report(**overrides))

    causes = list_crash_causes(limit=10)

    assert [(cause.latest_report.error_type, cause.report_count) for cause in causes] == [
        ("TypeError", 2),
        ("RangeError", 1),
    ]


def test_retention_deletes_only_reports_over_90_days_old(client, clock, app_context):
    client.post("/crash-reports", json=build_crash_report())
    clock.shift(timedelta(seconds=1))
    client.post("/crash-reports", json=build_crash_report())
    clock.shift(timedelta(days=90))

    assert [delete_expired_crash_reports(), delete_expired_crash_reports()] == [1, 0]
