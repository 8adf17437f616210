import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Card,
  createStylesHook,
  Divider,
  Icon,
  ListCard,
  RADII,
  SPACING,
  Text,
  ValueRow,
} from '../../design-system';
import { formatDate } from '../../formatting/dates';
import type { GuideBlock, RateTableBlock } from '../../guides/document';
import { translate } from '../../i18n';
import { ExampleCard } from './ExampleCard';
import { RichText } from './RichText';

type BlockOfKind<Kind> = Extract<GuideBlock, { kind: Kind }>;

function RateTableCard({ title, asOf, rows }: RateTableBlock): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.rateTable}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {translate('learn.asOf', { date: formatDate(asOf) })}
      </Text>
      <Divider style={styles.divider} />
      {rows.map((row, index) => (
        <ValueRow key={index} {...row} />
      ))}
    </Card>
  );
}

/** Each row is a group of labelled cells, so that any number of columns fits a phone. */
function TableCard({ header, rows }: BlockOfKind<'table'>): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {rows.map(([title, ...cells], rowIndex) => (
        <View key={rowIndex} style={styles.tableRow}>
          <Text variant="bodyStrong">{title}</Text>
          {cells.map((cell, index) => (
            <ValueRow key={index} label={header[index + 1] ?? ''} value={cell} />
          ))}
        </View>
      ))}
    </ListCard>
  );
}

function List({ firstNumber, items }: BlockOfKind<'list'>): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map((spans, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text isTabular variant="reading" color="primary">
            {firstNumber === undefined ? '•' : `${firstNumber + index}.`}
          </Text>
          <RichText spans={spans} style={styles.fill} />
        </View>
      ))}
    </View>
  );
}

export function GuideBlockView({ block }: { block: GuideBlock }): ReactElement {
  const styles = useStyles();
  switch (block.kind) {
    case 'heading':
      return (
        <RichText
          role="heading"
          variant="input"
          spans={block.spans}
          maxFontSizeMultiplier={1.7}
          style={styles.heading}
        />
      );
    case 'paragraph':
      return <RichText spans={block.spans} />;
    case 'tip':
      return (
        <View style={styles.tip}>
          <Icon name="bulb" color="copper" />
          <RichText variant="body" spans={block.spans} style={styles.fill} />
        </View>
      );
    case 'list':
      return <List {...block} />;
    case 'table':
      return <TableCard {...block} />;
    case 'rate-table':
      return <RateTableCard {...block} />;
    case 'example':
      return <ExampleCard {...block} />;
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.sm },
  fill: { flex: 1 },
  tip: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.row,
    backgroundColor: colors.copperContainer,
  },
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: 10 },
  rateTable: { paddingBottom: 10 },
  divider: { marginTop: SPACING.md, marginBottom: 6 },
  tableRow: { paddingTop: SPACING.md, paddingBottom: 6 },
}));
