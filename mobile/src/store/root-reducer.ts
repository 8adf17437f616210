import { combineSlices } from '@reduxjs/toolkit';

import { crashReportsSlice } from './crash-reports-slice';
import { deviceSlice } from './device-slice';
import { exchangeRatesSlice } from './exchange-rates-slice';
import { pinsSlice } from './pins-slice';
import { preferencesSlice } from './preferences-slice';
import { ratePackSlice } from './rate-pack-slice';
import { savedResultsSlice } from './saved-results-slice';

export const rootReducer = combineSlices(
  crashReportsSlice,
  deviceSlice,
  exchangeRatesSlice,
  pinsSlice,
  preferencesSlice,
  ratePackSlice,
  savedResultsSlice,
);
