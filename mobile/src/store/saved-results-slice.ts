import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedResultSummary } from './saved-result';
import type { RootState } from './store';

export type SavedResultsStatus = 'idle' | 'loading' | 'loaded' | 'failed';

interface SavedResultsState {
  status: SavedResultsStatus;
  /** Newest first. The full result stays in storage until its snapshot opens. */
  summaries: SavedResultSummary[];
  /** The storage keys of the results that are corrupt, of a newer format, or failed to read. */
  unreadableKeys: string[];
}

const initialState: SavedResultsState = { status: 'idle', summaries: [], unreadableKeys: [] };

export const savedResultsSlice = createSlice({
  name: 'savedResults',
  initialState,
  reducers: {
    setStatus(state, action: PayloadAction<'loading' | 'failed'>) {
      state.status = action.payload;
    },
    finishLoading(state, action: PayloadAction<Omit<SavedResultsState, 'status'>>) {
      state.status = 'loaded';
      state.unreadableKeys = action.payload.unreadableKeys;
      state.summaries = mergeSummaries(state.summaries, action.payload.summaries);
    },
    addSummary(state, action: PayloadAction<SavedResultSummary>) {
      state.summaries = mergeSummaries(state.summaries, [action.payload]);
    },
    removeSummary(state, action: PayloadAction<string>) {
      state.summaries = state.summaries.filter((summary) => summary.id !== action.payload);
    },
  },
});

export const { setStatus, finishLoading, addSummary, removeSummary } = savedResultsSlice.actions;

export function selectSavedResults(state: RootState): SavedResultsState {
  return state.savedResults;
}

function mergeSummaries(
  current: SavedResultSummary[],
  added: SavedResultSummary[],
): SavedResultSummary[] {
  const summariesById = new Map([...added, ...current].map((summary) => [summary.id, summary]));
  return [...summariesById.values()].sort(
    (first, second) =>
      compareText(second.savedOn, first.savedOn) || compareText(second.createdAt, first.createdAt),
  );
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
