import { createWorkedLine } from '../common/worked-amount';
import { defineEnumField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney } from '../engine/quantity';
import {
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createNextTool,
  createSummedSection,
  omitZeroLine,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import {
  findFeeGrid,
  getCharge,
  getLevy,
  getProviderName,
  MOBILE_MONEY_TABLE_IDS,
  PROVIDERS,
  TRANSACTION_TYPES,
} from './charges';

export const mobileMoneyTool = defineTool({
  id: 'mobile-money',
  category: 'money',
  guideId: 'mobile-money-charges',
  rateTableIds: MOBILE_MONEY_TABLE_IDS,
  inputSchema: [
    defineEnumField('provider', PROVIDERS),
    defineEnumField('transactionType', TRANSACTION_TYPES),
    defineMoneyField('amount', { required: true }),
    defineMoneyField('operatorFee', { required: true }),
  ],
  visibility: {
    operatorFee: ({ provider, transactionType }, { rates }) =>
      provider !== undefined &&
      transactionType !== undefined &&
      !findFeeGrid(provider, transactionType, rates),
  },
  requiredMessages: {
    operatorFee: ({ provider = 'airtel' }) =>
      createMessage('mobile-money.feeUnknown', { provider: getProviderName(provider) }),
  },

  calculateResult({ provider, transactionType, amount, operatorFee }, { rates }) {
    const grid = findFeeGrid(provider, transactionType, rates);
    const providerName = getProviderName(provider);
    const fee = grid ? getCharge(grid, amount, 'amount') : { amount: operatorFee };
    const levy = getLevy(transactionType, amount, 'amount', rates);
    const totalCharges = fee.amount.plus(levy.amount);
    const totalCost = asMoney(amount.plus(totalCharges));
    const isWithdrawal = transactionType === 'withdraw';
    const receivedLabel = isWithdrawal
      ? 'mobile-money.cashInHand'
      : 'mobile-money.outputs.receivedAmount';
    const lines = [
      createMoneyLine(receivedLabel, amount),
      createWorkedLine('charges.fee', fee),
      ...omitZeroLine(createWorkedLine('charges.levy', levy)),
    ];
    return {
      outputs: {
        totalCharges: asMoney(totalCharges),
        fee: asMoney(fee.amount),
        levy: asMoney(levy.amount),
        totalCost,
        receivedAmount: asMoney(amount),
      },
      highlights: [
        createHighlight('charges.totalCost', totalCost),
        createHighlight(receivedLabel, asMoney(amount)),
      ],
      sections: [createSummedSection(lines, 'charges.totalCost')],
      notes: grid ? [] : [createInfoNote('mobile-money.feeTyped', { provider: providerName })],
      nextTool: createNextTool('mobile-money-comparison', 'mobile-money.nextTool', {
        transactionType,
        amount,
      }),
    };
  },
});
