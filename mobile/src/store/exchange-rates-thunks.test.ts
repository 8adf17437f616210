import { createTestStore } from '../../test-support/create-test-store';
import {
  createHistoryReply,
  createLatestBody,
  createServicesWithRates,
  invertRate,
} from '../../test-support/exchange-rate-fixtures';
import type { FeedReply } from '../../test-support/fake-feed';
import { REQUEST_TIMEOUT_MS } from '../services/feed-client';
import { LATEST_RATES_KEY } from './exchange-rate-cache';
import {
  selectCachedExchangeRates,
  selectConversionView,
  selectDollarRate,
  selectHistoryEntry,
  selectLatestRates,
  selectLatestStatus,
} from './exchange-rates-slice';
import {
  loadCachedHistory,
  receivePushedRates,
  refreshHistory,
  refreshHistoryIfStale,
  refreshLatestRates,
  refreshLatestRatesIfDue,
} from './exchange-rates-thunks';
import type { AppStore } from './store';

async function createStoreWithCache() {
  const services = createServicesWithRates();
  const store = await createTestStore(services);
  await store.dispatch(refreshLatestRates());
  return { services, store };
}

function getDollarRate(store: AppStore) {
  return selectCachedExchangeRates(store.getState()).USD?.rate.toString();
}

function getYearOfHistory(store: AppStore) {
  return selectHistoryEntry(store.getState(), 'USD', '1Y');
}

/** The reply after an operator has removed the rates of 2027-01-08. */
const WITHDRAWAL_BODY = {
  ...createLatestBody({ date: '2027-01-07', dollarRate: 19 }),
  fetchedAt: '2027-01-08T15:00:00Z',
};

afterEach(() => jest.useRealTimers());

describe('latest rates', () => {
  it('are stored as rows with their own dates and the time of the fetch', async () => {
    const { services } = await createStoreWithCache();
    const rows = selectLatestRates((await createTestStore(services)).getState())?.rows;
    const fetchedAt = services.clock.getNow().toISOString();
    expect(rows).toHaveLength(5);
    expect(rows?.[0]).toMatchObject({ pair: 'USD', rate: invertRate(19.2291), date: '2027-01-08' });
    expect(rows?.[4]).toEqual({
      pair: 'CNY',
      rate: invertRate(2.75),
      date: '2027-01-05',
      fetchedAt,
    });
  });

  const withRates = (rates: unknown) => ({ body: { ...createLatestBody(), rates } });
  const sameDayBody = createLatestBody({ dollarRate: 30 });
  it.each<[string, FeedReply]>([
    ['a network error', 'network-error'],
    ['a 500', { status: 500 }],
    ['an empty store', { status: 404 }],
    ['a Wi-Fi login page', { text: '<h1>Sign in</h1>' }],
    ['no rates', withRates({})],
    ['only unknown currencies', withRates({ BWP: 0.5 })],
    ['a zero rate', withRates({ USD: 0 })],
    ['a rate as text', withRates({ USD: '0.05' })],
    ['an absurd rate', withRates({ USD: 1e300 })],
    ['an impossible date', { body: createLatestBody({ date: '2027-02-30' }) }],
    ['an older date', { body: createLatestBody({ date: '2027-01-07', dollarRate: 30 }) }],
    ['an older import', { body: { ...sameDayBody, fetchedAt: '2027-01-08T09:00:00Z' } }],
  ])('survive %s', async (_name, reply) => {
    const { services, store } = await createStoreWithCache();
    const cached = selectLatestRates(store.getState());
    services.feed.setReply('/fx/latest', reply);
    await store.dispatch(refreshLatestRates());
    expect(selectLatestStatus(store.getState())).not.toBe('succeeded');
    expect(selectLatestRates(store.getState())).toBe(cached);
    expect(selectLatestRates((await createTestStore(services)).getState())).toEqual(cached);
  });

  it('fail after 10 s when the reply stalls', async () => {
    const { services, store } = await createStoreWithCache();
    jest.useFakeTimers();
    services.feed.setReply('/fx/latest', 'stall');
    void store.dispatch(refreshLatestRates());
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(selectLatestStatus(store.getState())).toBe('loading');
    await jest.advanceTimersByTimeAsync(1);
    expect(selectLatestStatus(store.getState())).toBe('failed');
  });

  it('stay confirmed when an earlier request times out after a later one succeeded', async () => {
    const { services, store } = await createStoreWithCache();
    jest.useFakeTimers();
    services.feed.setReply('/fx/latest', 'stall');
    void store.dispatch(refreshLatestRates());
    await jest.advanceTimersByTimeAsync(1);
    services.feed.setReply('/fx/latest', { body: createLatestBody() });
    void store.dispatch(refreshLatestRates());
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(selectLatestStatus(store.getState())).toBe('succeeded');
  });

  it('take a correction of the same day', async () => {
    const { store } = await createStoreWithCache();
    await store.dispatch(receivePushedRates({ ...sameDayBody, fetchedAt: '2027-01-08T15:00:00Z' }));
    expect(getDollarRate(store)).toBe('30');
  });

  it('go back a day when the feed has withdrawn the newest rates', async () => {
    const { services, store } = await createStoreWithCache();
    await store.dispatch(receivePushedRates(WITHDRAWAL_BODY));
    expect(getDollarRate(await createTestStore(services))).toBe('19');
  });

  it('keep a currency that a newer reply lacks', async () => {
    const { store } = await createStoreWithCache();
    const body = { ...createLatestBody({ date: '2027-01-11' }), rates: { GBP: invertRate(27) } };
    await store.dispatch(receivePushedRates(body));
    const { USD, GBP } = selectCachedExchangeRates(store.getState());
    expect([USD?.date, GBP?.date]).toEqual(['2027-01-08', '2027-01-11']);
  });

  it('ignore an invalid socket payload', async () => {
    const { store } = await createStoreWithCache();
    await store.dispatch(receivePushedRates('rates'));
    expect(getDollarRate(store)).toBe('19.2291');
  });

  it('are revalidated with their ETag after a restart, which resets their age', async () => {
    const { services } = await createStoreWithCache();
    services.clock.advanceHours(3);
    const store = await createTestStore(services);
    await store.dispatch(refreshLatestRates());
    expect(services.feed.requests.at(-1)?.ifNoneMatch).toBe('"latest"');
    expect(selectCachedExchangeRates(store.getState()).USD?.fetchedAt).toBe(
      services.clock.getNow().toISOString(),
    );
  });

  it('replace a corrupt stored value', async () => {
    const services = createServicesWithRates();
    await services.storage.setItem(LATEST_RATES_KEY, '{"formatVersion":1,"val');
    await (await createTestStore(services)).dispatch(refreshLatestRates());
    expect(getDollarRate(await createTestStore(services))).toBe('19.2291');
  });

  it('stay stored when the launch read failed and the feed sends older ones', async () => {
    const { services } = await createStoreWithCache();
    const getItem = jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O'));
    const store = await createTestStore(services);
    getItem.mockRestore();
    await store.dispatch(
      receivePushedRates(createLatestBody({ date: '2027-01-06', dollarRate: 30 })),
    );
    expect(getDollarRate(await createTestStore(services))).toBe('19.2291');
  });

  it.each([
    [5, 1],
    [6, 2],
    [-24, 2],
  ])('after %i h have had %i requests from the background', async (hourCount, requestCount) => {
    const { services, store } = await createStoreWithCache();
    services.clock.advanceHours(hourCount);
    await store.dispatch(refreshLatestRatesIfDue());
    expect(services.feed.getRequests('/fx/latest')).toHaveLength(requestCount);
  });
});

describe('history', () => {
  async function createStoreWithHistory() {
    const { services, store } = await createStoreWithCache();
    await store.dispatch(refreshHistoryIfStale('USD', '1Y'));
    return { services, store };
  }

  it('is read on demand and not at launch', async () => {
    const store = await createTestStore((await createStoreWithHistory()).services);
    expect(getYearOfHistory(store).history).toBeUndefined();
    await store.dispatch(loadCachedHistory('USD', '1Y'));
    expect(getYearOfHistory(store).history?.points).toHaveLength(3);
  });

  it('is requested once per launch, the second time with its ETag', async () => {
    const { services, store } = await createStoreWithHistory();
    await store.dispatch(refreshHistoryIfStale('USD', '1Y'));
    await (await createTestStore(services)).dispatch(refreshHistoryIfStale('USD', '1Y'));
    const etags = services.feed.getRequests('/fx/history').map(({ ifNoneMatch }) => ifNoneMatch);
    expect(etags).toEqual([null, '"USD-1Y"']);
  });

  it('is requested again if an import arrives during its request', async () => {
    const { services, store } = await createStoreWithCache();
    services.feed.setReply('/fx/history', async (request) => {
      await store.dispatch(receivePushedRates(createLatestBody({ date: '2027-01-11' })));
      return createHistoryReply(request);
    });
    await store.dispatch(refreshHistoryIfStale('USD', '1Y'));
    expect(services.feed.getRequests('/fx/history')).toHaveLength(2);
  });

  it('loses the point of a withdrawn rate', async () => {
    const { services, store } = await createStoreWithHistory();
    const points = [['2027-01-07', 19]];
    services.feed.setReply('/fx/history', { body: { pair: 'USD', points } });
    await store.dispatch(receivePushedRates(WITHDRAWAL_BODY));
    await store.dispatch(refreshHistoryIfStale('USD', '1Y'));
    expect(getYearOfHistory(store).history?.points).toEqual(points);
  });

  it.each([
    ['no points', 'USD', []],
    ['an older last point', 'USD', [['2027-01-07', 19]]],
    ['another currency', 'GBP', [['2027-01-11', 26]]],
    ['a negative rate', 'USD', [['2027-01-11', -1]]],
    [
      'unordered points',
      'USD',
      [
        ['2027-01-12', 19],
        ['2027-01-11', 19],
      ],
    ],
  ])('survives a reply with %s', async (_name, pair, points) => {
    const { services, store } = await createStoreWithHistory();
    const cached = getYearOfHistory(store).history;
    services.feed.setReply('/fx/history', { body: { pair, points } });
    await store.dispatch(refreshHistory('USD', '1Y'));
    expect(getYearOfHistory(store).history).toBe(cached);
  });
});

describe('selectors', () => {
  it.each([
    ['2027-01-08', '19.2291', '2027-01-08'],
    ['2026-12-30', '22.4839', '2026-12-31'],
  ])('with a cache of %s give the dollar as %s of %s', async (cacheDate, rate, date) => {
    const store = await createTestStore(createServicesWithRates());
    await store.dispatch(receivePushedRates(createLatestBody({ date: cacheDate })));
    const dollar = selectDollarRate(store.getState());
    expect([dollar.rate.toString(), dollar.date]).toEqual([rate, date]);
  });

  it('recalculate a saved conversion only once there is a rate for its currency', async () => {
    const inputs = { currency: 'USD', direction: 'to-kwacha', amount: '1,000' };
    const store = await createTestStore(createServicesWithRates());
    expect(selectConversionView(store.getState(), inputs)).toBeNull();
    await store.dispatch(refreshLatestRates());
    expect(selectConversionView(store.getState(), inputs)?.headline.value).toBe('K19,229.10');
    expect(selectConversionView(store.getState(), { ...inputs, currency: 'BWP' })).toBeNull();
  });
});
