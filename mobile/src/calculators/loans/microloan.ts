import { HUNDRED } from '../../formatting/decimal';
import { createAnnualRateLine } from '../common/interest';
import { applyRate, createWorkedLine } from '../common/worked-amount';
import { defineIntField, defineMoneyField, definePercentField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asDays, asMoney, asTypedRate } from '../engine/quantity';
import { createHighlight, createMoneyLine, createSummedSection } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { deductUpfrontFee } from './amortisation';

export const microloanTool = defineTool({
  id: 'microloan',
  category: 'loans',
  guideId: 'borrowing-safely',
  rateTableIds: ['microloan-presets'],
  inputSchema: [
    defineMoneyField('principal', { required: true, isPositive: true }),
    definePercentField('feeRate', { required: true, isHalfWidth: true }),
    defineIntField('dayCount', {
      required: true,
      unit: 'days',
      min: 1,
      max: 3650,
      isHalfWidth: true,
    }),
    defineMoneyField('upfrontFee', { isAdvanced: true }),
  ],
  getPresets(rates) {
    // Each row's key is its term in days.
    const rows = rates
      .getRevision('microloan-presets')
      .rows.filter(({ key = '' }) => /^[1-9]\d{0,2}$/.test(key));
    return rows.map(({ key, rate }) => {
      const feeRate = HUNDRED.times(rate).toDecimalPlaces(4);
      return {
        label: createMessage('microloan.preset', {
          term: asDays(Number(key)),
          rate: asTypedRate(feeRate),
        }),
        inputs: { dayCount: key, feeRate: feeRate.toFixed() },
      };
    });
  },
  calculateResult({ principal, feeRate, dayCount, upfrontFee }, { rates }) {
    // The presets are on screen with every result, so their source is cited with it.
    rates.getRevision('microloan-presets');
    const amountReceived = deductUpfrontFee(principal, upfrontFee);
    const interest = applyRate(principal, feeRate.dividedBy(HUNDRED));
    const totalCost = interest.amount.plus(upfrontFee);
    const rateLine = createAnnualRateLine(
      'microloan.outputs.annualPercentageRate',
      totalCost,
      amountReceived,
      dayCount,
    );
    const annualPercentageRate = rateLine.amount;

    const interestLine = createWorkedLine('microloan.termFee', interest);
    const repaymentLines = [createMoneyLine('loan.borrowed', principal), interestLine];
    const costLines = [interestLine, createMoneyLine('fields.upfrontFee.label', upfrontFee)];

    return {
      outputs: {
        totalRepayment: asMoney(principal.plus(interest.amount)),
        totalCost: asMoney(totalCost),
        annualPercentageRate,
      },
      highlights: [
        createHighlight('loan.totalCost', asMoney(totalCost)),
        createHighlight('microloan.outputs.annualPercentageRate', annualPercentageRate),
      ],
      sections: [
        createSummedSection(repaymentLines, 'microloan.outputs.totalRepayment'),
        ...(upfrontFee.isZero() ? [] : [createSummedSection(costLines, 'loan.totalCost')]),
        { title: createMessage('microloan.rateTitle'), lines: [rateLine] },
      ],
    };
  },
});
