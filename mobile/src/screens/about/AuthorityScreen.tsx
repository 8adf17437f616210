import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AUTHORITIES, type Authority } from '../../catalog/authorities';
import { type AuthorityFigure, getAuthorityDetails } from '../../catalog/authority-details';
import { findCatalogEntries } from '../../catalog/catalog';
import { ToolRow } from '../../components/ToolRow';
import {
  Card,
  EmptyState,
  IconTile,
  ListCard,
  Pill,
  SectionHeader,
  SPACING,
  StackScreen,
  Text,
  type Tone,
  WrappingRow,
} from '../../design-system';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/device-slice';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { formatPeriod } from './format-period';
import { LinkRow } from './LinkRow';

const STATUS_TONES: Record<NonNullable<AuthorityFigure['verificationStatus']>, Tone> = {
  official: 'primary',
  corroborated: 'primary',
  'single-source': 'neutral',
  unconfirmed: 'warning',
};

export function AuthorityScreen({ route }: RootScreenProps<'Authority'>): ReactElement {
  const authority = AUTHORITIES.find(({ id }) => id === route.params.authorityId);
  if (!authority) {
    return (
      <StackScreen title={translate('about.sources.title')}>
        <EmptyState
          icon="search"
          title={translate('about.sources.missingTitle')}
          message={translate('about.sources.missingMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={translate(`about.authorities.${authority.id}.shortName`)}>
      <Card style={styles.summary}>
        <IconTile icon={authority.icon} accent={authority.accent} size="large" />
        <Text variant="header">{authority.name}</Text>
        <Text color="textSecondary">
          {translate(`about.authorities.${authority.id}.publishes`)}
        </Text>
      </Card>
      <AuthoritySections authority={authority} />
    </StackScreen>
  );
}

function AuthoritySections({ authority }: { authority: Authority }): ReactElement {
  const pack = useAppSelector(selectActivePack);
  const today = useAppSelector(selectToday);
  const { documents, figures, toolIds } = getAuthorityDetails(authority, pack, today);
  return (
    <>
      <ListCard>
        <LinkRow title={translate('about.sources.website')} url={authority.url} />
        {documents
          .filter(({ url }) => url !== authority.url)
          .map(({ id, title, url }) => (
            <LinkRow key={id} title={title} url={url} />
          ))}
      </ListCard>
      {toolIds.length > 0 && (
        <>
          <SectionHeader title={translate('about.sources.tools')} />
          <ListCard>
            {findCatalogEntries(toolIds).map((entry) => (
              <ToolRow key={entry.id} entry={entry} />
            ))}
          </ListCard>
        </>
      )}
      {figures.length > 0 && (
        <>
          <SectionHeader title={translate('about.sources.figures')} />
          <ListCard>
            {figures.map((figure) => (
              <FigureRow key={figure.id} figure={figure} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

function FigureRow({ figure }: { figure: AuthorityFigure }): ReactElement {
  const { title, asOf, verificationStatus: status } = figure;
  const statusPill = status && (
    <Pill label={translate(`about.sources.status.${status}`)} tone={STATUS_TONES[status]} />
  );
  return (
    <View accessible style={styles.figure}>
      <WrappingRow trailing={statusPill}>
        <Text>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {translate('about.sources.asOf', { date: formatPeriod(asOf) })}
        </Text>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  figure: { paddingVertical: SPACING.md },
});
