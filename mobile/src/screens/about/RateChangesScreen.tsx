import type { ReactElement } from 'react';

import { ChangeCard } from '../../components/ChangeCard';
import { EmptyState, StackScreen, Text } from '../../design-system';
import { formatPeriod } from '../../formatting/dates';
import { translate } from '../../i18n';
import type { TableChange } from '../../rate-pack/pack-diff';
import { useAppSelector } from '../../store/hooks';
import { selectPackDownload } from '../../store/rate-pack-slice';

export function RateChangesScreen(): ReactElement {
  const download = useAppSelector(selectPackDownload);
  if (download === null || download.changes.length === 0) {
    return (
      <StackScreen title={translate('about.changes.title')}>
        <EmptyState
          icon="swap-vertical"
          title={translate('about.changes.emptyTitle')}
          message={translate('about.changes.emptyMessage')}
        />
      </StackScreen>
    );
  }
  const { pack, previousVersion, changes } = download;
  return (
    <StackScreen title={translate('about.changes.title')}>
      <Text color="textSecondary">
        {translate('about.changes.versions', { previousVersion, version: pack.version })}
      </Text>
      {changes.map((change, index) => (
        <ChangeCard key={index} title={getCardTitle(change)} changes={change.figures} />
      ))}
    </StackScreen>
  );
}

function getCardTitle({ title, asOf, figures }: TableChange): string {
  const date = formatPeriod(asOf);
  return figures.every(({ label }) => label === title)
    ? translate('about.changes.from', { date })
    : translate('about.changes.titleFrom', { title, date });
}
