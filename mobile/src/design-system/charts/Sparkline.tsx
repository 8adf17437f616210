import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens';
import {
  buildLinePaths,
  createTimeScale,
  findExtremes,
  type LineVariant,
  type SeriesPoint,
} from './line-geometry';
import { LineStroke } from './LineShape';
import { createLinearScale } from './scales';

const STROKE_WIDTH = 1.5;

interface SparklineProps {
  points: readonly SeriesPoint[];
  variant?: LineVariant;
  color?: ColorName;
  width?: number;
  height?: number;
}

/** A trend without axes. It is hidden from screen readers: its row states the figure and change. */
export const Sparkline = memo(function Sparkline({
  points,
  variant = 'linear',
  color = 'primary',
  width = 64,
  height = 24,
}: SparklineProps): ReactElement | null {
  const { colors } = useTheme();
  if (points.length < 2) {
    return null;
  }
  const { low, high } = findExtremes(points);
  const paths = buildLinePaths(points, variant, {
    x: createTimeScale(points, [STROKE_WIDTH, width - STROKE_WIDTH]),
    y: createLinearScale([low.value, high.value], [height - STROKE_WIDTH, STROKE_WIDTH]),
    baselineY: height,
  });
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <LineStroke path={paths.line} color={colors[color]} strokeWidth={STROKE_WIDTH} />
      </Svg>
    </View>
  );
});
