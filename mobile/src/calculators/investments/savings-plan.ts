import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { clampToZero, type Decimal, roundMoney } from '../../formatting/decimal';
import { createMessage } from '../engine/message';
import { asKwacha, asMonths } from '../engine/quantity';
import type { BreakdownLine, Chart } from '../engine/result';
import { createMoneyLine, describeProduct, omitZeroLine } from '../engine/result-builders';
import { calculateGrowth, projectBalance } from './growth';

/** An opening amount, then a deposit at the end of each month. */
export interface SavingsPlan {
  openingAmount: Decimal;
  monthlyDeposit: Decimal;
  monthCount: number;
  /** 1 plus the monthly rate. */
  monthlyFactor: Decimal;
}

export function sumDeposits(plan: SavingsPlan, monthCount = plan.monthCount): Decimal {
  return plan.openingAmount.plus(plan.monthlyDeposit.times(monthCount));
}

export function createDepositLines(plan: SavingsPlan): BreakdownLine[] {
  const { openingAmount, monthlyDeposit, monthCount } = plan;
  return [
    createMoneyLine('savings.openingAmount', openingAmount),
    createMoneyLine(
      'savings.monthlyDeposits',
      monthlyDeposit.times(monthCount),
      describeProduct(asKwacha(monthlyDeposit), asMonths(monthCount)),
    ),
  ].flatMap(omitZeroLine);
}

/** Returns a column per year, or per month for a term of up to a year, ending at `finalBalance`. */
export function createGrowthChart(plan: SavingsPlan, finalBalance: Decimal): Chart | undefined {
  const { monthCount, monthlyDeposit } = plan;
  if (monthCount < 2) {
    return undefined;
  }
  const stepMonths = monthCount > MONTHS_PER_YEAR ? MONTHS_PER_YEAR : 1;
  const stepGrowth = calculateGrowth(plan.monthlyFactor, stepMonths);
  const stepDeposits = monthlyDeposit.times(stepGrowth.annuityFactor);
  const columns = [];
  let balance = plan.openingAmount;
  for (let step = 1; (step - 1) * stepMonths < monthCount; step += 1) {
    const month = Math.min(step * stepMonths, monthCount);
    balance =
      month === monthCount
        ? finalBalance
        : balance.times(stepGrowth.lumpSumFactor).plus(stepDeposits);
    const deposits = sumDeposits(plan, month);
    const isWholeYear = stepMonths !== 1 && month % MONTHS_PER_YEAR === 0;
    columns.push({
      axisLabel: String(step),
      label: isWholeYear
        ? createMessage('terms.year', { year: step })
        : createMessage('terms.month', { month }),
      values: [deposits, clampToZero(roundMoney(balance).minus(deposits))],
    });
  }
  return {
    kind: 'columns',
    title: createMessage(stepMonths === 1 ? 'savings.monthlyChart' : 'savings.yearlyChart'),
    seriesLabels: [createMessage('savings.deposits'), createMessage('terms.interest')],
    columns,
  };
}

/** Returns the unrounded balance at the end of `plan`. */
export function projectPlan(plan: SavingsPlan): Decimal {
  const growth = calculateGrowth(plan.monthlyFactor, plan.monthCount);
  return projectBalance(plan.openingAmount, plan.monthlyDeposit, growth);
}
