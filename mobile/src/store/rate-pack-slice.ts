import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RatePack } from '../api/types.gen';
import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import type { TableChange } from '../rate-pack/pack-diff';
import type { RootState } from './store';

export const CHECK_OUTCOMES = [
  'updated',
  'up-to-date',
  'timeout',
  'unreachable',
  'invalid',
  'app-update-required',
  'storage-full',
  'not-stored',
] as const;
export type CheckOutcome = (typeof CHECK_OUTCOMES)[number];

export interface PackCheck {
  /** ISO 8601, by the device clock. */
  checkedAt: string;
  outcome: CheckOutcome;
}

export interface PackDownload {
  pack: RatePack;
  previousVersion: string;
  /** The differences from `previousVersion` on the day of the download. */
  changes: TableChange[];
}

interface RatePackState {
  /** Null while the bundled pack is the newest valid one. */
  download: PackDownload | null;
  lastCheck: PackCheck | null;
  isChecking: boolean;
}

const initialState: RatePackState = { download: null, lastCheck: null, isChecking: false };

export const ratePackSlice = createSlice({
  name: 'ratePack',
  initialState,
  reducers: {
    activateDownload(state, action: PayloadAction<PackDownload>) {
      if (action.payload.pack.version > (state.download?.pack ?? BUNDLED_PACK).version) {
        state.download = action.payload;
      }
    },
    setLastCheck(state, action: PayloadAction<PackCheck>) {
      state.lastCheck = action.payload;
    },
    setIsChecking(state, action: PayloadAction<boolean>) {
      state.isChecking = action.payload;
    },
  },
});

export const { activateDownload, setLastCheck, setIsChecking } = ratePackSlice.actions;

export function selectActivePack(state: RootState): RatePack {
  return state.ratePack.download?.pack ?? BUNDLED_PACK;
}

export function selectPackDownload(state: RootState): PackDownload | null {
  return state.ratePack.download;
}

export function selectLastPackCheck(state: RootState): PackCheck | null {
  return state.ratePack.lastCheck;
}

export function selectIsCheckingForPack(state: RootState): boolean {
  return state.ratePack.isChecking;
}
