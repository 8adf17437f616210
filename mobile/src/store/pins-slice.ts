import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { WriteOutcome } from '../services/versioned-storage';
import type { AppThunk, RootState } from './store';

const PINS_KEY = 'pins';
/** Tool ids; the index is the pin's position. Ids that this release does not know are kept. */
const pinsSchema = v.array(v.string());

interface PinsState {
  /** Includes the changes that are still being written. */
  toolIds: string[];
  storedToolIds: string[];
  pendingWriteCount: number;
}

const initialState: PinsState = { toolIds: [], storedToolIds: [], pendingWriteCount: 0 };

export const pinsSlice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    setStoredPins(state, action: PayloadAction<string[]>) {
      state.storedToolIds = action.payload;
      if (state.pendingWriteCount === 0) {
        state.toolIds = action.payload;
      }
    },
    startWrite(state, action: PayloadAction<string[]>) {
      state.toolIds = action.payload;
      state.pendingWriteCount += 1;
    },
    finishWrite(state) {
      state.pendingWriteCount -= 1;
      if (state.pendingWriteCount === 0) {
        state.toolIds = state.storedToolIds;
      }
    },
  },
});

const { setStoredPins, startWrite, finishWrite } = pinsSlice.actions;

export function selectPinnedToolIds(state: RootState): string[] {
  return state.pins.toolIds;
}

export function selectIsPinned(state: RootState, toolId: string): boolean {
  return state.pins.toolIds.includes(toolId);
}

export function loadPins(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const stored = await storage.read(PINS_KEY, pinsSchema);
    if (stored.status === 'found') {
      dispatch(setStoredPins(stored.value));
    }
  };
}

export function togglePin(toolId: string): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState) => {
    const wasPinned = selectIsPinned(getState(), toolId);
    return dispatch(
      changePins((toolIds) =>
        wasPinned ? toolIds.filter((id) => id !== toolId) : [...new Set([...toolIds, toolId])],
      ),
    );
  };
}

/** Pins `toolId` at `index`, unless it was pinned again in the meantime. */
export function restorePin(toolId: string, index: number): AppThunk<Promise<WriteOutcome>> {
  return changePins((toolIds) =>
    toolIds.includes(toolId)
      ? toolIds
      : [...toolIds.slice(0, index), toolId, ...toolIds.slice(index)],
  );
}

/** Pins that `orderedToolIds` omits keep their order after the listed ones. */
export function reorderPins(orderedToolIds: readonly string[]): AppThunk<Promise<WriteOutcome>> {
  return changePins((toolIds) => [
    ...new Set([...orderedToolIds.filter((id) => toolIds.includes(id)), ...toolIds]),
  ]);
}

// `transform` runs on the state at once and again on the stored list, so a change made while the
// launch read is slow or has failed merges with the stored pins instead of replacing them.
function changePins(transform: (toolIds: string[]) => string[]): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, getState, { storage }) => {
    dispatch(startWrite(transform(selectPinnedToolIds(getState()))));
    const result = await storage.update(PINS_KEY, pinsSchema, (stored) => transform(stored ?? []));
    if (result.outcome === 'saved') {
      dispatch(setStoredPins(result.value));
    }
    dispatch(finishWrite());
    return result.outcome;
  };
}
