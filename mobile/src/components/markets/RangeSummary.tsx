import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from '../../design-system';
import { findExtremes, type SeriesPoint } from '../../design-system/charts/line-geometry';
import {
  countDaysBetween,
  formatDate,
  formatDayAndMonth,
  formatShortMonthAndYear,
} from '../../formatting/dates';
import { translate } from '../../i18n';
import { Change, computePercentChange } from './Change';
import { FigureColumn, FigureColumns } from './FigureColumns';

/** A longer range is dated by its first month, a shorter one by its first day. */
const LONG_RANGE_DAYS = 90;

interface RangeSummaryProps {
  points: readonly SeriesPoint[];
  formatValue: (value: number) => string;
}

/** The low, the high and the overall change of a series of positive values. */
export function RangeSummary({ points, formatValue }: RangeSummaryProps): ReactElement | null {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }
  const isLongRange = countDaysBetween(firstPoint.date, lastPoint.date) > LONG_RANGE_DAYS;
  const formatStartDate = isLongRange ? formatShortMonthAndYear : formatDayAndMonth;
  const extremes = findExtremes(points);
  return (
    <FigureColumns>
      {(['low', 'high'] as const).map((extreme) => (
        <View key={extreme} accessible>
          <FigureColumn
            label={translate(`markets.range.${extreme}`)}
            date={formatDate(extremes[extreme].date)}
          >
            <Amount>{formatValue(extremes[extreme].value)}</Amount>
          </FigureColumn>
        </View>
      ))}
      <View accessible>
        <FigureColumn
          label={translate('markets.range.change')}
          date={translate('markets.change.since', { date: formatStartDate(firstPoint.date) })}
        >
          <Change
            variant="bodyStrong"
            change={computePercentChange(firstPoint.value, lastPoint.value)}
          />
        </FigureColumn>
      </View>
    </FigureColumns>
  );
}
