import { createWorkedLine } from '../common/worked-amount';
import {
  defineEnumField,
  defineMoneyField,
  definePercentField,
  defineTermField,
} from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney, asMonths, asPercent, asTypedRate } from '../engine/quantity';
import type { BreakdownSection, Note } from '../engine/result';
import {
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createNextTool,
  describeQuotient,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import {
  calculateFlatInterest,
  calculateLoan,
  deductUpfrontFee,
  type Loan,
  LOAN_METHODS,
  type LoanTerms,
} from './amortisation';
import { findAnnualPercentageRate } from './annuity';
import {
  createCostSection,
  createFinalPaymentNotes,
  createFirstPaymentSection,
  createLoanHighlights,
  createLoanSchedule,
  createRepaymentChart,
} from './loan-breakdown';

function createOtherMethodNotes(terms: LoanTerms, loan: Loan): Note[] {
  const isFlat = terms.method === 'flat';
  const otherInterest = isFlat
    ? calculateLoan({ ...terms, method: 'reducing' }).totalInterest
    : calculateFlatInterest(terms).amount;
  if (otherInterest.equals(loan.totalInterest)) {
    return [];
  }
  const key = isFlat ? 'personal-loan.ifReducing' : 'personal-loan.ifFlat';
  return [
    createInfoNote(key, { rate: asTypedRate(terms.annualRate), interest: asMoney(otherInterest) }),
  ];
}

function createFlatInstalmentSection(terms: LoanTerms, loan: Loan): BreakdownSection {
  const instalmentWorking = describeQuotient(
    asKwacha(loan.totalRepayment),
    asMonths(terms.monthCount),
  );
  const totalWorking = createMessage('working.sum', {
    left: asKwacha(terms.principal),
    right: asKwacha(loan.totalInterest),
  });
  return {
    title: createMessage('personal-loan.flatTitle'),
    lines: [
      createWorkedLine('loan.totalInterest', calculateFlatInterest(terms)),
      createMoneyLine('loan.totalRepayment', loan.totalRepayment, totalWorking),
      createMoneyLine('personal-loan.outputs.instalment', loan.instalment, instalmentWorking),
    ],
  };
}

export const personalLoanTool = defineTool({
  id: 'personal-loan',
  category: 'loans',
  guideId: 'flat-and-reducing-interest',
  rateTableIds: [],
  inputSchema: [
    defineMoneyField('principal', { required: true, isPositive: true }),
    definePercentField('annualRate', { required: true, isHalfWidth: true }),
    defineTermField('monthCount', { required: true, isHalfWidth: true }),
    defineEnumField('method', LOAN_METHODS),
    defineMoneyField('upfrontFee', { isAdvanced: true }),
  ],
  calculateResult(inputs) {
    const { principal, monthCount, upfrontFee } = inputs;
    const amountReceived = deductUpfrontFee(principal, upfrontFee);
    const loan = calculateLoan(inputs);
    const annualPercentageRate = asPercent(findAnnualPercentageRate(loan, amountReceived));
    const isRateMisleading = inputs.method === 'flat' || !upfrontFee.isZero();
    return {
      outputs: {
        instalment: asMoney(loan.instalment),
        finalInstalment: asMoney(loan.finalInstalment),
        totalInterest: asMoney(loan.totalInterest),
        totalRepayment: asMoney(loan.totalRepayment),
        annualPercentageRate,
      },
      highlights: [
        ...createLoanHighlights(loan),
        ...(isRateMisleading ? [createHighlight('loan.trueRate', annualPercentageRate)] : []),
      ],
      sections: [
        createCostSection(loan, principal, upfrontFee),
        inputs.method === 'flat'
          ? createFlatInstalmentSection(inputs, loan)
          : createFirstPaymentSection(inputs, loan),
      ],
      chart: createRepaymentChart(loan),
      schedule: createLoanSchedule(loan),
      notes: [
        ...createFinalPaymentNotes(loan, monthCount),
        ...createOtherMethodNotes(inputs, loan),
      ],
      nextTool:
        inputs.method === 'reducing'
          ? createNextTool('early-repayment', 'loan.nextEarlyRepayment', {
              balance: principal,
              annualRate: inputs.annualRate,
              monthCount,
            })
          : createNextTool('loan-comparison', 'personal-loan.nextComparison', {
              principal,
              annualRateA: inputs.annualRate,
              monthCountA: monthCount,
              methodA: inputs.method,
              upfrontFeeA: upfrontFee,
            }),
    };
  },
});
