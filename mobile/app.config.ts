import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.ngwee.calculators';
/** Both stores require a higher build number with every upload. */
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#0A0C0B';

function assertHttpsUrl(variableName: string, value: string | undefined): void {
  if (!value?.startsWith('https://') || !URL.canParse(value)) {
    throw new Error(
      `A release build needs an https:// URL in ${variableName}; got ${value ? `"${value}"` : 'none'}.`,
    );
  }
}

function validateReleaseEnvironment(): void {
  assertHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  if (process.env.EXPO_PUBLIC_FEEDBACK_URL) {
    assertHttpsUrl('EXPO_PUBLIC_FEEDBACK_URL', process.env.EXPO_PUBLIC_FEEDBACK_URL);
  }
}

export default function createConfig(): ExpoConfig {
  // The Expo CLI sets NODE_ENV to production whenever it bundles for a release.
  if (process.env.NODE_ENV === 'production') {
    validateReleaseEnvironment();
  }
  return {
    name: 'Ngwee',
    slug: 'ngwee',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // Saved results hold salaries and loans, and must stay on the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
      ],
    ],
  };
}
