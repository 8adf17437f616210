import type { ReactElement } from 'react';

import { Text } from '../../design-system';
import { translate } from '../../i18n';

export function Disclaimer(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {translate('calculator.disclaimer')}
    </Text>
  );
}
