import { countDaysBetween, formatWeekdayAndDate, getYear, toIsoDate } from '../../formatting/dates';
import { translate } from '../../i18n';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
/** A larger negative age means that the clock was set back, so the real age is unknown. */
const CLOCK_DRIFT_MINUTES = 5;
/** Further from today than this, a date without its year could be misread. */
const MAX_DAYS_WITHOUT_YEAR = 180;

/** Returns `Cached 3 h ago`. The age is never negative. */
export function formatCacheAge(fetchedAt: string, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - Date.parse(fetchedAt)) / MS_PER_MINUTE);
  if (minuteCount < -CLOCK_DRIFT_MINUTES) {
    return translate('exchangeRates.status.cachedUnknown');
  }
  if (minuteCount < 1) {
    return translate('exchangeRates.status.cachedMoments');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return translate('exchangeRates.status.cachedMinutes', { count: minuteCount });
  }
  if (minuteCount < 2 * MINUTES_PER_DAY) {
    const count = Math.floor(minuteCount / MINUTES_PER_HOUR);
    return translate('exchangeRates.status.cachedHours', { count });
  }
  const count = Math.floor(minuteCount / MINUTES_PER_DAY);
  return translate('exchangeRates.status.cachedDays', { count });
}

/** Returns `Updated 09:05`, or undefined if `fetchedAt` is not on the day of `now`. */
export function formatUpdateTime(fetchedAt: string, now: Date): string | undefined {
  const fetchTime = new Date(fetchedAt);
  if (toIsoDate(fetchTime) !== toIsoDate(now)) {
    return undefined;
  }
  const time = [fetchTime.getHours(), fetchTime.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return translate('exchangeRates.status.updated', { time });
}

/** Returns `Rate for Fri 8 Jan`, with the year if `date` is far from `today`. */
export function formatRateDate(date: string, today: string): string {
  const needsYear = Math.abs(countDaysBetween(date, today)) > MAX_DAYS_WITHOUT_YEAR;
  const day = formatWeekdayAndDate(date);
  return translate('exchangeRates.rateFor', { date: needsYear ? `${day} ${getYear(date)}` : day });
}
