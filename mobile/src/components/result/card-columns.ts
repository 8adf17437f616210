import { StyleSheet, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({
  half: { maxWidth: '100%', minWidth: '47%' },
  flexible: { maxWidth: '100%', flexGrow: 1 },
});

/** Returns the style of an item in a wrapping row, so that the rows of the result card align. */
export function getColumnStyle(itemCount: number): ViewStyle {
  return itemCount === 2 ? styles.half : styles.flexible;
}
