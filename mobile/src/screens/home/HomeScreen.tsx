import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import {
  Pill,
  SCREEN_CONTENT_STYLE,
  ScreenFrame,
  SectionHeader,
  TabTitle,
  Touchable,
} from '../../design-system';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { CategoryGrid } from './CategoryGrid';
import { PinnedSection } from './PinnedSection';

function RatePackBadge(): ReactElement {
  const navigation = useNavigation();
  const date = useAppSelector((state) => selectActivePack(state).effectiveDate);
  const label = translate('home.ratesAsOf', { date });
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={translate('home.ratesHint')}
      onPress={() => navigation.navigate('Tabs', { screen: 'About' })}
      style={styles.badge}
    >
      <Pill tone="primary" icon="shield-checkmark" label={label} />
    </Touchable>
  );
}

export function HomeScreen(): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        <TabTitle title={translate('common.appName')} accessory={<RatePackBadge />} />
        <PinnedSection scrollRef={scrollRef} />
        <SectionHeader title={translate('home.allTools')} />
        <CategoryGrid />
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '100%', justifyContent: 'center' } });
