import {
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorScreen } from './components/ErrorScreen';
import {
  FONT_SOURCES,
  ThemeProvider,
  ToastHost,
  useTheme,
  WindowMetricsProvider,
} from './design-system';
import { useCrashReporter } from './hooks/use-crash-reporter';
import { useDeviceState } from './hooks/use-device-state';
import { useLaunch } from './hooks/use-launch';
import { useNavigationTheme } from './navigation/navigation-theme';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, useServices } from './services/services-context';
import type { Services } from './services/types';
import { useAppSelector } from './store/hooks';
import { selectThemePreference } from './store/preferences-slice';
import { createAppStore } from './store/store';

/** The `screen` of a crash report when no route is mounted. */
const ROOT_SCREEN_NAME = 'Root';

interface NavigationProps {
  initialNavigationState?: InitialState;
}

export function App({
  services,
  initialNavigationState,
}: NavigationProps & { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <LaunchGate initialNavigationState={initialNavigationState} />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Leaves the splash screen up until the fonts and the stored state have loaded. */
function LaunchGate({ initialNavigationState }: NavigationProps): ReactElement | null {
  useDeviceState();
  const isStateReady = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const themePreference = useAppSelector(selectThemePreference);
  const { appearance } = useServices();
  useEffect(() => appearance.setTheme(themePreference), [appearance, themePreference]);
  if (!isStateReady || (!areFontsLoaded && fontError === null)) {
    return null;
  }
  return (
    <ThemeProvider preference={themePreference}>
      <WindowMetricsProvider>
        <AppContent initialNavigationState={initialNavigationState} />
      </WindowMetricsProvider>
    </ThemeProvider>
  );
}

function AppContent({ initialNavigationState }: NavigationProps): ReactElement {
  const { scheme } = useTheme();
  const { uncaughtErrors } = useServices();
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const reportCrash = useCrashReporter();

  useEffect(() => hideSplashScreen(), []);

  useEffect(
    () =>
      uncaughtErrors.subscribe((error) =>
        reportCrash(error, navigationRef.current?.getCurrentRoute()?.name ?? ROOT_SCREEN_NAME),
      ),
    [navigationRef, reportCrash, uncaughtErrors],
  );

  return (
    <ErrorBoundary
      onError={(error) => void reportCrash(error, ROOT_SCREEN_NAME)}
      renderFallback={(reset) => <ErrorScreen onRetry={reset} />}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        initialState={initialNavigationState}
      >
        <RootNavigator />
      </NavigationContainer>
      <ToastHost />
    </ErrorBoundary>
  );
}
