import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { renderScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AuthorityScreen } from '../screens/about/AuthorityScreen';
import { RateChangesScreen } from '../screens/about/RateChangesScreen';
import { SourcesScreen } from '../screens/about/SourcesScreen';
import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { TaxCalendarScreen } from '../screens/calendar/TaxCalendarScreen';
import { CategoryScreen } from '../screens/category/CategoryScreen';
import { ExchangeRatesScreen } from '../screens/exchange-rates/ExchangeRatesScreen';
import { FuelScreen } from '../screens/fuel/FuelScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import type * as GuideScreenModule from '../screens/learn/GuideScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { SavedResultScreen } from '../screens/saved/SavedResultScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { RootStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<RootStackParamList>();

/** The Markdown parser compiles its patterns on import, which would otherwise delay the launch. */
function loadGuideScreen(): typeof GuideScreenModule.GuideScreen {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `getComponent` is synchronous.
  return (require('../screens/learn/GuideScreen') as typeof GuideScreenModule).GuideScreen;
}

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenLayout={renderScreenErrorBoundary}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Markets" component={MarketsScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="About" component={AboutScreen} />
    </Tab.Navigator>
  );
}

/** Screens draw their own headers with `TabScreen` and `StackScreen`. */
export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenLayout={renderScreenErrorBoundary}
      screenOptions={{ headerShown: false, animation }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
      <Stack.Screen name="SavedResult" component={SavedResultScreen} />
      <Stack.Screen name="ExchangeRates" component={ExchangeRatesScreen} />
      <Stack.Screen name="Fuel" component={FuelScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Authority" component={AuthorityScreen} />
      <Stack.Screen name="RateChanges" component={RateChangesScreen} />
      <Stack.Screen name="Guide" getComponent={loadGuideScreen} />
      <Stack.Screen name="TaxCalendar" component={TaxCalendarScreen} />
    </Stack.Navigator>
  );
}
