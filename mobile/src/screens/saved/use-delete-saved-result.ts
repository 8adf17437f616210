import { useCallback } from 'react';

import { showToast } from '../../design-system';
import { translate } from '../../i18n';
import { useServices } from '../../services/services-context';
import { useAppDispatch } from '../../store/hooks';
import { deleteSavedResult, type UndoDeletion } from '../../store/saved-results-thunks';

/** Returns a function that deletes a result, offers Undo, and resolves to whether it succeeded. */
export function useDeleteSavedResult(): (id: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  return useCallback(
    async (id) => {
      const undoDeletion = await dispatch(deleteSavedResult(id));
      if (undoDeletion === null) {
        showToast({ message: translate('saved.deleteFailed'), tone: 'error' });
        return false;
      }
      haptics.playImpact();
      showToast({
        message: translate('saved.deleted'),
        action: {
          label: translate('common.undo'),
          onPress: () => void restoreResult(undoDeletion),
        },
      });
      return true;
    },
    [dispatch, haptics],
  );
}

async function restoreResult(undoDeletion: UndoDeletion): Promise<void> {
  if ((await undoDeletion()) !== 'saved') {
    showToast({
      message: translate('saved.undoFailed'),
      tone: 'error',
      action: { label: translate('common.retry'), onPress: () => void restoreResult(undoDeletion) },
    });
  }
}
