import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { RawInputs } from '../calculators/engine/fields';
import { EXCHANGE_RATES_ID } from '../catalog/catalog';
import type { RootStackParamList } from '../navigation/routes';

/** Returns a function that pushes the screen of a catalog entry, optionally with inputs filled. */
export function useOpenTool(): (toolId: string, inputs?: RawInputs) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return useCallback(
    (toolId, inputs) => {
      // A second tap during the transition would push a duplicate screen.
      if (!navigation.isFocused()) return;
      if (toolId === EXCHANGE_RATES_ID) navigation.push('ExchangeRates');
      else navigation.push('Calculator', { toolId, inputs });
    },
    [navigation],
  );
}
