import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RawInputs } from '../calculators/engine/fields';
import type { ResultView } from '../calculators/engine/result-view';
import {
  convertAmount,
  presentConversion,
  toConversionInputs,
} from '../calculators/exchange/conversion';
import type { Currency } from '../calculators/exchange/currencies';
import { findReferenceExchangeRate } from '../calculators/exchange/reference-exchange-rate';
import type { Decimal } from '../formatting/decimal';
import { type DatedRate, RateReader } from '../rate-pack/rate-reader';
import { selectToday } from './device-slice';
import {
  getHistoryKey,
  type HistoryRange,
  type LatestRates,
  mergeLatestRates,
  type RateHistory,
  toKwachaPerUnit,
} from './exchange-rate-cache';
import { selectActivePack } from './rate-pack-slice';
import type { RootState } from './store';

/** The outcome of the last request since launch. `empty` means that the feed has no data. */
export type RequestStatus = 'idle' | 'loading' | 'succeeded' | 'empty' | 'failed';

export interface HistoryEntry {
  history?: RateHistory;
  status: RequestStatus;
  /** The `importedAt` of the latest rates when `history` was last requested. */
  importedAt?: string;
}

interface ExchangeRatesState {
  latest?: LatestRates;
  latestStatus: RequestStatus;
  /** Identifies the newest request, the only one whose failure is reported. */
  latestRequestId: number;
  /** By storage key, so that a late reply can change only its own currency and range. */
  histories: Record<string, HistoryEntry>;
}

const IDLE_ENTRY: HistoryEntry = { status: 'idle' };
const initialState: ExchangeRatesState = {
  latestStatus: 'idle',
  latestRequestId: 0,
  histories: {},
};

export const exchangeRatesSlice = createSlice({
  name: 'exchangeRates',
  initialState,
  reducers: {
    restoreLatestRates(state, { payload }: PayloadAction<LatestRates>) {
      state.latest = state.latest ? mergeLatestRates(payload, state.latest) : payload;
    },
    startLatestRequest(state) {
      state.latestStatus = 'loading';
      state.latestRequestId += 1;
    },
    receiveLatestRates(state, { payload }: PayloadAction<LatestRates>) {
      state.latest = mergeLatestRates(state.latest, payload);
      state.latestStatus = 'succeeded';
    },
    failLatestRequest(
      state,
      { payload }: PayloadAction<{ requestId: number; status: 'empty' | 'failed' }>,
    ) {
      if (payload.requestId === state.latestRequestId && state.latestStatus === 'loading') {
        state.latestStatus = payload.status;
      }
    },
    updateHistory(state, { payload }: PayloadAction<{ key: string } & Partial<HistoryEntry>>) {
      const { key, ...changes } = payload;
      state.histories[key] = { ...IDLE_ENTRY, ...state.histories[key], ...changes };
    },
  },
});

export function selectLatestRates(state: RootState): LatestRates | undefined {
  return state.exchangeRates.latest;
}

export function selectLatestStatus(state: RootState): RequestStatus {
  return state.exchangeRates.latestStatus;
}

export function selectHistoryEntry(
  state: RootState,
  currency: Currency,
  range: HistoryRange,
): HistoryEntry {
  return state.exchangeRates.histories[getHistoryKey(currency, range)] ?? IDLE_ENTRY;
}

export interface CachedRate extends DatedRate {
  /** Kwacha per unit at the observation before `date`. */
  previousRate?: Decimal;
  fetchedAt: string;
}

/** Returns the cached rates in kwacha per unit. It is the engine's `CachedExchangeRates`. */
export const selectCachedExchangeRates = createSelector(
  [selectLatestRates],
  (latest): Partial<Record<Currency, CachedRate>> =>
    Object.fromEntries(
      (latest?.rows ?? []).map(({ pair, rate, previousRate, date, fetchedAt }) => [
        pair,
        {
          rate: toKwachaPerUnit(rate),
          previousRate: previousRate === undefined ? undefined : toKwachaPerUnit(previousRate),
          date,
          fetchedAt,
        },
      ]),
    ),
);

/** Returns the dollar rate from the cache, or from the pack if the pack's is newer. */
export const selectDollarRate = createSelector(
  [selectCachedExchangeRates, selectActivePack, selectToday],
  (exchangeRates, pack, today): DatedRate => {
    const rates = new RateReader(pack, today);
    const dollar = findReferenceExchangeRate('USD', { rates, exchangeRates });
    if (!dollar) {
      throw new Error(`Pack ${pack.version} has no USD rate on ${today}`);
    }
    return dollar;
  },
);

/** Recalculates a saved conversion. Returns null without a cached rate or with a bad amount. */
export const selectConversionView = createSelector(
  [selectCachedExchangeRates, selectActivePack, (_state: RootState, inputs: RawInputs) => inputs],
  (cachedRates, pack, rawInputs): ResultView | null => {
    const inputs = toConversionInputs(rawInputs);
    const rate = inputs.currency === rawInputs.currency ? cachedRates[inputs.currency] : undefined;
    const conversion = rate && convertAmount(inputs, rate).conversion;
    return conversion ? presentConversion(conversion, pack) : null;
  },
);
