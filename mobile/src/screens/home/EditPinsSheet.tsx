import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, IconButton, SPACING, Text, WrappingRow } from '../../design-system';
import { translate } from '../../i18n';
import type { PinnedEntries } from './use-pinned-entries';

interface EditPinsSheetProps {
  pins: PinnedEntries;
  isVisible: boolean;
  onClose: () => void;
}

/** Reorders and removes pins with buttons, for those who cannot or do not drag. */
export function EditPinsSheet({ pins, isVisible, onClose }: EditPinsSheetProps): ReactElement {
  const { entries, moveEntry, removeEntry } = pins;
  return (
    <BottomSheet isVisible={isVisible} title={translate('home.pins.editTitle')} onClose={onClose}>
      <View style={styles.rows}>
        {entries.map((entry, index) => {
          const title = entry.shortTitle;
          const buttons = (
            <View style={styles.buttons}>
              <IconButton
                icon="arrow-up"
                iconSize={20}
                background="surfaceRaised"
                label={translate('home.pins.moveEarlier', { title })}
                disabled={index === 0}
                onPress={() => moveEntry(entry, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                iconSize={20}
                background="surfaceRaised"
                label={translate('home.pins.moveLater', { title })}
                disabled={index === entries.length - 1}
                onPress={() => moveEntry(entry, index + 1)}
              />
              <IconButton
                icon="remove-circle-outline"
                color="error"
                label={translate('home.pins.remove', { title })}
                onPress={() => {
                  if (entries.length === 1) onClose();
                  void removeEntry(entry);
                }}
              />
            </View>
          );
          return (
            <WrappingRow key={entry.id} trailing={buttons}>
              <Text variant="bodyStrong">{title}</Text>
            </WrappingRow>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        {translate('home.pins.editHelp')}
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
});
