import type { FxLatest } from '../src/api/types.gen';
import type { FeedReply, FeedRequest } from './fake-feed';
import { createFakeServices, type FakeServices } from './fake-services';

/** Returns foreign units per kwacha, rounded as the feed rounds them. */
export function invertRate(kwachaPerUnit: number): number {
  return Number((1 / kwachaPerUnit).toPrecision(10));
}

/** Returns a reply in which the yuan is dated before the other currencies. */
export function createLatestBody({ date = '2027-01-08', dollarRate = 19.2291 } = {}): FxLatest {
  return {
    date,
    fetchedAt: `${date}T14:00:00Z`,
    rates: {
      USD: invertRate(dollarRate),
      GBP: invertRate(25.5),
      EUR: invertRate(21.25),
      ZAR: invertRate(1.1),
      CNY: invertRate(2.75),
    },
    rateDates: { USD: date, GBP: date, EUR: date, ZAR: date, CNY: '2027-01-05' },
    previousRates: { USD: invertRate(19), GBP: invertRate(26), EUR: invertRate(21.25) },
  };
}

const RANGE_START_DATES: Record<string, string> = {
  '1M': '2026-12-08',
  '1Y': '2026-01-08',
  '5Y': '2022-01-10',
  all: '2006-01-03',
};

/** Answers with three points, the first of which identifies the range. */
export function createHistoryReply({ params: { pair, range = '' } }: FeedRequest): FeedReply {
  const points = [
    [RANGE_START_DATES[range], 16],
    ['2026-12-28', 22.7843],
    ['2027-01-08', 19.2291],
  ];
  return { body: { pair, points }, etag: `"${pair}-${range}"` };
}

/** Returns the services of a fresh install whose feed has exchange rates. */
export function createServicesWithRates(
  options?: Parameters<typeof createFakeServices>[0],
): FakeServices {
  const services = createFakeServices(options);
  services.feed.setReply('/fx/latest', { body: createLatestBody(), etag: '"latest"' });
  services.feed.setReply('/fx/history', createHistoryReply);
  return services;
}
