import { useCallback } from 'react';

import { showToast } from '../design-system';
import { translate } from '../i18n';
import { useServices } from '../services/services-context';
import { selectIsOnline } from '../store/device-slice';
import { useAppSelector } from '../store/hooks';

/** Returns a function that opens an `https` link in the in-app browser, or says why it cannot. */
export function useOpenSource(): (url: string) => void {
  const { browser } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  return useCallback(
    (url) => {
      const showFailure = (): void =>
        showToast({ message: translate('about.links.failed'), tone: 'error' });
      if (!url.startsWith('https://')) {
        showFailure();
      } else if (isOnline) {
        browser.openUrl(url).catch(showFailure);
      } else {
        showToast({ message: translate('about.links.offline') });
      }
    },
    [browser, isOnline],
  );
}
