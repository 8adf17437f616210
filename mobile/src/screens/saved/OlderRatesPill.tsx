import type { ReactElement } from 'react';

import { Pill } from '../../design-system';
import { translate } from '../../i18n';

export function OlderRatesPill(): ReactElement {
  return <Pill tone="warning" icon="time-outline" label={translate('saved.olderRates')} />;
}
