import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from './Amount';
import { useFontScale } from './device-metrics';
import { Text } from './Text';
import { type ColorName, SPACING } from './tokens';

const MIN_LABEL_WIDTH = 104;

interface WrappingRowProps {
  children: ReactNode;
  trailing: ReactNode;
}

/** Lays `trailing` out beside `children`, or under them when they would get too little width. */
export function WrappingRow({ children, trailing }: WrappingRowProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.leading, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>{children}</View>
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  /** Secondary text after the label, such as "K40,000 × 1%". */
  detail?: string;
  isEmphasized?: boolean;
  valueColor?: ColorName;
}

/** A label and its amount, read as one element by screen readers. */
export function ValueRow({
  label,
  value,
  detail,
  isEmphasized = false,
  valueColor,
}: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.valueRow}>
      <WrappingRow trailing={<Amount color={valueColor}>{value}</Amount>}>
        <View style={styles.labels}>
          <Text variant={isEmphasized ? 'bodyStrong' : 'body'} style={styles.label}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {detail}
            </Text>
          )}
        </View>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  leading: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { maxWidth: '100%' },
  valueRow: { paddingVertical: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  label: { maxWidth: '100%' },
});
