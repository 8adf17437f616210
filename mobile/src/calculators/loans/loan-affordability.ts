import { clampToZero, HUNDRED, roundMoney } from '../../formatting/decimal';
import { defineMoneyField, definePercentField, defineTermField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asTypedRate } from '../engine/quantity';
import {
  createDeductionLine,
  createDifferenceSection,
  createHighlight,
  createMoneyLine,
  createNextTool,
  createSummedSection,
  createWarningNote,
  describeRateOnBase,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { calculatePresentValue, sumPayments } from './annuity';
import { createPaymentLines } from './loan-breakdown';

export const loanAffordabilityTool = defineTool({
  id: 'loan-affordability',
  category: 'loans',
  guideId: 'borrowing-safely',
  rateTableIds: ['maximum-instalment-ratio'],
  inputSchema: [
    defineMoneyField('netIncome', { required: true }),
    defineMoneyField('monthlyDebtPayment'),
    definePercentField('annualRate', { required: true, isHalfWidth: true }),
    defineTermField('monthCount', { required: true, isHalfWidth: true }),
    definePercentField('maxRatio', { max: 100 }),
  ],
  defaults: {
    maxRatio: (_inputs, { rates }) => rates.getFigure('maximum-instalment-ratio').times(HUNDRED),
  },
  calculateResult({ netIncome, monthlyDebtPayment, maxRatio, annualRate, monthCount }) {
    const ratio = maxRatio.dividedBy(HUNDRED);
    const budget = roundMoney(netIncome.times(ratio));
    const maxInstalment = clampToZero(budget.minus(monthlyDebtPayment));
    const maxLoan = calculatePresentValue(maxInstalment, annualRate, monthCount);
    const isOverBudget = monthlyDebtPayment.greaterThan(budget);
    const sections = [
      createDifferenceSection(
        [
          createMoneyLine(
            'loan-affordability.budget',
            budget,
            describeRateOnBase(netIncome, ratio),
          ),
          createMoneyLine('loan-affordability.debts', monthlyDebtPayment),
        ],
        isOverBudget ? 'loan-affordability.overBudget' : 'loan-affordability.outputs.maxInstalment',
        'loan-affordability.budgetTitle',
      ),
    ];
    const outputs = { maxLoan: asMoney(maxLoan), maxInstalment: asMoney(maxInstalment) };
    if (maxLoan.isZero()) {
      return { outputs, sections, notes: [createWarningNote('loan-affordability.noRoom')] };
    }
    const plan = {
      instalment: maxInstalment,
      finalInstalment: maxInstalment,
      paymentCount: monthCount,
    };
    const interestWorking = createMessage('loan-affordability.interestWorking', {
      rate: asTypedRate(annualRate),
    });
    const loanLines = [
      ...createPaymentLines(plan),
      createDeductionLine('terms.interest', sumPayments(plan).minus(maxLoan), interestWorking),
    ];
    return {
      outputs,
      highlights: [
        createHighlight('loan-affordability.outputs.maxInstalment', outputs.maxInstalment),
      ],
      sections: [
        ...sections,
        createSummedSection(
          loanLines,
          'loan-affordability.outputs.maxLoan',
          'loan-affordability.loanTitle',
        ),
      ],
      nextTool: createNextTool('personal-loan', 'loan-affordability.nextTool', {
        principal: maxLoan,
        annualRate,
        monthCount,
      }),
    };
  },
});
