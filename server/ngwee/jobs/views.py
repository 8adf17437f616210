"""The console's list of jobs."""

from collections.abc import Sequence

from flask import Blueprint, render_template
from sqlalchemy import select

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.console.pagination import paginate_rows
from ngwee.extensions import db
from ngwee.jobs.models import Job

RECENT_JOB_COUNT = 4
NEWEST_JOBS = select(Job).order_by(Job.id.desc())

blueprint = Blueprint("jobs_console", __name__, url_prefix=f"{CONSOLE_PREFIX}/jobs")


@blueprint.get("")
def list_jobs() -> str:
    return render_template("console/jobs/index.html", page=paginate_rows(NEWEST_JOBS))


@blueprint.app_template_global()
def list_recent_jobs() -> Sequence[Job]:
    return db.session.scalars(NEWEST_JOBS.limit(RECENT_JOB_COUNT)).all()
