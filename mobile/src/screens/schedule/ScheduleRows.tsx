import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLabelledText } from '../../components/result/line-text';
import { Amount, Card, createStylesHook, GUTTER, SPACING, Text } from '../../design-system';
import { translate } from '../../i18n';
import { CELL_GAP, type ColumnLayout } from './schedule-table';

const MINIMUM_STACKED_CELL_WIDTH = '45%';

interface RowProps {
  headers: readonly string[];
  cells: readonly string[];
}

function formatAmount(amount: string): string {
  return translate('calculator.schedule.amount', { amount });
}

function describeRow({ headers, cells }: RowProps): string {
  return cells
    .map((cell, index) =>
      formatLabelledText({
        label: headers[index] ?? '',
        value: index === 0 ? cell : formatAmount(cell),
      }),
    )
    .join(', ');
}

function renderCells(
  cells: readonly string[],
  layout: ColumnLayout,
  isHeader: boolean,
): ReactElement[] {
  return cells.map((cell, index) => (
    <Text
      key={index}
      isTabular
      variant={isHeader || index === cells.length - 1 ? 'label' : 'caption'}
      color={isHeader || index === 0 ? 'textSecondary' : 'text'}
      style={{
        flex: layout.widths[index],
        fontSize: layout.fontSize,
        textAlign: index === 0 ? 'left' : 'right',
      }}
    >
      {cell}
    </Text>
  ));
}

/** Hidden from screen readers, since each row names its own columns. */
export function TableHeader({
  headers,
  layout,
}: Pick<RowProps, 'headers'> & { layout: ColumnLayout }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {renderCells(headers, layout, true)}
    </View>
  );
}

export function TableRow({
  layout,
  isShaded,
  ...row
}: RowProps & { layout: ColumnLayout; isShaded: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={describeRow(row)} style={[styles.row, isShaded && styles.shaded]}>
      {renderCells(row.cells, layout, false)}
    </View>
  );
}

/** A row as a card, for amounts or text too large for columns. */
export function StackedRow(row: RowProps): ReactElement {
  const styles = useStyles();
  const [labelHeader, ...amountHeaders] = row.headers;
  const [label, ...amounts] = row.cells;
  return (
    <Card accessible aria-label={describeRow(row)} style={styles.card}>
      <Text variant="label" color="primary" style={styles.cardTitle}>
        {`${labelHeader} ${label}`}
      </Text>
      {amounts.map((amount, index) => (
        <View key={index} style={styles.stackedCell}>
          <Text variant="caption" color="textSecondary">
            {amountHeaders[index]}
          </Text>
          <Amount>{formatAmount(amount)}</Amount>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: CELL_GAP, paddingHorizontal: GUTTER, paddingVertical: 11 },
  header: {
    alignItems: 'flex-end',
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  shaded: { backgroundColor: colors.surface },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    marginBottom: SPACING.sm,
  },
  cardTitle: { width: '100%' },
  stackedCell: { minWidth: MINIMUM_STACKED_CELL_WIDTH, maxWidth: '100%', flexGrow: 1 },
}));
