import { StyleSheet, type ViewStyle } from 'react-native';

import { SPACING } from '../../design-system';

const column = { maxWidth: '100%', paddingRight: SPACING.md } as const;
const styles = StyleSheet.create({
  half: { ...column, minWidth: '50%' },
  flexible: { ...column, flexGrow: 1 },
});

/** Returns the style of an item in a wrapping row, so that the rows of the result card align. */
export function getColumnStyle(itemCount: number): ViewStyle {
  return itemCount === 2 ? styles.half : styles.flexible;
}
