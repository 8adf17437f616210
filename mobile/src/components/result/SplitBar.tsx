import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShareView } from '../../calculators/engine/result-view';
import { type ColorName, RADII, SPACING, Text, useTheme } from '../../design-system';
import { getColumnStyle } from './card-columns';

const SHARE_COLORS: readonly ColorName[] = ['primary', 'copper', 'blue', 'violet'];

interface SplitBarProps {
  shares: readonly ShareView[];
}

const LegendItem = memo(function LegendItem({
  label,
  percent,
  color,
  itemCount,
}: Omit<ShareView, 'fraction'> & { color: string; itemCount: number }) {
  return (
    <View style={[getColumnStyle(itemCount), styles.legendItem]}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <View style={styles.legendText}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text isTabular variant="label">
          {percent}
        </Text>
      </View>
    </View>
  );
});

function haveSamePercentages(previous: SplitBarProps, next: SplitBarProps): boolean {
  return (
    previous.shares.length === next.shares.length &&
    previous.shares.every(
      ({ label, percent }, index) =>
        label === next.shares[index]?.label && percent === next.shares[index].percent,
    )
  );
}

/** The parts of a whole as one bar, to the nearest percent. The legend gives them as text. */
export const SplitBar = memo(function SplitBar({ shares }: SplitBarProps) {
  const { colors } = useTheme();
  const getColor = (index: number): string => colors[SHARE_COLORS[index] ?? 'textSecondary'];
  return (
    <>
      <View style={styles.bar}>
        {shares.map(({ fraction }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { flexGrow: Math.round(fraction * 100), backgroundColor: getColor(index) },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ label, percent }, index) => (
          <LegendItem
            key={index}
            label={label}
            percent={percent}
            color={getColor(index)}
            itemCount={shares.length}
          />
        ))}
      </View>
    </>
  );
}, haveSamePercentages);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, marginTop: SPACING.sm },
  segment: { flexBasis: 4, borderRadius: 3 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
  },
  legendItem: { flexDirection: 'row', gap: 6 },
  legendText: { flexShrink: 1 },
  swatch: { width: 4, marginVertical: 3, borderRadius: RADII.pill },
});
