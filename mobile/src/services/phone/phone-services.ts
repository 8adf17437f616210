import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState, Platform, Share } from 'react-native';

import { createRateSocket } from '../rate-socket';
import type { AppConfiguration, HapticsService, NetworkService, Services } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { uncaughtErrors } from './uncaught-errors';

export function createPhoneServices(): Services {
  const configuration = readConfiguration();
  return {
    configuration,
    storage: AsyncStorage,
    network: createNetworkService(),
    httpAdapter: 'xhr',
    rateSocket: createRateSocket(configuration.apiUrl),
    clock: { getNow: () => new Date() },
    share: { shareText: async (message) => void (await Share.share({ message })) },
    browser: { openUrl: async (url) => void (await openBrowserAsync(url)) },
    haptics,
    appearance: {
      setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    },
    uncaughtErrors,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}

function readConfiguration(): AppConfiguration {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');
  }
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    feedbackUrl: process.env.EXPO_PUBLIC_FEEDBACK_URL || null,
  };
}

function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google address. `isConnected` does not depend on that probe.
  configure({ reachabilityShouldRun: () => false });
  // iOS sends no event for a change that happens while the app is in the background.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void refresh();
  });
  return {
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

// The calls reject on a device without a vibration motor, which is not an error for the user.
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

const haptics: HapticsService = {
  playSelection: () => ignoreRejection(Haptics.selectionAsync()),
  playImpact: () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  playSuccess: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
