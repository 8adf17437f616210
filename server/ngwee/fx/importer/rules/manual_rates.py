"""An operator's correction outlasts later uploads of the file that holds the error."""

from collections.abc import Sequence

from ngwee.fx.importer.records import Rate, RateMap


def find_manual_conflicts(rates: Sequence[Rate], manual_rates: RateMap) -> dict[Rate, str]:
    return {
        rate: (
            f"The file has {rate.zmw_per_unit} for {rate.day}; "
            f"the {manual_rates[rate.key]} entered by hand is kept."
        )
        for rate in rates
        if manual_rates.get(rate.key, rate.zmw_per_unit) != rate.zmw_per_unit
    }
