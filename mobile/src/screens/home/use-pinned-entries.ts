import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type CatalogEntry, findCatalogEntries } from '../../catalog/catalog';
import { showToast } from '../../design-system';
import { usePinActions } from '../../hooks/use-pin-actions';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectPinnedToolIds } from '../../store/pins-slice';

export interface PinnedEntries {
  /** The pinned tools in order, without ids that this release does not know. */
  entries: CatalogEntry[];
  reorderEntries(orderedEntries: readonly CatalogEntry[]): void;
  /** Does nothing when `targetIndex` is outside the list. */
  moveEntry(entry: CatalogEntry, targetIndex: number): void;
  /** Unpins `entry` and offers Undo. */
  removeEntry(entry: CatalogEntry): Promise<void>;
}

export function usePinnedEntries(): PinnedEntries {
  const toolIds = useAppSelector(selectPinnedToolIds);
  const pinActions = usePinActions();
  return useMemo(() => {
    const entries = findCatalogEntries(toolIds);

    function reorderEntries(orderedEntries: readonly CatalogEntry[]): void {
      void pinActions.reorder(orderedEntries.map(({ id }) => id));
    }

    function moveEntry(entry: CatalogEntry, targetIndex: number): void {
      if (targetIndex < 0 || targetIndex >= entries.length) return;
      const orderedEntries = entries.filter(({ id }) => id !== entry.id);
      orderedEntries.splice(targetIndex, 0, entry);
      reorderEntries(orderedEntries);
      AccessibilityInfo.announceForAccessibility(
        translate('home.pins.moved', {
          title: entry.shortTitle,
          position: targetIndex + 1,
          total: entries.length,
        }),
      );
    }

    async function removeEntry(entry: CatalogEntry): Promise<void> {
      if (!(await pinActions.toggle(entry.id))) return;
      showToast({
        message: translate('home.pins.removed', { title: entry.shortTitle }),
        action: {
          label: translate('common.undo'),
          onPress: () => void pinActions.restore(entry.id, toolIds.indexOf(entry.id)),
        },
      });
    }

    return { entries, reorderEntries, moveEntry, removeEntry };
  }, [toolIds, pinActions]);
}
