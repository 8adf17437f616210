"""What a checked file would add, change and skip, and the one function that applies it."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from ngwee.audit import record_audit_event
from ngwee.clock import get_today
from ngwee.fx import store
from ngwee.fx.importer.pipeline import parse_rate_file
from ngwee.fx.importer.records import Rate, RateBatch, SkippedCell
from ngwee.fx.importer.rules.manual_rates import find_manual_conflicts
from ngwee.fx.large_moves import list_newest_moves

WRITE_BATCH_SIZE = 1_000

ProgressReporter = Callable[[int, int], None]


class ImportCounts(NamedTuple):
    added: int
    changed: int
    unchanged: int
    skipped: int

    def format_summary(self) -> str:
        return ", ".join(f"{count:,} {name}" for name, count in self._asdict().items())


@dataclass(frozen=True)
class ImportPlan:
    """Rates are newest first. Each changed rate is paired with the stored value it replaces."""

    added_rates: list[Rate]
    changed_rates: list[tuple[Rate, Decimal]]
    unchanged_count: int
    skipped_cells: list[SkippedCell]
    warnings: list[str]

    @property
    def counts(self) -> ImportCounts:
        return ImportCounts(
            len(self.added_rates),
            len(self.changed_rates),
            self.unchanged_count,
            len(self.skipped_cells),
        )


def check_rate_file(content: bytes) -> RateBatch:
    """Parse `content` against today's date and the stored rates, or raise `RateFileError`."""
    return parse_rate_file(content, get_today(), store.load_rates())


def plan_import(checked_batch: RateBatch) -> ImportPlan:
    batch = RateBatch(checked_batch.rates, list(checked_batch.skipped_cells))
    batch.skip_rates(find_manual_conflicts(batch.rates, store.load_rates(is_manual=True)))
    stored_rates = store.load_rates()
    rates = sorted(batch.rates, key=lambda rate: rate.day, reverse=True)
    added_rates = [rate for rate in rates if rate.key not in stored_rates]
    changed_rates = [
        (rate, stored_rates[rate.key])
        for rate in rates
        if stored_rates.get(rate.key, rate.zmw_per_unit) != rate.zmw_per_unit
    ]
    written_rates = added_rates + [rate for rate, _ in changed_rates]
    return ImportPlan(
        added_rates,
        changed_rates,
        unchanged_count=len(rates) - len(written_rates),
        skipped_cells=sorted(batch.skipped_cells),
        warnings=list_newest_moves(written_rates, stored_rates),
    )


def apply_import(
    batch: RateBatch, file_name: str, actor: str, report_progress: ProgressReporter | None = None
) -> ImportPlan:
    """Write the added and changed rates in the current transaction, which the caller commits."""
    store.lock_rates()
    plan = plan_import(batch)
    rates = plan.added_rates + [rate for rate, _ in plan.changed_rates]
    for start in range(0, len(rates), WRITE_BATCH_SIZE):
        chunk = rates[start : start + WRITE_BATCH_SIZE]
        store.save_rates([(rate.key, rate.zmw_per_unit) for rate in chunk], is_manual=False)
        if report_progress:
            report_progress(start + len(chunk), len(rates))
    if rates:
        summary = f"Imported {file_name}: {plan.counts.format_summary()}."
        record_audit_event(actor, "fx.imported", summary)
    return plan
