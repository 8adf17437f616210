import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { estimateTextWidth } from '../text-metrics';
import { createStylesHook, useTheme } from '../theme';
import { type Accent, SPACING, TYPOGRAPHY } from '../tokens';
import { type ChartFrame, MAX_CHART_FONT_SCALE } from './ChartAxes';
import type { LineVariant } from './line-geometry';
import { clampNumber, findNearestIndex } from './scales';
import { ScrubArea } from './ScrubArea';

const MARKER_SIZE = 12;
/** A screen reader crosses a series in at most this many steps. */
const MAX_STEP_COUNT = 24;

export interface CursorPoint {
  y: number;
  valueText: string;
  dateText: string;
}

interface LineCursorProps {
  frame: ChartFrame;
  fontScale: number;
  label: string;
  accent: Accent;
  variant: LineVariant;
  /** The x of each point. */
  positions: readonly number[];
  describePoint: (index: number) => CursorPoint | undefined;
}

/** Holds the selection, so that scrubbing renders this layer and not the chart under it. */
export function LineCursor({
  frame,
  fontScale,
  label,
  accent,
  variant,
  positions,
  describePoint,
}: LineCursorProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const clearSelection = useCallback(() => setSelectedIndex(null), []);
  const selectPosition = useCallback(
    (x: number) =>
      setSelectedIndex(
        variant === 'step'
          ? Math.max(positions.filter((position) => position <= x).length - 1, 0)
          : findNearestIndex(positions, x),
      ),
    [positions, variant],
  );

  const lastIndex = positions.length - 1;
  const index = selectedIndex ?? lastIndex;
  const point = describePoint(index);
  const x = positions[index] ?? 0;
  const text = point ? `${point.valueText} · ${point.dateText}` : '';
  const textWidth = estimateTextWidth(text) * TYPOGRAPHY.badge.fontSize * fontScale;
  const tooltipWidth = Math.min(textWidth + 2 * SPACING.sm, frame.width);
  const tooltipLeft = clampNumber(x - tooltipWidth / 2, 0, frame.width - tooltipWidth);
  const stepSize = Math.ceil(positions.length / MAX_STEP_COUNT);

  return (
    <ScrubArea
      label={label}
      valueText={text}
      onScrub={selectPosition}
      onRelease={clearSelection}
      onStep={(direction) =>
        setSelectedIndex(clampNumber(index + direction * stepSize, 0, lastIndex))
      }
    >
      {point && selectedIndex !== null && (
        <>
          <View style={[styles.rule, { left: x, height: frame.baselineY }]} />
          <View style={[styles.tooltip, { left: tooltipLeft, width: tooltipWidth }]}>
            <Text
              variant="badge"
              color="onInverseSurface"
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
            >
              {text}
            </Text>
          </View>
        </>
      )}
      {point && (
        <View style={[styles.marker, { left: x, top: point.y, backgroundColor: colors[accent] }]} />
      )}
    </ScrubArea>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rule: { position: 'absolute', width: 1, backgroundColor: colors.textSecondary },
  tooltip: {
    position: 'absolute',
    top: -SPACING.sm,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.inverseSurface,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
