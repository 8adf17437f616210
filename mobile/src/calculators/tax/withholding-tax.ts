import { ONE, roundMoney } from '../../formatting/decimal';
import { TABLE_CATALOG } from '../../rate-pack/table-catalog';
import { defineEnumField, defineMoneyField } from '../engine/fields';
import { asKwacha, asMoney, asRate } from '../engine/quantity';
import {
  createDeductionLine,
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createSummedSection,
  describeQuotient,
  describeRateOnBase,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { describeDueDay } from './periodic-tax';

export const withholdingTaxTool = defineTool({
  id: 'withholding-tax',
  category: 'tax',
  guideId: 'withholding-tax',
  rateTableIds: ['withholding-tax-resident', 'withholding-tax-non-resident', 'due-days'],
  inputSchema: [
    defineEnumField('paymentType', TABLE_CATALOG['withholding-tax-resident'].keys),
    defineEnumField('residency', ['resident', 'non-resident']),
    defineMoneyField('amount', { required: true }),
    defineEnumField('amountType', ['gross', 'net']),
  ],
  calculateResult({ paymentType, residency, amount, amountType }, { rates }) {
    const rate = rates.getFigure(`withholding-tax-${residency}`, paymentType);
    const isGross = amountType === 'gross';
    const keptShare = ONE.minus(rate);
    const grossAmount = isGross ? amount : roundMoney(amount.dividedBy(keptShare));
    const tax = isGross ? roundMoney(amount.times(rate)) : grossAmount.minus(amount);
    const outputs = {
      tax: asMoney(tax),
      grossAmount: asMoney(grossAmount),
      netAmount: asMoney(grossAmount.minus(tax)),
    };
    const grossWorking = isGross
      ? undefined
      : describeQuotient(asKwacha(amount), asRate(keptShare));
    const lines = [
      createMoneyLine('withholding-tax.outputs.grossAmount', grossAmount, grossWorking),
      createDeductionLine(
        'withholding-tax.outputs.tax',
        tax,
        describeRateOnBase(grossAmount, rate),
      ),
    ];
    return {
      outputs,
      headline: { caption: tax.isZero() ? undefined : describeDueDay('withholding-tax', rates) },
      highlights: [
        createHighlight('withholding-tax.outputs.grossAmount', outputs.grossAmount),
        createHighlight('withholding-tax.outputs.netAmount', outputs.netAmount),
      ],
      sections: [createSummedSection(lines, 'withholding-tax.outputs.netAmount')],
      notes: paymentType === 'interest' ? [createInfoNote('withholding-tax.bankInterest')] : [],
    };
  },
});
