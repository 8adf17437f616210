"""The console's exchange-rate pages."""

from datetime import date

from flask import Blueprint, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from ngwee.audiences import CONSOLE_PREFIX
from ngwee.clock import get_today
from ngwee.console.access import get_current_operator, limit_upload
from ngwee.console.forms import render_form_page
from ngwee.extensions import db
from ngwee.formatting import format_date
from ngwee.fx import day_entry, imports, store
from ngwee.fx.currencies import CURRENCIES
from ngwee.fx.forms import DayPickerForm, DayRatesForm, UploadForm
from ngwee.fx.freshness import list_currency_statuses
from ngwee.fx.import_plan import ImportCounts, plan_import
from ngwee.fx.importer import limits
from ngwee.fx.importer.records import RateFileError
from ngwee.fx.models import RateImport

RECENT_IMPORT_COUNT = 5
IMPORT_PATH = "/imports/<row_id:import_id>"

blueprint = Blueprint("fx_console", __name__, url_prefix=f"{CONSOLE_PREFIX}/exchange-rates")
blueprint.add_app_template_global(list_currency_statuses)


@blueprint.route("", methods=["GET", "POST"])
@limit_upload(limits.MAX_FILE_BYTES)
def show_rates() -> ResponseReturnValue:
    form = UploadForm()
    if form.validate_on_submit():
        upload = form.file.data
        try:
            actor = get_current_operator().email
            rate_import = imports.create_import(upload.filename, upload.read(), actor)
            return redirect(url_for(".show_import", import_id=rate_import.id))
        except RateFileError as error:
            form.file.errors.append(str(error))
    recent_imports = db.session.scalars(
        select(RateImport).order_by(RateImport.id.desc()).limit(RECENT_IMPORT_COUNT)
    ).all()
    return render_form_page(
        "console/fx/index.html", form, recent_imports=recent_imports, limits=limits
    )


@blueprint.get(IMPORT_PATH)
def show_import(import_id: int) -> str:
    rate_import = _get_import(import_id)
    if rate_import.job is None:
        plan = plan_import(imports.load_batch(rate_import))
        return render_template("console/fx/preview.html", rate_import=rate_import, plan=plan)
    return render_template(
        "console/fx/import_job.html",
        rate_import=rate_import,
        counts=ImportCounts(*rate_import.counts) if rate_import.counts else None,
    )


@blueprint.post(f"{IMPORT_PATH}/confirm")
def confirm_import(import_id: int) -> ResponseReturnValue:
    rate_import = db.session.get(RateImport, import_id, with_for_update=True) or abort(404)
    imports.confirm_import(rate_import, get_current_operator().email)
    return redirect(url_for(".show_import", import_id=import_id))


@blueprint.post(f"{IMPORT_PATH}/discard")
def discard_import(import_id: int) -> ResponseReturnValue:
    if not imports.discard_import(import_id):
        return redirect(url_for(".show_import", import_id=import_id))
    flash("The upload was discarded. No rate was changed.", "success")
    return redirect(url_for(".show_rates"))


@blueprint.route("/day", methods=["GET", "POST"])
def edit_day() -> ResponseReturnValue:
    if "date" not in request.args:
        return redirect(url_for(".edit_day", date=get_today().isoformat()))
    picker = DayPickerForm(request.args)
    day = picker.date.data
    if not picker.validate() or day is None:
        return render_template("console/fx/day.html", picker=picker, today=get_today()), 422
    stored_rates = day_entry.load_day_rates(day)
    form = DayRatesForm(
        data={currency: str(stored_rates[currency] or "") for currency in CURRENCIES}
    )
    warnings = []
    if not form.is_submitted():
        form.show_original_rates(stored_rates)
    elif form.validate():
        warnings = day_entry.list_warnings(day, form.get_changes())
        if (form.is_confirmed.data or not warnings) and _save_day(day, form):
            flash(f"Saved the rates for {format_date(day)}. They are live.", "success")
            return redirect(url_for(".show_rates"))
    return render_form_page(
        "console/fx/day.html",
        form,
        picker=picker,
        today=get_today(),
        warnings=warnings,
        previous_rates={
            currency: store.find_newest_rate(currency, before=day) for currency in CURRENCIES
        },
    )


def _save_day(day: date, form: DayRatesForm) -> bool:
    """Save the form's changes, or add the reason to its errors and return False."""
    changes = form.get_changes()
    if not changes:
        form.form_errors.append("Nothing has changed. Type at least one new rate.")
        return False
    try:
        actor = get_current_operator().email
        day_entry.save_day_rates(day, changes, form.get_original_rates(), actor)
    except day_entry.EditConflictError:
        stored_rates = day_entry.load_day_rates(day)
        details = ", ".join(f"{code} is now {stored_rates[code] or 'empty'}" for code in changes)
        form.form_errors.append(
            f"Someone else changed this day while you typed: {details}. "
            "Save again to replace that with your figures."
        )
        form.show_original_rates({currency: stored_rates[currency] for currency in changes})
        return False
    return True


def _get_import(import_id: int) -> RateImport:
    return db.session.get(RateImport, import_id) or abort(404)
