import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';

import type { RawInputs } from '../calculators/engine/fields';
import type { ResultView } from '../calculators/engine/result-view';
import type { ReadResult } from '../services/storage-envelope';
import type { WriteOutcome } from '../services/versioned-storage';
import { selectToday } from './device-slice';
import { selectActivePack } from './rate-pack-slice';
import { savedResultSchema, savedResultSummarySchema, type SavedResult } from './saved-result';
import {
  addSummary,
  finishLoading,
  removeSummary,
  selectSavedResults,
  setStatus,
} from './saved-results-slice';
import type { AppThunk } from './store';

const KEY_PREFIX = 'saved-results/';

interface NewSavedResult {
  toolId: string;
  label: string | null;
  inputs: RawInputs;
  view: ResultView;
}

/** Puts a deleted result back exactly as it was stored. */
export type UndoDeletion = () => Promise<WriteOutcome>;

export function saveResult({
  toolId,
  label,
  inputs,
  view,
}: NewSavedResult): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState, { services }) => {
    const pack = selectActivePack(getState());
    const savedResult: SavedResult = {
      id: nanoid(),
      toolId,
      label: label?.trim() || null,
      inputs,
      outputs: view,
      ratePackVersion: pack.version,
      ratePackDate: pack.effectiveDate,
      savedOn: selectToday(getState()),
      createdAt: services.clock.getNow().toISOString(),
    };
    return dispatch(storeResult(savedResult));
  };
}

export function loadSavedResults(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (selectSavedResults(getState()).status === 'loading') {
      return;
    }
    dispatch(setStatus('loading'));
    const results = await storage.readAll(KEY_PREFIX, savedResultSummarySchema);
    if (results === null) {
      dispatch(setStatus('failed'));
      return;
    }
    const summaries = results.flatMap((result) => (result.status === 'found' ? result.value : []));
    const unreadableKeys = results.flatMap(({ key, status }) =>
      status === 'found' || status === 'missing' ? [] : key,
    );
    dispatch(finishLoading({ summaries, unreadableKeys }));
  };
}

/** Removes each listed result that a second read also fails on. Returns whether that succeeded. */
export function deleteUnreadableResults(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    const outcomes = await Promise.all(
      selectSavedResults(getState()).unreadableKeys.map(async (key) => {
        const { status } = await storage.read(key, savedResultSummarySchema);
        return status === 'found' || storage.remove(key);
      }),
    );
    await dispatch(loadSavedResults());
    return outcomes.every(Boolean);
  };
}

export function readSavedResult(id: string): AppThunk<Promise<ReadResult<SavedResult>>> {
  return (_dispatch, _getState, { storage }) => storage.read(KEY_PREFIX + id, savedResultSchema);
}

/** Returns the function that undoes the deletion, or null if the result could not be deleted. */
export function deleteSavedResult(id: string): AppThunk<Promise<UndoDeletion | null>> {
  return async (dispatch, _getState, { storage }) => {
    const stored = await storage.read(KEY_PREFIX + id, v.unknown());
    if (stored.status !== 'found' || !(await storage.remove(KEY_PREFIX + id))) {
      return null;
    }
    dispatch(removeSummary(id));
    return () => dispatch(storeResult(stored.value));
  };
}

// The list changes only after the write, so it never shows a result that a restart would lose.
function storeResult(savedResult: unknown): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, _getState, { storage }) => {
    const summary = v.safeParse(savedResultSummarySchema, savedResult);
    if (!summary.success) {
      return 'failed';
    }
    const outcome = await storage.write(KEY_PREFIX + summary.output.id, savedResult);
    if (outcome === 'saved') {
      dispatch(addSummary(summary.output));
    }
    return outcome;
  };
}
