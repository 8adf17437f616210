import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from './theme';
import { DURATIONS_MS, SPACING } from './tokens';

const MIN_OPACITY = 0.45;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block in place of loading content. Reanimated stops the pulse under reduce-motion. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = SPACING.sm,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: DURATIONS_MS.pulse }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius, backgroundColor: colors.border }, pulse]}
    />
  );
}
