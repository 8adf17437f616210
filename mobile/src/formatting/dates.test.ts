import {
  countCompletedMonths,
  formatWeekdayAndDate,
  isIsoDate,
  setDayOfMonth,
  toIsoDate,
} from './dates';

test('keeps the local date at 00:30 in Lusaka', () => {
  expect(toIsoDate(new Date('2026-12-31T22:30:00Z'))).toBe('2027-01-01');
});

test.each([
  ['2024-02-29', true],
  ['2027-02-29', false],
  ['2027-1-5', false],
  ['2027-13-01', false],
])('accepts %s as a date: %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

test.each([
  ['2022-01-01', '2026-12-31', 60],
  ['2022-01-01', '2026-12-30', 59],
  ['2024-02-29', '2025-02-27', 12],
  ['2026-01-31', '2026-02-26', 0],
  ['2026-01-31', '2026-02-27', 1],
  ['2026-01-31', '2026-03-29', 1],
  ['2026-01-31', '2026-03-30', 2],
  ['2026-05-05', '2026-05-05', 0],
])('counts %s to %s as %d completed months', (startDate, lastDate, expected) => {
  expect(countCompletedMonths(startDate, lastDate)).toBe(expected);
});

test('clamps a day of the month to the length of the month', () => {
  expect(setDayOfMonth('2027-02-10', 31)).toBe('2027-02-28');
});

test('formats a weekday and date', () => {
  expect(formatWeekdayAndDate('2027-01-08')).toBe('Fri 8 Jan');
});
