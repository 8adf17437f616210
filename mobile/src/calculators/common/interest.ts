import { DAYS_PER_YEAR, MONTHS_PER_YEAR } from '../../formatting/dates';
import { type Decimal, HUNDRED, roundMoney } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import { asDays, asKwacha, asMonths, asNumber, asPercent, asTypedRate } from '../engine/quantity';
import type { BreakdownLine } from '../engine/result';
import { createLine, describeProduct, describeQuotient } from '../engine/result-builders';
import type { WorkedAmount } from './worked-amount';

/** Dividing an annual rate in percent by this gives the monthly rate as a fraction. */
export const MONTHLY_RATE_DIVISOR = HUNDRED.times(MONTHS_PER_YEAR);

/** Returns the interest on `principal` alone over the term. `annualRate` is in percent. */
export function calculateSimpleInterest(
  principal: Decimal,
  annualRate: Decimal,
  monthCount: number,
): WorkedAmount {
  const yearlyInterest = describeProduct(asKwacha(principal), asTypedRate(annualRate));
  return {
    amount: roundMoney(
      principal.times(annualRate).times(monthCount).dividedBy(MONTHLY_RATE_DIVISOR),
    ),
    working: describeQuotient(
      describeProduct(yearlyInterest, asMonths(monthCount)),
      asNumber(MONTHS_PER_YEAR),
    ),
  };
}

/** Returns the line of the simple yearly rate at which `principal` earns `interest` in `dayCount`. */
export function createAnnualRateLine(
  label: ToolTextKey,
  interest: Decimal,
  principal: Decimal,
  dayCount: number,
): BreakdownLine {
  const rate = interest.times(HUNDRED).times(DAYS_PER_YEAR).dividedBy(principal.times(dayCount));
  const termRate = describeQuotient(asKwacha(interest), asKwacha(principal));
  const working = describeQuotient(
    describeProduct(termRate, asNumber(DAYS_PER_YEAR)),
    asDays(dayCount),
  );
  return createLine(label, asPercent(rate), working);
}
