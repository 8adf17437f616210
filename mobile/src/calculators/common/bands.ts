import { type Decimal, roundMoney, ZERO } from '../../formatting/decimal';
import { findScaleRow, type Scale, type ScaleRow } from '../../rate-pack/revisions';
import { asMoney } from '../engine/quantity';
import type { BreakdownLine } from '../engine/result';
import { describeRateOnBase } from '../engine/result-builders';

export interface ScaleSlice {
  row: ScaleRow;
  size: Decimal;
}

interface TaxedBands {
  bands: readonly { base: Decimal; rate: Decimal; tax: Decimal }[];
  /** The sum of the rounded bands. */
  tax: Decimal;
}

/** The tax on `income`, over the bands that it reaches. */
export interface BandTax extends TaxedBands {
  income: Decimal;
}

const NO_BANDS: TaxedBands = { bands: [], tax: ZERO };

/** Splits the interval from `start` to `end` over the rows of `scale` that it overlaps. */
export function sliceScale(scale: Scale, end: Decimal, start = ZERO): ScaleSlice[] {
  const slices: ScaleSlice[] = [];
  for (const row of scale) {
    const lowerBound = start.greaterThan(row.from) ? start : row.from;
    const upperBound = row.to?.lessThan(end) ? row.to : end;
    if (upperBound.greaterThan(lowerBound)) {
      slices.push({ row, size: upperBound.minus(lowerBound) });
    }
  }
  return slices;
}

/** Adds the band of `row`, filled up to `end`. The division comes last, so bands stay unrounded. */
function addBand(
  lower: TaxedBands,
  row: ScaleRow,
  end: Decimal,
  periodsPerYear: number,
): TaxedBands {
  const toPeriod = (amount: Decimal): Decimal =>
    periodsPerYear === 1 ? amount : amount.dividedBy(periodsPerYear);
  const size = end.minus(row.from);
  const tax = roundMoney(toPeriod(size.times(row.figure)));
  return {
    bands: [...lower.bands, { base: toPeriod(size), rate: row.figure, tax }],
    tax: lower.tax.plus(tax),
  };
}

const lowerBandCache = new WeakMap<Scale, Map<number, TaxedBands[]>>();

/** Returns, for each row, the full bands below it. They do not depend on the income. */
function getLowerBands(scale: Scale, periodsPerYear: number): TaxedBands[] {
  const cache = lowerBandCache.get(scale) ?? new Map<number, TaxedBands[]>();
  let lowerBands = cache.get(periodsPerYear);
  if (!lowerBands) {
    let taxed = NO_BANDS;
    lowerBands = scale.map((row) => {
      const lower = taxed;
      taxed = addBand(lower, row, row.to ?? row.from, periodsPerYear);
      return lower;
    });
    lowerBandCache.set(scale, cache.set(periodsPerYear, lowerBands));
  }
  return lowerBands;
}

/**
 * Taxes `income` band by band, rounding each band. With `periodsPerYear`, `scale` is annual and
 * `income` is for one period.
 */
export function calculateBandTax(scale: Scale, income: Decimal, periodsPerYear = 1): BandTax {
  const scaledIncome = periodsPerYear === 1 ? income : income.times(periodsPerYear);
  const topRow = findScaleRow(scale, scaledIncome);
  const lower = topRow && getLowerBands(scale, periodsPerYear)[scale.indexOf(topRow)];
  const { bands, tax } =
    topRow && lower ? addBand(lower, topRow, scaledIncome, periodsPerYear) : NO_BANDS;
  return { income, bands, tax };
}

/** Returns a line per band, each with a bar of the income that falls in it. */
export function createBandLines({ income, bands }: BandTax): BreakdownLine[] {
  return bands.map(({ base, rate, tax }) => ({
    working: describeRateOnBase(base, rate),
    amount: asMoney(tax),
    bar: { part: base, whole: income },
  }));
}
