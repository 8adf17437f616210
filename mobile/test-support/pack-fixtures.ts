import type { RatePack, RateRow, RateTable } from '../src/api/types.gen';
import { BUNDLED_PACK } from '../src/rate-pack/bundled-pack';

/** Higher than any version that a release bundles. */
export const NEWER_VERSION = '2099.01.01.01';

/** Returns a copy of the bundled pack with a higher version, after `change` has modified it. */
export function createNewerPack(change: (pack: RatePack) => void = () => undefined): RatePack {
  const pack: RatePack = JSON.parse(JSON.stringify({ ...BUNDLED_PACK, version: NEWER_VERSION }));
  change(pack);
  return pack;
}

export function getTable(pack: RatePack, tableId: string): RateTable {
  const table = pack.tables[tableId];
  if (!table) {
    throw new Error(`Pack ${pack.version} has no table "${tableId}".`);
  }
  return table;
}

/** Returns the first row with `key` in the newest revision. */
export function getRow(pack: RatePack, tableId: string, key?: string): RateRow {
  const row = getTable(pack, tableId).rows.find((candidate) => candidate.key === key);
  if (!row) {
    throw new Error(`Table "${tableId}" has no row with key "${key}".`);
  }
  return row;
}
