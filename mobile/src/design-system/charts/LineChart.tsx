import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../formatting/dates';
import { translate } from '../../i18n';
import { useTheme } from '../theme';
import { type Accent, SPACING } from '../tokens';
import {
  type AxisLabel,
  ChartAxes,
  type ChartFrame,
  computeChartFrame,
  useChartMetrics,
} from './ChartAxes';
import {
  buildLinePaths,
  createTimeScale,
  findExtremes,
  getDateExtent,
  type LineVariant,
  type SeriesPoint,
  type TimeScale,
} from './line-geometry';
import { type CursorPoint, LineCursor } from './LineCursor';
import { LineShape } from './LineShape';
import { type AxisFormatter, computeValueAxis, formatMoneyTick } from './scales';
import { computeTimeTicks, toDayNumber } from './time-axis';

export const LINE_CHART_HEIGHT = 184;
const STROKE_WIDTH = 2;

interface LineChartProps {
  /** Starts the text alternative. It is not drawn. */
  title: string;
  /** Oldest first. A point without `text` is formatted by `formatValue`. */
  points: readonly (SeriesPoint & { text?: string })[];
  variant?: LineVariant;
  accent?: Accent;
  height?: number;
  formatValue?: (value: number) => string;
  formatTick?: AxisFormatter;
  formatPointDate?: (date: string) => string;
}

/** A time-scaled line with labelled axes and the value and date under the finger. */
export const LineChart = memo(function LineChart({
  title,
  points,
  variant = 'linear',
  accent = 'primary',
  height = LINE_CHART_HEIGHT,
  formatValue = String,
  formatTick = formatMoneyTick,
  formatPointDate = formatDate,
}: LineChartProps): ReactElement | null {
  const { colors } = useTheme();
  const { onLayout, ...metrics } = useChartMetrics();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }

  const { low, high } = findExtremes(points);
  const axis = computeValueAxis(low.value, high.value);
  const frame = computeChartFrame(metrics, height, axis, formatTick);
  const scaleX = createTimeScale(points, [STROKE_WIDTH, frame.plotWidth - STROKE_WIDTH]);
  const { scaleY, baselineY } = frame;
  const paths = buildLinePaths(points, variant, { x: scaleX, y: scaleY, baselineY });

  const toCursorPoint = ({ date, value, text }: (typeof points)[number]): CursorPoint => ({
    y: scaleY(value),
    valueText: text ?? formatValue(value),
    dateText: formatPointDate(date),
  });
  const formatPoint = (point: (typeof points)[number]): string => {
    const { valueText, dateText } = toCursorPoint(point);
    return translate('charts.point', { value: valueText, date: dateText });
  };
  const summary = translate(points.length > 1 ? 'charts.lineSummary' : 'charts.pointSummary', {
    title,
    first: formatPoint(firstPoint),
    last: formatPoint(lastPoint),
    high: formatPoint(high),
    low: formatPoint(low),
  });

  return (
    <View onLayout={onLayout} style={{ height }}>
      <View aria-hidden style={{ height }}>
        <ChartAxes frame={frame} bottomLabels={listDateLabels(points, frame, scaleX)} />
        <View>
          <LineShape
            paths={paths}
            color={colors[accent]}
            width={frame.plotWidth}
            height={height}
            strokeWidth={STROKE_WIDTH}
          />
        </View>
      </View>
      <LineCursor
        key={summary}
        frame={frame}
        fontScale={metrics.fontScale}
        label={summary}
        accent={accent}
        variant={variant}
        positions={points.map(({ date }) => scaleX(date))}
        describePoint={(index) => points[index] && toCursorPoint(points[index])}
      />
    </View>
  );
});

/** Each label starts at its date. One that would overrun the chart is left out. */
function listDateLabels(
  points: readonly SeriesPoint[],
  frame: ChartFrame,
  scaleX: TimeScale,
): AxisLabel[] {
  const [startDate, endDate] = getDateExtent(points);
  const daysPerPixel = (toDayNumber(endDate) - toDayNumber(startDate)) / frame.plotWidth;
  const measureLabelDays = (label: string): number =>
    (frame.measureLabel(label) + SPACING.md) * daysPerPixel;
  return computeTimeTicks(startDate, endDate, measureLabelDays)
    .map(({ date, label }) => ({ label, left: scaleX(date) - STROKE_WIDTH, markX: scaleX(date) }))
    .filter(({ label, left }) => left + frame.measureLabel(label) <= frame.width);
}
