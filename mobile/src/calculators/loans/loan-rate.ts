import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { defineMoneyField, defineTermField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asPercent } from '../engine/quantity';
import { createHighlight } from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import { deductUpfrontFee } from './amortisation';
import { findAnnualPercentageRate, sumPayments } from './annuity';
import { createCostSection } from './loan-breakdown';

export const loanRateTool = defineTool({
  id: 'loan-rate',
  category: 'loans',
  guideId: 'flat-and-reducing-interest',
  rateTableIds: [],
  inputSchema: [
    defineMoneyField('principal', { required: true, isPositive: true }),
    defineMoneyField('instalment', { required: true, isPositive: true, isHalfWidth: true }),
    defineTermField('monthCount', { required: true, isHalfWidth: true }),
    defineMoneyField('upfrontFee'),
  ],
  calculateResult({ principal, instalment, monthCount, upfrontFee }) {
    const amountReceived = deductUpfrontFee(principal, upfrontFee);
    const plan = { instalment, finalInstalment: instalment, paymentCount: monthCount };
    const totalRepayment = sumPayments(plan);
    if (totalRepayment.lessThan(principal)) {
      throw new InputError('instalment', 'loan-rate.paymentsTooLow', {
        total: asMoney(totalRepayment),
      });
    }
    const annualRate = findAnnualPercentageRate(plan, amountReceived);
    const totalCost = asMoney(totalRepayment.minus(amountReceived));
    return {
      outputs: { annualPercentageRate: asPercent(annualRate), totalCost },
      headline: {
        caption: createMessage('loan-rate.monthlyRate', {
          rate: asPercent(annualRate.dividedBy(MONTHS_PER_YEAR)),
        }),
      },
      highlights: [
        createHighlight('loan.totalCost', totalCost),
        createHighlight('loan.totalRepayment', asMoney(totalRepayment)),
      ],
      sections: [createCostSection(plan, principal, upfrontFee)],
    };
  },
});
