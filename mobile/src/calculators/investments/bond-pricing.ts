import {
  addMonthsToDate,
  countDaysBetween,
  DAYS_PER_YEAR,
  MONTHS_PER_YEAR,
} from '../../formatting/dates';
import { type Decimal, HUNDRED } from '../../formatting/decimal';
import {
  calculateGrowth,
  calculatePeriodFactor,
  dropInexactDigits,
  raiseToFraction,
} from './growth';
import { PRICE_DECIMALS } from './securities';

export const COUPONS_PER_YEAR = 2;

const MONTHS_PER_COUPON = MONTHS_PER_YEAR / COUPONS_PER_YEAR;

export interface CouponCalendar {
  /** The coupon dates after settlement, oldest first. The last is the maturity date. */
  paymentDates: string[];
  /** Days from the last coupon date on or before settlement to settlement. */
  accruedDays: number;
}

/** Counts each date back from `maturityDate` itself, so that a short month shifts no other date. */
export function createCouponCalendar(settlementDate: string, maturityDate: string): CouponCalendar {
  const paymentDates: string[] = [];
  let couponDate = maturityDate;
  while (couponDate > settlementDate) {
    paymentDates.unshift(couponDate);
    couponDate = addMonthsToDate(maturityDate, -MONTHS_PER_COUPON * paymentDates.length);
  }
  return { paymentDates, accruedDays: countDaysBetween(couponDate, settlementDate) };
}

/** Returns the price of K100 of face value, accrued interest included. Rates are in percent. */
export function calculateBondPrice(
  couponRate: Decimal,
  yieldRate: Decimal,
  { paymentDates, accruedDays }: CouponCalendar,
): Decimal {
  const periodFactor = calculatePeriodFactor(yieldRate, COUPONS_PER_YEAR);
  const { lumpSumFactor, annuityFactor } = calculateGrowth(periodFactor, paymentDates.length);
  const valueAtMaturity = couponRate.dividedBy(COUPONS_PER_YEAR).times(annuityFactor).plus(HUNDRED);
  const accrual = raiseToFraction(periodFactor, accruedDays * COUPONS_PER_YEAR, DAYS_PER_YEAR);
  const price = valueAtMaturity.times(accrual).dividedBy(lumpSumFactor);
  return dropInexactDigits(price).toDecimalPlaces(PRICE_DECIMALS);
}
