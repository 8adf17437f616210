import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { Decimal, ONE, roundMoney, ZERO } from '../../formatting/decimal';
import {
  defineEnumField,
  defineMoneyField,
  definePercentField,
  defineTermField,
  MAXIMUM_TERM_MONTHS,
} from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asMoney, asMonths, asTypedRate, isWithinResultLimit } from '../engine/quantity';
import type { CalculationResult, Note } from '../engine/result';
import {
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createNextTool,
  createSummedSection,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import {
  calculateGrowth,
  calculatePeriodFactor,
  dropInexactDigits,
  projectBalance,
} from './growth';
import {
  createDepositLines,
  createGrowthChart,
  projectPlan,
  type SavingsPlan,
  sumDeposits,
} from './savings-plan';

/** Returns `plan` with the smallest monthly deposit that reaches `target`. */
function solveForDeposit(plan: SavingsPlan, target: Decimal): SavingsPlan {
  const growth = calculateGrowth(plan.monthlyFactor, plan.monthCount);
  const shortfall = target.minus(projectBalance(plan.openingAmount, ZERO, growth));
  const exactDeposit = dropInexactDigits(shortfall.dividedBy(growth.annuityFactor));
  const monthlyDeposit = shortfall.greaterThan(0)
    ? exactDeposit.toDecimalPlaces(2, Decimal.ROUND_UP)
    : ZERO;
  return { ...plan, monthlyDeposit };
}

/** Returns the fractional term in floating point. It is Infinity if the balance never grows. */
function estimateMonthCount(plan: SavingsPlan, target: Decimal): number {
  const monthlyRate = plan.monthlyFactor.minus(ONE).toNumber();
  const shortfall = target.minus(plan.openingAmount).toNumber();
  const firstGain = plan.openingAmount.toNumber() * monthlyRate + plan.monthlyDeposit.toNumber();
  const linearTerm = shortfall / firstGain;
  return monthlyRate === 0
    ? linearTerm
    : Math.log1p(monthlyRate * linearTerm) / Math.log1p(monthlyRate);
}

/** Returns `plan` with the fewest months that reach `target`. */
function solveForTerm(plan: SavingsPlan, target: Decimal): SavingsPlan {
  if (plan.openingAmount.greaterThanOrEqualTo(target)) {
    return { ...plan, monthCount: 0 };
  }
  // The answer is the nearest whole month or the next; the decimal balance decides which.
  const nearest = Math.min(Math.round(estimateMonthCount(plan, target)), MAXIMUM_TERM_MONTHS);
  const isReached = projectPlan({ ...plan, monthCount: nearest }).greaterThanOrEqualTo(target);
  const monthCount = isReached ? nearest : nearest + 1;
  if (monthCount > MAXIMUM_TERM_MONTHS) {
    const longest = solveForDeposit({ ...plan, monthCount: MAXIMUM_TERM_MONTHS }, target);
    throw new InputError('monthlyDeposit', 'savings-goal.tooSlowError', {
      term: asMonths(MAXIMUM_TERM_MONTHS),
      deposit: asKwacha(longest.monthlyDeposit),
    });
  }
  return { ...plan, monthCount };
}

/** `2 years and 3 months`, or nothing for a term under a year. */
function describeYears(monthCount: number): Message | undefined {
  if (monthCount < MONTHS_PER_YEAR) {
    return undefined;
  }
  const years = createMessage('savings-goal.years', {
    count: Math.floor(monthCount / MONTHS_PER_YEAR),
  });
  const remainingMonths = monthCount % MONTHS_PER_YEAR;
  return remainingMonths === 0
    ? years
    : createMessage('savings-goal.yearsAndMonths', { years, months: asMonths(remainingMonths) });
}

function createNotes(plan: SavingsPlan, target: Decimal, annualRate: Decimal): Note[] {
  if (plan.openingAmount.greaterThanOrEqualTo(target)) {
    return [createInfoNote('savings-goal.notes.alreadyReached')];
  }
  if (plan.monthlyDeposit.isZero()) {
    return [createInfoNote('savings-goal.notes.interestSuffices')];
  }
  return annualRate.isZero() ? [] : [createInfoNote('savings.monthEndNote')];
}

function explainPlan(plan: SavingsPlan, annualRate: Decimal): Omit<CalculationResult, 'outputs'> {
  const balance = roundMoney(projectPlan(plan));
  const deposits = sumDeposits(plan);
  const depositLines = createDepositLines(plan);
  const depositHighlight = createHighlight('savings.deposits', asMoney(deposits));
  // At an extreme rate even K0.01 a month overshoots the goal by more than can be shown.
  if (!isWithinResultLimit(asMoney(balance))) {
    return { sections: [createSummedSection(depositLines, 'savings.deposits')] };
  }
  const interest = balance.minus(deposits);
  const working = createMessage('savings.interestWorking', { rate: asTypedRate(annualRate) });
  return {
    highlights: [depositHighlight, createHighlight('terms.interest', asMoney(interest))],

    sections: [
      createSummedSection(
        [...depositLines, createMoneyLine('terms.interest', interest, working)],
        createMessage('savings.balanceAfter', { term: asMonths(plan.monthCount) }),
      ),
    ],
    chart: createGrowthChart(plan, balance),
  };
}

export const savingsGoalTool = defineTool({
  id: 'savings-goal',
  category: 'investments',
  guideId: 'growing-savings',
  rateTableIds: [],
  inputSchema: [
    defineEnumField('solveFor', ['deposit', 'term']),
    defineMoneyField('targetAmount', { required: true }),
    defineMoneyField('monthlyDeposit', { required: true }),
    defineTermField('monthCount', { required: true, isHalfWidth: true }),
    definePercentField('annualRate', { isHalfWidth: true }),
    defineMoneyField('initialDeposit'),
  ],
  visibility: {
    monthCount: ({ solveFor }) => solveFor !== 'term',
    monthlyDeposit: ({ solveFor }) => solveFor === 'term',
  },
  calculateResult(inputs) {
    const { targetAmount, annualRate } = inputs;
    const isSolvingTerm = inputs.solveFor === 'term';
    const typedPlan = {
      openingAmount: inputs.initialDeposit,
      monthlyDeposit: inputs.monthlyDeposit,
      monthCount: inputs.monthCount,
      monthlyFactor: calculatePeriodFactor(annualRate, MONTHS_PER_YEAR),
    };
    const plan = (isSolvingTerm ? solveForTerm : solveForDeposit)(typedPlan, targetAmount);
    const termHeadline = {
      label: createMessage('savings-goal.outputs.monthCount'),
      value: asMonths(plan.monthCount),
      caption: describeYears(plan.monthCount),
    };
    const yearCount = Math.round(plan.monthCount / MONTHS_PER_YEAR);
    return {
      outputs: {
        monthlyDeposit: asMoney(plan.monthlyDeposit),
        monthCount: asMonths(plan.monthCount),
      },
      headline: isSolvingTerm ? termHeadline : undefined,
      ...explainPlan(plan, annualRate),
      notes: createNotes(plan, targetAmount, annualRate),
      nextTool:
        yearCount === 0
          ? undefined
          : createNextTool('inflation', 'savings-goal.nextTool', {
              mode: 'future',
              amount: targetAmount,
              yearCount,
            }),
    };
  },
});
