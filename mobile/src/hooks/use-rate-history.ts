import { useEffect, useMemo } from 'react';

import type { Currency } from '../calculators/exchange/currencies';
import type { SeriesPoint } from '../design-system/charts/line-geometry';
import { type HistoryRange, toHistorySeries } from '../store/exchange-rate-cache';
import {
  type RequestStatus,
  selectHistoryEntry,
  selectLatestRates,
} from '../store/exchange-rates-slice';
import { loadCachedHistory, refreshHistoryIfStale } from '../store/exchange-rates-thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Loads one range of `currency`: from the feed if `isLive` and stale, otherwise from the cache. */
export function useRateHistory(
  currency: Currency,
  range: HistoryRange,
  isLive: boolean,
): { points: readonly SeriesPoint[]; status: RequestStatus } {
  const dispatch = useAppDispatch();
  const importedAt = useAppSelector((state) => selectLatestRates(state)?.importedAt);
  const { history, status } = useAppSelector((state) => selectHistoryEntry(state, currency, range));
  const points = useMemo(() => toHistorySeries(history), [history]);

  // A change of `importedAt` makes the range stale.
  useEffect(() => {
    const loadHistory = isLive ? refreshHistoryIfStale : loadCachedHistory;
    void dispatch(loadHistory(currency, range));
  }, [currency, dispatch, importedAt, isLive, range]);

  return { points, status };
}
