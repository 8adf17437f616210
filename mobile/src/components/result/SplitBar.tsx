import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShareView } from '../../calculators/engine/result-view';
import { type ColorName, RADII, SPACING, Text, useTheme } from '../../design-system';

const SHARE_COLORS: readonly ColorName[] = ['primary', 'copper', 'blue', 'violet'];

const LegendItem = memo(function LegendItem({ text, color }: { text: string; color: string }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" color="textSecondary" style={styles.legendText}>
        {text}
      </Text>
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
          <LegendItem key={index} text={`${label} ${percent}`} color={getColor(index)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, marginTop: SPACING.sm },
  segment: { flexBasis: 4, borderRadius: 3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, marginTop: SPACING.sm },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendText: { flexShrink: 1 },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
});
