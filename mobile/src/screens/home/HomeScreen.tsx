import { useFocusEffect, useNavigation, useScrollToTop } from '@react-navigation/native';
import {
  type ComponentProps,
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { getSearchIndex } from '../../catalog/search';
import { NextDueDateCard } from '../../components/NextDueDateCard';
import {
  Pill,
  SCREEN_CONTENT_STYLE,
  ScreenFrame,
  SearchField,
  SectionHeader,
  TabTitle,
  Touchable,
} from '../../design-system';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { CategoryGrid } from './CategoryGrid';
import { MarketStrip } from './MarketStrip';
import { PinnedSection } from './PinnedSection';
import { SearchResults } from './SearchResults';

const HomeTitle = memo(function HomeTitle() {
  const navigation = useNavigation();
  const date = useAppSelector((state) => selectActivePack(state).effectiveDate);
  const label = translate('home.ratesAsOf', { date });
  const badge = (
    <Touchable
      aria-label={label}
      accessibilityHint={translate('home.ratesHint')}
      onPress={() => navigation.navigate('Tabs', { screen: 'About' })}
      style={styles.badge}
    >
      <Pill tone="primary" icon="shield-checkmark" label={label} />
    </Touchable>
  );
  return <TabTitle title={translate('common.appName')} accessory={badge} />;
});

const Overview = memo(function Overview({ scrollRef }: ComponentProps<typeof PinnedSection>) {
  return (
    <>
      <PinnedSection scrollRef={scrollRef} />
      <MarketStrip />

      <SectionHeader title={translate('home.allTools')} />
      <CategoryGrid />
      <NextDueDateCard />
    </>
  );
});

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const pack = useAppSelector(selectActivePack);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [text, setText] = useState('');
  const query = text.trim();
  const isSearching = query !== '';
  useScrollToTop(scrollRef);

  const closeSearch = useCallback(() => {
    setText('');
    Keyboard.dismiss();
  }, []);

  // Android's back button leaves the search before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, closeSearch]),
  );
  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  return (
    <ScreenFrame>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        <HomeTitle />
        <SearchField
          label={translate('home.search.label')}
          clearLabel={translate('home.search.clear')}
          placeholders={[
            translate('home.search.placeholder'),
            translate('home.search.shortPlaceholder'),
            translate('home.search.shortestPlaceholder'),
          ]}
          value={text}
          onChangeText={setText}
          onFocus={() => getSearchIndex(pack)}
        />
        {isSearching ? (
          <SearchResults query={query} onClear={closeSearch} />
        ) : (
          <Overview scrollRef={scrollRef} />
        )}
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '100%', justifyContent: 'center' } });
