"""An upload's life cycle in the console: preview, confirmation, job."""

import logging
from datetime import date, timedelta
from decimal import Decimal

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import delete

from ngwee.clock import get_now
from ngwee.extensions import db
from ngwee.formatting import format_file_name
from ngwee.fx.import_plan import apply_import, check_rate_file
from ngwee.fx.importer.records import Rate, RateBatch, SkippedCell
from ngwee.fx.models import RateImport
from ngwee.jobs.celery_app import job_task
from ngwee.jobs.models import Job, JobKind, JobStatus
from ngwee.jobs.runner import fail_job, run_job
from ngwee.notifications import publish_event

logger = logging.getLogger(__name__)

IMPORT_PROGRESS_EVENT = "import_progress"
PREVIEW_RETENTION = timedelta(days=7)


def create_import(file_name: str, content: bytes, actor: str) -> RateImport:
    """Check an upload and keep its rates for the preview, or raise `RateFileError`."""
    batch = check_rate_file(content)
    rate_import = RateImport(
        file_name=format_file_name(file_name),
        uploaded_by=actor,
        rates=[[row, currency, str(day), str(value)] for row, currency, day, value in batch.rates],
        skipped_cells=batch.skipped_cells,
    )
    db.session.add(rate_import)
    db.session.commit()
    return rate_import


def load_batch(rate_import: RateImport) -> RateBatch:
    return RateBatch(
        [
            Rate(row_number, currency, date.fromisoformat(day), Decimal(value))
            for row_number, currency, day, value in rate_import.rates
        ],
        [SkippedCell(*cell) for cell in rate_import.skipped_cells],
    )


def confirm_import(rate_import: RateImport, actor: str) -> None:
    """Queue a job for the locked `rate_import`, unless it already has one that has not failed."""
    if rate_import.job and rate_import.job.status != JobStatus.FAILED:
        return
    job = rate_import.job = Job(kind=JobKind.IMPORT, summary=rate_import.file_name)
    db.session.commit()
    try:
        run_import.delay(job.id, rate_import.id, actor)
    except BrokerError:
        logger.exception("Job %d was not queued", job.id)
        fail_job(job.id, "The job queue (Redis) could not be reached.")


def discard_import(import_id: int) -> bool:
    """Delete an unconfirmed upload, and return whether there was one."""
    statement = delete(RateImport).filter_by(id=import_id, job_id=None)
    deleted_count = db.session.connection().execute(statement).rowcount
    db.session.commit()
    return deleted_count > 0


def delete_expired_imports() -> None:
    """Delete abandoned previews. A confirmed upload is deleted with its job."""
    cutoff = get_now() - PREVIEW_RETENTION
    db.session.execute(
        delete(RateImport).filter_by(job_id=None).where(RateImport.uploaded_at < cutoff)
    )


@job_task
def run_import(job_id: int, import_id: int, actor: str) -> None:
    def report_progress(saved_count: int, total_count: int) -> None:
        # A separate transaction, because the import's own commits only at its end.
        with db.engine.begin() as connection:
            progress = {"savedCount": saved_count, "totalCount": total_count}
            publish_event(connection, IMPORT_PROGRESS_EVENT, job_id=job_id, progress=progress)

    def write_rates() -> str:
        rate_import = db.session.get_one(RateImport, import_id)
        plan = apply_import(load_batch(rate_import), rate_import.file_name, actor, report_progress)
        rate_import.rates = []
        rate_import.skipped_cells = plan.skipped_cells
        rate_import.counts = list(plan.counts)
        return f"{rate_import.file_name}: {plan.counts.format_summary()}."

    run_job(job_id, write_rates)
