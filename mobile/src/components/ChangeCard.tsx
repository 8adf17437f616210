import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount, Card, SPACING, Text, useIsNarrowLayout, WrappingRow } from '../design-system';
import { translate } from '../i18n';
import { describeFigureChange, type FigureChange } from '../rate-pack/pack-diff';

export interface DisplayedChange extends FigureChange {
  /** The arithmetic that gave `before`, if it differs from the current one. */
  previousWorking?: string;
}

interface ChangeCardProps {
  title?: string;
  changes: readonly DisplayedChange[];
}

/** New figures, each above its old one. */
export function ChangeCard({ title, changes }: ChangeCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      {changes.map((change, index) => (
        <ChangeRow key={index} change={change} />
      ))}
    </Card>
  );
}

function ChangeRow({ change }: { change: DisplayedChange }): ReactElement {
  const { label, before, after, previousWorking } = change;
  const values = (
    <View style={useIsNarrowLayout() ? styles.stackedValues : styles.values}>
      <Amount>{after ?? translate('about.changes.removed')}</Amount>
      <Amount variant="caption" color={before === null ? 'primary' : 'textSecondary'}>
        {before === null
          ? translate('about.changes.added')
          : translate('about.changes.previous', { value: before })}
      </Amount>
    </View>
  );
  return (
    <View accessible aria-label={describeFigureChange(change)}>
      <WrappingRow trailing={values}>
        <Text>{label}</Text>
        {previousWorking !== undefined && (
          <Text variant="caption" color="textSecondary">
            {translate('about.changes.previous', { value: previousWorking })}
          </Text>
        )}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  values: { alignItems: 'flex-end', gap: 2 },
  stackedValues: { alignItems: 'flex-start', gap: 2 },
});
