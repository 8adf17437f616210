import { type Decimal, roundMoney } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { WorkedAmount } from '../common/worked-amount';
import { asDays, asKwacha, asMonths, asNumber, asRate, type Quantity } from '../engine/quantity';
import { describeProduct, describeQuotient } from '../engine/result-builders';

// Amounts due under the Employment Code Act.

/** Returns `monthlyPay × multiplier ÷ divisor`. */
export function prorateMonthlyPay(
  monthlyPay: Decimal,
  multiplier: Quantity,
  divisor: Decimal,
): WorkedAmount {
  return {
    amount: roundMoney(monthlyPay.times(multiplier.value).dividedBy(divisor)),
    working: describeQuotient(describeProduct(asKwacha(monthlyPay), multiplier), asNumber(divisor)),
  };
}

export function calculateLeavePay(
  fullPay: Decimal,
  dayCount: Decimal,
  rates: RateReader,
): WorkedAmount {
  return prorateMonthlyPay(
    fullPay,
    asDays(dayCount),
    rates.getFigure('employment-code', 'leave-pay-divisor'),
  );
}

/** `rate` is a fraction of the basic pay earned. */
export function calculateGratuity(
  basicPay: Decimal,
  monthCount: number,
  rate: Decimal,
): WorkedAmount {
  return {
    amount: roundMoney(basicPay.times(monthCount).times(rate)),
    working: describeProduct(
      describeProduct(asKwacha(basicPay), asMonths(monthCount)),
      asRate(rate),
    ),
  };
}
