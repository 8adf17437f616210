import {
  addDaysToDate,
  addMonthsToDate,
  formatDayAndMonth,
  formatShortMonthAndYear,
  getYear,
  isIsoDate,
} from '../../formatting/dates';

const MS_PER_DAY = 86_400_000;

/** Returns the days from 1970 to `date`. Both are UTC midnights, so no time zone is involved. */
export function toDayNumber(date: string): number {
  return Date.UTC(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8))) / MS_PER_DAY;
}

interface TimeUnit {
  dayCount: number;
  steps: readonly number[];
  getStart(date: string): string;
  addUnits(date: string, unitCount: number): string;
  formatLabel(date: string): string;
}

const DAY: TimeUnit = {
  dayCount: 1,
  steps: [1, 2, 7, 14, 21, 28, 56],
  getStart: (date) => date,
  addUnits: addDaysToDate,
  formatLabel: formatDayAndMonth,
};

const MONTH: TimeUnit = {
  dayCount: 30,
  steps: [1, 2, 3, 4, 6, 9, 12, 18],
  getStart: (date) => `${date.slice(0, 7)}-01`,
  addUnits: addMonthsToDate,
  formatLabel: formatShortMonthAndYear,
};

const YEAR: TimeUnit = {
  dayCount: 365,
  steps: [1, 2, 5, 10, 20, 50],
  getStart: (date) => `${date.slice(0, 4)}-01-01`,
  addUnits: (date, yearCount) => addMonthsToDate(date, 12 * yearCount),
  formatLabel: (date) => date.slice(0, 4),
};

/** An axis uses the largest unit of which it spans at least this many. */
const MIN_UNIT_COUNT = 3;

export interface TimeTick {
  date: string;
  label: string;
}

/**
 * Returns ticks at the starts of days, months or years, at least `measureLabelDays(label)` days
 * apart. `startDate` stands for the start of its unit when it lies in the first third of it.
 */
export function computeTimeTicks(
  startDate: string,
  endDate: string,
  measureLabelDays: (label: string) => number,
): TimeTick[] {
  const spanDays = toDayNumber(endDate) - toDayNumber(startDate);
  const unit = [YEAR, MONTH].find(({ dayCount }) => spanDays >= MIN_UNIT_COUNT * dayCount) ?? DAY;
  const unitStart = unit.getStart(startDate);
  const elapsedDays = toDayNumber(startDate) - toDayNumber(unitStart);
  const startsInUnit = elapsedDays <= unit.dayCount / 3;
  const firstDate = startsInUnit ? unitStart : unit.addUnits(unitStart, 1);
  const minimumDays =
    measureLabelDays(unit.formatLabel(startDate)) + (startsInUnit ? elapsedDays : 0);
  const minimumStep = Math.ceil(minimumDays / unit.dayCount);
  const step = unit.steps.find((candidate) => candidate >= minimumStep) ?? minimumStep;

  const ticks: TimeTick[] = [];
  // A year past 9999 has five digits, and would sort before `endDate` for ever.
  for (let date = firstDate; isIsoDate(date) && date <= endDate; date = unit.addUnits(date, step)) {
    ticks.push({ date: date < startDate ? startDate : date, label: unit.formatLabel(date) });
  }
  return ticks;
}
