import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toIsoDate } from '../formatting/dates';
import { selectActivePack } from './rate-pack-slice';
import type { AppThunk, RootState } from './store';

interface DeviceState {
  /** `YYYY-MM-DD` in the device's time zone. */
  date: string;
  /** Null until the network service has reported. */
  isOnline: boolean | null;
}

const initialState: DeviceState = { date: '', isOnline: null };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setDeviceDate(state, action: PayloadAction<string>) {
      state.date = action.payload;
    },
    setIsOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
});

export const { setIsOnline } = deviceSlice.actions;

export function refreshDeviceDate(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(deviceSlice.actions.setDeviceDate(toIsoDate(services.clock.getNow())));
  };
}

/** Returns the device's date, or the pack's `effectiveDate` if the clock is set before it. */
export function selectToday(state: RootState): string {
  const { effectiveDate } = selectActivePack(state);
  return state.device.date > effectiveDate ? state.device.date : effectiveDate;
}

/** Unknown connectivity counts as online, so that no offline banner flashes at launch. */
export function selectIsOnline(state: RootState): boolean {
  return state.device.isOnline !== false;
}

/** Background requests wait for this, unlike those that the user asks for. */
export function selectIsConfirmedOnline(state: RootState): boolean {
  return state.device.isOnline === true;
}
