import { readFileSync, statSync } from 'node:fs';

import type { RatePack } from '../../mobile/src/api/types.gen';
import { MAXIMUM_PACK_BYTES, validatePack } from '../../mobile/src/rate-pack/pack-validation';

/** Reads a pack file and validates it as the app does. Throws an error that names the fault. */
export function readPack(filePath: string): RatePack {
  if (statSync(filePath).size > MAXIMUM_PACK_BYTES) {
    throw new Error(`${filePath} is larger than ${MAXIMUM_PACK_BYTES} bytes`);
  }
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  const validation = validatePack(JSON.parse(text));
  if (validation.status === 'valid') {
    return validation.pack;
  }
  const reason =
    validation.status === 'invalid'
      ? validation.violation
      : 'schemaVersion is newer than this release';
  throw new Error(`${filePath} is not a valid pack: ${reason}`);
}
