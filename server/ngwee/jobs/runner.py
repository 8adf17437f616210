"""Runs a job at most once to completion, however many times its message is delivered."""

import logging
from collections.abc import Callable
from datetime import timedelta

from flask import render_template
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from ngwee.clock import get_now
from ngwee.errors import DATABASE_OUTAGE_ERRORS
from ngwee.extensions import db
from ngwee.jobs.models import UNFINISHED_STATUSES, Job, JobKind, JobStatus
from ngwee.mailer import build_public_url, send_mail
from ngwee.notifications import publish_event
from ngwee.operators.accounts import list_enabled_emails

logger = logging.getLogger(__name__)

JOB_FINISHED_EVENT = "job_finished"
JOB_LOCK_CLASS = 1
MAX_ATTEMPT_COUNT = 3
STALL_TIMEOUT = timedelta(hours=1)

# Returns the sentence that operators read, or None when there was nothing to do.
JobAction = Callable[[], str | None]


def run_periodic_job(kind: JobKind, period: str, action: JobAction) -> None:
    """Run `action` unless a job of this `kind` has already finished for `period`."""
    run_key = f"{kind}:{period}"
    statement = insert(Job).values(kind=kind, run_key=run_key)
    job_id = db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Job.run_key], set_={"run_key": run_key}
        ).returning(Job.id)
    ).scalar_one()
    db.session.commit()
    run_job(job_id, action)


def run_job(job_id: int, action: JobAction) -> None:
    """Run `action` unless the job has finished, and commit its writes with the job's result."""
    # The lock has its own connection, because `action` may commit.
    with db.engine.begin() as lock_connection:
        lock_connection.execute(select(func.pg_advisory_xact_lock(JOB_LOCK_CLASS, job_id)))
        job = _lock_unfinished_job(job_id)
        if job is None:
            return
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            fail_job(job_id, f"It was interrupted {MAX_ATTEMPT_COUNT} times.")
            return
        job.status = JobStatus.RUNNING
        job.attempt_count += 1
        db.session.commit()
        try:
            _run_action(job, action)
        except DATABASE_OUTAGE_ERRORS:
            raise  # The task retries.
        except Exception as error:
            logger.exception("Job %d failed", job_id)
            db.session.rollback()
            fail_job(job_id, f"Stopped by an error ({type(error).__name__}). The log has more.")


def _run_action(job: Job, action: JobAction) -> None:
    summary = action()
    if summary is None:
        db.session.delete(job)
    else:
        _finish_job(job, JobStatus.SUCCEEDED, summary)
    db.session.commit()


def fail_job(job_id: int, reason: str) -> None:
    """Mark an unfinished job as failed, and alert the operators."""
    job = _lock_unfinished_job(job_id)
    if job is None:
        return
    _finish_job(job, JobStatus.FAILED, reason)
    db.session.commit()
    url = build_public_url("jobs_console.list_jobs")
    body = render_template("mail/failed_job.txt", job=job, url=url)
    try:
        send_mail(list_enabled_emails(), f"Ngwee job failed: {job.title}", body)
    except OSError:
        logger.exception("The alert for job %d was not sent", job_id)


def fail_stalled_jobs() -> None:
    """Fail the jobs whose message was lost, for example in a Redis restart."""
    statement = select(Job.id).where(
        Job.status.in_(UNFINISHED_STATUSES), Job.created_at < get_now() - STALL_TIMEOUT
    )
    for job_id in db.session.scalars(statement).all():
        fail_job(job_id, "It did not finish within an hour.")


def _lock_unfinished_job(job_id: int) -> Job | None:
    return db.session.scalar(
        select(Job).where(Job.id == job_id, Job.status.in_(UNFINISHED_STATUSES)).with_for_update()
    )


def _finish_job(job: Job, status: JobStatus, summary: str) -> None:
    job.status, job.summary, job.finished_at = status, summary, get_now()
    publish_event(db.session.connection(), JOB_FINISHED_EVENT, job_id=job.id)
