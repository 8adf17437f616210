import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsConfirmedOnline } from '../store/device-slice';
import { loadLaunchState, runBackgroundSync } from '../store/launch';
import { useForeground } from './use-foreground';

/** After this time the first screen shows without the stored state, which then applies late. */
const LAUNCH_READ_TIMEOUT_MS = 1_500;

/** Reads the stored state, then syncs in the background. Returns whether the UI may render. */
export function useLaunch(): boolean {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsConfirmedOnline);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LAUNCH_READ_TIMEOUT_MS);
    void dispatch(loadLaunchState()).then(() => {
      clearTimeout(timer);
      setIsLoaded(true);
    });
    return () => clearTimeout(timer);
  }, [dispatch]);

  useEffect(() => {
    if (isLoaded && isOnline) {
      void dispatch(runBackgroundSync());
    }
  }, [dispatch, isLoaded, isOnline]);

  useForeground(() => {
    if (isLoaded) {
      void dispatch(runBackgroundSync());
    }
  });

  return isLoaded || hasTimedOut;
}
