"""Changes to an operator's open draft. Each function commits with its audit event."""

from datetime import date
from typing import Any

from ngwee.audit import record_audit_event
from ngwee.clock import get_today
from ngwee.extensions import db
from ngwee.operators.models import Operator
from ngwee.rate_packs.models import JsonObject, PackDraft, PublishedPack
from ngwee.rate_packs.parts import (
    Parts,
    compute_fingerprint,
    get_part_title,
    list_changed_keys,
    split_pack,
)
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.queries import find_open_draft, load_parts, lock_packs
from ngwee.rate_packs.rollback import build_rollback_parts
from ngwee.rate_packs.workspace import Workspace, load_workspace


class StaleStateError(Exception):
    """The draft or the published pack changed after the submitted form was rendered."""


def load_open_workspace(operator: Operator) -> Workspace:
    return load_workspace(find_open_draft(operator))


def lock_workspace(operator: Operator, state_token: str | None = None) -> Workspace:
    """Lock and load the operator's workspace. A `state_token`, if given, must be current."""
    lock_packs()
    workspace = load_open_workspace(operator)
    if state_token is not None and state_token != workspace.state_token:
        raise StaleStateError
    return workspace


def lock_empty_workspace(operator: Operator) -> Workspace:
    """Lock a workspace that is about to be filled, so that no unpublished change is replaced."""
    workspace = lock_workspace(operator)
    if workspace.changed_keys:
        raise InvalidPackError("Your draft has unpublished changes. Publish or discard it first.")
    if workspace.draft:
        db.session.delete(workspace.draft)
        db.session.flush()
    return Workspace(workspace.published_pack, None)


def _store_changes(operator: Operator, workspace: Workspace, changes: JsonObject) -> None:
    if workspace.draft and changes:
        workspace.draft.changes = changes
    elif workspace.draft:
        db.session.delete(workspace.draft)
    elif changes:
        db.session.add(PackDraft(operator=operator, changes=changes))


def _build_change(base_value: Any, value: Any) -> JsonObject:
    return {"baseFingerprint": compute_fingerprint(base_value), "value": value}


def save_part(operator: Operator, part_key: str, value: Any, edited_fingerprint: str) -> None:
    """Replace one part. `edited_fingerprint` identifies the value that the editor showed."""
    workspace = lock_workspace(operator)
    if compute_fingerprint(workspace.parts.get(part_key)) != edited_fingerprint:
        raise StaleStateError
    workspace.build_pack(workspace.earliest_date, workspace.parts | {part_key: value})
    published_value = workspace.published_parts.get(part_key)
    changes = dict(workspace.changes)
    if value == published_value:
        changes.pop(part_key, None)
    elif part_key in workspace.conflicting_keys:
        changes[part_key] = changes[part_key] | {"value": value}
    else:
        changes[part_key] = _build_change(published_value, value)
    _store_changes(operator, workspace, changes)
    title = get_part_title(part_key, value)
    record_audit_event(operator.email, "draft.edited", f"Edited {title} in a draft")
    db.session.commit()


def resolve_part(operator: Operator, part_key: str, state_token: str, *, is_kept: bool) -> None:
    """Undo the change to one part or, with `is_kept`, let it replace a newer publication."""
    workspace = lock_workspace(operator, state_token)
    if part_key not in workspace.changes:
        raise StaleStateError
    changes = dict(workspace.changes)
    value = changes.pop(part_key)["value"]
    title = get_part_title(part_key, value)
    if is_kept:
        changes[part_key] = _build_change(workspace.published_parts.get(part_key), value)
        summary = f"Chose a draft’s {title} over a newer publication"
    else:
        summary = f"Undid a draft’s change to {title}"
    _store_changes(operator, workspace, changes)
    record_audit_event(operator.email, "draft.edited", summary)
    db.session.commit()


def discard_draft(operator: Operator, state_token: str) -> None:
    workspace = lock_workspace(operator, state_token)
    record_audit_event(operator.email, "draft.discarded", f"Discarded a draft: {workspace.summary}")
    _store_changes(operator, workspace, {})
    db.session.commit()


def start_draft_from_file(operator: Operator, pack: JsonObject, file_name: str) -> None:
    """Start a draft from the valid `pack`.

    If its `version` was published, a part that changed since that version is a conflict.
    """
    workspace = lock_empty_workspace(operator)
    base_pack = db.session.get(PublishedPack, pack["version"])
    base_parts = load_parts(base_pack) if base_pack else workspace.published_parts
    first_day = max(get_today(), date.fromisoformat(pack["effectiveDate"]))
    origin = f"From the file {file_name}"
    _start_draft(operator, workspace, split_pack(pack), base_parts, origin, first_day)


def start_rollback_draft(operator: Operator, earlier_pack: PublishedPack) -> None:
    workspace = lock_empty_workspace(operator)
    published_parts, today = workspace.published_parts, get_today()
    parts = build_rollback_parts(load_parts(earlier_pack), published_parts, today.isoformat())
    origin = f"Rollback to {earlier_pack.version}"
    _start_draft(operator, workspace, parts, published_parts, origin, today)


def _start_draft(
    operator: Operator,
    workspace: Workspace,
    parts: Parts,
    base_parts: Parts,
    origin: str,
    first_day: date,
) -> None:
    workspace.build_pack(first_day, parts)
    changes = {
        key: _build_change(base_parts.get(key), parts.get(key))
        for key in list_changed_keys(workspace.published_parts, parts)
    }
    if not changes:
        raise InvalidPackError("Nothing would change: phones already get these figures.")
    db.session.add(
        PackDraft(operator=operator, changes=changes, origin=origin, earliest_date=first_day)
    )
    record_audit_event(operator.email, "draft.started", f"Started a draft. {origin}")
    db.session.commit()
