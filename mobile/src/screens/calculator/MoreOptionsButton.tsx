import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Pill, SPACING } from '../../design-system';
import { translate } from '../../i18n';

interface MoreOptionsButtonProps {
  isExpanded: boolean;
  /** The number of fields under More options that have a value of their own. */
  changedCount: number;
  onChange: (isExpanded: boolean) => void;
}

export const MoreOptionsButton = memo(function MoreOptionsButton({
  isExpanded,
  changedCount,
  onChange,
}: MoreOptionsButtonProps) {
  return (
    <View style={styles.row}>
      <Button
        variant="text"
        label={translate('calculator.form.moreOptions')}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
      />
      {!isExpanded && changedCount > 0 && (
        <Pill
          label={translate('calculator.form.changed', { count: changedCount })}
          style={styles.pill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -10,
  },
  pill: { alignSelf: 'center' },
});
