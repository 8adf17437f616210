"""Operator accounts and their sessions."""

from datetime import datetime

from flask_login import UserMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ngwee.clock import get_now
from ngwee.extensions import Base


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[int] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    is_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    reset_token_hash: Mapped[str | None] = mapped_column(unique=True)
    reset_expires_at: Mapped[datetime | None]


class OperatorSession(UserMixin, Base):
    """One signed-in browser, and Flask-Login's user object. Deleting the row ends the session."""

    __tablename__ = "operator_sessions"

    id: Mapped[str] = mapped_column(primary_key=True)
    operator_id: Mapped[int] = mapped_column(ForeignKey("operators.id"), index=True)
    expires_at: Mapped[datetime]

    operator: Mapped[Operator] = relationship(lazy="joined")
