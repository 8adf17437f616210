"""The audit log: who did what, and when."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ngwee.clock import get_now
from ngwee.extensions import Base, db

CLI_ACTOR = "Command line"
SCHEDULER_ACTOR = "Scheduler"


class AuditEvent(Base):
    __tablename__ = "audit_events"

    id: Mapped[int] = mapped_column(primary_key=True)
    occurred_at: Mapped[datetime] = mapped_column(default=get_now)
    actor: Mapped[str]
    action: Mapped[str]
    summary: Mapped[str]


def record_audit_event(actor: str, action: str, summary: str) -> None:
    """Add an event to the current transaction, which the caller commits with its own change.

    `actor` is an operator's email address, CLI_ACTOR or SCHEDULER_ACTOR. `action` is a dotted
    identifier such as "pack.published". `summary` is the sentence that operators read.
    """
    db.session.add(AuditEvent(actor=actor, action=action, summary=summary))
