import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Authority, NETWORK_PROVIDERS, OFFICIAL_AUTHORITIES } from '../../catalog/authorities';
import { getAuthorityDetails, listOtherSources } from '../../catalog/authority-details';
import {
  Icon,
  ListCard,
  ListRow,
  SectionHeader,
  SPACING,
  StackScreen,
  Text,
  Touchable,
} from '../../design-system';
import { formatPeriod } from '../../formatting/dates';
import { translate } from '../../i18n';
import { selectToday } from '../../store/device-slice';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { LinkRow } from './LinkRow';

export function SourcesScreen(): ReactElement {
  const otherSources = listOtherSources(useAppSelector(selectActivePack));
  return (
    <StackScreen title={translate('about.sources.title')}>
      <Text color="textSecondary">{translate('about.sources.introduction')}</Text>
      <AuthorityList authorities={OFFICIAL_AUTHORITIES} />
      <SectionHeader title={translate('about.sources.networks')} />
      <AuthorityList authorities={NETWORK_PROVIDERS} />
      {otherSources.length > 0 && (
        <>
          <SectionHeader title={translate('about.sources.others')} />
          <ListCard>
            {otherSources.map(({ id, authority, title, url }) => (
              <LinkRow key={id} title={authority} subtitle={title} url={url} />
            ))}
          </ListCard>
        </>
      )}
    </StackScreen>
  );
}

function AuthorityList({ authorities }: { authorities: readonly Authority[] }): ReactElement {
  return (
    <ListCard>
      {authorities.map((authority) => (
        <AuthorityRow key={authority.id} authority={authority} />
      ))}
    </ListCard>
  );
}

function AuthorityRow({ authority }: { authority: Authority }): ReactElement {
  const navigation = useNavigation();
  const pack = useAppSelector(selectActivePack);
  const { figures, toolIds } = getAuthorityDetails(authority, pack, useAppSelector(selectToday));
  const facts = [
    toolIds.length > 0 && translate('about.sources.toolCount', { count: toolIds.length }),
    figures[0] && translate('about.sources.figuresAsOf', { date: formatPeriod(figures[0].asOf) }),
  ].filter(Boolean);
  return (
    <Touchable
      onPress={() => navigation.navigate('Authority', { authorityId: authority.id })}
      style={styles.row}
    >
      <ListRow
        icon={authority.icon}
        accent={authority.accent}
        title={authority.name}
        subtitle={facts.join(' · ')}
        trailing={<Icon name="chevron-forward" size={18} />}
        style={styles.heading}
      />
      <Text variant="caption" color="textSecondary">
        {translate(`about.authorities.${authority.id}.publishes`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  heading: { paddingVertical: 0 },
});
