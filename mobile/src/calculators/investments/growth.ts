import { Decimal, HUNDRED, ONE } from '../../formatting/decimal';

/** Of the 34 digits, those that are still exact after 360 periods of compounding. */
const RELIABLE_DIGITS = 24;

/** What K1 becomes over several periods. */
export interface Growth {
  /** For K1 that is paid in at the start. */
  lumpSumFactor: Decimal;
  /** For K1 that is paid in at the end of each period. */
  annuityFactor: Decimal;
}

/** Returns `1 + annualRate / periodsPerYear`, for an `annualRate` in percent. */
export function calculatePeriodFactor(annualRate: Decimal, periodsPerYear: number): Decimal {
  return ONE.plus(annualRate.dividedBy(HUNDRED.times(periodsPerYear)));
}

export function calculateGrowth(periodFactor: Decimal, periodCount: number): Growth {
  const lumpSumFactor = periodFactor.toPower(periodCount);
  const annuityFactor = periodFactor.equals(ONE)
    ? new Decimal(periodCount)
    : lumpSumFactor.minus(ONE).dividedBy(periodFactor.minus(ONE));
  return { lumpSumFactor, annuityFactor };
}

/**
 * Drops the digits that a recurring factor such as 1 + 0.1 / 12 leaves inexact, so that a value
 * that is exactly on a rounding boundary is rounded as one.
 */
export function dropInexactDigits(value: Decimal): Decimal {
  return value.toSignificantDigits(RELIABLE_DIGITS);
}

/** Returns the unrounded balance after `growth`, with `deposit` paid at the end of each period. */
export function projectBalance(opening: Decimal, deposit: Decimal, growth: Growth): Decimal {
  return dropInexactDigits(
    opening.times(growth.lumpSumFactor).plus(deposit.times(growth.annuityFactor)),
  );
}

/**
 * Returns `base ^ (numerator / denominator)` to about 29 digits, for a positive `base` and integers.
 * One Newton step doubles the digits of the floating-point estimate, at a fraction of the cost of
 * decimal.js's logarithm.
 */
export function raiseToFraction(base: Decimal, numerator: number, denominator: number): Decimal {
  if (numerator % denominator === 0) {
    return base.toPower(numerator / denominator);
  }
  const estimate = new Decimal(base.toNumber() ** (numerator / denominator));
  const relativeError = base.toPower(numerator).dividedBy(estimate.toPower(denominator)).minus(ONE);
  return estimate.plus(estimate.times(relativeError).dividedBy(denominator));
}
