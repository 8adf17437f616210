import { HUNDRED, roundMoney } from '../../formatting/decimal';
import { defineIntField, defineMoneyField, definePercentField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asDays, asKwacha, asMoney, asNumber, asPercent, asTypedRate } from '../engine/quantity';
import {
  createHighlight,
  createLine,
  createMoneyLine,
  createSummedSection,
  describeProduct,
  describeQuotient,
  describeRateOnBase,
  omitZeroLine,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { deductUpfrontFee } from './amortisation';

const DAYS_PER_YEAR = 365;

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
    const rate = feeRate.dividedBy(HUNDRED);
    const interest = roundMoney(principal.times(rate));
    const totalCost = interest.plus(upfrontFee);
    const annualPercentageRate = asPercent(
      totalCost.times(HUNDRED).times(DAYS_PER_YEAR).dividedBy(amountReceived.times(dayCount)),
    );
    const rateWorking = describeQuotient(
      describeProduct(
        describeQuotient(asKwacha(totalCost), asKwacha(amountReceived)),
        asNumber(DAYS_PER_YEAR),
      ),
      asDays(dayCount),
    );
    const repaymentLines = [
      createMoneyLine('loan.borrowed', principal),
      createMoneyLine('terms.interest', interest, describeRateOnBase(principal, rate)),
    ];
    return {
      outputs: {
        totalRepayment: asMoney(principal.plus(interest)),
        totalCost: asMoney(totalCost),
        annualPercentageRate,
      },
      highlights: [
        createHighlight('loan.totalCost', asMoney(totalCost)),
        createHighlight('microloan.outputs.annualPercentageRate', annualPercentageRate),
      ],
      sections: [
        createSummedSection(repaymentLines, 'microloan.outputs.totalRepayment'),
        {
          lines: [
            ...omitZeroLine(createMoneyLine('fields.upfrontFee.label', upfrontFee)),
            createLine('microloan.outputs.annualPercentageRate', annualPercentageRate, rateWorking),
          ],
        },
      ],
    };
  },
});
