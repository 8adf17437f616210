"""Publication: the only code that adds a published pack."""

from ngwee.audit import record_audit_event
from ngwee.clock import get_today
from ngwee.extensions import db
from ngwee.feed import clear_feed_cache, serialize_json
from ngwee.rate_packs.compatibility import validate_compatibility
from ngwee.rate_packs.models import JsonObject, PackDraft, PublishedPack
from ngwee.rate_packs.parts import join_parts, split_pack, summarize_changes
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.queries import find_latest_pack, load_parts, lock_packs
from ngwee.rate_packs.validation import validate_pack
from ngwee.rate_packs.workspace import Workspace


def validate_next_pack(pack: JsonObject, published_pack: PublishedPack | None) -> None:
    """Raise InvalidPackError unless `pack` may follow `published_pack` today, as it is."""
    validate_pack(pack)
    version, effective_date = pack["version"], pack["effectiveDate"]
    today = get_today().isoformat()
    if effective_date > today:
        raise InvalidPackError(f"The pack’s effectiveDate, {effective_date}, is in the future.")
    if version[: len(today)].replace(".", "-") > today:
        raise InvalidPackError(f"The pack’s version, {version}, is dated in the future.")
    if published_pack and version <= published_pack.version:
        raise InvalidPackError(
            f"The pack’s version, {version}, must be above the published {published_pack.version}."
        )
    if published_pack and effective_date < published_pack.parse_body()["effectiveDate"]:
        raise InvalidPackError(
            f"The pack’s effectiveDate, {effective_date}, is before that of the published pack."
        )
    validate_compatibility(pack, join_parts(load_parts(published_pack)))


def publish_pack(pack: JsonObject, actor: str, draft: PackDraft | None = None) -> str:
    """Publish `pack` under its own version, delete its `draft`, commit, and return the version."""
    lock_packs()
    published_pack = find_latest_pack()
    validate_next_pack(pack, published_pack)
    version: str = pack["version"]
    summary = summarize_changes(load_parts(published_pack), split_pack(pack))
    if draft:
        summary = f"{summary} · {draft.origin}" if draft.origin else summary
        db.session.delete(draft)
    db.session.add(
        PublishedPack(
            version=version, body=serialize_json(pack), summary=summary, published_by=actor
        )
    )
    record_audit_event(actor, "pack.published", f"Published {version}: {summary}")
    db.session.commit()
    clear_feed_cache()
    return version


def publish_workspace(workspace: Workspace, actor: str) -> str:
    """Publish and delete the draft of a locked `workspace`, and return the new version."""
    return publish_pack(workspace.build_publishable_pack(get_today()), actor, workspace.draft)
