"""Storage, grouping and retention of crash reports."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, func, select

from ngwee.clock import get_now
from ngwee.crash_reports.models import CrashReport
from ngwee.extensions import db
from ngwee.feed import serialize_json

RETENTION_DAYS = 90
CAUSE_FRAME_COUNT = 3


@dataclass(frozen=True)
class CrashCause:
    latest_report: CrashReport
    report_count: int


def store_crash_report(report: dict[str, Any]) -> None:
    # Line numbers change with every build, so they are not part of the cause.
    function_names = [frame["function_name"] for frame in report["frames"][:CAUSE_FRAME_COUNT]]
    cause = serialize_json([report["error_type"], report["screen"], function_names])
    db.session.add(CrashReport(**report, cause_fingerprint=hashlib.sha256(cause).hexdigest()))
    db.session.commit()


def list_crash_causes(limit: int) -> list[CrashCause]:
    """Return the `limit` most frequent causes, each with its newest report."""
    groups = (
        select(func.max(CrashReport.id).label("latest_id"), func.count().label("report_count"))
        .group_by(CrashReport.cause_fingerprint)
        .subquery()
    )
    rows = db.session.execute(
        select(CrashReport, groups.c.report_count)
        .join(groups, groups.c.latest_id == CrashReport.id)
        .order_by(groups.c.report_count.desc(), CrashReport.id.desc())
        .limit(limit)
    )
    return [CrashCause(report, report_count) for report, report_count in rows]


def delete_expired_crash_reports() -> int:
    """Delete reports older than RETENTION_DAYS, commit, and return their count."""
    cutoff = get_now() - timedelta(days=RETENTION_DAYS)
    statement = delete(CrashReport).where(CrashReport.received_at < cutoff)
    deleted_count = db.session.connection().execute(statement).rowcount
    db.session.commit()
    return deleted_count
