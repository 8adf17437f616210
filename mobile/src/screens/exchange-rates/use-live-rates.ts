import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/services-context';
import { selectIsOnline } from '../../store/device-slice';
import { receivePushedRates, refreshLatestRates } from '../../store/exchange-rates-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** iOS reports `inactive` under the share sheet and Control Centre; that is still the foreground. */
function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setIsInForeground(status !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

/**
 * Refreshes the rates and holds the socket open while the screen is focused, in the foreground and
 * online. Returns whether that is the case.
 */
export function useLiveRates(): boolean {
  const dispatch = useAppDispatch();
  const { rateSocket } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useAppSelector(selectIsOnline);
  const isLive = isFocused && isInForeground && isOnline;

  useEffect(() => {
    if (!isLive) {
      return undefined;
    }
    const refreshRates = (): void => void dispatch(refreshLatestRates());
    refreshRates();
    return rateSocket.subscribe({
      onRates: (payload) => void dispatch(receivePushedRates(payload)),
      onReconnect: refreshRates,
    });
  }, [dispatch, isLive, rateSocket]);

  return isLive;
}
