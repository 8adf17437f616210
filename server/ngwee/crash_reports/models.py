"""Stored crash reports. No column identifies a device or a person."""

from datetime import datetime
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from ngwee.clock import get_now
from ngwee.extensions import Base


class CrashReport(Base):
    __tablename__ = "crash_reports"

    id: Mapped[int] = mapped_column(primary_key=True)
    received_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    cause_fingerprint: Mapped[str] = mapped_column(index=True)
    error_type: Mapped[str]
    frames: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    screen: Mapped[str]
    app_version: Mapped[str]
    rate_pack_version: Mapped[str]
    platform: Mapped[str]
