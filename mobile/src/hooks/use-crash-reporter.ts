import { useCallback } from 'react';
import { Platform } from 'react-native';

import { reportCrash } from '../store/crash-reports-slice';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that queues a crash report. `screen` is a route name, never a parameter. */
export function useCrashReporter(): (error: unknown, screen: string) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(
    (error, screen) => {
      const platform = Platform.OS === 'android' || Platform.OS === 'ios' ? Platform.OS : 'other';
      return dispatch(reportCrash(error, { screen, platform }));
    },
    [dispatch],
  );
}
