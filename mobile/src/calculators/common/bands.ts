import { type Decimal, roundMoney, sumDecimals } from '../../formatting/decimal';
import type { Scale, ScaleRow } from '../../rate-pack/revisions';
import { asMoney } from '../engine/quantity';
import type { BreakdownLine } from '../engine/result';
import { describeRateOnBase } from '../engine/result-builders';

export interface ScaleSlice {
  row: ScaleRow;
  size: Decimal;
}

export interface BandTax {
  income: Decimal;
  /** The bands that the income reaches. */
  bands: { base: Decimal; rate: Decimal; tax: Decimal }[];
  /** The sum of the rounded bands. */
  tax: Decimal;
}

/** Splits the interval from `start` (default 0) to `end` over the rows of `scale` that it overlaps. */
export function sliceScale(scale: Scale, end: Decimal, start?: Decimal): ScaleSlice[] {
  const slices: ScaleSlice[] = [];
  for (const row of scale) {
    const lowerBound = start?.greaterThan(row.from) ? start : row.from;
    const upperBound = row.to?.lessThan(end) ? row.to : end;
    if (upperBound.greaterThan(lowerBound)) {
      slices.push({ row, size: upperBound.minus(lowerBound) });
    }
  }
  return slices;
}

/**
 * Taxes `income` band by band, rounding each band. With `periodsPerYear`, `scale` is annual and
 * `income` is for one period; the division comes last, so that the bands are not rounded.
 */
export function calculateBandTax(scale: Scale, income: Decimal, periodsPerYear = 1): BandTax {
  const isScaled = periodsPerYear !== 1;
  const toPeriod = (amount: Decimal): Decimal =>
    isScaled ? amount.dividedBy(periodsPerYear) : amount;
  const slices = sliceScale(scale, isScaled ? income.times(periodsPerYear) : income);
  const bands = slices.map(({ row, size }) => ({
    base: toPeriod(size),
    rate: row.figure,
    tax: roundMoney(toPeriod(size.times(row.figure))),
  }));
  return { income, bands, tax: sumDecimals(bands.map((band) => band.tax)) };
}

/** Returns a line per band, each with a bar of the income that falls in it. */
export function createBandLines({ income, bands }: BandTax): BreakdownLine[] {
  return bands.map(({ base, rate, tax }) => ({
    working: describeRateOnBase(base, rate),
    amount: asMoney(tax),
    bar: { part: base, whole: income },
  }));
}
