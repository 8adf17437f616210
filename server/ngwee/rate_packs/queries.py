"""Lookups of published packs."""

from sqlalchemy import select

from ngwee.extensions import db
from ngwee.rate_packs.models import PublishedPack


def find_latest_pack() -> PublishedPack | None:
    return db.session.scalar(select(PublishedPack).order_by(PublishedPack.version.desc()).limit(1))
