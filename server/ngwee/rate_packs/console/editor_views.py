"""The list of tables and indicators, and their editors."""

from typing import Any

from flask import Blueprint, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.clock import get_today
from ngwee.console.access import get_current_operator
from ngwee.console.forms import ConsoleForm, render_form_page
from ngwee.evidence.store import list_photos
from ngwee.rate_packs import figures
from ngwee.rate_packs.console.indicator_form import create_indicator_form
from ngwee.rate_packs.console.table_form import create_table_form
from ngwee.rate_packs.drafts import StaleStateError, load_open_workspace, save_part
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.parts import compute_fingerprint, join_parts
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.review_status import check_staleness
from ngwee.rate_packs.revisions import SCALE_KINDS, list_revision_dates, list_revisions

# Tables that are reviewed at least this often are listed first.
FREQUENT_REVIEW_DAYS = 92

blueprint = Blueprint("tables", __name__, url_prefix=f"{CONSOLE_PREFIX}/rates")


def _matches_query(names: list[str], query: str) -> bool:
    text = " ".join(names).casefold()
    return all(word in text for word in query.casefold().split())


def _list_search_names(table: JsonObject) -> list[str]:
    return [table["id"], table["title"], *map(figures.get_row_label, table["rows"])]


@blueprint.get("")
def list_tables() -> str:
    workspace = load_open_workspace(get_current_operator())
    pack, query, today = join_parts(workspace.parts), request.args.get("q", ""), get_today()
    tables = [t for t in pack["tables"].values() if _matches_query(_list_search_names(t), query)]
    frequent_tables = [
        table for table in tables if 0 < table.get("reviewIntervalDays", 0) <= FREQUENT_REVIEW_DAYS
    ]
    latest_points = {
        point["indicator"]: point
        for point in pack["indicators"]
        if _matches_query([figures.describe_indicator(point["indicator"]).title], query)
    }
    return render_template(
        "console/packs/tables.html",
        workspace=workspace,
        query=query,
        frequent_tables=frequent_tables,
        other_tables=[table for table in tables if table not in frequent_tables],
        latest_points=latest_points,
        stale_tables={table["id"]: check_staleness(table, today) for table in tables},
    )


@blueprint.route("/tables/<path:table_id>", methods=["GET", "POST"])
def edit_table(table_id: str) -> ResponseReturnValue:
    workspace = load_open_workspace(get_current_operator())
    part_key = f"table:{table_id}"
    table = workspace.parts.get(part_key) or abort(404)
    revisions = list_revisions(table)
    revision_date = request.args.get("revision", table["asOf"])
    revision = next((item for item in revisions if item["asOf"] == revision_date), None)
    published_table = workspace.published_parts.get(part_key)
    published_dates = list_revision_dates(published_table) if published_table else []
    form = create_table_form(
        table,
        revision or abort(404),
        workspace.sources,
        is_correction="revision" in request.args,
        is_published=revision_date in published_dates,
    )
    if _validate_submission(form, table) and _save(form, part_key, form.build_table()):
        return redirect(url_for("drafts.review_draft"))
    return _render_editor(
        "console/packs/table_editor.html",
        form,
        table,
        table=table,
        revisions=revisions,
        has_scales=table["kind"] in SCALE_KINDS,
        is_in_draft=part_key in workspace.changed_keys,
        stale_table=check_staleness(table, get_today()),
        today=get_today().isoformat(),
        photos=list_photos(table_id),
    )


@blueprint.route("/indicators/<path:name>", methods=["GET", "POST"])
def edit_indicator(name: str) -> ResponseReturnValue:
    workspace = load_open_workspace(get_current_operator())
    part_key = f"indicator:{name}"
    points = workspace.parts.get(part_key) or abort(404)
    period = request.args.get("period")
    corrected_point = next((point for point in points if point["period"] == period), None)
    form = create_indicator_form(points, corrected_point, workspace.sources)
    if _validate_submission(form, points) and _save(form, part_key, form.build_points(points)):
        return redirect(url_for("drafts.review_draft"))
    return _render_editor(
        "console/packs/indicator_editor.html",
        form,
        points,
        name=name,
        points=points,
        corrected_point=corrected_point,
        is_in_draft=part_key in workspace.changed_keys,
    )


def _is_stale(form: ConsoleForm, current_value: Any) -> bool:
    return bool(form.fingerprint.data != compute_fingerprint(current_value))


def _validate_submission(form: ConsoleForm, current_value: Any) -> bool:
    return not _is_stale(form, current_value) and form.validate_on_submit()


def _save(form: ConsoleForm, part_key: str, value: Any) -> bool:
    if compute_fingerprint(value) == form.fingerprint.data:
        flash("You didn’t change anything.", "info")
        return True
    try:
        save_part(get_current_operator(), part_key, value, form.fingerprint.data)
    except InvalidPackError as error:
        form.form_errors.extend(error.messages)
        return False
    except StaleStateError:
        abort(409)
    flash("Saved to your draft. Phones get it when you publish.", "success")
    return True


def _render_editor(
    template_name: str, form: ConsoleForm, current_value: Any, **context: Any
) -> tuple[str, int]:
    is_stale = _is_stale(form, current_value)
    page, status_code = render_form_page(template_name, form, is_stale=is_stale, **context)
    return page, 409 if is_stale else status_code
