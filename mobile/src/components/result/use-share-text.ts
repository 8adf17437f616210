import { useCallback } from 'react';

import { showToast } from '../../design-system';
import { translate } from '../../i18n';
import { useServices } from '../../services/services-context';

/** Returns a function that opens the system share sheet, and shows a toast if that fails. */
export function useShareText(): (text: string) => void {
  const { share } = useServices();
  return useCallback(
    (text) => {
      share
        .shareText(text)
        .catch(() => showToast({ message: translate('calculator.share.failed'), tone: 'error' }));
    },
    [share],
  );
}
