from datetime import timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from ngwee.audit import AuditEvent, record_audit_event
from ngwee.extensions import db
from ngwee.jobs import runner
from ngwee.jobs.models import Job, JobKind
from tests.console_client import OPERATOR_EMAIL


def run_action(action):
    runner.run_periodic_job(JobKind.RETENTION, "2027-01-11", action)
    return db.session.scalars(select(Job)).one_or_none()


def raise_outage():
    raise OperationalError("SELECT 1", None, ConnectionError())


def test_second_delivery_does_not_run_the_action_again(outbox):
    run_action(lambda: "First run.")

    job = run_action(lambda: "Second run.")

    assert (job.status, job.summary, job.attempt_count) == ("succeeded", "First run.", 1)


def test_job_with_nothing_to_do_leaves_no_record(outbox):
    assert run_action(lambda: None) is None


def test_failure_rolls_back_and_alerts_the_operators_once(outbox):
    def write_and_fail():
        record_audit_event("test", "test.written", "Written.")
        db.session.flush()
        raise ValueError("secret")

    run_action(write_and_fail)
    job = run_action(write_and_fail)

    assert job.status == "failed"
    assert db.session.scalar(select(AuditEvent).filter_by(actor="test")) is None
    assert [(message.recipients, message.subject) for message in outbox] == [
        ([OPERATOR_EMAIL], "Ngwee job failed: Old-record removal")
    ]
    assert "secret" not in outbox[0].body


def test_job_fails_after_three_interruptions(outbox):
    for _ in range(3):
        with pytest.raises(OperationalError):
            run_action(raise_outage)

    job = run_action(lambda: "Fourth run.")

    assert (job.status, job.summary) == ("failed", "It was interrupted 3 times.")


def test_failure_is_recorded_when_the_mail_server_is_down(outbox, monkeypatch):
    def refuse_mail(*_arguments):
        raise ConnectionRefusedError

    monkeypatch.setattr(runner, "send_mail", refuse_mail)

    assert run_action(lambda: 1 / 0).status == "failed"


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, "queued"), (61, "failed")])
def test_job_whose_message_is_lost_fails_after_an_hour(outbox, clock, minutes, expected_status):
    job = Job(kind=JobKind.IMPORT)
    db.session.add(job)
    db.session.commit()
    clock.shift(timedelta(minutes=minutes))

    runner.fail_stalled_jobs()

    assert job.status == expected_status
