import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, Notice, showToast, SPACING, Text } from '../../design-system';
import { translate } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { deleteUnreadableResults, loadSavedResults } from '../../store/saved-results-thunks';

/** Offers to read `count` results again or, after a confirmation, to delete them. */
export function UnreadableNotice({ count }: { count: number }): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  async function deleteResults(): Promise<void> {
    closeSheet();
    if (!(await dispatch(deleteUnreadableResults()))) {
      showToast({ message: translate('saved.deleteFailed'), tone: 'error' });
    }
  }

  return (
    <>
      <Notice tone="warning" message={translate('saved.unreadable.notice', { count })}>
        <View style={styles.actions}>
          <Button
            variant="text"
            label={translate('common.retry')}
            onPress={() => void dispatch(loadSavedResults())}
          />
          <Button
            variant="text"
            label={translate('saved.unreadable.delete', { count })}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </Notice>
      <BottomSheet
        isVisible={isConfirming}
        title={translate('saved.unreadable.confirmTitle', { count })}
        onClose={closeSheet}
      >
        <Text color="textSecondary">{translate('saved.unreadable.confirmMessage')}</Text>
        <Button
          variant="destructive"
          icon="trash-outline"
          label={translate('saved.unreadable.confirm')}
          onPress={() => void deleteResults()}
        />
        <Button variant="secondary" label={translate('common.cancel')} onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl },
});
