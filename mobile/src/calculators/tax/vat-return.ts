import {
  addDaysToDate,
  addMonthsToDate,
  formatDate,
  formatMonth,
  setDayOfMonth,
} from '../../formatting/dates';
import { addTax, describeTax, extractTax } from '../common/added-tax';
import { defineDateField, defineEnumField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asRate } from '../engine/quantity';
import {
  createDifferenceSection,
  createInfoNote,
  createMoneyLine,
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
    const salesVat = splitAmount(sales, rate);
    const purchasesVat = splitAmount(purchases, rate);
    const [outputVat, inputVat] = [salesVat.tax, purchasesVat.tax];
    const vatPayable = outputVat.minus(inputVat);
    const isRefund = vatPayable.lessThan(0);
    const dueDay = rates.getFigure('due-days', 'vat').toNumber();
    const dueDate = setDayOfMonth(addMonthsToDate(periodDate, 1), dueDay);
    const outputLine = createMoneyLine(
      'vat-return.outputs.outputVat',
      outputVat,
      describeTax(salesVat, rate, isInclusive),
    );
    const inputLine = createMoneyLine(
      'vat-return.outputs.inputVat',
      inputVat,
      describeTax(purchasesVat, rate, isInclusive),
    );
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
        createDifferenceSection(
          [outputLine, inputLine],
          isRefund ? 'vat-return.refundTotal' : 'vat-return.outputs.vatPayable',
          title,
        ),
      ],
      notes: [createInfoNote('vat-return.standardRated')],
    };
  },
});
