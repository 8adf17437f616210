import type { Decimal } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { findRevision } from '../../rate-pack/revisions';
import type { CachedExchangeRates } from '../engine/tool';

/** The Bank of Zambia quotes four decimals; a cached rate is a reciprocal and has more. */
const QUOTED_DECIMALS = 4;

interface DatedRate {
  /** Kwacha per unit. */
  rate: Decimal;
  date: string;
}

function findPackRate(currency: string, rates: RateReader): DatedRate | undefined {
  const revision = findRevision(rates.getTable('exchange-rates'), rates.date);
  const row = revision?.rows.find(({ key }) => key === currency);
  if (!revision || !row) {
    return undefined;
  }
  const rate = rates.findScale('exchange-rates', currency)?.[0]?.figure;
  return rate && { rate, date: row.asOf ?? revision.asOf };
}

/** Returns the newer of the cached rate and the pack's. Only the pack's is recorded as a source. */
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
