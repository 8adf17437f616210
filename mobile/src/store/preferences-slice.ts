import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { ThemePreference } from '../design-system';
import type { WriteOutcome } from '../services/versioned-storage';
import type { AppThunk, RootState } from './store';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const THEME_KEY = 'preferences/theme';

interface PreferencesState {
  /** Null until it is read or chosen. */
  theme: ThemePreference | null;
}

const initialState: PreferencesState = { theme: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setTheme(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
});

const { setTheme } = preferencesSlice.actions;

export function selectThemePreference(state: RootState): ThemePreference {
  return state.preferences.theme ?? 'system';
}

export function loadPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const stored = await storage.read(THEME_KEY, v.picklist(THEME_PREFERENCES));
    if (stored.status === 'found' && getState().preferences.theme === null) {
      dispatch(setTheme(stored.value));
    }
  };
}

export function changeThemePreference(theme: ThemePreference): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(setTheme(theme));
    return storage.write(THEME_KEY, theme);
  };
}
