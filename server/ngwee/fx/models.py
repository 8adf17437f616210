"""Stored exchange rates, and the files that operators upload."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import JSON, CheckConstraint, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ngwee.clock import get_now
from ngwee.extensions import Base
from ngwee.jobs.models import Job


class ExchangeRate(Base):
    __tablename__ = "exchange_rates"
    __table_args__ = (CheckConstraint("zmw_per_unit > 0", name="positive_rate"),)

    currency: Mapped[str] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    zmw_per_unit: Mapped[Decimal] = mapped_column(Numeric(8, 4))
    # An import never replaces a rate that an operator typed.
    is_manual: Mapped[bool]
    stored_at: Mapped[datetime]


class RateImport(Base):
    """A checked upload. It is a preview until an operator confirms it and it gets a job."""

    __tablename__ = "rate_imports"

    id: Mapped[int] = mapped_column(primary_key=True)
    file_name: Mapped[str]
    uploaded_by: Mapped[str]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_now)
    # [row number, currency, date, rate] for each usable rate; emptied by a successful import.
    rates: Mapped[list[Any]] = mapped_column(JSON, deferred=True)
    # [row number, currency, reason] for each skipped cell.
    skipped_cells: Mapped[list[Any]] = mapped_column(JSON, deferred=True)
    # The fields of `ImportCounts`, set by a successful import.
    counts: Mapped[list[int] | None] = mapped_column(JSON(none_as_null=True))
    job_id: Mapped[int | None] = mapped_column(ForeignKey(Job.id, ondelete="CASCADE"))
    job: Mapped[Job | None] = relationship()
