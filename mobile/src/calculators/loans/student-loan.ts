import { HUNDRED, ZERO } from '../../formatting/decimal';
import {
  defineMoneyField,
  definePercentField,
  defineTermField,
  MAXIMUM_TERM_MONTHS,
} from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asMonths } from '../engine/quantity';
import { createInfoNote, createNextTool, createWarningNote } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { calculateLoan, type LoanTerms } from './amortisation';
import {
  createCostSection,
  createFinalPaymentNotes,
  createFirstPaymentSection,
  createLoanHighlights,
  createLoanSchedule,
  createRepaymentChart,
} from './loan-breakdown';

export const studentLoanTool = defineTool({
  id: 'student-loan',
  category: 'loans',
  guideId: 'borrowing-safely',
  rateTableIds: ['student-loan-rate', 'student-loan-terms'],
  inputSchema: [
    defineMoneyField('principal', { required: true, isPositive: true }),
    definePercentField('annualRate', { isHalfWidth: true }),
    defineTermField('monthCount', { isHalfWidth: true }),
  ],
  defaults: {
    annualRate: (_inputs, { rates }) => rates.getFigure('student-loan-rate').times(HUNDRED),
    monthCount: (_inputs, { rates }) =>
      rates
        .getFigure('student-loan-terms', 'maximum-months')
        .clampedTo(1, MAXIMUM_TERM_MONTHS)
        .floor()
        .toNumber(),
  },
  help: {
    principal: (_inputs, { rates }) =>
      createMessage('student-loan.balanceHelp', {
        term: asMonths(rates.getFigure('student-loan-terms', 'grace-months')),
      }),
  },
  calculateResult(inputs, { rates }) {
    const { principal, annualRate, monthCount } = inputs;
    const terms: LoanTerms = { ...inputs, method: 'reducing' };
    const loan = calculateLoan(terms);
    const maximumMonths = rates.getFigure('student-loan-terms', 'maximum-months');
    const isTooLong = maximumMonths.lessThan(monthCount);
    return {
      outputs: {
        instalment: asMoney(loan.instalment),
        totalInterest: asMoney(loan.totalInterest),
        totalRepayment: asMoney(loan.totalRepayment),
      },
      highlights: createLoanHighlights(loan),
      sections: [createCostSection(loan, principal, ZERO), createFirstPaymentSection(terms, loan)],
      chart: createRepaymentChart(loan),
      schedule: createLoanSchedule(loan),
      notes: [
        ...(isTooLong
          ? [createWarningNote('student-loan.termTooLong', { term: asMonths(maximumMonths) })]
          : []),
        ...createFinalPaymentNotes(loan, monthCount),
        createInfoNote('student-loan.insurance'),
      ],
      nextTool: createNextTool('early-repayment', 'loan.nextEarlyRepayment', {
        balance: principal,
        annualRate,
        monthCount,
      }),
    };
  },
});
