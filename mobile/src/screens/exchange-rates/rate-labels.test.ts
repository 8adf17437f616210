import { formatCacheAge, formatRateDate, formatUpdateTime } from './rate-labels';

const FETCHED_AT = new Date(2027, 0, 11, 9, 5);

it.each([
  [-9_000_000, 'Cached a while ago'],
  [-1, 'Cached moments ago'],
  [0, 'Cached moments ago'],
  [1, 'Cached 1 min ago'],
  [59, 'Cached 59 min ago'],
  [60, 'Cached 1 h ago'],
  [239, 'Cached 3 h ago'],
  [2879, 'Cached 47 h ago'],
  [2880, 'Cached 2 days ago'],
])('formats an age of %i minutes as "%s"', (minuteCount, expected) => {
  const now = new Date(FETCHED_AT.getTime() + minuteCount * 60_000);
  expect(formatCacheAge(FETCHED_AT.toISOString(), now)).toBe(expected);
});

it('gives the local update time only on the day of the fetch', () => {
  const fetchedAt = FETCHED_AT.toISOString();
  expect(formatUpdateTime(fetchedAt, new Date(2027, 0, 11, 23, 59))).toBe('Updated 09:05');
  expect(formatUpdateTime(fetchedAt, new Date(2027, 0, 12, 0, 30))).toBeUndefined();
});

it('adds the year to a rate date only when it is far from today', () => {
  expect(formatRateDate('2026-12-31', '2027-01-11')).toBe('Rate for Thu 31 Dec');
  expect(formatRateDate('2026-01-09', '2027-01-11')).toBe('Rate for Fri 9 Jan 2026');
});
