"""The dashboard, the audit log and the pages of the console's shell."""

from flask import Blueprint, render_template
from sqlalchemy import select

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.audit import AuditEvent
from ngwee.console.access import get_current_operator
from ngwee.console.pagination import paginate_rows
from ngwee.crash_reports.store import list_crash_causes
from ngwee.rate_packs.drafts import load_open_workspace
from ngwee.rate_packs.parts import join_parts
from ngwee.rate_packs.review_status import list_stale_tables
from ngwee.rate_packs.scheduling import list_scheduled_workspaces

DASHBOARD_CAUSE_COUNT = 3

blueprint = Blueprint("console", __name__, url_prefix=CONSOLE_PREFIX)


@blueprint.get("/")
def show_dashboard() -> str:
    workspace = load_open_workspace(get_current_operator())
    tables = join_parts(workspace.published_parts)["tables"].values()
    return render_template(
        "console/dashboard.html",
        workspace=workspace,
        scheduled_workspaces=list_scheduled_workspaces(),
        stale_tables=list_stale_tables(),
        unconfirmed_tables=[t for t in tables if t["verificationStatus"] == "unconfirmed"],
        crash_causes=list_crash_causes(DASHBOARD_CAUSE_COUNT),
    )


@blueprint.get("/audit")
def list_audit_events() -> str:
    page = paginate_rows(select(AuditEvent).order_by(AuditEvent.id.desc()))
    return render_template("console/audit.html", page=page)


@blueprint.get("/more")
def list_more_sections() -> str:
    return render_template("console/more.html")
