import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from '../Amount';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStylesHook, useTheme } from '../theme';
import { type ColorName, SPACING } from '../tokens';
import { WrappingRow } from '../ValueRow';
import { clampNumber } from './scales';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

/** A decorative bar on a track. A fraction above 0 is always visible. */
export function ProgressBar({
  fraction,
  color = 'primary',
  height = BAR_HEIGHT,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { height }]}>
      {fraction > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${clampNumber(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] },
          ]}
        />
      )}
    </View>
  );
}

interface Bar {
  label: string;
  /** Absent when the row has no figure; `caption` then says why. */
  amount?: { value: number; text: string };
  caption?: string;
  isHighlighted: boolean;
}

/** Horizontal bars in the given order. A highlighted bar also has a tick and a bold label. */
export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const styles = useStyles();
  const maximum = Math.max(0, ...bars.map(({ amount }) => amount?.value ?? 0));
  const hasHighlight = bars.some(({ isHighlighted }) => isHighlighted);
  return (
    <View style={styles.bars}>
      {bars.map(({ label, amount, caption, isHighlighted }, index) => (
        <View key={index} accessible aria-selected={isHighlighted} style={styles.bar}>
          <WrappingRow trailing={amount && <Amount>{amount.text}</Amount>}>
            <View style={styles.labelRow}>
              <Text variant={isHighlighted ? 'bodyStrong' : 'body'} style={styles.label}>
                {label}
              </Text>
              {isHighlighted && <Icon name="checkmark-circle" size={16} color="primary" />}
            </View>
          </WrappingRow>
          {amount && (
            <ProgressBar
              fraction={maximum > 0 ? amount.value / maximum : 0}
              color={isHighlighted || !hasHighlight ? 'primary' : 'textSecondary'}
            />
          )}
          {caption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bars: { gap: SPACING.lg },
  bar: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  track: { borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.surfaceRaised },
  fill: { minWidth: BAR_HEIGHT / 2, height: '100%', borderRadius: BAR_HEIGHT / 2 },
}));
