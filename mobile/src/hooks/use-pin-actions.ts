import { useMemo } from 'react';

import { showToast } from '../design-system';
import { translate } from '../i18n';
import { useServices } from '../services/services-context';
import type { WriteOutcome } from '../services/versioned-storage';
import { useAppDispatch } from '../store/hooks';
import { reorderPins, restorePin, togglePin } from '../store/pins-slice';
import type { AppThunk } from '../store/store';

interface PinActions {
  toggle(toolId: string): Promise<boolean>;
  restore(toolId: string, index: number): Promise<boolean>;
  reorder(toolIds: readonly string[]): Promise<boolean>;
}

function reportOutcome(outcome: WriteOutcome): boolean {
  if (outcome !== 'saved') {
    const key = outcome === 'storage-full' ? 'home.pins.storageFull' : 'home.pins.failed';
    showToast({ message: translate(key), tone: 'error' });
  }
  return outcome === 'saved';
}

/** Each action plays a haptic, shows a failed write, and resolves to whether it was stored. */
export function usePinActions(): PinActions {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  return useMemo(() => {
    async function applyChange(change: AppThunk<Promise<WriteOutcome>>): Promise<boolean> {
      haptics.playSelection();
      return reportOutcome(await dispatch(change));
    }
    return {
      toggle: (toolId) => applyChange(togglePin(toolId)),
      restore: (toolId, index) => applyChange(restorePin(toolId, index)),
      reorder: (toolIds) => applyChange(reorderPins(toolIds)),
    };
  }, [dispatch, haptics]);
}
