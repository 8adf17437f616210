"""The console's list of crash causes."""

from flask import Blueprint, render_template

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.crash_reports.store import RETENTION_DAYS, list_crash_causes

MAX_LISTED_CAUSES = 100

blueprint = Blueprint("crashes", __name__, url_prefix=f"{CONSOLE_PREFIX}/crashes")


@blueprint.get("")
def list_causes() -> str:
    return render_template(
        "console/crashes.html",
        causes=list_crash_causes(MAX_LISTED_CAUSES),
        retention_days=RETENTION_DAYS,
    )
