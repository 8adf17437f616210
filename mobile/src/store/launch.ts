import { sendQueuedCrashReports } from './crash-reports-slice';
import { loadLatestRates, refreshLatestRatesIfDue } from './exchange-rates-thunks';
import { loadPins } from './pins-slice';
import { loadPreferences } from './preferences-slice';
import { checkForPackIfDue, loadLastPackCheck, loadRatePack } from './rate-pack-thunks';
import type { AppThunk } from './store';

/** Reads what the first screen needs. Saved results are read when the Saved tab opens. */
export function loadLaunchState(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([
      dispatch(loadPreferences()),
      dispatch(loadPins()),
      dispatch(loadLatestRates()),
      dispatch(loadRatePack()),
      dispatch(loadLastPackCheck()),
    ]);
  };
}

/** Runs after the launch reads, on reconnecting and on returning to the foreground. */
export function runBackgroundSync(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([
      dispatch(checkForPackIfDue()),
      dispatch(refreshLatestRatesIfDue()),
      dispatch(sendQueuedCrashReports()),
    ]);
  };
}
