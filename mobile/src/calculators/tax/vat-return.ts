import {
  addDaysToDate,
  addMonthsToDate,
  formatDate,
  formatMonth,
  setDayOfMonth,
} from '../../formatting/dates';
import type { Decimal } from '../../formatting/decimal';
import { addTax, describeExtractedNet, extractTax } from '../common/added-tax';
import { defineDateField, defineEnumField, defineMoneyField } from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asMoney, asRate } from '../engine/quantity';
import {
  createDeductionLine,
  createInfoNote,
  createMoneyLine,
  createSummedSection,
  describeDifference,
  describeRateOnBase,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';

export const vatReturnTool = defineTool({
  id: 'vat-return',
  category: 'tax',
  guideId: 'how-vat-works',
  rateTableIds: ['vat', 'due-days'],
  inputSchema: [
    defineDateField('periodDate', { isMonthOnly: true }),
    defineMoneyField('sales', { required: true, isHalfWidth: true }),
    defineMoneyField('purchases', { isHalfWidth: true }),
    defineEnumField('mode', ['inclusive', 'exclusive']),
  ],
  defaults: { periodDate: (_inputs, { today }) => addDaysToDate(setDayOfMonth(today, 1), -1) },
  calculateResult({ sales, purchases, mode, periodDate }, { rates }) {
    const rate = rates.withDate(periodDate).getFigure('vat');
    const isInclusive = mode === 'inclusive';
    const splitAmount = isInclusive ? extractTax : addTax;
    const describeVat = (amount: Decimal): Message =>
      isInclusive
        ? describeDifference(asKwacha(amount), describeExtractedNet(amount, rate))
        : describeRateOnBase(amount, rate);
    const outputVat = splitAmount(sales, rate).tax;
    const inputVat = splitAmount(purchases, rate).tax;
    const vatPayable = outputVat.minus(inputVat);
    const isRefund = vatPayable.lessThan(0);
    const dueDay = rates.getFigure('due-days', 'vat').toNumber();
    const dueDate = setDayOfMonth(addMonthsToDate(periodDate, 1), dueDay);
    const lines = [
      createMoneyLine('vat-return.outputs.outputVat', outputVat, describeVat(sales)),
      createDeductionLine('vat-return.outputs.inputVat', inputVat, describeVat(purchases)),
    ];
    const title = createMessage('vat-return.period', {
      month: formatMonth(periodDate),
      rate: asRate(rate),
    });
    return {
      outputs: {
        vatPayable: asMoney(vatPayable),
        outputVat: asMoney(outputVat),
        inputVat: asMoney(inputVat),
      },
      headline: {
        label: isRefund ? createMessage('vat-return.refund') : undefined,
        value: asMoney(vatPayable.absoluteValue()),
        caption: createMessage('vat-return.dueDate', { date: formatDate(dueDate) }),
      },
      sections: [
        createSummedSection(
          lines,
          isRefund ? 'vat-return.refundTotal' : 'vat-return.outputs.vatPayable',
          title,
        ),
      ],
      notes: [createInfoNote('vat-return.standardRated')],
    };
  },
});
