import { createSelector } from '@reduxjs/toolkit';

import type { Environment } from '../calculators/engine/tool';
import { selectToday } from './device-slice';
import { selectCachedExchangeRates } from './exchange-rates-slice';
import { selectActivePack } from './rate-pack-slice';

/** Returns what `evaluateTool` needs besides the inputs. */
export const selectEnvironment = createSelector(
  [selectActivePack, selectToday, selectCachedExchangeRates],
  (pack, today, exchangeRates): Environment => ({ pack, today, exchangeRates }),
);
