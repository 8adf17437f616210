import { Decimal as BaseDecimal } from 'decimal.js';

/** decimal.js with the precision and rounding that every calculation uses. */
export const Decimal = BaseDecimal.clone({ precision: 34, rounding: BaseDecimal.ROUND_HALF_UP });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- The instance type shares the constructor's name.
export type Decimal = BaseDecimal;

export const ZERO = new Decimal(0);
export const ONE = new Decimal(1);
export const HUNDRED = new Decimal(100);
export const NGWEE = new Decimal('0.01');

/** Rounds half up to K0.01. */
export function roundMoney(amount: Decimal): Decimal {
  return amount.decimalPlaces() <= 2 ? amount : amount.toDecimalPlaces(2);
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return values.reduce((total, value) => total.plus(value), ZERO);
}

/** Returns `value`, or 0 if it is negative. */
export function clampToZero(value: Decimal): Decimal {
  return value.isNegative() ? ZERO : value;
}
