import { combineSlices } from '@reduxjs/toolkit';

import { crashReportsSlice } from './crash-reports-slice';
import { deviceSlice } from './device-slice';
import { pinsSlice } from './pins-slice';
import { preferencesSlice } from './preferences-slice';
import { ratePackSlice } from './rate-pack-slice';
import { savedResultsSlice } from './saved-results-slice';

export const rootReducer = combineSlices(
  crashReportsSlice,
  deviceSlice,
  pinsSlice,
  preferencesSlice,
  ratePackSlice,
  savedResultsSlice,
);
