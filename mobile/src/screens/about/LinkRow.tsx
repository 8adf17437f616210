import type { ReactElement } from 'react';

import { Icon, type IconName, ListRow } from '../../design-system';
import { useOpenSource } from '../../hooks/use-open-source';
import { translate } from '../../i18n';
import { selectIsOnline } from '../../store/device-slice';
import { useAppSelector } from '../../store/hooks';

interface LinkRowProps {
  title: string;
  /** Defaults to the host name of `url`. */
  subtitle?: string;
  icon?: IconName;
  url: string;
}

/** A `ListCard` row that opens `url` in the in-app browser. */
export function LinkRow({ title, subtitle, icon, url }: LinkRowProps): ReactElement {
  const openSource = useOpenSource();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <ListRow
      role="link"
      icon={icon}
      title={title}
      subtitle={isOnline ? (subtitle ?? getHostName(url)) : translate('about.links.offline')}
      trailing={
        isOnline ? (
          <Icon name="open-outline" color="primary" />
        ) : (
          <Icon name="cloud-offline-outline" />
        )
      }
      onPress={() => openSource(url)}
    />
  );
}

function getHostName(url: string): string {
  return /^https:\/\/(?:www\.)?([^/?#]+)/.exec(url)?.[1] ?? url;
}
