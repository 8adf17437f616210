import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RootStackParamList } from '../navigation/routes';

type PushScreen = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** Unlike `navigate`, this adds a screen even when the current one has the same route name. */
export function usePushScreen(): PushScreen {
  const navigation = useNavigation();
  return useCallback<PushScreen>(
    (name, params) => {
      // A second tap during the transition would push a duplicate screen.
      if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
