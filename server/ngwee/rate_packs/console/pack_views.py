"""Published packs: the list, each pack's changes, download and rollback."""

from io import BytesIO

from flask import Blueprint, flash, redirect, render_template, send_file, url_for
from werkzeug import Response

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.console.access import get_current_operator
from ngwee.console.pagination import paginate_rows
from ngwee.extensions import db
from ngwee.rate_packs import queries
from ngwee.rate_packs.differences import compare_parts
from ngwee.rate_packs.drafts import start_rollback_draft
from ngwee.rate_packs.models import PublishedPack
from ngwee.rate_packs.pack_file import render_pack_file
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.scheduling import list_scheduled_workspaces

blueprint = Blueprint("packs", __name__, url_prefix=f"{CONSOLE_PREFIX}/packs")


@blueprint.get("")
def list_packs() -> str:
    return render_template(
        "console/packs/packs.html",
        page=paginate_rows(queries.NEWEST_FIRST),
        scheduled_workspaces=list_scheduled_workspaces(),
    )


@blueprint.get("/<version>")
def show_pack(version: str) -> str:
    pack = db.get_or_404(PublishedPack, version)
    previous_pack = queries.find_previous_pack(version)
    previous_parts, parts = queries.load_parts(previous_pack), queries.load_parts(pack)
    return render_template(
        "console/packs/pack.html",
        pack=pack,
        previous_pack=previous_pack,
        is_latest=pack is queries.find_latest_pack(),
        differences=compare_parts(previous_parts, parts) if previous_pack else [],
    )


@blueprint.get("/<version>/download")
def download_pack(version: str) -> Response:
    content = render_pack_file(db.get_or_404(PublishedPack, version).parse_body())
    return send_file(
        BytesIO(content), as_attachment=True, download_name=f"ngwee-pack-{version}.json"
    )


@blueprint.post("/<version>/roll-back")
def start_rollback(version: str) -> Response:
    try:
        start_rollback_draft(get_current_operator(), db.get_or_404(PublishedPack, version))
    except InvalidPackError as error:
        flash(error.messages[0], "error")
        return redirect(url_for(".show_pack", version=version))
    return redirect(url_for("drafts.review_draft"))
