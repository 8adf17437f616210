"""Drafts that are published on a later date."""

from datetime import date

from flask import render_template
from sqlalchemy import select

from ngwee.audit import SCHEDULER_ACTOR, record_audit_event
from ngwee.clock import get_today
from ngwee.extensions import db
from ngwee.formatting import format_date
from ngwee.mailer import build_public_url, send_mail
from ngwee.operators.accounts import list_enabled_emails
from ngwee.operators.models import Operator
from ngwee.rate_packs.drafts import StaleStateError, lock_empty_workspace
from ngwee.rate_packs.models import PackDraft
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.publishing import publish_workspace
from ngwee.rate_packs.queries import list_scheduled_drafts, lock_packs
from ngwee.rate_packs.workspace import Workspace, load_workspace


def schedule_workspace(workspace: Workspace, day: date, actor: str) -> None:
    """Schedule the draft of a locked `workspace` for `day`, or raise InvalidPackError."""
    if workspace.draft is None:
        raise StaleStateError
    workspace.build_publishable_pack(day)
    workspace.draft.scheduled_date = day
    summary = f"Scheduled for {format_date(day)}: {workspace.summary}"
    record_audit_event(actor, "pack.scheduled", summary)
    db.session.commit()


def list_scheduled_workspaces() -> list[Workspace]:
    return [load_workspace(draft) for draft in list_scheduled_drafts()]


def get_scheduled_draft(draft_id: int) -> PackDraft:
    draft = db.session.scalar(
        select(PackDraft).filter_by(id=draft_id).where(PackDraft.scheduled_date.is_not(None))
    )
    if draft is None:
        raise StaleStateError
    return draft


def cancel_scheduled_draft(draft_id: int, operator: Operator) -> None:
    lock_packs()
    draft = get_scheduled_draft(draft_id)
    summary = f"Cancelled a scheduled publication: {load_workspace(draft).summary}"
    record_audit_event(operator.email, "pack.unscheduled", summary)
    db.session.delete(draft)
    db.session.commit()


def reopen_scheduled_draft(draft_id: int, operator: Operator) -> None:
    """Make a scheduled draft the open draft of `operator`, who need not be its author."""
    lock_empty_workspace(operator)
    draft = get_scheduled_draft(draft_id)
    summary = f"Moved a scheduled publication back to a draft: {load_workspace(draft).summary}"
    record_audit_event(operator.email, "pack.unscheduled", summary)
    draft.operator = operator
    draft.scheduled_date = None
    draft.failure_message = None
    db.session.commit()


def publish_due_packs() -> list[str]:
    """Publish each draft that is due, and return the new versions. Safe to run concurrently.

    A draft that cannot be published is stopped, and the operators get one mail about it.
    """
    versions = []
    while draft := _lock_next_due_draft():
        workspace = load_workspace(draft)
        try:
            versions.append(publish_workspace(workspace, SCHEDULER_ACTOR))
        except InvalidPackError as error:
            _stop_draft(draft, workspace.summary, str(error))
    db.session.rollback()
    return versions


def _lock_next_due_draft() -> PackDraft | None:
    lock_packs()
    return db.session.scalar(
        select(PackDraft)
        .where(PackDraft.scheduled_date <= get_today(), PackDraft.failure_message.is_(None))
        .order_by(PackDraft.scheduled_date, PackDraft.id)
        .limit(1)
    )


def _stop_draft(draft: PackDraft, summary: str, failure_message: str) -> None:
    draft.failure_message = failure_message
    record_audit_event(
        SCHEDULER_ACTOR, "pack.stopped", f"Stopped a scheduled publication: {summary}"
    )
    url = build_public_url("scheduled.show_draft", draft_id=str(draft.id))
    db.session.commit()
    body = render_template(
        "mail/publication_stopped.txt", summary=summary, failure_message=failure_message, url=url
    )
    send_mail(list_enabled_emails(), "A scheduled Ngwee rate pack was not published", body)
