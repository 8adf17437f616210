import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import dateStrings from '../i18n/en/dates.json';

// A date is a `YYYY-MM-DD` string in the device's time zone. Such strings sort chronologically.

export const MONTHS_PER_YEAR = 12;
/** The day count of a year in interest calculations, leap years included. */
export const DAYS_PER_YEAR = 365;

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;
const { months: MONTH_NAMES, weekdays: WEEKDAY_NAMES } = dateStrings;

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): string {
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns local noon on `date`, which no daylight-saving change moves to another day. */
export function parseIsoDate(date: string): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

export function isIsoDate(text: string): boolean {
  return ISO_DATE.test(text) && toIsoDate(parseIsoDate(text)) === text;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toIsoDate(addDays(parseIsoDate(date), dayCount));
}

/** Adds calendar months, ending on the last day of a month that is too short. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return toIsoDate(addMonths(parseIsoDate(date), monthCount));
}

/** Returns the given day of the month of `date`, clamped to the days that the month has. */
export function setDayOfMonth(date: string, day: number): string {
  const clampedDay = Math.min(Math.max(Math.trunc(day), 1), getDaysInMonth(parseIsoDate(date)));
  return `${date.slice(0, 8)}${String(clampedDay).padStart(2, '0')}`;
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseIsoDate(endDate), parseIsoDate(startDate));
}

/** Counts whole months from `startDate` to `lastDate`, both days included. */
export function countCompletedMonths(startDate: string, lastDate: string): number {
  const nextDate = addDaysToDate(lastDate, 1);
  const monthCount = differenceInCalendarMonths(parseIsoDate(nextDate), parseIsoDate(startDate));
  return addMonthsToDate(startDate, monthCount) > nextDate ? monthCount - 1 : monthCount;
}

function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** `January 2027`. `period` is a date or `YYYY-MM`. */
export function formatMonth(period: string): string {
  return `${getMonthName(period)} ${getYear(period)}`;
}

/** `Jan`. `period` is a date or `YYYY-MM`. */
export function formatShortMonth(period: string): string {
  return getMonthName(period).slice(0, 3);
}

/** `8 Jan`. */
export function formatDayAndMonth(date: string): string {
  return `${Number(date.slice(8, 10))} ${formatShortMonth(date)}`;
}

/** `8 Jan 2027`. */
export function formatDate(date: string): string {
  return `${formatDayAndMonth(date)} ${getYear(date)}`;
}

/** `Fri 8 Jan`. */
export function formatWeekdayAndDate(date: string): string {
  return `${WEEKDAY_NAMES[parseIsoDate(date).getDay()] ?? ''} ${formatDayAndMonth(date)}`;
}

/** `Jan 2027`. `period` is a date or `YYYY-MM`. */
export function formatShortMonthAndYear(period: string): string {
  return `${formatShortMonth(period)} ${getYear(period)}`;
}

/** Formats a date, or a `YYYY-MM` period as its month. */
export function formatPeriod(period: string): string {
  return isIsoDate(period) ? formatDate(period) : formatMonth(period);
}
