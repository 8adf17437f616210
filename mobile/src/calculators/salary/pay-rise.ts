import { defineEnumField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney } from '../engine/quantity';
import { createHighlight, createInfoNote, createNextTool } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { calculatePayslip, PAYSLIP_TABLE_IDS } from './payslip';
import { createExtraPaySection } from './payslip-breakdown';

export const payRiseTool = defineTool({
  id: 'pay-rise',
  category: 'salary',
  guideId: 'reading-a-payslip',
  rateTableIds: PAYSLIP_TABLE_IDS,
  inputSchema: [
    defineMoneyField('grossPay', { required: true }),
    defineEnumField('increaseType', ['salary', 'bonus']),
    defineMoneyField('increase', { required: true }),
  ],
  calculateResult({ grossPay, increase, increaseType }, { rates }) {
    const isBonus = increaseType === 'bonus';
    const newGrossPay = grossPay.plus(increase);
    const newBasicPay = isBonus ? grossPay : newGrossPay;
    const before = calculatePayslip(
      { grossPay, basicPay: grossPay, includeContributions: true },
      rates,
    );
    const after = calculatePayslip(
      { grossPay: newGrossPay, basicPay: newBasicPay, includeContributions: true },
      rates,
    );
    return {
      outputs: {
        takeHomeIncrease: asMoney(after.takeHomePay.minus(before.takeHomePay)),
        payeIncrease: asMoney(after.paye.tax.minus(before.paye.tax)),
      },
      headline: isBonus ? { label: createMessage('pay-rise.bonusKept') } : undefined,
      highlights: [
        createHighlight('pay-rise.before', asMoney(before.takeHomePay)),
        createHighlight('pay-rise.after', asMoney(after.takeHomePay)),
      ],
      sections: [createExtraPaySection(before, after)],
      notes: [createInfoNote(isBonus ? 'pay-rise.bonusNote' : 'payslip.noAllowances')],
      nextTool: createNextTool('paye', 'pay-rise.nextTool', {
        grossPay: newGrossPay,
        basicPay: newBasicPay,
      }),
    };
  },
});
