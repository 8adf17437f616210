"""The tasks that the scheduler starts. `celery_app.BEAT_SCHEDULE` has their times."""

from datetime import timedelta

from flask import render_template
from sqlalchemy import delete

from ngwee.clock import get_now, get_today
from ngwee.crash_reports.store import delete_expired_crash_reports
from ngwee.extensions import db
from ngwee.formatting import format_count
from ngwee.fx.freshness import list_currency_statuses
from ngwee.fx.imports import delete_expired_imports
from ngwee.jobs.celery_app import job_task
from ngwee.jobs.models import Job, JobKind
from ngwee.jobs.runner import fail_stalled_jobs, run_periodic_job
from ngwee.mailer import build_public_url, send_mail
from ngwee.operators.accounts import list_enabled_emails
from ngwee.rate_packs.review_status import list_stale_tables
from ngwee.rate_packs.scheduling import publish_due_packs

JOB_RETENTION = timedelta(days=90)


@job_task
def publish_scheduled_packs() -> None:
    run_periodic_job(JobKind.PUBLICATION, f"{get_now():%Y-%m-%dT%H}", _publish_packs)


@job_task
def check_staleness() -> None:
    run_periodic_job(JobKind.STALENESS, get_today().isoformat(), _mail_stale_figures)


@job_task
def delete_expired_records() -> None:
    run_periodic_job(JobKind.RETENTION, get_today().isoformat(), _delete_records)


@job_task
def check_stalled_jobs() -> None:
    fail_stalled_jobs()


def _publish_packs() -> str | None:
    versions = publish_due_packs()
    return f"Published {', '.join(versions)}." if versions else None


def _mail_stale_figures() -> str:
    currencies = [status for status in list_currency_statuses() if status.is_stale]
    tables = list_stale_tables()
    if not currencies and not tables:
        return "Everything is up to date."
    counts = ((len(currencies), "exchange rate"), (len(tables), "table"))
    subject = " and ".join(format_count(count, noun) for count, noun in counts if count)
    url = build_public_url("console.show_dashboard")
    body = render_template("mail/staleness.txt", currencies=currencies, tables=tables, url=url)
    send_mail(list_enabled_emails(), f"Ngwee: {subject} to update", body)
    return f"Emailed the operators about {subject}."


def _delete_records() -> str:
    report_count = delete_expired_crash_reports()
    delete_expired_imports()
    db.session.execute(delete(Job).where(Job.created_at < get_now() - JOB_RETENTION))
    return f"Removed {format_count(report_count, 'old crash report')}."
