import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Provenance } from '../../components/markets/provenance';
import { ResultNote } from '../../components/result/ResultNote';
import { Card, Divider, Icon, SPACING, Text, Touchable, WrappingRow } from '../../design-system';
import { formatPeriod } from '../../formatting/dates';
import { useOpenTool } from '../../hooks/use-open-tool';
import { translate } from '../../i18n';

interface MarketCardProps {
  title: string;
  /** A date or `YYYY-MM`. */
  asOf: string;
  provenance: Provenance;
  toolId: string;
  /** The text of the link to the tool. */
  actionLabel: string;
  children: ReactNode;
}

/** Figures with their date, their source and a link to the tool that uses them. */
export function MarketCard({
  title,
  asOf,
  provenance,
  toolId,
  actionLabel,
  children,
}: MarketCardProps): ReactElement {
  const openTool = useOpenTool();
  const date = formatPeriod(asOf);
  const authorities = [...new Set(provenance.sources.map(({ authority }) => authority))];
  return (
    <Card style={styles.card}>
      <WrappingRow
        trailing={
          <Text
            variant="caption"
            color="textSecondary"
            aria-label={translate('markets.asOf', { date })}
          >
            {date}
          </Text>
        }
      >
        <Text role="heading" variant="section">
          {title}
        </Text>
      </WrappingRow>
      {children}
      {provenance.notes.map((note) => (
        <ResultNote key={note.text} {...note} />
      ))}
      {authorities.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {translate('markets.source', { authority: authorities.join(', ') })}
        </Text>
      )}
      <View>
        <Divider />
        <Touchable aria-label={actionLabel} onPress={() => openTool(toolId)} style={styles.action}>
          <Text variant="tile" color="primary" style={styles.actionLabel}>
            {actionLabel}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: 0 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  actionLabel: { flex: 1 },
});
