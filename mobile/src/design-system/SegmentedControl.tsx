import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScaledContentWidth } from './layout';
import { Text } from './Text';
import { estimateLongestWordWidth } from './text-metrics';
import { createStylesHook } from './theme';
import { MIN_TOUCH_TARGET, RADII, SPACING, TYPOGRAPHY } from './tokens';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;
const LABEL_PADDING = SPACING.xs;

export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** A second line in an `OptionSheet`. */
  description?: string;
  /** Replaces `label` for screen readers, such as "1 month" for "1M". */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Labels wrap between words; when a word would not fit, segments take their own width and wrap. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const labelWidth = useScaledContentWidth() / options.length - 2 * (SEGMENT_INSET + LABEL_PADDING);
  const isWrapping = options.some(
    (option) => estimateLongestWordWidth(option.label) * TYPOGRAPHY.label.fontSize > labelWidth,
  );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapping && styles.wrappingTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isWrapping ? styles.wrappingSegment : styles.equalSegment]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: { padding: SEGMENT_INSET },
  equalSegment: { flex: 1 },
  wrappingSegment: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET, maxWidth: '100%' },
  indicator: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: LABEL_PADDING,
    paddingVertical: 2,
    borderRadius: RADII.control - SEGMENT_INSET,
  },
  selectedIndicator: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
