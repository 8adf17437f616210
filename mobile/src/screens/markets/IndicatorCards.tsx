import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IndicatorPoint } from '../../api/types.gen';
import { ChangeSince, computeChange } from '../../components/markets/Change';
import { getProvenance } from '../../components/markets/provenance';
import { HeadlineAmount, Text } from '../../design-system';
import type { SeriesPoint } from '../../design-system/charts/line-geometry';
import { LineChart } from '../../design-system/charts/LineChart';
import { formatMonth, formatPeriod, isIsoDate } from '../../formatting/dates';
import { Decimal } from '../../formatting/decimal';
import { formatNumber, formatPercent } from '../../formatting/numbers';
import { useRateReader } from '../../hooks/use-rate-reader';
import { translate } from '../../i18n';
import { MarketCard } from './MarketCard';

const CHART_HEIGHT = 128;
const CHART_POINT_COUNT = 60;

function formatIndicatorValue(value: number): string {
  return formatPercent(value, 1);
}

function toSeriesPoint({ period, value }: IndicatorPoint): SeriesPoint {
  return { date: isIsoDate(period) ? period : `${period}-01`, value };
}

/** The newest of `points`, and its change in percentage points from the one before. */
function LatestFigure({ points }: { points: readonly IndicatorPoint[] }): ReactElement {
  const [latest, previous] = [points.at(-1), points.at(-2)];
  return (
    <View>
      {latest && <HeadlineAmount>{formatIndicatorValue(latest.value)}</HeadlineAmount>}
      {latest && previous && (
        <ChangeSince
          change={computeChange(new Decimal(latest.value).minus(previous.value), (amount) =>
            translate('markets.inflation.points', { amount: formatNumber(amount, 1, 2) }),
          )}
          date={formatPeriod(previous.period)}
        />
      )}
    </View>
  );
}

export function InflationCard(): ReactElement {
  const rates = useRateReader();
  const points = rates.listIndicatorPoints('inflation');
  const title = translate('markets.inflation.title');
  return (
    <MarketCard
      title={title}
      asOf={rates.getLatestIndicatorPoint('inflation').period}
      provenance={getProvenance(rates, [], ['inflation'])}
      toolId="inflation"
      actionLabel={translate('markets.inflation.action')}
    >
      <LatestFigure points={points} />
      {points.length > 1 && (
        <LineChart
          title={title}
          points={points.slice(-CHART_POINT_COUNT).map(toSeriesPoint)}
          accent="violet"
          height={CHART_HEIGHT}
          formatValue={formatIndicatorValue}
          formatTick={formatPercent}
          formatPointDate={formatMonth}
        />
      )}
    </MarketCard>
  );
}

export function PolicyRateCard(): ReactElement {
  const rates = useRateReader();
  return (
    <MarketCard
      title={translate('markets.policyRate.title')}
      asOf={rates.getLatestIndicatorPoint('policy-rate').period}
      provenance={getProvenance(rates, [], ['policy-rate'])}
      toolId="personal-loan"
      actionLabel={translate('markets.policyRate.action')}
    >
      <View>
        <LatestFigure points={rates.listIndicatorPoints('policy-rate')} />
        <Text variant="caption" color="textSecondary">
          {translate('markets.policyRate.description')}
        </Text>
      </View>
    </MarketCard>
  );
}
