import { memo } from 'react';
import { View } from 'react-native';

import type { LineView } from '../../calculators/engine/result-view';
import { Amount, createStylesHook, SPACING, Text, useIsNarrowLayout } from '../../design-system';
import { ProgressBar } from '../../design-system/charts/BarChart';
import { formatLineText } from './line-text';

const MINIMUM_LABEL_WIDTH = 104;
const BAR_HEIGHT = 4;

/** A line of a breakdown, which screen readers read as one sentence. */
export const BreakdownRow = memo(function BreakdownRow({
  isTotal = false,
  ...line
}: LineView & { isTotal?: boolean }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { label, working, value, isEquation, fraction } = line;
  return (
    <View accessible aria-label={formatLineText(line)} style={isTotal ? styles.total : styles.row}>
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        style={isNarrow ? styles.fullWidth : styles.label}
      >
        {label}
      </Text>
      {isEquation && <Text color="textSecondary">{isNarrow ? '= ' : ' = '}</Text>}
      <Amount style={styles.amount}>{value}</Amount>
      {working !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.fullWidth}>
          {working}
        </Text>
      )}
      {fraction !== undefined && (
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} color="copper" height={BAR_HEIGHT} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => {
  const row = { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 7 } as const;
  return {
    row,
    total: {
      ...row,
      marginTop: 5,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    label: { flexGrow: 1, flexBasis: MINIMUM_LABEL_WIDTH, paddingRight: SPACING.sm },
    amount: { maxWidth: '100%' },
    fullWidth: { width: '100%' },
    bar: { width: '100%', marginTop: 6 },
  };
});
