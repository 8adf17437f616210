import os
import signal
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import pytest

from tests.console_client import OPERATOR_EMAIL, get_text
from tests.fx.rate_files import build_daily_csv
from tests.system.deployment import CELERY_COMMAND
from tests.system.processes import kill_process_group
from tests.waiting import wait_until

pytestmark = pytest.mark.slow

RATE_COUNT = 2500
RATE_COUNT_QUERY = "SELECT count(*) FROM exchange_rates"


def start_import(operator):
    """Upload and confirm a file, and return the path of its page."""
    files = {"file": ("rates.csv", build_daily_csv(RATE_COUNT))}
    path = urlsplit(operator.submit_form("/console/exchange-rates", files).url).path
    operator.submit_form(f"{path}/confirm")
    return path


def wait_for_heading(operator, path, heading):
    wait_until(lambda: get_text(operator.get(path), "h1") == heading)


@contextmanager
def intercept_last_batch(deployment, statement):
    """Make PostgreSQL run `statement` before it inserts the file's oldest, last written rate."""
    with deployment.connect_database() as connection:
        connection.execute(
            "CREATE FUNCTION intercept() RETURNS trigger LANGUAGE plpgsql "
            f"AS $$ BEGIN {statement}; RETURN NEW; END $$;"
            "CREATE TRIGGER intercept BEFORE INSERT ON exchange_rates FOR EACH ROW "
            "WHEN (NEW.day = '2006-01-03') EXECUTE FUNCTION intercept()"
        )
        try:
            yield connection
        finally:
            connection.execute("SELECT pg_advisory_unlock_all()")
            connection.execute("DROP FUNCTION intercept CASCADE")


@contextmanager
def pause_import(deployment, operator):
    """Start an import, and hold it after it has written all but its last batch."""
    with intercept_last_batch(deployment, "PERFORM pg_advisory_xact_lock(7)") as connection:
        connection.execute("SELECT pg_advisory_lock(7)")
        path = start_import(operator)
        waiter_query = (
            "SELECT count(*) FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event = 'advisory'"
        )
        wait_until(lambda: deployment.query_value(waiter_query))
        yield path


def test_worker_imports_an_upload_and_an_open_socket_gets_the_rates(deployment, operator):
    with deployment.start_worker(), deployment.open_rates_socket() as payloads:
        wait_for_heading(operator, start_import(operator), "Rates imported")
        wait_until(lambda: payloads)

    assert deployment.query_value(RATE_COUNT_QUERY) == RATE_COUNT
    assert payloads[-1]["date"] == "2012-11-06"


def test_failed_import_writes_nothing_and_is_mailed(deployment, operator):
    with deployment.start_worker(), intercept_last_batch(deployment, "RAISE 'test failure'"):
        wait_for_heading(operator, start_import(operator), "Import failed")
        message = deployment.wait_for_mail("Ngwee job failed: Exchange-rate import")

    assert deployment.query_value(RATE_COUNT_QUERY) == 0
    assert message["To"] == OPERATOR_EMAIL
    assert "https://ngwee.example.org/console/jobs" in message.get_content()


def test_staleness_alert_is_mailed(deployment):
    with deployment.start_worker():
        deployment.run_command([*CELERY_COMMAND, "call", "ngwee.jobs.periodic.check_staleness"])
        message = deployment.wait_for_mail("5 exchange rates")

    assert "- US dollar: no rate yet" in message.get_content()


def test_worker_killed_in_mid_import_leaves_no_rate(deployment, operator):
    with deployment.start_worker() as worker, pause_import(deployment, operator):
        kill_process_group(worker)

    # Dropping the trigger has waited for the dead worker's transaction to end.
    assert deployment.query_value(RATE_COUNT_QUERY) == 0
    assert deployment.query_value("SELECT count(*) FROM audit_events WHERE action ~ '^fx'") == 0


def test_import_is_delivered_again_when_its_process_is_killed(deployment, operator):
    with deployment.start_worker() as worker:
        with pause_import(deployment, operator) as path:
            child_ids = Path(f"/proc/{worker.pid}/task/{worker.pid}/children").read_text().split()
            os.kill(int(child_ids[0]), signal.SIGKILL)
        wait_for_heading(operator, path, "Rates imported")

    assert deployment.query_value(RATE_COUNT_QUERY) == RATE_COUNT
    assert deployment.query_value("SELECT attempt_count FROM jobs") == 2
