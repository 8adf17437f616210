import { countCompletedMonths, countDaysBetween, MONTHS_PER_YEAR } from '../../formatting/dates';
import { type Decimal, roundMoney, sumDecimals } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { createWorkedLine, NO_AMOUNT, type WorkedAmount } from '../common/worked-amount';
import {
  defineBoolField,
  defineDateField,
  defineEnumField,
  defineMoneyField,
  defineNumberField,
} from '../engine/fields';
import { createMessage } from '../engine/message';
import { asDays, asKwacha, asMoney, asMonths, asNumber } from '../engine/quantity';
import type { Note } from '../engine/result';
import {
  createInfoNote,
  createSummedSection,
  describeProduct,
  describeQuotient,
  omitZeroLine,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import { calculateGratuity, calculateLeavePay, prorateMonthlyPay } from './entitlements';

const REASONS = ['redundancy', 'medical', 'death', 'contract-end', 'resignation'] as const;

type Reason = (typeof REASONS)[number];

function calculateSeverance(
  reason: Reason,
  monthlyPay: Decimal,
  monthCount: number,
  rates: RateReader,
): WorkedAmount {
  if (reason === 'contract-end' || reason === 'resignation') {
    return NO_AMOUNT;
  }
  const monthsOfPay = rates.getFigure('employment-code', `${reason}-months`);
  const payPerYear = describeProduct(asKwacha(monthlyPay), asNumber(monthsOfPay));
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  const countedMonths = reason === 'medical' ? yearCount * MONTHS_PER_YEAR : monthCount;
  return {
    amount: roundMoney(
      monthlyPay.times(monthsOfPay).times(countedMonths).dividedBy(MONTHS_PER_YEAR),
    ),
    working:
      countedMonths % MONTHS_PER_YEAR === 0
        ? describeProduct(
            payPerYear,
            createMessage('terminal-benefits.years', { count: yearCount }),
          )
        : describeQuotient(
            describeProduct(payPerYear, asMonths(monthCount)),
            asNumber(MONTHS_PER_YEAR),
          ),
  };
}

function createReasonNotes(
  reason: Reason,
  { fullPay, allowances }: Record<'fullPay' | 'allowances', Decimal>,
  monthCount: number,
  rates: RateReader,
): Note[] {
  const hasPartYear = monthCount % MONTHS_PER_YEAR !== 0;
  const partYearNotes = hasPartYear ? [createInfoNote('terminal-benefits.partYear')] : [];
  switch (reason) {
    case 'redundancy': {
      const amount = asMoney(calculateSeverance(reason, fullPay, monthCount, rates).amount);
      return [
        allowances.isZero()
          ? createInfoNote('terminal-benefits.noAllowances')
          : createInfoNote('terminal-benefits.onFullPay', { amount }),
        ...partYearNotes,
        createInfoNote('terminal-benefits.excludedStaff'),
      ];
    }
    case 'death':
      return partYearNotes;
    case 'medical':
      return hasPartYear ? [createInfoNote('terminal-benefits.completedYears')] : [];
    case 'resignation':
      return [createInfoNote('terminal-benefits.noSeverance')];
    case 'contract-end':
      return [];
  }
}

export const terminalBenefitsTool = defineTool({
  id: 'terminal-benefits',
  category: 'salary',
  guideId: 'leaving-a-job',
  rateTableIds: ['employment-code', 'gratuity-rate'],
  inputSchema: [
    defineEnumField('reason', REASONS),
    defineMoneyField('basicPay', { required: true, isHalfWidth: true }),
    defineMoneyField('allowances', { isHalfWidth: true }),
    defineDateField('startDate', { required: true, isHalfWidth: true }),
    defineDateField('endDate', { required: true, isHalfWidth: true }),
    defineNumberField('leaveDays', { unit: 'days', max: 3650, isHalfWidth: true }),
    defineNumberField('noticeDays', { unit: 'days', max: 366, isHalfWidth: true }),
    defineBoolField('hasGratuity', false),
  ],
  visibility: { hasGratuity: ({ reason }) => reason !== 'contract-end' },
  help: {
    hasGratuity: (_inputs, { rates }) =>
      createMessage('terminal-benefits.gratuityHelp', {
        term: asMonths(rates.getFigure('employment-code', 'gratuity-contract-months')),
      }),
  },
  calculateResult(inputs, { rates }) {
    const { reason, basicPay, allowances, startDate, endDate, leaveDays, noticeDays } = inputs;
    if (endDate < startDate) {
      throw new InputError('endDate', 'terminal-benefits.endBeforeStart');
    }
    const daysWorked = countDaysBetween(startDate, endDate) + 1;
    if (leaveDays.greaterThan(daysWorked)) {
      throw new InputError('leaveDays', 'leave-days.aboveDaysWorked', {
        limit: asDays(daysWorked),
      });
    }
    const monthCount = countCompletedMonths(startDate, endDate);
    const fullPay = basicPay.plus(allowances);
    const hasGratuity = inputs.hasGratuity || reason === 'contract-end';

    const severance = calculateSeverance(reason, basicPay, monthCount, rates);
    const gratuity = hasGratuity
      ? calculateGratuity(basicPay, monthCount, rates.getFigure('gratuity-rate'))
      : NO_AMOUNT;
    const leavePay = calculateLeavePay(fullPay, leaveDays, rates);
    const noticePay = prorateMonthlyPay(
      fullPay,
      asDays(noticeDays),
      rates.getFigure('employment-code', 'notice-pay-divisor'),
    );
    const lines = [
      ...(severance.working
        ? [createWorkedLine('terminal-benefits.outputs.severance', severance)]
        : []),
      ...omitZeroLine(createWorkedLine('terminal-benefits.outputs.gratuity', gratuity)),
      ...omitZeroLine(createWorkedLine('terminal-benefits.outputs.leavePay', leavePay)),
      ...omitZeroLine(createWorkedLine('terminal-benefits.outputs.noticePay', noticePay)),
    ];
    return {
      outputs: {
        total: asMoney(sumDecimals(lines.map(({ amount }) => amount.value))),
        severance: asMoney(severance.amount),
        gratuity: asMoney(gratuity.amount),
        leavePay: asMoney(leavePay.amount),
        noticePay: asMoney(noticePay.amount),
      },
      headline: { caption: createMessage('terminal-benefits.service', { count: monthCount }) },
      sections:
        lines.length === 0 ? [] : [createSummedSection(lines, 'terminal-benefits.outputs.total')],
      notes: [
        ...(lines.length === 0 ? [] : [createInfoNote('terminal-benefits.taxedParts')]),
        ...createReasonNotes(reason, { fullPay, allowances }, monthCount, rates),
        ...(hasGratuity ? [createInfoNote('gratuity.exemptWorkers')] : []),
      ],
    };
  },
});
