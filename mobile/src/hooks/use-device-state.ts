import { startOfDay } from 'date-fns/startOfDay';
import { addDays } from 'date-fns/addDays';
import { useEffect } from 'react';

import { useServices } from '../services/services-context';
import { refreshDeviceDate, setIsOnline } from '../store/device-slice';
import { useAppDispatch } from '../store/hooks';
import { useForeground } from './use-foreground';

const MAXIMUM_REFRESH_DELAY_MS = 60_000;

/** Keeps the store's connectivity and date in step with the device. */
export function useDeviceState(): void {
  const dispatch = useAppDispatch();
  const { network, clock } = useServices();

  useEffect(
    () => network.subscribe((isOnline) => dispatch(setIsOnline(isOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleRefresh = (): void => {
      const now = clock.getNow();
      const midnightDelayMs = startOfDay(addDays(now, 1)).getTime() - now.getTime();
      // The cap keeps the date right after the clock or the time zone is changed.
      timer = setTimeout(
        () => {
          dispatch(refreshDeviceDate());
          scheduleRefresh();
        },
        Math.min(midnightDelayMs, MAXIMUM_REFRESH_DELAY_MS),
      );
    };
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);

  useForeground(() => dispatch(refreshDeviceDate()));
}
