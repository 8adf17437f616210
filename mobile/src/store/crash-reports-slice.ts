import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { CrashReport } from '../api/types.gen';
import { vCrashReport } from '../api/valibot.gen';
import { createCrashReport } from '../services/crash-report';
import { selectIsConfirmedOnline } from './device-slice';
import { selectActivePack } from './rate-pack-slice';
import type { AppThunk } from './store';

const QUEUE_KEY = 'crash-reports';
const MAXIMUM_QUEUE_LENGTH = 10;
/** Accepted, or refused for a reason that a retry cannot change. */
const FINAL_HTTP_STATUSES = [202, 400, 413, 422];
const queueSchema: v.GenericSchema<unknown, CrashReport[]> = v.array(vCrashReport);

export const crashReportsSlice = createSlice({
  name: 'crashReports',
  initialState: { isSending: false },
  reducers: {
    setIsSending(state, action: PayloadAction<boolean>) {
      state.isSending = action.payload;
    },
  },
});

const { setIsSending } = crashReportsSlice.actions;

/** Resolves once the report is queued in storage; sending continues in the background. */
export function reportCrash(
  error: unknown,
  origin: Pick<CrashReport, 'screen' | 'platform'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, storage }) => {
    const report = createCrashReport(error, {
      ...origin,
      appVersion: services.configuration.appVersion,
      ratePackVersion: selectActivePack(getState()).version,
    });
    // Parsing puts the fields in schema order, which makes serialised reports comparable.
    const parsed = v.safeParse(vCrashReport, report);
    if (!parsed.success) {
      return;
    }
    await storage.update(QUEUE_KEY, queueSchema, (queue = []) =>
      [...removeReport(queue, parsed.output), parsed.output].slice(-MAXIMUM_QUEUE_LENGTH),
    );
    void dispatch(sendQueuedCrashReports());
  };
}

export function sendQueuedCrashReports(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, feed }) => {
    if (!selectIsConfirmedOnline(getState()) || getState().crashReports.isSending) {
      return;
    }
    dispatch(setIsSending(true));
    const stored = await storage.read(QUEUE_KEY, queueSchema);
    for (const report of stored.status === 'found' ? stored.value : []) {
      const httpStatus = await feed.post('/crash-reports', report);
      if (httpStatus === null || !FINAL_HTTP_STATUSES.includes(httpStatus)) {
        break;
      }
      await storage.update(QUEUE_KEY, queueSchema, (queue = []) => removeReport(queue, report));
    }
    dispatch(setIsSending(false));
  };
}

function removeReport(queue: CrashReport[], report: CrashReport): CrashReport[] {
  return queue.filter((queued) => JSON.stringify(queued) !== JSON.stringify(report));
}
