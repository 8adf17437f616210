import * as v from 'valibot';

import type { FxLatest } from '../api/types.gen';
import { CURRENCIES, type Currency } from '../calculators/exchange/currencies';
import { isIsoDate } from '../formatting/dates';
import { Decimal } from '../formatting/decimal';
import { CACHE_KEY_PREFIX } from '../services/versioned-storage';

export const HISTORY_RANGES = ['1M', '1Y', '5Y', 'all'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];
export const DEFAULT_HISTORY_RANGE: HistoryRange = '1Y';

export const LATEST_RATES_KEY = `${CACHE_KEY_PREFIX}fx/latest`;

export function getHistoryKey(currency: Currency, range: HistoryRange): string {
  return `${CACHE_KEY_PREFIX}fx/history/${currency}/${range}`;
}

const dateSchema = v.pipe(v.string(), v.check(isIsoDate));
const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
/** The same bounds hold in both directions of a rate. */
const rateSchema = v.pipe(v.number(), v.minValue(1e-6), v.maxValue(1e6));

// These schemas describe the stored format. A reply must satisfy them too before it is shown.

const fxRateSchema = v.object({
  pair: v.picklist(CURRENCIES),
  /** Foreign units per kwacha, as the feed sends it. */
  rate: rateSchema,
  /** The observation before `rate`, in the same direction. */
  previousRate: v.optional(rateSchema),
  date: dateSchema,
  /** The device time at which the feed last confirmed the row. */
  fetchedAt: timestampSchema,
});

export const latestRatesSchema = v.object({
  rows: v.pipe(v.array(fxRateSchema), v.nonEmpty()),
  /** The feed's `fetchedAt`: the server time of its last change to the latest rates. */
  importedAt: timestampSchema,
  etag: v.nullable(v.string()),
});

export const rateHistorySchema = v.object({
  /** `[date, kwachaPerUnit]`, oldest first. */
  points: v.pipe(
    v.array(v.tuple([dateSchema, rateSchema])),
    v.nonEmpty(),
    v.everyItem(([date], index, points) => date > (points[index - 1]?.[0] ?? '')),
  ),
  etag: v.nullable(v.string()),
});

export type LatestRates = v.InferOutput<typeof latestRatesSchema>;
export type RateHistory = v.InferOutput<typeof rateHistorySchema>;

/** The feed inverts a rate to 10 significant digits; rounding to 8 recovers the published figure. */
const RATE_SIGNIFICANT_DIGITS = 8;

export function toKwachaPerUnit(unitsPerKwacha: number): Decimal {
  return new Decimal(1).dividedBy(unitsPerKwacha).toSignificantDigits(RATE_SIGNIFICANT_DIGITS);
}

export function toLatestRates(reply: FxLatest, etag: string | null, now: Date): LatestRates {
  const rows = CURRENCIES.flatMap((pair) => {
    const rate = reply.rates[pair];
    const previousRate = reply.previousRates[pair];
    const date = reply.rateDates[pair] ?? reply.date;
    return rate === undefined
      ? []
      : [{ pair, rate, previousRate, date, fetchedAt: now.toISOString() }];
  });
  return { rows, importedAt: reply.fetchedAt, etag };
}

export function getNewestDate({ rows }: LatestRates): string {
  return rows.reduce((newestDate, { date }) => (date > newestDate ? date : newestDate), '');
}

function isImportedAfter(rates: LatestRates, otherRates: LatestRates): boolean {
  return Date.parse(rates.importedAt) > Date.parse(otherRates.importedAt);
}

/** A later import is never older, even with earlier dates: the feed has withdrawn a rate. */
export function isOlderThan(rates: LatestRates, otherRates: LatestRates): boolean {
  const [date, otherDate] = [getNewestDate(rates), getNewestDate(otherRates)];
  return date === otherDate
    ? isImportedAfter(otherRates, rates)
    : date < otherDate && !isImportedAfter(rates, otherRates);
}

/** Returns `incoming` unless it is older, keeping each row of `cached` that `incoming` lacks. */
export function mergeLatestRates(
  cached: LatestRates | undefined,
  incoming: LatestRates,
): LatestRates {
  if (!cached) {
    return incoming;
  }
  if (isOlderThan(incoming, cached)) {
    return cached;
  }
  const candidateRows = [...incoming.rows, ...cached.rows];
  const rows = CURRENCIES.flatMap(
    (currency) => candidateRows.find(({ pair }) => pair === currency) ?? [],
  );
  return { ...incoming, rows };
}

export function toHistorySeries(
  history: RateHistory | undefined,
): { date: string; value: number }[] {
  return history?.points.map(([date, value]) => ({ date, value })) ?? [];
}
