import {
  addMonthsToDate,
  countDaysBetween,
  formatMonth,
  getYear,
  setDayOfMonth,
} from '../formatting/dates';
import { translate } from '../i18n';
import type { RateReader } from '../rate-pack/rate-reader';
import type { TableKey } from '../rate-pack/table-catalog';

export const AUDIENCES = ['employer', 'business', 'landlord'] as const;

export type Audience = (typeof AUDIENCES)[number];

interface Obligation {
  id: TableKey<'due-days'>;
  toolId: string;
  audiences: readonly Audience[];
  /** The `due-months` rows of a quarterly or yearly obligation. Without them it is monthly. */
  monthKeys?: readonly TableKey<'due-months'>[];
}

const OBLIGATIONS: readonly Obligation[] = [
  { id: 'paye', toolId: 'paye', audiences: ['employer'] },
  { id: 'napsa', toolId: 'napsa', audiences: ['employer'] },
  { id: 'nhima', toolId: 'nhima', audiences: ['employer'] },
  { id: 'skills-levy', toolId: 'employer-cost', audiences: ['employer'] },
  { id: 'turnover-tax', toolId: 'turnover-tax', audiences: ['business'] },
  { id: 'rental-income-tax', toolId: 'rental-income-tax', audiences: ['landlord'] },
  { id: 'withholding-tax', toolId: 'withholding-tax', audiences: ['business'] },
  { id: 'vat', toolId: 'vat-return', audiences: ['business', 'landlord'] },
  {
    id: 'provisional-tax',
    toolId: 'company-income-tax',
    audiences: ['business'],
    monthKeys: ['provisional-tax-1', 'provisional-tax-2', 'provisional-tax-3', 'provisional-tax-4'],
  },
  {
    id: 'annual-return',
    toolId: 'company-income-tax',
    audiences: ['business'],
    monthKeys: ['annual-return'],
  },
];

/** A yearly date that has just passed recurs in the 13th month, counting the current one. */
const SEARCH_MONTH_COUNT = 13;

export interface Payment {
  obligationId: Obligation['id'];
  toolId: string;
  title: string;
  /** Such as `For December 2026`. */
  period: string;
}

export interface DueDate {
  date: string;
  daysLeft: number;
  payments: Payment[];
}

/** Returns the period that falls due in the month of `date`, or undefined if none does. */
function findPeriod(
  { monthKeys }: Obligation,
  date: string,
  rates: RateReader,
): string | undefined {
  const previousMonth = addMonthsToDate(date, -1);
  if (!monthKeys) {
    return translate('calendar.periods.month', { month: formatMonth(previousMonth) });
  }
  const month = Number(date.slice(5, 7));
  const index = monthKeys.findIndex((key) => rates.getFigure('due-months', key).equals(month));
  if (index === -1) return undefined;
  return monthKeys.length === 1
    ? translate('calendar.periods.year', { year: getYear(date) - 1 })
    : translate('calendar.periods.quarter', { quarter: index + 1, year: getYear(previousMonth) });
}

function findNextOccurrence(
  obligation: Obligation,
  rates: RateReader,
): { date: string; period: string } | undefined {
  const today = rates.date;
  for (let monthOffset = 0; monthOffset < SEARCH_MONTH_COUNT; monthOffset += 1) {
    // Each later month uses the revision in force on its first day.
    const start = monthOffset === 0 ? today : setDayOfMonth(addMonthsToDate(today, monthOffset), 1);
    const monthRates = rates.withDate(start);
    const date = setDayOfMonth(start, monthRates.getFigure('due-days', obligation.id).toNumber());
    const period = date >= today ? findPeriod(obligation, date, monthRates) : undefined;
    if (period !== undefined) return { date, period };
  }
  return undefined;
}

/** Returns the next due date of each obligation on or after `rates.date`, soonest first. */
export function listDueDates(rates: RateReader, audience?: Audience): DueDate[] {
  const paymentsByDate = new Map<string, Payment[]>();
  for (const obligation of OBLIGATIONS) {
    if (audience && !obligation.audiences.includes(audience)) continue;
    const occurrence = findNextOccurrence(obligation, rates);
    if (!occurrence) continue;
    const { id, toolId } = obligation;
    const { date, period } = occurrence;
    const payment = {
      obligationId: id,
      toolId,
      title: translate(`calendar.obligations.${id}`),
      period,
    };
    paymentsByDate.set(date, [...(paymentsByDate.get(date) ?? []), payment]);
  }
  return [...paymentsByDate]
    .map(([date, payments]) => ({ date, daysLeft: countDaysBetween(rates.date, date), payments }))
    .sort((first, second) => first.daysLeft - second.daysLeft);
}

export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return translate('calendar.today');
  if (daysLeft === 1) return translate('calendar.tomorrow');
  return translate('calendar.daysLeft', { count: daysLeft });
}
