import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { HUNDRED, ONE, roundMoney } from '../../formatting/decimal';
import {
  defineEnumField,
  defineMoneyField,
  definePercentField,
  defineTermField,
} from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asMonths, asTypedRate } from '../engine/quantity';
import {
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createNextTool,
  createSummedSection,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { calculatePeriodFactor, raiseToFraction } from './growth';
import { createDepositLines, createGrowthChart, projectPlan, sumDeposits } from './savings-plan';

const PERIODS_PER_YEAR = { monthly: 12, quarterly: 4, annually: 1 } as const;
const SHOWN_RATE_DECIMALS = 6;

export const compoundInterestTool = defineTool({
  id: 'compound-interest',
  category: 'investments',
  guideId: 'growing-savings',
  rateTableIds: [],
  inputSchema: [
    defineMoneyField('principal', { required: true, isPositive: true }),
    defineMoneyField('monthlyDeposit'),
    definePercentField('annualRate', { required: true, isHalfWidth: true }),
    defineTermField('monthCount', { required: true, isHalfWidth: true }),
    defineEnumField('compounding', ['monthly', 'quarterly', 'annually']),
  ],
  calculateResult({ principal, monthlyDeposit, annualRate, monthCount, compounding }) {
    const periodsPerYear = PERIODS_PER_YEAR[compounding];
    const periodFactor = calculatePeriodFactor(annualRate, periodsPerYear);
    const monthlyFactor = raiseToFraction(periodFactor, 1, MONTHS_PER_YEAR / periodsPerYear);
    const plan = { openingAmount: principal, monthlyDeposit, monthCount, monthlyFactor };
    const futureValue = roundMoney(projectPlan(plan));
    const totalDeposits = sumDeposits(plan);
    const interest = futureValue.minus(totalDeposits);
    const monthlyRate = monthlyFactor.minus(ONE).times(HUNDRED);
    const interestWorking =
      compounding === 'monthly'
        ? createMessage('savings.interestWorking', { rate: asTypedRate(annualRate) })
        : createMessage('compound-interest.interestWorking', {
            rate: asTypedRate(monthlyRate.toDecimalPlaces(SHOWN_RATE_DECIMALS)),
          });
    return {
      outputs: {
        futureValue: asMoney(futureValue),
        totalDeposits: asMoney(totalDeposits),
        interest: asMoney(interest),
      },
      headline: { label: createMessage('savings.balanceAfter', { term: asMonths(monthCount) }) },
      highlights: [
        createHighlight('savings.deposits', asMoney(totalDeposits)),
        createHighlight('terms.interest', asMoney(interest)),
      ],

      sections: [
        createSummedSection(
          [
            ...createDepositLines(plan),
            createMoneyLine('terms.interest', interest, interestWorking),
          ],
          'compound-interest.outputs.futureValue',
        ),
      ],
      chart: createGrowthChart(plan, futureValue),
      notes: monthlyDeposit.isZero() ? [] : [createInfoNote('savings.monthEndNote')],
      nextTool: createNextTool('savings-goal', 'compound-interest.nextTool', {
        initialDeposit: principal,
        annualRate,
        monthCount,
      }),
    };
  },
});
