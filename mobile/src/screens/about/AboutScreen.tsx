import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  ListCard,
  ListRow,
  Pill,
  SectionHeader,
  SegmentedControl,
  showToast,
  SPACING,
  TabScreen,
  Text,
  type ThemePreference,
} from '../../design-system';
import { translate } from '../../i18n';
import { useServices } from '../../services/services-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  changeThemePreference,
  selectThemePreference,
  THEME_PREFERENCES,
} from '../../store/preferences-slice';
import { AuthorityGrid } from './AuthorityGrid';
import { LinkRow } from './LinkRow';
import { RatePackCard } from './RatePackCard';

const PRIVACY_TOPICS = [
  { topic: 'device', icon: 'lock-closed', accent: 'primary' },
  { topic: 'network', icon: 'cloud-download', accent: 'blue' },
  { topic: 'crash', icon: 'construct', accent: 'copper' },
] as const;

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion, feedbackUrl } = useServices().configuration;
  return (
    <TabScreen
      title={translate('about.title')}
      accessory={
        <Pill label={translate('about.appVersion', { version: appVersion })} style={styles.pill} />
      }
    >
      <Disclaimer />
      <RatePackCard />

      <SectionHeader title={translate('about.appearance.title')} />
      <ThemeControl />

      <SectionHeader title={translate('about.sources.title')} />
      <AuthorityGrid />
      <ListCard>
        <ListRow
          title={translate('about.sources.seeAll')}
          subtitle={translate('about.sources.seeAllDetail')}
          onPress={() => navigation.navigate('Sources')}
        />
      </ListCard>

      <SectionHeader title={translate('about.privacy.title')} />
      <ListCard>
        {PRIVACY_TOPICS.map(({ topic, icon, accent }) => (
          <ListRow
            key={topic}
            icon={icon}
            accent={accent}
            title={translate(`about.privacy.${topic}Title`)}
            subtitle={translate(`about.privacy.${topic}Message`)}
            style={styles.privacyRow}
          />
        ))}
      </ListCard>

      {feedbackUrl !== null && (
        <ListCard>
          <LinkRow
            icon="chatbubble-ellipses"
            title={translate('about.feedback.title')}
            subtitle={translate('about.feedback.subtitle')}
            url={feedbackUrl}
          />
        </ListCard>
      )}
      <Text variant="caption" color="textSecondary" style={styles.tagline}>
        {translate('about.tagline')}
      </Text>
    </TabScreen>
  );
}

function Disclaimer(): ReactElement {
  return (
    <Card tone="primary" style={styles.disclaimer}>
      <View style={styles.disclaimerHeading}>
        <Icon name="information-circle" color="primary" />
        <Text role="heading" variant="section" color="primary" style={styles.disclaimerTitle}>
          {translate('about.disclaimer.title')}
        </Text>
      </View>
      <Text>{translate('about.disclaimer.independence')}</Text>
      <Text variant="caption" color="textSecondary">
        {translate('about.disclaimer.estimates')}
      </Text>
    </Card>
  );
}

function ThemeControl(): ReactElement {
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);

  async function changeTheme(theme: ThemePreference): Promise<void> {
    if ((await dispatch(changeThemePreference(theme))) !== 'saved') {
      showToast({ message: translate('about.appearance.notStored'), tone: 'error' });
    }
  }

  return (
    <SegmentedControl
      label={translate('about.appearance.title')}
      options={THEME_PREFERENCES.map((value) => ({
        value,
        label: translate(`about.appearance.${value}`),
      }))}
      value={preference}
      onChange={(theme) => void changeTheme(theme)}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
  disclaimer: { gap: SPACING.sm },
  disclaimerHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  disclaimerTitle: { flex: 1 },
  privacyRow: { alignItems: 'flex-start' },
  tagline: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl, textAlign: 'center' },
});
