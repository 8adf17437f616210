import { HUNDRED } from '../../formatting/decimal';
import { createWorkedLine } from '../common/worked-amount';
import { defineMoneyField, definePercentField, defineTermField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asMonths, asRate } from '../engine/quantity';
import type { Note } from '../engine/result';
import { createInfoNote, createNextTool, createWarningNote } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { calculateGratuity } from './entitlements';

export const gratuityTool = defineTool({
  id: 'gratuity',
  category: 'salary',
  guideId: 'leaving-a-job',
  rateTableIds: ['gratuity-rate', 'employment-code'],
  inputSchema: [
    defineMoneyField('basicPay', { required: true }),
    defineTermField('monthCount', { required: true, isHalfWidth: true }),
    definePercentField('gratuityRate', { isHalfWidth: true }),
  ],
  defaults: {
    gratuityRate: (_inputs, { rates }) => rates.getFigure('gratuity-rate').times(HUNDRED),
  },
  calculateResult({ basicPay, monthCount, gratuityRate }, { rates }) {
    const rate = gratuityRate.dividedBy(HUNDRED);
    const minimumRate = rates.getFigure('gratuity-rate');
    const longContractMonths = rates.getFigure('employment-code', 'gratuity-contract-months');
    const gratuity = calculateGratuity(basicPay, monthCount, rate);
    const notes: Note[] = [];
    if (rate.lessThan(minimumRate)) {
      const minimum = asMoney(calculateGratuity(basicPay, monthCount, minimumRate).amount);
      notes.push(
        createWarningNote('gratuity.belowMinimum', { rate: asRate(minimumRate), minimum }),
      );
    }
    if (longContractMonths.greaterThanOrEqualTo(monthCount)) {
      notes.push(createInfoNote('gratuity.shortContract', { term: asMonths(longContractMonths) }));
    }
    return {
      outputs: { gratuity: asMoney(gratuity.amount) },
      headline: { caption: createMessage('gratuity.taxFree') },
      sections: [{ lines: [createWorkedLine('gratuity.outputs.gratuity', gratuity)] }],
      notes: [...notes, createInfoNote('gratuity.exemptWorkers')],
      nextTool: createNextTool('terminal-benefits', 'gratuity.nextTool', {
        reason: 'contract-end',
        basicPay,
      }),
    };
  },
});
