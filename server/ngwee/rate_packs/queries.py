"""Lookups of published packs and drafts."""

from sqlalchemy import func, select

from ngwee.extensions import db
from ngwee.operators.models import Operator
from ngwee.rate_packs.models import PackDraft, PublishedPack
from ngwee.rate_packs.parts import Parts, split_pack

NEWEST_FIRST = select(PublishedPack).order_by(PublishedPack.version.desc())


def find_latest_pack() -> PublishedPack | None:
    return db.session.scalar(NEWEST_FIRST.limit(1))


def find_previous_pack(version: str) -> PublishedPack | None:
    return db.session.scalar(NEWEST_FIRST.where(PublishedPack.version < version).limit(1))


def load_parts(published_pack: PublishedPack | None) -> Parts:
    return split_pack(published_pack.parse_body()) if published_pack else {}


def find_open_draft(operator: Operator) -> PackDraft | None:
    return db.session.scalar(
        select(PackDraft).filter_by(operator_id=operator.id, scheduled_date=None)
    )


def list_scheduled_drafts() -> list[PackDraft]:
    statement = (
        select(PackDraft)
        .where(PackDraft.scheduled_date.is_not(None))
        .order_by(PackDraft.scheduled_date, PackDraft.id)
    )
    return list(db.session.scalars(statement))


def lock_packs() -> None:
    """Serialize writers of packs and drafts until the transaction ends. Call it before reading."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("rate_packs"))))
    db.session.expire_all()
