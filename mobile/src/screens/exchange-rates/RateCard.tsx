import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Currency } from '../../calculators/exchange/currencies';
import { Card, EmptyState, MIN_TOUCH_TARGET, RADII, Skeleton, SPACING } from '../../design-system';
import { LINE_CHART_HEIGHT } from '../../design-system/charts/LineChart';
import { translate } from '../../i18n';
import { selectIsOnline } from '../../store/device-slice';
import { selectLatestRates, selectLatestStatus } from '../../store/exchange-rates-slice';
import { refreshLatestRates } from '../../store/exchange-rates-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { HistorySection, type HistorySectionProps } from './HistorySection';
import { RateHeadline } from './RateHeadline';

function LoadingCard(): ReactElement {
  return (
    <Card accessible aria-busy aria-label={translate('common.loading')} style={styles.loadingCard}>
      <View style={styles.loadingHeadline}>
        <Skeleton height={18} width="32%" />
        <Skeleton height={40} width="60%" />
        <Skeleton height={14} width="48%" />
      </View>
      <Skeleton height={LINE_CHART_HEIGHT} borderRadius={RADII.tile} />
      <Skeleton height={MIN_TOUCH_TARGET} borderRadius={RADII.control} />
    </Card>
  );
}

/** Replaces the rates while there is no cache. */
function UncachedCard(): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const status = useAppSelector(selectLatestStatus);
  if (isOnline && (status === 'idle' || status === 'loading')) {
    return <LoadingCard />;
  }
  const failure = status === 'empty' ? 'empty' : 'failed';
  return (
    <Card style={styles.emptyCard}>
      <EmptyState
        icon="cloud-offline-outline"
        accent="warning"
        title={translate('exchangeRates.unavailable.title')}
        message={translate(`exchangeRates.unavailable.${isOnline ? failure : 'offline'}`)}
        action={
          isOnline
            ? {
                label: translate('common.retry'),
                onPress: () => void dispatch(refreshLatestRates()),
              }
            : undefined
        }
      />
    </Card>
  );
}

interface RateCardProps extends HistorySectionProps {
  onCurrencyChange: (currency: Currency) => void;
}

/** The rate and its history. It does not render again while the user types an amount. */
export const RateCard = memo(function RateCard({
  onCurrencyChange,
  ...historyProps
}: RateCardProps) {
  const hasCache = useAppSelector((state) => selectLatestRates(state) !== undefined);
  if (!hasCache) {
    return <UncachedCard />;
  }
  return (
    <Card style={styles.card}>
      <RateHeadline currency={historyProps.currency} onCurrencyChange={onCurrencyChange} />
      <HistorySection {...historyProps} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.xs },
  loadingCard: { gap: SPACING.md },
  loadingHeadline: { gap: SPACING.md, paddingBottom: SPACING.xs },
  emptyCard: { padding: 0 },
});
