import { useCallback } from 'react';

import type { RawInputs } from '../calculators/engine/fields';
import { EXCHANGE_RATES_ID } from '../catalog/catalog';
import { usePushScreen } from './use-push-screen';

/** Returns a function that pushes the screen of a catalog entry, optionally with inputs filled. */
export function useOpenTool(): (toolId: string, inputs?: RawInputs) => void {
  const pushScreen = usePushScreen();
  return useCallback(
    (toolId, inputs) => {
      if (toolId === EXCHANGE_RATES_ID) pushScreen('ExchangeRates', inputs && { inputs });
      else pushScreen('Calculator', { toolId, inputs });
    },
    [pushScreen],
  );
}
