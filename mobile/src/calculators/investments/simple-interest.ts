import { calculateSimpleInterest } from '../common/interest';
import { createWorkedLine } from '../common/worked-amount';
import { defineMoneyField, definePercentField, defineTermField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney } from '../engine/quantity';
import {
  createHighlight,
  createMoneyLine,
  createNextTool,
  createSummedSection,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';

export const simpleInterestTool = defineTool({
  id: 'simple-interest',
  category: 'investments',
  guideId: 'growing-savings',
  rateTableIds: [],
  inputSchema: [
    defineMoneyField('principal', { required: true, isPositive: true }),
    definePercentField('annualRate', { required: true, isHalfWidth: true }),
    defineTermField('monthCount', { required: true, isHalfWidth: true }),
  ],
  calculateResult({ principal, annualRate, monthCount }) {
    const interest = calculateSimpleInterest(principal, annualRate, monthCount);
    const total = asMoney(principal.plus(interest.amount));
    return {
      outputs: { interest: asMoney(interest.amount), total },
      highlights: [createHighlight('simple-interest.outputs.total', total)],
      shares: [
        { label: createMessage('savings.deposits'), value: principal },
        { label: createMessage('terms.interest'), value: interest.amount },
      ],
      sections: [
        createSummedSection(
          [
            createMoneyLine('savings.openingAmount', principal),
            createWorkedLine('terms.interest', interest),
          ],
          'simple-interest.outputs.total',
        ),
      ],
      nextTool: createNextTool('compound-interest', 'simple-interest.nextTool', {
        principal,
        annualRate,
        monthCount,
      }),
    };
  },
});
