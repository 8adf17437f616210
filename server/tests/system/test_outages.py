from urllib.parse import urlsplit

import pytest

from tests.console_client import get_text
from tests.fx.rate_files import build_plain_csv
from tests.waiting import wait_until

pytestmark = pytest.mark.slow

FEED_PATHS = ("/health", "/rate-pack/latest", "/fx/latest", "/fx/history?pair=USD&range=all")
RATE_FILE = build_plain_csv("2020-01-02,USD,14")
CRASH_REPORT = {
    "errorType": "TypeError",
    "frames": [],
    "screen": "Home",
    "appVersion": "1.0.0",
    "ratePackVersion": "2020.01.01.01",
    "platform": "android",
}


def get_statuses(feed):
    return {feed.get(path).status_code for path in FEED_PATHS}


def test_database_outage_gives_503s_and_then_the_same_processes_recover(deployment, feed, operator):
    deployment.import_rates(RATE_FILE)
    assert get_statuses(feed) == {200}

    with deployment.stop_database():
        wait_until(lambda: get_statuses(feed) == {503})  # Cached replies last a few seconds.
        feed_response = feed.get("/fx/latest")
        assert feed.post("/crash-reports", json=CRASH_REPORT).status_code == 503
        assert operator.get("/console/exchange-rates").status_code == 503

    assert feed_response.json()["error"]["code"] == "service_unavailable"
    assert "Retry-After" in feed_response.headers
    assert get_statuses(feed) == {200}
    assert get_text(operator.get("/console/exchange-rates"), "h1") == "Exchange rates"


def test_socket_still_gets_rates_after_a_database_outage(deployment):
    with deployment.open_rates_socket() as payloads:
        with deployment.stop_database():
            pass
        deployment.import_rates(build_plain_csv("2020-02-03,USD,16"))

        assert wait_until(lambda: payloads)[-1]["rates"] == {"USD": 0.0625}


def test_feed_and_sockets_work_without_redis(deployment, feed):
    with deployment.stop_redis(), deployment.open_rates_socket() as payloads:
        deployment.import_rates(RATE_FILE)

        assert wait_until(lambda: payloads)[-1]["date"] == "2020-01-02"
        assert get_statuses(feed) == {200}
        assert feed.post("/crash-reports", json=CRASH_REPORT).status_code == 202


def test_import_without_redis_fails_visibly_and_can_be_tried_again(deployment, operator):
    preview = operator.submit_form("/console/exchange-rates", {"file": ("rates.csv", RATE_FILE)})
    path = urlsplit(preview.url).path

    with deployment.stop_redis():
        assert "could not be reached" in get_text(operator.submit_form(f"{path}/confirm"))
    with deployment.start_worker():
        operator.submit_form(f"{path}/confirm")

        assert wait_until(lambda: get_text(operator.get(path), "h1") == "Rates imported")
