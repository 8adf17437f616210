import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SectionView } from '../../calculators/engine/result-view';
import { Card, SPACING, Text } from '../../design-system';
import { BreakdownRow } from './BreakdownRow';

export function BreakdownCard({ title, lines, total }: SectionView): ReactElement {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      {lines.map((line, index) => (
        <BreakdownRow key={index} {...line} />
      ))}
      {total && <BreakdownRow isTotal {...total} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  title: { paddingTop: SPACING.sm, paddingBottom: 2 },
});
