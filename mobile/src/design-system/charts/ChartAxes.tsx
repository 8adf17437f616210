import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useFontScale } from '../device-metrics';
import { useContentWidth } from '../layout';
import { Text } from '../Text';
import { estimateTextWidth } from '../text-metrics';
import { createStylesHook } from '../theme';
import { SPACING } from '../tokens';
import { type AxisFormatter, createLinearScale, type Scale, type ValueAxis } from './scales';

const LABEL_FONT_SIZE = 11;
const LABEL_LINE_HEIGHT = 14;
/** Larger labels would leave no plot. The chart's text alternative carries the same figures. */
export const MAX_CHART_FONT_SCALE = 1.3;
const CARD_HORIZONTAL_INSET = 2 * (SPACING.lg + 1);

export interface ChartFrame {
  width: number;
  height: number;
  plotWidth: number;
  plotTop: number;
  baselineY: number;
  labelHeight: number;
  scaleY: Scale;
  valueTicks: { y: number; label: string }[];
  measureLabel(label: string): number;
}

export interface ChartMetrics {
  width: number;
  fontScale: number;
}

/** Measures a chart. Until the first layout, the width is that of a card's content. */
export function useChartMetrics(): ChartMetrics & { onLayout: (event: LayoutChangeEvent) => void } {
  const estimatedWidth = useContentWidth() - CARD_HORIZONTAL_INSET;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || estimatedWidth,
    fontScale: Math.min(useFontScale(), MAX_CHART_FONT_SCALE),
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}

/** Lays out a plot with value labels on its right and a row of labels under it. */
export function computeChartFrame(
  { width, fontScale }: ChartMetrics,
  height: number,
  axis: ValueAxis,
  formatTick: AxisFormatter,
): ChartFrame {
  const measureLabel = (label: string): number =>
    Math.ceil(estimateTextWidth(label) * LABEL_FONT_SIZE * fontScale);
  const labelHeight = Math.ceil(LABEL_LINE_HEIGHT * fontScale);
  const plotTop = Math.ceil(labelHeight / 2);
  const baselineY = height - labelHeight - SPACING.sm;
  const scaleY = createLinearScale(axis.domain, [baselineY, plotTop]);
  const valueTicks = axis.ticks.map((value) => ({
    y: scaleY(value),
    label: formatTick(value, axis.decimalCount),
  }));
  const labelWidth = Math.max(...valueTicks.map(({ label }) => measureLabel(label)));
  const plotWidth = Math.max(width - labelWidth - SPACING.sm, 1);
  return {
    width,
    height,
    plotWidth,
    plotTop,
    baselineY,
    labelHeight,
    scaleY,
    valueTicks,
    measureLabel,
  };
}

export interface AxisLabel {
  left: number;
  label: string;
  /** Centres the label in this width. */
  width?: number;
  /** The x of a tick mark under the baseline. */
  markX?: number;
}

interface ChartAxesProps {
  frame: ChartFrame;
  bottomLabels: readonly AxisLabel[];
}

/** The grid lines and the labels of both axes. */
export function ChartAxes({ frame, bottomLabels }: ChartAxesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.layer}>
      {frame.valueTicks.map(({ y }, index) => (
        <View key={index} style={[styles.gridLine, { top: y, width: frame.plotWidth }]} />
      ))}
      {frame.valueTicks.map(({ y, label }, index) => (
        <TickLabel key={index} label={label} position={{ right: 0, top: y - frame.plotTop }} />
      ))}
      {bottomLabels.map(
        ({ markX }, index) =>
          markX !== undefined && (
            <View key={index} style={[styles.mark, { left: markX, top: frame.baselineY }]} />
          ),
      )}
      {bottomLabels.map(({ label, left, width }, index) => (
        <TickLabel key={index} label={label} position={{ left, width, bottom: 0 }} />
      ))}
    </View>
  );
}

interface TickLabelProps {
  label: string;
  position: Partial<Record<'top' | 'right' | 'bottom' | 'left' | 'width', number>>;
}

function TickLabel({ label, position }: TickLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={[styles.label, position]}
    >
      {label}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  gridLine: { position: 'absolute', height: 1, backgroundColor: colors.border },
  mark: {
    position: 'absolute',
    width: 1,
    height: SPACING.xs + 1,
    backgroundColor: colors.textSecondary,
  },
  label: {
    position: 'absolute',
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_LINE_HEIGHT,
    textAlign: 'center',
  },
}));
