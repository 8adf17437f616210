import { defineMoneyField, definePercentField, defineTermField } from '../engine/fields';
import { asMoney, asMonths } from '../engine/quantity';
import {
  createDeductionLine,
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createSummedSection,
  omitZeroLine,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import { calculateLoan, repayReducingBalance } from './amortisation';
import { createLoanSchedule, createPaymentLines, createRepaymentChart } from './loan-breakdown';

export const earlyRepaymentTool = defineTool({
  id: 'early-repayment',
  category: 'loans',
  guideId: 'flat-and-reducing-interest',
  rateTableIds: [],
  inputSchema: [
    defineMoneyField('balance', { required: true, isPositive: true }),
    definePercentField('annualRate', { required: true, isHalfWidth: true }),
    defineTermField('monthCount', { required: true, isHalfWidth: true }),
    defineMoneyField('extraMonthly', { isHalfWidth: true }),
    defineMoneyField('lumpSum', { isHalfWidth: true }),
  ],
  calculateResult({ balance, annualRate, monthCount, extraMonthly, lumpSum }) {
    if (lumpSum.greaterThan(balance)) {
      throw new InputError('lumpSum', 'early-repayment.lumpSumAboveBalance');
    }
    const current = calculateLoan({
      principal: balance,
      annualRate,
      monthCount,
      method: 'reducing',
    });
    const newTerms = { principal: balance.minus(lumpSum), annualRate, monthCount };
    const faster = repayReducingBalance(newTerms, current.instalment.plus(extraMonthly));
    const monthsSaved = asMonths(current.paymentCount - faster.paymentCount);
    const isSettled = faster.paymentCount === 0;
    const hasExtraPayment = !extraMonthly.isZero() || !lumpSum.isZero();
    const newLines = [
      ...omitZeroLine(createMoneyLine('early-repayment.fields.lumpSum.label', lumpSum)),
      ...(isSettled ? [] : createPaymentLines(faster)),
      createDeductionLine('early-repayment.fields.balance.label', balance),
    ];
    const currentLines = [
      ...createPaymentLines(current),
      createDeductionLine('early-repayment.fields.balance.label', balance),
    ];
    return {
      outputs: {
        interestSaved: asMoney(current.totalInterest.minus(faster.totalInterest)),
        monthsSaved,
      },
      highlights: [
        createHighlight('early-repayment.outputs.monthsSaved', monthsSaved),
        createHighlight('early-repayment.newTerm', asMonths(faster.paymentCount)),
      ],
      sections: [
        createSummedSection(currentLines, 'loan.totalInterest', 'early-repayment.asAgreed'),
        createSummedSection(newLines, 'loan.totalInterest', 'early-repayment.withExtra'),
      ],
      chart: isSettled ? undefined : createRepaymentChart(faster),
      schedule: isSettled ? undefined : createLoanSchedule(faster),
      notes: [
        createInfoNote(hasExtraPayment ? 'early-repayment.assumptions' : 'early-repayment.noExtra'),
      ],
    };
  },
});
