import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AUTHORITIES, type Authority } from '../../catalog/authorities';
import { type AuthorityFigure, getAuthorityDetails } from '../../catalog/authority-details';
import { findCatalogEntries } from '../../catalog/catalog';
import { ToolSection } from '../../components/ToolSection';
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
  useIsNarrowLayout,
  WrappingRow,
} from '../../design-system';
import { formatPeriod } from '../../formatting/dates';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/device-slice';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { LinkRow } from './LinkRow';

const STATUS_TONES: Record<NonNullable<AuthorityFigure['verificationStatus']>, Tone> = {
  official: 'primary',
  corroborated: 'primary',
  'single-source': 'neutral',
  unconfirmed: 'warning',
};

export function AuthorityScreen({ route }: RootScreenProps<'Authority'>): ReactElement {
  const isNarrow = useIsNarrowLayout();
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
    <StackScreen title={translate('about.sources.authorityTitle')}>
      <Card style={styles.summary}>
        <View style={isNarrow ? styles.summary : styles.nameRow}>
          <IconTile icon={authority.icon} accent={authority.accent} />
          <Text role="heading" variant="header" style={styles.name}>
            {authority.name}
          </Text>
        </View>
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
  // Several sources can cite one page, which is listed once.
  const titlesByUrl = new Map(documents.map(({ url, title }) => [url, title]));
  return (
    <>
      <ListCard>
        <LinkRow title={translate('about.sources.website')} url={authority.url} />
        {[...titlesByUrl]
          .filter(([url]) => url !== authority.url)
          .map(([url, title]) => (
            <LinkRow key={url} title={title} url={url} />
          ))}
      </ListCard>
      <ToolSection title={translate('about.sources.tools')} entries={findCatalogEntries(toolIds)} />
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
  summary: { gap: SPACING.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flexShrink: 1 },
  figure: { paddingVertical: SPACING.md },
});
