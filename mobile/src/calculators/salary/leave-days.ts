import { clampToZero } from '../../formatting/decimal';
import { createWorkedLine } from '../common/worked-amount';
import { defineMoneyField, defineNumberField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asDays, asMoney, asMonths } from '../engine/quantity';
import type { BreakdownSection, Note } from '../engine/result';
import {
  createHighlight,
  createInfoNote,
  createLine,
  createWarningNote,
  describeProduct,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import { calculateLeavePay } from './entitlements';

export const leaveDaysTool = defineTool({
  id: 'leave-days',
  category: 'salary',
  guideId: 'leave-and-overtime',
  rateTableIds: ['employment-code'],
  inputSchema: [
    defineNumberField('monthsWorked', {
      required: true,
      unit: 'months',
      max: 720,
      isHalfWidth: true,
    }),
    defineNumberField('daysTaken', { unit: 'days', max: 20_000, isHalfWidth: true }),
    defineNumberField('daysPerMonth', { unit: 'days', max: 31 }),
    defineMoneyField('fullPay'),
  ],
  defaults: {
    daysPerMonth: (_inputs, { rates }) =>
      rates.getFigure('employment-code', 'leave-days-per-month'),
  },
  calculateResult({ monthsWorked, daysTaken, daysPerMonth, fullPay }, { rates, isProvided }) {
    const workingDaysPerMonth = rates.getFigure('employment-code', 'leave-pay-divisor');
    const daysWorked = monthsWorked.times(workingDaysPerMonth);
    if (daysTaken.greaterThan(daysWorked)) {
      throw new InputError('daysTaken', 'leave-days.aboveDaysWorked', {
        limit: asDays(daysWorked),
      });
    }
    if (daysPerMonth.greaterThan(workingDaysPerMonth)) {
      throw new InputError('daysPerMonth', 'leave-days.aboveDaysWorked', {
        limit: asDays(workingDaysPerMonth),
      });
    }
    const accruedDays = monthsWorked.times(daysPerMonth);
    const remainingDays = accruedDays.minus(daysTaken);
    const leavePay = calculateLeavePay(fullPay, clampToZero(remainingDays), rates);
    const minimumDays = rates.getFigure('employment-code', 'leave-days-per-month');

    const sections: BreakdownSection[] = [
      {
        lines: [
          createLine(
            'leave-days.outputs.accruedDays',
            asDays(accruedDays),
            describeProduct(asMonths(monthsWorked), asDays(daysPerMonth)),
          ),
          createLine('leave-days.fields.daysTaken.label', asDays(daysTaken.negated())),
        ],
        total: createLine('leave-days.outputs.remainingDays', asDays(remainingDays)),
      },
    ];
    const notes: Note[] = [];
    if (isProvided('fullPay')) {
      sections.push({
        title: createMessage('leave-days.worthTitle'),
        lines: [createWorkedLine('leave-days.outputs.leavePay', leavePay)],
      });
      notes.push(createInfoNote('leave-days.taxed'));
    }
    if (remainingDays.lessThan(0)) {
      notes.push(
        createWarningNote('leave-days.overdrawn', { days: asDays(remainingDays.negated()) }),
      );
    }
    if (daysPerMonth.lessThan(minimumDays)) {
      notes.push(createWarningNote('leave-days.belowMinimum', { days: asDays(minimumDays) }));
    }
    return {
      outputs: {
        remainingDays: asDays(remainingDays),
        accruedDays: asDays(accruedDays),
        leavePay: asMoney(leavePay.amount),
      },
      highlights: isProvided('fullPay')
        ? [createHighlight('leave-days.outputs.leavePay', asMoney(leavePay.amount))]
        : [],
      sections,
      notes,
    };
  },
});
