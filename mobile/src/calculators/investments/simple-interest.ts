import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { HUNDRED, roundMoney } from '../../formatting/decimal';
import { defineMoneyField, definePercentField, defineTermField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney, asTypedRate } from '../engine/quantity';
import {
  createHighlight,
  createMoneyLine,
  createNextTool,
  createSummedSection,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { createSavingsShares } from './savings-plan';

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
    const interest = roundMoney(
      principal.times(annualRate).times(monthCount).dividedBy(HUNDRED.times(MONTHS_PER_YEAR)),
    );
    const total = asMoney(principal.plus(interest));
    const working = createMessage('simple-interest.working', {
      principal: asKwacha(principal),
      rate: asTypedRate(annualRate),
      monthCount,
    });
    return {
      outputs: { interest: asMoney(interest), total },
      highlights: [createHighlight('simple-interest.outputs.total', total)],
      shares: createSavingsShares(principal, interest),
      sections: [
        createSummedSection(
          [
            createMoneyLine('savings.openingAmount', principal),
            createMoneyLine('terms.interest', interest, working),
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
