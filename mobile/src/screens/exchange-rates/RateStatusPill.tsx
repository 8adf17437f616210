import { type ReactElement, useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '../../design-system';
import { useForeground } from '../../hooks/use-foreground';
import { translate } from '../../i18n';
import { useServices } from '../../services/services-context';
import { selectIsOnline } from '../../store/device-slice';
import { selectLatestStatus } from '../../store/exchange-rates-slice';
import { useAppSelector } from '../../store/hooks';
import { formatCacheAge, formatUpdateTime } from './rate-labels';

const AGE_REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, and renders again each minute and on returning to the foreground. */
function useNow(): Date {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, AGE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useForeground(requestRender);
  return clock.getNow();
}

/** Says when the feed last confirmed the rates, and whether it can be reached now. */
export function RateStatusPill({ fetchedAt }: { fetchedAt: string }): ReactElement {
  const now = useNow();
  const isOnline = useAppSelector(selectIsOnline);
  const status = useAppSelector(selectLatestStatus);
  if (isOnline && (status === 'idle' || status === 'loading')) {
    const label = translate('exchangeRates.status.updating');
    return <Pill icon="sync-outline" label={label} style={styles.pill} />;
  }
  const updateTime = isOnline && status === 'succeeded' && formatUpdateTime(fetchedAt, now);
  return updateTime ? (
    <Pill tone="primary" icon="checkmark-circle" label={updateTime} style={styles.pill} />
  ) : (
    <Pill
      tone="warning"
      icon="cloud-offline-outline"
      label={formatCacheAge(fetchedAt, now)}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center' } });
