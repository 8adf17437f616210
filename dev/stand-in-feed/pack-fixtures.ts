import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { RatePack } from '../../mobile/src/api/types.gen';
import { MOBILE_DIRECTORY } from '../support/paths';

const DIESEL_PRICE_INCREASE = 1.5;

export function readBundledPack(): RatePack {
  const packPath = path.join(MOBILE_DIRECTORY, 'src/rate-pack/bundled-pack.json');
  return JSON.parse(readFileSync(packPath, 'utf8')) as RatePack;
}

/** Returns the bundled pack with a higher version and a changed diesel price. */
export function createNewerPack(): RatePack {
  const pack = readBundledPack();
  const dieselRow = pack.tables['fuel-prices']?.rows.find((row) => row.key === 'diesel');
  if (dieselRow === undefined) {
    throw new Error('The bundled pack has no row "diesel" in table "fuel-prices".');
  }
  dieselRow.rate = Number((dieselRow.rate + DIESEL_PRICE_INCREASE).toFixed(2));
  return { ...pack, version: pack.version.replace(/\d\d$/, '99') };
}

/** Returns a pack that has a higher version but none of the tables that the tools need. */
export function createCorruptPack(): RatePack {
  return { ...createNewerPack(), tables: {} };
}
