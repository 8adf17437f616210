import type { RatePack } from '../api/types.gen';
import bundledPack from './bundled-pack.json';

/** The pack that ships in the app. A test validates it, so the launch path does not. */
export const BUNDLED_PACK = bundledPack as RatePack;
