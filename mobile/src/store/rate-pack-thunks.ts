import * as v from 'valibot';

import type { RatePack } from '../api/types.gen';
import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { diffPacks, tableChangeSchema } from '../rate-pack/pack-diff';
import { MAXIMUM_PACK_BYTES, validatePack } from '../rate-pack/pack-validation';
import type { FeedFailure } from '../services/feed-client';
import { selectIsConfirmedOnline, selectToday } from './device-slice';
import {
  activateDownload,
  CHECK_OUTCOMES,
  selectActivePack,
  selectIsCheckingForPack,
  selectLastPackCheck,
  selectPackDownload,
  setIsChecking,
  setLastCheck,
  type CheckOutcome,
} from './rate-pack-slice';
import type { AppThunk } from './store';

const DOWNLOAD_KEY = 'rate-pack/download';
const CHECK_KEY = 'rate-pack/last-check';
const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

const downloadSchema = v.object({
  pack: v.looseObject({ version: v.string() }),
  previousVersion: v.string(),
  changes: v.array(tableChangeSchema),
});

const checkSchema = v.object({
  checkedAt: v.pipe(v.string(), v.isoTimestamp()),
  outcome: v.picklist(CHECK_OUTCOMES),
  /** The ETag of the last valid pack that the server sent, and that pack's version. */
  validator: v.nullable(v.object({ etag: v.string(), version: v.string() })),
});

type Validator = v.InferOutput<typeof checkSchema>['validator'];

const OUTCOME_BY_FAILURE: Record<FeedFailure['reason'], CheckOutcome> = {
  timeout: 'timeout',
  network: 'unreachable',
  'http-status': 'unreachable',
  'not-json': 'invalid',
  'too-large': 'invalid',
  'invalid-body': 'invalid',
};

/** Activates the stored pack if it is newer than the bundled one and valid for this release. */
export function loadRatePack(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const stored = await storage.read(DOWNLOAD_KEY, downloadSchema);
    if (stored.status !== 'found' || stored.value.pack.version <= BUNDLED_PACK.version) {
      return;
    }
    const validation = validatePack(stored.value.pack);
    if (validation.status === 'valid') {
      dispatch(activateDownload({ ...stored.value, pack: validation.pack }));
    }
  };
}

export function loadLastPackCheck(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const stored = await storage.read(CHECK_KEY, checkSchema);
    if (stored.status === 'found' && selectLastPackCheck(getState()) === null) {
      const { checkedAt, outcome } = stored.value;
      dispatch(setLastCheck({ checkedAt, outcome }));
    }
  };
}

/** Checks for a pack when online, unless a check ran in the last 24 hours. */
export function checkForPackIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const lastCheck = selectLastPackCheck(getState());
    const elapsedMs =
      lastCheck === null
        ? Infinity
        : services.clock.getNow().getTime() - Date.parse(lastCheck.checkedAt);
    // A negative interval means that the clock was set back, so the last check's age is unknown.
    const isDue = elapsedMs < 0 || elapsedMs >= CHECK_INTERVAL_MS;
    if (isDue && selectIsConfirmedOnline(getState())) {
      await dispatch(checkForPack());
    }
  };
}

/** Returns the outcome, or null if another check is in progress. */
export function checkForPack(): AppThunk<Promise<CheckOutcome | null>> {
  return async (dispatch, getState, { services, storage }) => {
    if (selectIsCheckingForPack(getState())) {
      return null;
    }
    dispatch(setIsChecking(true));
    try {
      const stored = await storage.read(CHECK_KEY, checkSchema);
      const storedValidator = stored.status === 'found' ? stored.value.validator : null;
      const { outcome, validator } = await dispatch(downloadPack(storedValidator));
      const checkedAt = services.clock.getNow().toISOString();
      dispatch(setLastCheck({ checkedAt, outcome }));
      await storage.write(CHECK_KEY, { checkedAt, outcome, validator });
      return outcome;
    } finally {
      dispatch(setIsChecking(false));
    }
  };
}

function downloadPack(
  storedValidator: Validator,
): AppThunk<Promise<{ outcome: CheckOutcome; validator: Validator }>> {
  return async (dispatch, getState, { feed }) => {
    // A 304 for a pack that is no longer on the device would leave the app on older rates.
    const activeVersion = selectActivePack(getState()).version;
    const validator =
      storedValidator && storedValidator.version <= activeVersion ? storedValidator : null;
    const result = await feed.get('/rate-pack/latest', {
      schema: v.unknown(),
      maximumBytes: MAXIMUM_PACK_BYTES,
      etag: validator?.etag,
    });
    if (result.status === 'not-modified') {
      return { outcome: 'up-to-date', validator };
    }
    if (result.status === 'failed') {
      return { outcome: OUTCOME_BY_FAILURE[result.reason], validator };
    }
    const validation = validatePack(result.body);
    if (validation.status !== 'valid') {
      const outcome = validation.status === 'newer-schema' ? 'app-update-required' : 'invalid';
      return { outcome, validator };
    }
    const { pack } = validation;
    return {
      outcome: await dispatch(installPack(pack)),
      validator: result.etag === null ? null : { etag: result.etag, version: pack.version },
    };
  };
}

// The pack is stored in one write before it is activated, so an interruption leaves the old pack
// or the new one.
function installPack(pack: RatePack): AppThunk<Promise<CheckOutcome>> {
  return async (dispatch, getState, { storage }) => {
    if (selectPackDownload(getState()) === null) {
      // The launch read may have failed, and the stored pack may be newer than `pack`.
      await dispatch(loadRatePack());
    }
    const activePack = selectActivePack(getState());
    if (pack.version <= activePack.version) {
      return 'up-to-date';
    }
    const changes = diffPacks(activePack, pack, selectToday(getState()));
    const download = { pack, previousVersion: activePack.version, changes };
    const { outcome } = await storage.update(DOWNLOAD_KEY, downloadSchema, () => download);
    if (outcome !== 'saved') {
      return outcome === 'storage-full' ? 'storage-full' : 'not-stored';
    }
    dispatch(activateDownload(download));
    return 'updated';
  };
}
