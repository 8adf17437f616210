import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from './Text';
import { createStylesHook } from './theme';
import { DURATIONS_MS, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ label, help, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.transition }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={help}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text>{label}</Text>
        {help !== undefined && (
          <Text variant="caption" color="textSecondary">
            {help}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * (TRACK_PADDING + 1),
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
