import { Decimal, HUNDRED, roundMoney } from '../../formatting/decimal';
import { defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney, asPercent } from '../engine/quantity';
import {
  createDifferenceSection,
  createHighlight,
  createMoneyLine,
  createNextTool,
  createWarningNote,
  describeDifference,
  describeProduct,
  describeQuotient,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';

export const savingsGroupTool = defineTool({
  id: 'savings-group',
  category: 'investments',
  guideId: 'growing-savings',
  rateTableIds: [],
  inputSchema: [
    defineMoneyField('memberSavings', { required: true }),
    defineMoneyField('groupSavings', { required: true, isPositive: true }),
    defineMoneyField('fundValue', { required: true }),
    defineMoneyField('memberLoan'),
  ],
  calculateResult({ memberSavings, groupSavings, fundValue, memberLoan }) {
    if (memberSavings.greaterThan(groupSavings)) {
      throw new InputError('memberSavings', 'savings-group.aboveGroupError', {
        savings: asKwacha(groupSavings),
      });
    }
    const shareAmount = roundMoney(fundValue.times(memberSavings).dividedBy(groupSavings));
    const payout = shareAmount.minus(memberLoan);
    const profit = shareAmount.minus(memberSavings);
    const shareWorking = describeQuotient(
      describeProduct(asKwacha(fundValue), asKwacha(memberSavings)),
      asKwacha(groupSavings),
    );
    const profitWorking = describeDifference(
      asKwacha(Decimal.max(shareAmount, memberSavings)),
      asKwacha(Decimal.min(shareAmount, memberSavings)),
    );
    const profitLabel = profit.lessThan(0) ? 'savings-group.loss' : 'savings-group.outputs.profit';
    const isOwing = payout.lessThan(0);
    return {
      outputs: {
        payout: asMoney(payout),
        shareAmount: asMoney(shareAmount),
        profit: asMoney(profit),
      },
      headline: isOwing
        ? {
            label: createMessage('savings-group.owing'),
            value: asMoney(payout.negated()),
            isWarning: true,
          }
        : undefined,
      highlights: [
        createHighlight(profitLabel, asMoney(profit.absoluteValue())),
        createHighlight(
          'savings-group.sharePercent',
          asPercent(memberSavings.times(HUNDRED).dividedBy(groupSavings)),
        ),
      ],
      sections: [
        createDifferenceSection(
          [
            createMoneyLine('savings-group.outputs.shareAmount', shareAmount, shareWorking),
            createMoneyLine('savings-group.loan', memberLoan),
          ],
          isOwing ? 'savings-group.owing' : 'savings-group.outputs.payout',
        ),
        {
          title: createMessage('savings-group.profitTitle'),
          lines: [createMoneyLine(profitLabel, profit.absoluteValue(), profitWorking)],
        },
      ],
      notes: fundValue.lessThan(groupSavings) ? [createWarningNote('savings-group.lossNote')] : [],
      nextTool: payout.greaterThan(0)
        ? createNextTool('compound-interest', 'savings-group.nextTool', { principal: payout })
        : undefined,
    };
  },
});
