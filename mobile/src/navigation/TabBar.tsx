import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { OfflineBanner } from '../components/OfflineBanner';
import {
  createStylesHook,
  Icon,
  type IconName,
  MAX_CONTENT_WIDTH,
  SPACING,
  Text,
  Touchable,
} from '../design-system';
import { translate } from '../i18n';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Markets: { selected: 'trending-up', unselected: 'trending-up-outline' },
  Saved: { selected: 'bookmark', unselected: 'bookmark-outline' },
  Learn: { selected: 'book', unselected: 'book-outline' },
  About: { selected: 'information-circle', unselected: 'information-circle-outline' },
};

/** Five labels fit a 320 dp screen up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.25;
/** React Native maps the `tab` role to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <OfflineBanner />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = translate(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              testID={`tab-${name}`}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                size={24}
                color={color}
              />
              <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
}));
