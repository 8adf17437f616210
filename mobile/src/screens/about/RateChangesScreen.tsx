import { Fragment, type ReactElement } from 'react';

import { ChangeRow } from '../../components/ChangeRow';
import { EmptyState, ListCard, SectionHeader, StackScreen, Text } from '../../design-system';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectPackDownload } from '../../store/rate-pack-slice';
import { formatPeriod } from './format-period';

export function RateChangesScreen(): ReactElement {
  const download = useAppSelector(selectPackDownload);
  if (download === null || download.changes.length === 0) {
    return (
      <StackScreen title={translate('about.changes.title')}>
        <EmptyState
          icon="git-compare"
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
      {changes.map(({ title, asOf, figures }, tableIndex) => (
        <Fragment key={tableIndex}>
          <SectionHeader title={title} />
          <ListCard>
            {figures.map((figure, figureIndex) => (
              <ChangeRow key={figureIndex} change={figure} />
            ))}
          </ListCard>
          <Text variant="caption" color="textSecondary">
            {translate('about.changes.from', { date: formatPeriod(asOf) })}
          </Text>
        </Fragment>
      ))}
    </StackScreen>
  );
}
