import mobilePackage from '../../mobile/package.json';
import { createRateSocket } from '../../mobile/src/services/rate-socket';
import type {
  ClockService,
  KeyValueStorage,
  NetworkService,
  Services,
  UncaughtErrorService,
} from '../../mobile/src/services/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import type { PreviewOptions } from './preview-options';

const storage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
  multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(key)]),
};

const uncaughtErrors: UncaughtErrorService = {
  subscribe(listener) {
    const handleError = (event: ErrorEvent): void => void listener(event.error);
    window.addEventListener('error', handleError);
    return () => window.removeEventListener('error', handleError);
  },
};

function createNetworkService(isInitiallyOnline: boolean): NetworkService {
  let isOnline = isInitiallyOnline;
  const listeners = new Set<(isOnline: boolean) => void>();
  for (const eventType of ['online', 'offline']) {
    window.addEventListener(eventType, () => {
      isOnline = eventType === 'online';
      listeners.forEach((listener) => listener(isOnline));
    });
  }
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}

function createClockService(launchTime: string | undefined): ClockService {
  const offsetMs = launchTime === undefined ? 0 : Date.parse(launchTime) - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

function skipHaptics(): void {}

/** Returns the browser's stand-ins for the phone's services. */
export function createBrowserServices(options: PreviewOptions): Services {
  const apiUrl = options.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
  return {
    configuration: {
      apiUrl,
      appVersion: mobilePackage.version,
      feedbackUrl: process.env.EXPO_PUBLIC_FEEDBACK_URL ?? 'https://example.com/feedback',
    },
    storage,
    network: createNetworkService(navigator.onLine && !options.isOffline),
    httpAdapter: 'xhr',
    rateSocket: createRateSocket(apiUrl),
    clock: createClockService(options.now),
    share: { shareText: async (text) => window.alert(text) },
    browser: {
      async openUrl(url) {
        if (window.confirm(url)) {
          window.open(url, '_blank', 'noopener');
        }
      },
    },
    haptics: { playSelection: skipHaptics, playImpact: skipHaptics, playSuccess: skipHaptics },
    appearance: { setTheme: () => undefined },
    uncaughtErrors,
    DatePicker: BrowserDatePicker,
  };
}
