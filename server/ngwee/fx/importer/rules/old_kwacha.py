"""The kwacha was rebased by 1,000 on 2013-01-01; files do not mark which unit they use."""

from datetime import date

from ngwee.fx.importer.records import Rate

REBASING_DATE = date(2013, 1, 1)
REBASING_FACTOR = 1000
# From 2006 to 2012, every rate was above 300 in old kwacha and below 10 in new kwacha.
MIN_OLD_KWACHA_RATE = 100


def rebase_rate(rate: Rate) -> Rate:
    """Convert an old-kwacha rate. The test is on magnitude, so no rate is converted twice."""
    if rate.day < REBASING_DATE and rate.zmw_per_unit >= MIN_OLD_KWACHA_RATE:
        return rate._replace(zmw_per_unit=rate.zmw_per_unit / REBASING_FACTOR)
    return rate
