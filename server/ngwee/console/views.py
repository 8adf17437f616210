"""The dashboard, the audit log and the pages of the console's shell."""

import fontpkg
from flask import Blueprint, Response, render_template, send_file
from sqlalchemy import select

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.audit import AuditEvent
from ngwee.console.access import allow_anonymous
from ngwee.console.pagination import paginate_rows

FONT_MAX_AGE_SECONDS = 365 * 24 * 60 * 60

blueprint = Blueprint("console", __name__, url_prefix=CONSOLE_PREFIX)


@blueprint.get("/")
def show_dashboard() -> str:
    return render_template("console/more.html")


@blueprint.get("/audit")
def list_audit_events() -> str:
    page = paginate_rows(select(AuditEvent).order_by(AuditEvent.id.desc()))
    return render_template("console/audit.html", page=page)


@blueprint.get("/more")
def list_more_sections() -> str:
    return render_template("console/more.html")


@blueprint.get("/fonts/inter.ttf")
@allow_anonymous
def get_font() -> Response:
    return send_file(fontpkg.path("inter"), mimetype="font/ttf", max_age=FONT_MAX_AGE_SECONDS)
