import { type Decimal, roundMoney } from '../../formatting/decimal';
import { createWorkedLine, type WorkedAmount } from '../common/worked-amount';
import { defineEnumField, defineMoneyField, defineNumberField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney, asNumber } from '../engine/quantity';
import {
  createHighlight,
  createInfoNote,
  createSummedSection,
  describeProduct,
  describeQuotient,
  omitZeroLine,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { calculatePayslip, PAYSLIP_TABLE_IDS } from './payslip';
import { createExtraPaySection } from './payslip-breakdown';

/** The hours in a month of 31 days. */
const MAXIMUM_HOURS = 744;

export const overtimeTool = defineTool({
  id: 'overtime',
  category: 'salary',
  guideId: 'leave-and-overtime',
  rateTableIds: ['employment-code', ...PAYSLIP_TABLE_IDS],
  inputSchema: [
    defineEnumField('workerType', ['standard', 'guard']),
    defineMoneyField('basicPay', { required: true }),
    defineNumberField('overtimeHours', { unit: 'hours', max: MAXIMUM_HOURS, isHalfWidth: true }),
    defineNumberField('holidayHours', { unit: 'hours', max: MAXIMUM_HOURS, isHalfWidth: true }),
  ],
  help: {
    overtimeHours: ({ workerType = 'standard' }, { rates }) =>
      createMessage('overtime.hoursHelp', {
        hours: asNumber(rates.getFigure('employment-code', `${workerType}-weekly-hours`)),
      }),
  },
  calculateResult({ basicPay, overtimeHours, holidayHours, workerType }, { rates }) {
    const monthlyHours = rates.getFigure('employment-code', `${workerType}-monthly-hours`);
    const hourlyWorking = describeQuotient(asKwacha(basicPay), asNumber(monthlyHours));
    function calculatePay(hours: Decimal, kind: 'overtime' | 'holiday'): WorkedAmount {
      const multiplier = rates.getFigure('employment-code', `${kind}-multiplier`);
      const hoursText = createMessage('overtime.hours', { hours: asNumber(hours) });
      return {
        amount: roundMoney(basicPay.times(hours).times(multiplier).dividedBy(monthlyHours)),
        working: describeProduct(describeProduct(hourlyWorking, hoursText), asNumber(multiplier)),
      };
    }
    const overtimePay = calculatePay(overtimeHours, 'overtime');
    const holidayPay = calculatePay(holidayHours, 'holiday');
    const totalPay = overtimePay.amount.plus(holidayPay.amount);
    const hourlyPay = asMoney(roundMoney(basicPay.dividedBy(monthlyHours)));
    const before = calculatePayslip(
      { grossPay: basicPay, basicPay, includeContributions: true },
      rates,
    );
    const after = calculatePayslip(
      { grossPay: basicPay.plus(totalPay), basicPay, includeContributions: true },
      rates,
    );
    const lines = [
      createWorkedLine('overtime.outputs.overtimePay', overtimePay),
      ...omitZeroLine(createWorkedLine('overtime.outputs.holidayPay', holidayPay)),
    ];
    return {
      outputs: {
        totalPay: asMoney(totalPay),
        hourlyPay,
        overtimePay: asMoney(overtimePay.amount),
        holidayPay: asMoney(holidayPay.amount),
      },
      highlights: [
        createHighlight('overtime.afterTax', asMoney(after.takeHomePay.minus(before.takeHomePay))),
        createHighlight('overtime.outputs.hourlyPay', hourlyPay),
      ],
      sections: [
        createSummedSection(lines, 'overtime.outputs.totalPay'),
        createExtraPaySection(before, after),
      ],
      notes: [createInfoNote(totalPay.isZero() ? 'overtime.noHours' : 'overtime.noAllowances')],
    };
  },
});
