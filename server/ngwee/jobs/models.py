"""The record of one run of a background job."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from ngwee.clock import get_now
from ngwee.extensions import Base


class JobKind(StrEnum):
    IMPORT = "import"
    PUBLICATION = "publication"
    STALENESS = "staleness"
    RETENTION = "retention"


class JobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


UNFINISHED_STATUSES = (JobStatus.QUEUED, JobStatus.RUNNING)
JOB_TITLES: dict[str, str] = {
    JobKind.IMPORT: "Exchange-rate import",
    JobKind.PUBLICATION: "Scheduled publication",
    JobKind.STALENESS: "Check for old rates",
    JobKind.RETENTION: "Old-record removal",
}


class Job(Base):
    __tablename__ = "jobs"

    id: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[str]
    # A periodic job has one key per period, so a duplicate message finds the same record.
    run_key: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[str] = mapped_column(default=JobStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    summary: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    finished_at: Mapped[datetime | None]

    @property
    def title(self) -> str:
        return JOB_TITLES[self.kind]

    @property
    def is_finished(self) -> bool:
        return self.status not in UNFINISHED_STATUSES
