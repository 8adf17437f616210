import * as v from 'valibot';

import { vFxHistory, vFxLatest } from '../api/valibot.gen';
import type { Currency } from '../calculators/exchange/currencies';
import type { FeedResult } from '../services/feed-client';
import { selectIsConfirmedOnline } from './device-slice';
import {
  getHistoryKey,
  type HistoryRange,
  isOlderThan,
  LATEST_RATES_KEY,
  type LatestRates,
  latestRatesSchema,
  mergeLatestRates,
  type RateHistory,
  rateHistorySchema,
  toLatestRates,
} from './exchange-rate-cache';
import {
  exchangeRatesSlice,
  type RequestStatus,
  selectCachedExchangeRates,
  selectHistoryEntry,
  selectLatestRates,
  selectLatestStatus,
} from './exchange-rates-slice';
import type { AppThunk } from './store';

const MAXIMUM_LATEST_BYTES = 10_000;
const MAXIMUM_HISTORY_BYTES = 250_000;
const BACKGROUND_REFRESH_INTERVAL_MS = 6 * 3_600_000;

const {
  restoreLatestRates,
  startLatestRequest,
  receiveLatestRates,
  failLatestRequest,
  updateHistory,
} = exchangeRatesSlice.actions;

export function loadLatestRates(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const stored = await storage.read(LATEST_RATES_KEY, latestRatesSchema);
    if (stored.status === 'found') {
      dispatch(restoreLatestRates(stored.value));
    }
  };
}

/** Shows and stores `rates` unless they are invalid or older than the cache. Returns if it did. */
function acceptLatestRates(rates: LatestRates): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    const cached = selectLatestRates(getState());
    if (!v.is(latestRatesSchema, rates) || (cached && isOlderThan(rates, cached))) {
      return false;
    }
    dispatch(receiveLatestRates(rates));
    // The stored value may be newer than the state if the launch read failed.
    await storage.update(LATEST_RATES_KEY, latestRatesSchema, (stored) =>
      mergeLatestRates(stored, rates),
    );
    return true;
  };
}

export function refreshLatestRates(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { feed, services }) => {
    dispatch(startLatestRequest());
    const { latest: cached, latestRequestId: requestId } = getState().exchangeRates;
    const result = await feed.get('/fx/latest', {
      schema: vFxLatest,
      maximumBytes: MAXIMUM_LATEST_BYTES,
      etag: cached?.etag,
    });
    const now = services.clock.getNow();
    let rates: LatestRates | undefined;
    if (result.status === 'ok') {
      rates = toLatestRates(result.body, result.etag, now);
    } else if (result.status === 'not-modified' && cached) {
      const fetchedAt = now.toISOString();
      rates = { ...cached, rows: cached.rows.map((row) => ({ ...row, fetchedAt })) };
    }
    if (!rates || !(await dispatch(acceptLatestRates(rates)))) {
      const isEmpty = result.status === 'failed' && result.httpStatus === 404;
      dispatch(failLatestRequest({ requestId, status: isEmpty ? 'empty' : 'failed' }));
    }
  };
}

/** Keeps the dollar on Home and in the import duty tool current, at most once in six hours. */
export function refreshLatestRatesIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const nowMs = services.clock.getNow().getTime();
    const isFresh = selectLatestRates(state)?.rows.some(
      ({ fetchedAt }) => Math.abs(nowMs - Date.parse(fetchedAt)) < BACKGROUND_REFRESH_INTERVAL_MS,
    );
    if (!isFresh && selectIsConfirmedOnline(state) && selectLatestStatus(state) !== 'loading') {
      await dispatch(refreshLatestRates());
    }
  };
}

/** Applies the payload of the socket's `rates` event. An invalid payload is ignored. */
export function receivePushedRates(payload: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const reply = v.safeParse(vFxLatest, payload);
    if (reply.success) {
      await dispatch(acceptLatestRates(toLatestRates(reply.output, null, services.clock.getNow())));
    }
  };
}

/** Reads one range from storage, unless it is in the state already. It makes no request. */
export function loadCachedHistory(
  currency: Currency,
  range: HistoryRange,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const hasHistory = (): boolean =>
      selectHistoryEntry(getState(), currency, range).history !== undefined;
    if (hasHistory()) {
      return;
    }
    const key = getHistoryKey(currency, range);
    const stored = await storage.read(key, rateHistorySchema);
    if (stored.status === 'found' && !hasHistory()) {
      dispatch(updateHistory({ key, history: stored.value }));
    }
  };
}

function getLastDate(history: RateHistory | undefined): string {
  return history?.points.at(-1)?.[0] ?? '';
}

/**
 * Returns the request's status, and the history to cache if `result` holds a usable one. It may end
 * before `cached` only on `latestDate`, the date of the latest rate: the feed has withdrawn a rate.
 */
function interpretHistoryResult(
  result: FeedResult<v.InferOutput<typeof vFxHistory>>,
  currency: Currency,
  cached: RateHistory | undefined,
  latestDate: string | undefined,
): { status: RequestStatus; history?: RateHistory } {
  if (result.status !== 'ok') {
    return { status: result.status === 'not-modified' ? 'succeeded' : 'failed' };
  }
  const { body, etag } = result;
  if (body.points.length === 0) {
    return { status: 'empty' };
  }
  const history = { points: body.points, etag };
  const isUsable =
    body.pair === currency &&
    v.is(rateHistorySchema, history) &&
    (getLastDate(history) >= getLastDate(cached) || getLastDate(history) === latestDate);
  return isUsable ? { status: 'succeeded', history } : { status: 'failed' };
}

/** Shows the cached range, then requests it with its ETag. */
export function refreshHistory(currency: Currency, range: HistoryRange): AppThunk<Promise<void>> {
  return async (dispatch, getState, { feed, storage }) => {
    if (selectHistoryEntry(getState(), currency, range).status === 'loading') {
      return;
    }
    const key = getHistoryKey(currency, range);
    const importedAt = selectLatestRates(getState())?.importedAt;
    dispatch(updateHistory({ key, status: 'loading', importedAt }));
    await dispatch(loadCachedHistory(currency, range));
    const cached = selectHistoryEntry(getState(), currency, range).history;
    const result = await feed.get('/fx/history', {
      schema: vFxHistory,
      params: { pair: currency, range },
      maximumBytes: MAXIMUM_HISTORY_BYTES,
      etag: cached?.etag,
    });
    const latestDate = selectCachedExchangeRates(getState())[currency]?.date;
    const outcome = interpretHistoryResult(result, currency, cached, latestDate);
    dispatch(updateHistory({ key, ...outcome }));
    if (outcome.history) {
      await storage.write(key, outcome.history);
    }
    if (outcome.status === 'succeeded') {
      // Newer rates may have arrived during the request.
      await dispatch(refreshHistoryIfStale(currency, range));
    }
  };
}

/** Requests a range once per launch, and again after a failure or a new import. */
export function refreshHistoryIfStale(
  currency: Currency,
  range: HistoryRange,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { status, importedAt } = selectHistoryEntry(getState(), currency, range);
    if (status !== 'succeeded' || importedAt !== selectLatestRates(getState())?.importedAt) {
      await dispatch(refreshHistory(currency, range));
    }
  };
}

/** Requests the latest rates and one range, whatever their age. Returns whether the rates came. */
export function refreshRatesAndHistory(
  currency: Currency,
  range: HistoryRange,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await Promise.all([dispatch(refreshLatestRates()), dispatch(refreshHistory(currency, range))]);
    return selectLatestStatus(getState()) === 'succeeded';
  };
}
