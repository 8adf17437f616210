"""The order in which a file is read and its rules are applied."""

from datetime import date

from ngwee.fx.currencies import round_rate
from ngwee.fx.importer.quotes import parse_rows
from ngwee.fx.importer.records import RateBatch, RateFileError, RateMap
from ngwee.fx.importer.rules.date_range import describe_date_error
from ngwee.fx.importer.rules.duplicates import find_conflicts, remove_repeats
from ngwee.fx.importer.rules.old_kwacha import rebase_rate
from ngwee.fx.importer.rules.outliers import find_outliers
from ngwee.fx.importer.rules.spikes import find_spikes
from ngwee.fx.importer.rules.value_range import describe_value_error
from ngwee.fx.importer.tables import read_table


def parse_rate_file(content: bytes, today: date, stored_rates: RateMap) -> RateBatch:
    """Return the file's usable rates and its skipped cells, or raise `RateFileError`.

    `stored_rates` are the neighbours against which the file's rates are checked.
    """
    batch = parse_rows(*read_table(content))
    batch.rates = [rebase_rate(rate) for rate in batch.rates]
    errors = (
        (rate, describe_date_error(rate.day, today) or describe_value_error(rate.zmw_per_unit))
        for rate in batch.rates
    )
    batch.skip_rates({rate: error for rate, error in errors if error})
    batch.rates = [
        rate._replace(zmw_per_unit=round_rate(rate.zmw_per_unit)) for rate in batch.rates
    ]
    batch.skip_rates(find_conflicts(batch.rates))
    batch.rates = remove_repeats(batch.rates)
    batch.skip_rates(find_outliers(batch.rates, stored_rates))
    batch.skip_rates(find_spikes(batch.rates, stored_rates))
    batch.skipped_cells.sort()
    _check_not_empty(batch)
    return batch


def _check_not_empty(batch: RateBatch) -> None:
    if batch.rates:
        return
    if not batch.skipped_cells:
        raise RateFileError("The file has headings but no rates.")
    first_cell = batch.skipped_cells[0]
    raise RateFileError(
        f"No rate in the file can be used. Row {first_cell.row_number}: {first_cell.reason}"
    )
