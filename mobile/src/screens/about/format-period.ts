import { formatDate, formatMonth } from '../../formatting/dates';

/** Formats `YYYY-MM-DD` as a date and `YYYY-MM` as a month. */
export function formatPeriod(period: string): string {
  return period.length === 'YYYY-MM'.length ? formatMonth(period) : formatDate(period);
}
