"""Review, publication and upload of the operator's draft."""

from flask import Blueprint, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from werkzeug import Response

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.clock import get_today
from ngwee.console.access import get_current_operator, limit_upload
from ngwee.console.forms import render_form_page
from ngwee.formatting import format_date, format_file_name
from ngwee.rate_packs import drafts
from ngwee.rate_packs.console.draft_forms import PublishForm, UploadForm
from ngwee.rate_packs.differences import compare_parts
from ngwee.rate_packs.pack_file import MAX_PACK_FILE_BYTES, read_pack_file
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.publishing import publish_workspace
from ngwee.rate_packs.queries import find_latest_pack, list_scheduled_drafts
from ngwee.rate_packs.scheduling import schedule_workspace
from ngwee.rate_packs.workspace import Workspace

blueprint = Blueprint("drafts", __name__, url_prefix=f"{CONSOLE_PREFIX}/draft")


@blueprint.errorhandler(drafts.StaleStateError)
def handle_stale_state(_error: drafts.StaleStateError) -> Response:
    flash(
        "Nothing was done: your draft or the published pack changed while that page was open. "
        "Check the differences again.",
        "warning",
    )
    return redirect(url_for(".review_draft"))


@blueprint.route("", methods=["GET", "POST"])
def review_draft() -> ResponseReturnValue:
    operator = get_current_operator()
    if request.method == "POST":
        workspace = drafts.lock_workspace(operator, request.form.get("state_token", ""))
    else:
        workspace = drafts.load_open_workspace(operator)
    differences = compare_parts(workspace.published_parts, workspace.parts)
    initial_values: dict[str, object] = {"state_token": workspace.state_token}
    if workspace.earliest_date > get_today():
        initial_values |= {"timing": "later", "publish_date": workspace.earliest_date}
    has_slips = any(part.slips for part in differences)
    form = PublishForm(workspace.earliest_date, has_slips, data=initial_values)
    if differences and form.validate_on_submit():
        try:
            return _publish_or_schedule(workspace, form, operator.email)
        except InvalidPackError as error:
            form.form_errors.extend(error.messages)
    return render_form_page(
        "console/packs/review.html",
        form,
        workspace=workspace,
        differences=differences,
        overlapping_drafts=[
            draft
            for draft in list_scheduled_drafts()
            if draft.changes.keys() & workspace.changed_keys
        ],
    )


def _publish_or_schedule(workspace: Workspace, form: PublishForm, actor: str) -> Response:
    day = form.publish_date.data
    if form.timing.data == "later" and day:
        schedule_workspace(workspace, day, actor)
        flash(f"Scheduled for {format_date(day)}.", "success")
        return redirect(url_for("packs.list_packs"))
    version = publish_workspace(workspace, actor)
    flash(f"Published {version}. Phones get it the next time they check for updates.", "success")
    return redirect(url_for("packs.show_pack", version=version))


@blueprint.post("/resolve")
def resolve_part() -> Response:
    drafts.resolve_part(
        get_current_operator(),
        request.form["part_key"],
        request.form["state_token"],
        is_kept=request.form["choice"] == "keep",
    )
    return redirect(url_for(".review_draft"))


@blueprint.post("/discard")
def discard_draft() -> Response:
    drafts.discard_draft(get_current_operator(), request.form["state_token"])
    flash("Your draft is discarded.", "success")
    return redirect(url_for("tables.list_tables"))


@blueprint.route("/upload", methods=["GET", "POST"])
@limit_upload(MAX_PACK_FILE_BYTES)
def upload_pack() -> ResponseReturnValue:
    form = UploadForm()
    if form.validate_on_submit():
        upload = form.pack_file.data
        file_name = format_file_name(upload.filename)
        try:
            pack = read_pack_file(upload.stream)
            drafts.start_draft_from_file(get_current_operator(), pack, file_name)
            return redirect(url_for(".review_draft"))
        except InvalidPackError as error:
            form.form_errors.extend(error.messages)
    return render_form_page(
        "console/packs/upload.html",
        form,
        max_bytes=MAX_PACK_FILE_BYTES,
        published_pack=find_latest_pack(),
    )
