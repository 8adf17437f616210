"""Socket.IO namespaces: new rates for the app, and import progress for the console."""

from flask import Flask
from flask_login import current_user
from flask_socketio import emit, join_room
from flask_wtf.csrf import validate_csrf
from wtforms import ValidationError

from ngwee.console.converters import MAX_ROW_ID
from ngwee.extensions import db
from ngwee.feed import clear_feed_cache
from ngwee.fx.imports import IMPORT_PROGRESS_EVENT
from ngwee.fx.payloads import build_latest_payload
from ngwee.fx.store import RATES_CHANGED_EVENT
from ngwee.jobs.models import Job
from ngwee.jobs.runner import JOB_FINISHED_EVENT
from ngwee.notifications import RECONNECTED_EVENT, start_event_listener
from ngwee.sockets import get_socket_server

FEED_NAMESPACE = "/fx"
CONSOLE_NAMESPACE = "/console"


def init_live_updates(app: Flask) -> None:
    app.extensions["socketio"].on_event("connect", connect_phone, namespace=FEED_NAMESPACE)
    app.extensions["socketio"].on_event("connect", connect_operator, namespace=CONSOLE_NAMESPACE)
    listener = app.extensions["event_listener"]
    listener.subscribe(RATES_CHANGED_EVENT, broadcast_rates)
    listener.subscribe(RECONNECTED_EVENT, broadcast_rates)
    listener.subscribe(IMPORT_PROGRESS_EVENT, send_progress)
    listener.subscribe(JOB_FINISHED_EVENT, send_job_finished)


def connect_phone(_auth: object = None) -> None:
    start_event_listener()


def broadcast_rates() -> None:
    clear_feed_cache()  # First, so that a phone that reacts by fetching history gets the new one.
    if payload := build_latest_payload():
        get_socket_server().emit("rates", payload, namespace=FEED_NAMESPACE)


def connect_operator(auth: object = None) -> bool:
    """Subscribe a signed-in operator to one job. `auth` is {"csrfToken", "jobId"}."""
    if not current_user.is_authenticated or not isinstance(auth, dict):
        return False
    try:
        validate_csrf(str(auth.get("csrfToken")))
    except ValidationError:
        return False
    job_id = auth.get("jobId")
    if type(job_id) is not int or not 0 < job_id <= MAX_ROW_ID:
        return False
    start_event_listener()
    join_room(_get_room(job_id))
    job = db.session.get(Job, job_id)
    if job is None or job.is_finished:
        emit("finished")
    return True


def send_progress(job_id: int, progress: dict[str, int]) -> None:
    get_socket_server().emit(
        "progress", progress, to=_get_room(job_id), namespace=CONSOLE_NAMESPACE
    )


def send_job_finished(job_id: int) -> None:
    get_socket_server().emit("finished", to=_get_room(job_id), namespace=CONSOLE_NAMESPACE)


def _get_room(job_id: int) -> str:
    return f"job-{job_id}"
