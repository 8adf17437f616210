from datetime import timedelta

from sqlalchemy import select

from ngwee.crash_reports.store import store_crash_report
from ngwee.extensions import db
from ngwee.fx.currencies import CURRENCIES
from ngwee.fx.import_plan import apply_import, check_rate_file
from ngwee.fx.imports import create_import
from ngwee.fx.models import RateImport
from ngwee.jobs import periodic
from ngwee.jobs.celery_app import BEAT_SCHEDULE
from ngwee.jobs.models import Job
from tests.fx.rate_files import build_plain_csv


def list_job_summaries():
    return db.session.scalars(select(Job.summary).order_by(Job.id)).all()


def store_rates(**days_by_currency):
    days = dict.fromkeys(CURRENCIES, "2027-01-06") | days_by_currency
    content = build_plain_csv(*(f"{day},{currency},5" for currency, day in days.items()))
    apply_import(check_rate_file(content), "rates.csv", "test")
    db.session.commit()


def test_every_scheduled_task_is_registered(app):
    task_names = {entry["task"] for entry in BEAT_SCHEDULE.values()}

    assert task_names <= set(app.extensions["celery"].tasks)


def test_rates_of_five_days_ago_send_no_mail(outbox):
    store_rates()

    periodic.check_staleness.delay()

    assert (outbox, list_job_summaries()) == ([], ["Everything is up to date."])


def test_stale_rate_is_mailed_once_a_day(outbox, clock):
    store_rates(CNY="2027-01-05")

    periodic.check_staleness.delay()
    periodic.check_staleness.delay()
    clock.shift(timedelta(days=1))
    periodic.check_staleness.delay()

    assert [message.subject for message in outbox] == [
        "Ngwee: 1 exchange rate to update",
        "Ngwee: 5 exchange rates to update",
    ]
    assert "- Chinese yuan: last rate is for 5 Jan 2027\n" in outbox[0].body


def test_publication_is_recorded_only_when_a_pack_was_due(outbox, clock, monkeypatch):
    periodic.publish_scheduled_packs.delay()
    clock.shift(timedelta(hours=1))
    monkeypatch.setattr(periodic, "publish_due_packs", lambda: ["2027.01.11.01"])
    periodic.publish_scheduled_packs.delay()

    assert list_job_summaries() == ["Published 2027.01.11.01."]


def test_retention_removes_old_crash_reports_previews_and_jobs(outbox, clock):
    text_fields = ("error_type", "screen", "app_version", "rate_pack_version", "platform")
    store_crash_report(dict.fromkeys(text_fields, "other") | {"frames": []})
    create_import("rates.csv", build_plain_csv("2027-01-08,USD,22.5"), "test")
    periodic.delete_expired_records.delay()
    assert db.session.scalar(select(RateImport.id)) is not None
    clock.shift(timedelta(days=91))

    periodic.delete_expired_records.delay()

    assert list_job_summaries() == ["Removed 1 old crash report."]
    assert db.session.scalar(select(RateImport.id)) is None
