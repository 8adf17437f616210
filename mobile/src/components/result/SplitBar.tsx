import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShareView } from '../../calculators/engine/result-view';
import { type ColorName, RADII, SPACING, Text, useTheme } from '../../design-system';
import { MemoizedText } from './MemoizedText';

const SHARE_COLORS: readonly ColorName[] = ['primary', 'copper', 'blue', 'violet'];

const LegendItem = memo(function LegendItem({
  label,
  percent,
  color,
}: Omit<ShareView, 'fraction'> & { color: string }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <View style={styles.legendText}>
        <MemoizedText variant="caption" color="textSecondary">
          {label}
        </MemoizedText>
        <Text isTabular variant="label">
          {percent}
        </Text>
      </View>
    </View>
  );
});

/** The parts of a whole as one bar. The legend gives the same figures as text. */
export function SplitBar({ shares }: { shares: readonly ShareView[] }): ReactElement {
  const { colors } = useTheme();
  const getColor = (index: number): string => colors[SHARE_COLORS[index] ?? 'textSecondary'];
  return (
    <>
      <View style={styles.bar}>
        {shares.map(({ fraction }, index) => (
          <View
            key={index}
            style={[styles.segment, { flexGrow: fraction * 100, backgroundColor: getColor(index) }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ label, percent }, index) => (
          <LegendItem key={index} label={label} percent={percent} color={getColor(index)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, marginTop: SPACING.sm },
  segment: { flexBasis: 4, borderRadius: 3 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
  },
  legendItem: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: 6 },
  legendText: { flexShrink: 1 },
  swatch: { width: 4, marginVertical: 3, borderRadius: RADII.pill },
});
