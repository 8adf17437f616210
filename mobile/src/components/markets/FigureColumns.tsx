import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILIES, SPACING, Text, useIsNarrowLayout, WrappingRow } from '../../design-system';

/** Puts its children side by side, or under each other when enlarged text needs the width. */
export function FigureColumns({ children }: { children: ReactNode }): ReactElement {
  return <View style={useIsNarrowLayout() ? styles.stack : styles.row}>{children}</View>;
}

interface FigureColumnProps {
  label: string;
  date: string;
  children: ReactNode;
}

/** A figure with its label and its date, for use inside `FigureColumns`. */
export function FigureColumn({ label, date, children }: FigureColumnProps): ReactElement {
  const labelText = (
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  );
  const dateText = (
    <Text variant="badge" color="textSecondary" style={styles.date}>
      {date}
    </Text>
  );
  return useIsNarrowLayout() ? (
    <WrappingRow trailing={children}>
      {labelText}
      {dateText}
    </WrappingRow>
  ) : (
    <View style={styles.column}>
      {labelText}
      {children}
      {dateText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  stack: { gap: SPACING.md },
  column: { gap: 1 },
  date: { fontFamily: FONT_FAMILIES.regular },
});
