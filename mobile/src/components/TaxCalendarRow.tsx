import type { ReactElement } from 'react';

import { ListRow } from '../design-system';
import { usePushScreen } from '../hooks/use-push-screen';
import { translate } from '../i18n';

/** A link to the tax calendar, for use inside a `ListCard`. */
export function TaxCalendarRow(): ReactElement {
  const pushScreen = usePushScreen();
  const title = translate('calendar.title');
  const description = translate('calendar.description');
  return (
    <ListRow
      icon="calendar"
      accent="violet"
      title={title}
      subtitle={description}
      trailing={null}
      aria-label={title}
      accessibilityHint={description}
      onPress={() => pushScreen('TaxCalendar', undefined)}
    />
  );
}
