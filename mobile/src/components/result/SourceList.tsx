import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import type { SourceView } from '../../calculators/engine/result-view';
import { Icon, ListCard, ListRow, Notice, Pill, SectionHeader } from '../../design-system';
import { formatPeriod } from '../../formatting/dates';
import { useOpenSource } from '../../hooks/use-open-source';
import { translate } from '../../i18n';
import { selectIsOnline } from '../../store/device-slice';
import { useAppSelector } from '../../store/hooks';

const NO_BREAK_SPACE = '\u00A0';

interface SourceListProps {
  sources: readonly SourceView[];
}

function SourceRow({ authority, title, url, asOf }: SourceView): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const openSource = useOpenSource();
  return (
    <ListRow
      role="link"
      accessibilityHint={isOnline ? translate('calculator.sources.hint') : undefined}
      title={authority}
      subtitle={translate('calculator.sources.detail', {
        title,
        date: formatPeriod(asOf).replaceAll(' ', NO_BREAK_SPACE),
      })}
      trailing={isOnline && <Icon name="open-outline" size={18} color="primary" />}
      onPress={() => openSource(url)}
    >
      {!isOnline && <Pill icon="cloud-offline-outline" label={translate('about.links.offline')} />}
    </ListRow>
  );
}

function areSourcesEqual(previous: SourceListProps, next: SourceListProps): boolean {
  return (
    previous.sources.length === next.sources.length &&
    previous.sources.every((source, index) => shallowEqual(source, next.sources[index]))
  );
}

/** The Sources heading and its links. An empty list says that no official rate is used. */
export const SourceList = memo(function SourceList({ sources }: SourceListProps) {
  return (
    <>
      <SectionHeader title={translate('calculator.sources.title')} />
      {sources.length === 0 ? (
        <Notice icon="calculator-outline" message={translate('calculator.sources.none')} />
      ) : (
        <ListCard>
          {sources.map((source, index) => (
            <SourceRow key={index} {...source} />
          ))}
        </ListCard>
      )}
    </>
  );
}, areSourcesEqual);
