import { Decimal, roundMoney, ZERO } from '../../formatting/decimal';
import { MONTHLY_RATE_DIVISOR } from '../common/interest';

/** Returns (1 + monthly rate)^monthCount as a ratio, so that a recurring rate is never rounded. */
function getGrowthRatio(
  annualRate: Decimal,
  monthCount: number,
): { grown: Decimal; base: Decimal } {
  return {
    grown: MONTHLY_RATE_DIVISOR.plus(annualRate).toPower(monthCount),
    base: MONTHLY_RATE_DIVISOR.toPower(monthCount),
  };
}

/** Returns P·r / (1 − (1 + r)^−n), rounded, or P / n at 0%. `annualRate` is in percent. */
export function calculateInstalment(
  principal: Decimal,
  annualRate: Decimal,
  monthCount: number,
): Decimal {
  if (annualRate.isZero()) {
    return roundMoney(principal.dividedBy(monthCount));
  }
  // As interest plus a surplus, the instalment never rounds below the first month's interest.
  const { grown, base } = getGrowthRatio(annualRate, monthCount);
  const interest = principal.times(annualRate);
  const surplus = interest.times(base).dividedBy(grown.minus(base));
  return roundMoney(interest.plus(surplus).dividedBy(MONTHLY_RATE_DIVISOR));
}

/** Returns the principal that `monthCount` payments of `instalment` repay, rounded down. */
export function calculatePresentValue(
  instalment: Decimal,
  annualRate: Decimal,
  monthCount: number,
): Decimal {
  if (annualRate.isZero()) {
    return instalment.times(monthCount);
  }
  const { grown, base } = getGrowthRatio(annualRate, monthCount);
  return instalment
    .times(MONTHLY_RATE_DIVISOR)
    .times(grown.minus(base))
    .dividedBy(annualRate.times(grown))
    .toDecimalPlaces(2, Decimal.ROUND_DOWN);
}

/** Equal monthly payments, except that the last may differ. */
export interface PaymentPlan {
  instalment: Decimal;
  finalInstalment: Decimal;
  paymentCount: number;
}

export function sumPayments({ instalment, finalInstalment, paymentCount }: PaymentPlan): Decimal {
  return instalment.times(paymentCount - 1).plus(finalInstalment);
}

const BISECTION_STEPS = 120;
const RELIABLE_DIGITS = 13;

/**
 * Returns 12 times the monthly rate, in percent, at which the payments are worth `amountReceived`.
 * The bracket starts at 0, so the root is never negative. A rate is not money and is shown to two
 * decimals, so the search runs on floats.
 */
export function findAnnualPercentageRate(plan: PaymentPlan, amountReceived: Decimal): Decimal {
  const total = sumPayments(plan);
  if (total.lessThanOrEqualTo(amountReceived)) {
    return ZERO;
  }
  const instalment = plan.instalment.toNumber();
  const finalInstalment = plan.finalInstalment.toNumber();
  const target = amountReceived.toNumber();
  let lowerRate = 0;
  let upperRate = total.toNumber() / target;
  for (let step = 0; step < BISECTION_STEPS; step += 1) {
    const rate = (lowerRate + upperRate) / 2;
    const logGrowth = Math.log1p(rate);
    const presentValue =
      (instalment * -Math.expm1(-logGrowth * (plan.paymentCount - 1))) / rate +
      finalInstalment * Math.exp(-logGrowth * plan.paymentCount);
    if (presentValue > target) {
      lowerRate = rate;
    } else {
      upperRate = rate;
    }
  }
  return MONTHLY_RATE_DIVISOR.times(upperRate).toSignificantDigits(RELIABLE_DIGITS);
}
