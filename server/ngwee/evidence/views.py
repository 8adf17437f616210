"""Console pages for evidence photos. Photos are never part of a pack or of the feed."""

from flask import Blueprint, abort, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.file import FileField, FileRequired
from werkzeug import Response
from wtforms import StringField
from wtforms.validators import Length

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.console.access import get_current_operator, limit_upload
from ngwee.console.forms import ConsoleForm, render_form_page, strip_text, validate_storable
from ngwee.evidence import store
from ngwee.evidence.images import MAX_MEGAPIXELS, MAX_PHOTO_BYTES, InvalidPhotoError
from ngwee.evidence.models import EvidencePhoto
from ngwee.extensions import db
from ngwee.formatting import format_megabytes
from ngwee.rate_packs.drafts import load_open_workspace

blueprint = Blueprint("evidence", __name__, url_prefix=f"{CONSOLE_PREFIX}/evidence")


class PhotoForm(ConsoleForm):
    photo = FileField(
        "Photo",
        [FileRequired("Choose a photo.")],
        description=(
            f"JPEG, PNG or WebP, up to {format_megabytes(MAX_PHOTO_BYTES)} and "
            f"{MAX_MEGAPIXELS} megapixels. Its location and camera details are removed."
        ),
    )
    caption = StringField(
        "What it shows (optional)",
        [Length(max=200, message="Use at most %(max)d characters."), validate_storable],
        filters=[strip_text],
    )


@blueprint.route("/tables/<path:table_id>", methods=["GET", "POST"])
@limit_upload(MAX_PHOTO_BYTES)
def attach_photo(table_id: str) -> ResponseReturnValue:
    operator = get_current_operator()
    table = load_open_workspace(operator).parts.get(f"table:{table_id}") or abort(404)
    form = PhotoForm()
    if form.validate_on_submit():
        try:
            store.attach_photo(table_id, form.photo.data, form.caption.data or "", operator.email)
        except InvalidPhotoError as error:
            form.photo.errors.append(str(error))
        else:
            flash("The photo is attached.", "success")
            return redirect(url_for("tables.edit_table", table_id=table_id))
    return render_form_page(
        "console/evidence/attach.html", form, table=table, max_bytes=MAX_PHOTO_BYTES
    )


@blueprint.get("/<row_id:photo_id>")
def show_photo(photo_id: int) -> str:
    photo = db.get_or_404(EvidencePhoto, photo_id)
    return render_template("console/evidence/photo.html", photo=photo)


@blueprint.get("/<row_id:photo_id>/image.jpg")
def get_image(photo_id: int) -> Response:
    return Response(db.get_or_404(EvidencePhoto, photo_id).image, mimetype="image/jpeg")


@blueprint.get("/<row_id:photo_id>/thumbnail.jpg")
def get_thumbnail(photo_id: int) -> Response:
    return Response(db.get_or_404(EvidencePhoto, photo_id).thumbnail, mimetype="image/jpeg")


@blueprint.post("/<row_id:photo_id>/delete")
def delete_photo(photo_id: int) -> Response:
    photo = db.get_or_404(EvidencePhoto, photo_id)
    table_url = url_for("tables.edit_table", table_id=photo.table_id)
    store.delete_photo(photo, get_current_operator().email)
    flash("The photo is deleted.", "success")
    return redirect(table_url)
