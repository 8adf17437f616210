"""Published packs and drafts."""

import json
from datetime import date, datetime
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ngwee.clock import get_now
from ngwee.extensions import Base
from ngwee.operators.models import Operator

# A pack, or a part of one, as parsed JSON. Fields that the server does not know are kept.
JsonObject = dict[str, Any]


class PublishedPack(Base):
    """A pack as phones receive it. A database trigger refuses UPDATE and DELETE."""

    __tablename__ = "published_packs"

    version: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    body: Mapped[bytes] = mapped_column(deferred=True)
    summary: Mapped[str]
    published_by: Mapped[str]
    published_at: Mapped[datetime] = mapped_column(default=get_now)

    def parse_body(self) -> JsonObject:
        pack: JsonObject = json.loads(self.body)
        return pack


class PackDraft(Base):
    """Changes to the published pack. An operator has at most one draft that is not scheduled."""

    __tablename__ = "pack_drafts"

    id: Mapped[int] = mapped_column(primary_key=True)
    operator_id: Mapped[int] = mapped_column(ForeignKey("operators.id"))
    # Part key to {"baseFingerprint", "value"}; see ngwee.rate_packs.parts.
    changes: Mapped[JsonObject] = mapped_column(JSON)
    origin: Mapped[str | None]
    earliest_date: Mapped[date | None]
    scheduled_date: Mapped[date | None]
    failure_message: Mapped[str | None]
    lock_version: Mapped[int] = mapped_column()

    operator: Mapped[Operator] = relationship()

    __table_args__ = (
        Index(
            "uq_pack_drafts_open_draft",
            "operator_id",
            unique=True,
            postgresql_where=text("scheduled_date IS NULL"),
        ),
    )
    __mapper_args__ = {"version_id_col": lock_version}  # noqa: RUF012
