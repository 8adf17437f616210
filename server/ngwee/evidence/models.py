"""Stored evidence photos."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ngwee.clock import get_now
from ngwee.extensions import Base


class EvidencePhoto(Base):
    """A re-encoded JPEG. It is kept in PostgreSQL so that web processes share no disk."""

    __tablename__ = "evidence_photos"

    id: Mapped[int] = mapped_column(primary_key=True)
    table_id: Mapped[str] = mapped_column(index=True)
    file_name: Mapped[str]
    caption: Mapped[str]
    image: Mapped[bytes] = mapped_column(deferred=True)
    thumbnail: Mapped[bytes] = mapped_column(deferred=True)
    uploaded_by: Mapped[str]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_now)
