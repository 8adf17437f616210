import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Currency,
  formatExchangeRate,
  getCurrencyText,
} from '../../calculators/exchange/currencies';
import { RangeSummary } from '../../components/markets/RangeSummary';
import {
  Button,
  Icon,
  RADII,
  SegmentedControl,
  Skeleton,
  SPACING,
  Text,
} from '../../design-system';
import { LINE_CHART_HEIGHT, LineChart } from '../../design-system/charts/LineChart';
import { formatDate } from '../../formatting/dates';
import { useRateHistory } from '../../hooks/use-rate-history';
import { translate } from '../../i18n';
import { selectIsOnline } from '../../store/device-slice';
import { HISTORY_RANGES, type HistoryRange } from '../../store/exchange-rate-cache';
import { selectCachedExchangeRates } from '../../store/exchange-rates-slice';
import { refreshHistory } from '../../store/exchange-rates-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const SUMMARY_HEIGHT = 57;
const RANGE_OPTIONS = HISTORY_RANGES.map((range) => ({
  value: range,
  label: translate(`exchangeRates.history.ranges.${range}.short`),
  accessibilityLabel: translate(`exchangeRates.history.ranges.${range}.long`),
}));

interface ChartMessageProps {
  reason: 'offline' | 'failed' | 'empty';
  onRetry: () => void;
}

function ChartMessage({ reason, onRetry }: ChartMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <Icon name={reason === 'empty' ? 'analytics-outline' : 'cloud-offline-outline'} size={28} />
      <Text color="textSecondary" style={styles.messageText}>
        {translate(`exchangeRates.history.${reason}`)}
      </Text>
      {reason === 'failed' && (
        <Button variant="tonal" label={translate('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

export interface HistorySectionProps {
  currency: Currency;
  range: HistoryRange;
  onRangeChange: (range: HistoryRange) => void;
  /** False while requests are pointless: offline, unfocused or in the background. */
  isLive: boolean;
}

/** The chart of one currency and range, its range tabs and its low, high and change. */
export function HistorySection({
  currency,
  range,
  onRangeChange,
  isLive,
}: HistorySectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const rateDate = useAppSelector((state) => selectCachedExchangeRates(state)[currency]?.date);
  const { points, status } = useRateHistory(currency, range, isLive);

  const hasHistory = points.length > 0;
  const isLoading = isOnline && (status === 'idle' || status === 'loading');
  const lastDate = points.at(-1)?.date;
  const isBehind = lastDate !== undefined && rateDate !== undefined && lastDate < rateDate;
  const failure = status === 'empty' ? 'empty' : 'failed';
  return (
    <>
      {hasHistory && (
        <LineChart
          title={translate('exchangeRates.history.title', {
            name: getCurrencyText(currency, 'name'),
          })}
          points={points}
          formatValue={formatExchangeRate}
        />
      )}
      {!hasHistory && isLoading && (
        <View accessible aria-busy aria-label={translate('exchangeRates.history.loading')}>
          <Skeleton height={LINE_CHART_HEIGHT} borderRadius={RADII.tile} />
        </View>
      )}
      {!hasHistory && !isLoading && (
        <ChartMessage
          reason={isOnline ? failure : 'offline'}
          onRetry={() => void dispatch(refreshHistory(currency, range))}
        />
      )}
      <SegmentedControl
        label={translate('exchangeRates.history.rangeLabel')}
        options={RANGE_OPTIONS}
        value={range}
        onChange={onRangeChange}
      />
      {!hasHistory && isLoading && <Skeleton height={SUMMARY_HEIGHT} borderRadius={RADII.tile} />}
      <RangeSummary points={points} formatValue={formatExchangeRate} />
      {isBehind && !isLoading && (
        <Text variant="caption" color="warning">
          {translate('exchangeRates.history.endsOn', { date: formatDate(lastDate) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    minHeight: LINE_CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  messageText: { textAlign: 'center' },
});
