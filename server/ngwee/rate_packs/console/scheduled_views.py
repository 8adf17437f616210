"""Scheduled publications. Any operator may cancel one or take it over."""

from flask import Blueprint, flash, redirect, render_template, url_for
from werkzeug import Response

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.console.access import get_current_operator
from ngwee.rate_packs import scheduling
from ngwee.rate_packs.differences import compare_parts
from ngwee.rate_packs.drafts import StaleStateError
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.workspace import load_workspace

blueprint = Blueprint(
    "scheduled", __name__, url_prefix=f"{CONSOLE_PREFIX}/scheduled/<row_id:draft_id>"
)


@blueprint.errorhandler(StaleStateError)
def handle_stale_state(_error: StaleStateError) -> Response:
    flash("That is no longer scheduled. The audit log says what happened to it.", "warning")
    return redirect(url_for("packs.list_packs"))


@blueprint.get("")
def show_draft(draft_id: int) -> str:
    workspace = load_workspace(scheduling.get_scheduled_draft(draft_id))
    return render_template(
        "console/packs/scheduled.html",
        workspace=workspace,
        differences=compare_parts(workspace.published_parts, workspace.parts),
    )


@blueprint.post("/cancel")
def cancel_draft(draft_id: int) -> Response:
    scheduling.cancel_scheduled_draft(draft_id, get_current_operator())
    flash("The scheduled publication is cancelled.", "success")
    return redirect(url_for("packs.list_packs"))


@blueprint.post("/reopen")
def reopen_draft(draft_id: int) -> Response:
    try:
        scheduling.reopen_scheduled_draft(draft_id, get_current_operator())
    except InvalidPackError as error:
        flash(error.messages[0], "error")
        return redirect(url_for(".show_draft", draft_id=draft_id))
    flash("This is your draft now, and is no longer scheduled.", "success")
    return redirect(url_for("drafts.review_draft"))
