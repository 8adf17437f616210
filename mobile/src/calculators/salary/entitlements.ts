import { type Decimal, roundMoney, ZERO } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { Message } from '../engine/message';
import { asDays, asKwacha, asMonths, asNumber, asRate, type Quantity } from '../engine/quantity';
import type { BreakdownLine } from '../engine/result';
import { createMoneyLine, describeProduct, describeQuotient } from '../engine/result-builders';

/** An amount due under the Employment Code Act, rounded, with its arithmetic. */
export interface Entitlement {
  amount: Decimal;
  working?: Message;
}

export const NO_ENTITLEMENT: Entitlement = { amount: ZERO };

/** Returns `monthlyPay × multiplier ÷ divisor`. */
export function prorateMonthlyPay(
  monthlyPay: Decimal,
  multiplier: Quantity,
  divisor: Decimal,
): Entitlement {
  return {
    amount: roundMoney(monthlyPay.times(multiplier.value).dividedBy(divisor)),
    working: describeQuotient(describeProduct(asKwacha(monthlyPay), multiplier), asNumber(divisor)),
  };
}

export function calculateLeavePay(
  fullPay: Decimal,
  dayCount: Decimal,
  rates: RateReader,
): Entitlement {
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
): Entitlement {
  return {
    amount: roundMoney(basicPay.times(monthCount).times(rate)),
    working: describeProduct(
      describeProduct(asKwacha(basicPay), asMonths(monthCount)),
      asRate(rate),
    ),
  };
}

export function createEntitlementLine(
  label: ToolTextKey,
  { amount, working }: Entitlement,
): BreakdownLine {
  return createMoneyLine(label, amount, working);
}
