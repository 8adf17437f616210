import { createWorkedLine } from '../common/worked-amount';
import { defineEnumField, defineMoneyField } from '../engine/fields';
import { asMoney } from '../engine/quantity';
import {
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createSummedSection,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { getCharge, getLevy, MOBILE_MONEY_TABLE_IDS, PROVIDERS } from './charges';

export const sendWithChargesTool = defineTool({
  id: 'send-with-charges',
  category: 'money',
  guideId: 'mobile-money-charges',
  rateTableIds: MOBILE_MONEY_TABLE_IDS,
  inputSchema: [
    defineEnumField('provider', PROVIDERS),
    defineMoneyField('cashAmount', { required: true }),
  ],
  calculateResult({ provider, cashAmount }, { rates }) {
    const tableId = `mobile-money-${provider}` as const;
    const withdrawalFee = getCharge(rates.getScale(tableId, 'withdraw'), cashAmount, 'cashAmount');
    const sendAmount = cashAmount.plus(withdrawalFee.amount);
    const fee = getCharge(rates.getScale(tableId, 'same-network'), sendAmount, 'cashAmount');
    const levy = getLevy('same-network', sendAmount, 'cashAmount', rates);
    const totalCost = asMoney(sendAmount.plus(fee.amount).plus(levy.amount));
    const receiverLines = [
      createMoneyLine('send-with-charges.cash', cashAmount),
      createWorkedLine('send-with-charges.outputs.withdrawalFee', withdrawalFee),
    ];
    const senderLines = [
      createMoneyLine('send-with-charges.outputs.sendAmount', sendAmount),
      createWorkedLine('charges.fee', fee),
      createWorkedLine('charges.levy', levy),
    ];
    return {
      outputs: {
        sendAmount: asMoney(sendAmount),
        withdrawalFee: asMoney(withdrawalFee.amount),
        totalCost,
      },
      highlights: [
        createHighlight('charges.totalCost', totalCost),
        createHighlight('send-with-charges.cash', asMoney(cashAmount)),
      ],
      sections: [
        createSummedSection(
          receiverLines,
          'send-with-charges.outputs.sendAmount',
          'send-with-charges.receiverTitle',
        ),
        createSummedSection(senderLines, 'charges.totalCost', 'send-with-charges.senderTitle'),
      ],
      notes: [createInfoNote('send-with-charges.sameNetwork')],
    };
  },
});
