import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount, Icon, Pill, SPACING, Text, WrappingRow } from '../design-system';
import { translate } from '../i18n';
import { describeFigureChange, type FigureChange } from '../rate-pack/pack-diff';

interface ChangeRowProps {
  change: FigureChange;
  /** Secondary text under the label. */
  detail?: string;
}

/** A figure's old and new value, read by screen readers as "Diesel K38.18 to K35.38". */
export function ChangeRow({ change, detail }: ChangeRowProps): ReactElement {
  const { label, before, after } = change;
  const values = (
    <View style={styles.values}>
      {before === null ? (
        <Pill tone="primary" label={translate('about.changes.added')} style={styles.pill} />
      ) : (
        <Amount variant="body" color="textSecondary">
          {before}
        </Amount>
      )}
      {before !== null && <Icon name="arrow-forward" size={14} />}
      {after === null ? (
        <Pill label={translate('about.changes.removed')} style={styles.pill} />
      ) : (
        <Amount>{after}</Amount>
      )}
    </View>
  );
  return (
    <View
      accessible
      aria-label={describeFigureChange(change)}
      accessibilityHint={detail}
      style={styles.row}
    >
      <WrappingRow trailing={values}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  pill: { alignSelf: 'center' },
});
