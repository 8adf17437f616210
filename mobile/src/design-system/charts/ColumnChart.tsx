import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Amount } from '../Amount';
import { Text } from '../Text';
import { createStylesHook, useTheme } from '../theme';
import { type Accent, SPACING } from '../tokens';
import {
  type AxisLabel,
  ChartAxes,
  type ChartFrame,
  computeChartFrame,
  useChartMetrics,
} from './ChartAxes';
import { buildColumnPaths } from './column-geometry';
import { clampNumber, computeValueAxis, formatMoneyTick } from './scales';
import { ScrubArea } from './ScrubArea';

const CHART_HEIGHT = 156;
const SERIES_ACCENTS: readonly Accent[] = ['primary', 'copper', 'blue', 'violet'];
const LABEL_STEPS = [1, 2, 5, 10];
const SWATCH_SIZE = 8;
/** A last column taller than the first by this factor is a growing balance, so it is selected. */
const GROWTH_FACTOR = 1.05;

interface Column {
  axisLabel: string;
  label: string;
  /** Kwacha, one per series, bottom first. */
  amounts: readonly { value: number; text: string }[];
}

interface ColumnChartProps {
  /** The accessibility label. It is not drawn. */
  title: string;
  seriesLabels: readonly string[];
  columns: readonly Column[];
}

function getSeriesAccent(seriesIndex: number): Accent {
  return SERIES_ACCENTS[seriesIndex] ?? 'primary';
}

/** Stacked columns. The legend under them gives the amounts of the column last touched. */
export function ColumnChart(props: ColumnChartProps): ReactElement {
  const { colors } = useTheme();
  const { onLayout, ...metrics } = useChartMetrics();
  const values = props.columns.map(({ amounts }) => amounts.map(({ value }) => Math.max(value, 0)));
  const totals = values.map((amounts) => amounts.reduce((total, value) => total + value, 0));
  const axis = computeValueAxis(0, Math.max(0, ...totals));
  const frame = computeChartFrame(metrics, CHART_HEIGHT, axis, formatMoneyTick);
  const slotWidth = frame.plotWidth / Math.max(values.length, 1);
  const isGrowing = (totals.at(-1) ?? 0) > (totals[0] ?? 0) * GROWTH_FACTOR;
  return (
    <View onLayout={onLayout}>
      <ColumnSelection
        {...props}
        slotWidth={slotWidth}
        defaultIndex={isGrowing ? totals.length - 1 : 0}
      >
        <ChartAxes frame={frame} bottomLabels={listColumnLabels(props.columns, frame, slotWidth)} />
        <View>
          <Svg width={frame.plotWidth} height={CHART_HEIGHT}>
            {buildColumnPaths(values, slotWidth, frame.scaleY).map((path, seriesIndex) => (
              <Path key={seriesIndex} d={path} fill={colors[getSeriesAccent(seriesIndex)]} />
            ))}
          </Svg>
        </View>
      </ColumnSelection>
    </View>
  );
}

/** Labels every column, or every 2nd, 5th or 10th when the labels would collide. */
function listColumnLabels(
  columns: readonly Column[],
  frame: ChartFrame,
  slotWidth: number,
): AxisLabel[] {
  const width = Math.max(...columns.map(({ axisLabel }) => frame.measureLabel(axisLabel))) + 2;
  const minimumStep = Math.ceil((width + SPACING.xs) / slotWidth);
  const step = LABEL_STEPS.find((candidate) => candidate >= minimumStep) ?? minimumStep;
  return columns.flatMap(({ axisLabel }, index) =>
    (index + 1) % step === 0
      ? [{ label: axisLabel, width, left: (index + 0.5) * slotWidth - width / 2 }]
      : [],
  );
}

/** Holds the selection. `children` keep their identity while scrubbing, so they do not render. */
function ColumnSelection({
  title,
  seriesLabels,
  columns,
  slotWidth,
  defaultIndex,
  children,
}: ColumnChartProps & {
  slotWidth: number;
  defaultIndex: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [requestedIndex, setRequestedIndex] = useState<number>();
  const selectPosition = useCallback(
    (x: number) => setRequestedIndex(Math.floor(x / slotWidth)),
    [slotWidth],
  );
  const index = clampNumber(requestedIndex ?? defaultIndex, 0, columns.length - 1);
  const column = columns[index];
  const entries = seriesLabels.map((label, seriesIndex) => ({
    label,
    text: column?.amounts[seriesIndex]?.text ?? '',
  }));
  const valueText = [column?.label, ...entries.map(({ label, text }) => `${label} ${text}`)];
  return (
    <>
      <View>
        <View aria-hidden>
          {columns.length > 1 && (
            <View style={[styles.highlight, { left: index * slotWidth, width: slotWidth }]} />
          )}
          {children}
        </View>
        <ScrubArea
          label={title}
          valueText={valueText.join(', ')}
          onScrub={selectPosition}
          onStep={(direction) => setRequestedIndex(index + direction)}
        />
      </View>
      <View aria-hidden style={styles.legend}>
        <Text variant="label" style={styles.columnLabel}>
          {column?.label}
        </Text>
        <View style={styles.entries}>
          {entries.map(({ label, text }, seriesIndex) => (
            <View key={seriesIndex} style={styles.entry}>
              <View style={styles.seriesLabel}>
                <View
                  style={[styles.swatch, { backgroundColor: colors[getSeriesAccent(seriesIndex)] }]}
                />
                <Text variant="caption" color="textSecondary" style={styles.shrinkable}>
                  {label}
                </Text>
              </View>
              <Amount variant="label">{text}</Amount>
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  highlight: {
    ...StyleSheet.absoluteFill,
    right: undefined,
    bottom: -SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: SPACING.md,
    backgroundColor: colors.surfaceRaised,
  },
  columnLabel: { flexGrow: 1, flexShrink: 1 },
  entries: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  entry: { maxWidth: '100%' },
  seriesLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkable: { flexShrink: 1 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
}));
