import type { ReactElement } from 'react';

import { IconButton, showToast } from '../design-system';
import { usePinActions } from '../hooks/use-pin-actions';
import { translate } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectIsPinned } from '../store/pins-slice';

export function PinButton({ toolId }: { toolId: string }): ReactElement {
  const isPinned = useAppSelector((state) => selectIsPinned(state, toolId));
  const pinActions = usePinActions();

  async function togglePin(): Promise<void> {
    if (await pinActions.toggle(toolId)) {
      showToast({ message: translate(isPinned ? 'home.pins.unpinned' : 'home.pins.pinned') });
    }
  }

  return (
    <IconButton
      icon={isPinned ? 'star' : 'star-outline'}
      color={isPinned ? 'copper' : 'textSecondary'}
      label={translate(isPinned ? 'home.pins.unpin' : 'home.pins.pin')}
      onPress={() => void togglePin()}
    />
  );
}
