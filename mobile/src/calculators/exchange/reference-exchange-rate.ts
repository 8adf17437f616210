import type { DatedRate, RateReader } from '../../rate-pack/rate-reader';
import { findRevision } from '../../rate-pack/revisions';
import type { CachedExchangeRates } from '../engine/tool';

/** The Bank of Zambia quotes four decimals; a cached rate is a reciprocal and has more. */
const QUOTED_DECIMALS = 4;

function findPackRate(currency: string, rates: RateReader): DatedRate | undefined {
  const revision = findRevision(rates.getTable('exchange-rates'), rates.date);
  return revision && rates.findDatedRate('exchange-rates', currency);
}

/**
 * Returns the newer of the cached rate and the pack's, in kwacha per unit. Only the pack's is
 * recorded as a source.
 */
export function findReferenceExchangeRate(
  currency: string,
  { rates, exchangeRates }: { rates: RateReader; exchangeRates?: CachedExchangeRates },
): DatedRate | undefined {
  const cached = exchangeRates?.[currency];
  const packDate = findPackRate(currency, rates.withoutRecording())?.date ?? '';
  if (cached && cached.date >= packDate) {
    return { rate: cached.rate.toDecimalPlaces(QUOTED_DECIMALS), date: cached.date };
  }
  return packDate === '' ? undefined : findPackRate(currency, rates);
}
