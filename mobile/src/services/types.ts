import type { AxiosAdapter } from 'axios';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export type Unsubscribe = () => void;

export interface NetworkService {
  /** Calls `listener` with the current connectivity, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ClockService {
  /** Returns the device time. Date arithmetic uses `selectToday`, which clamps it to the pack. */
  getNow(): Date;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
}

export interface BrowserService {
  openUrl(url: string): Promise<void>;
}

export interface HapticsService {
  playSelection(): void;
  playImpact(): void;
  playSuccess(): void;
}

export interface AppearanceService {
  /** Applies the theme to what the system draws for the app, such as the date dialog. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}

export interface UncaughtErrorService {
  /** Calls `listener` with each uncaught exception and unhandled rejection. A fatal error waits. */
  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe;
}

export interface RateSocketListeners {
  /** Receives the unvalidated body of `GET /fx/latest` after each import. */
  onRates(payload: unknown): void;
  /** Called when a lost connection is restored. Events in between are not replayed. */
  onReconnect(): void;
}

export interface RateSocketService {
  /** Connects, and stays connected until the returned function is called. */
  subscribe(listeners: RateSocketListeners): Unsubscribe;
}

/** Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate: string;
  maximumDate: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export interface AppConfiguration {
  apiUrl: string;
  appVersion: string;
  feedbackUrl: string | null;
}

/** Everything that touches the device or the network. The entry point passes it to `<App>`. */
export interface Services {
  configuration: AppConfiguration;
  storage: KeyValueStorage;
  network: NetworkService;
  /** The transport that axios uses for feed requests. */
  httpAdapter: 'xhr' | AxiosAdapter;
  rateSocket: RateSocketService;
  clock: ClockService;
  share: ShareService;
  browser: BrowserService;
  haptics: HapticsService;
  appearance: AppearanceService;
  uncaughtErrors: UncaughtErrorService;
  /** Mounted while the user picks a date. */
  DatePicker: React.ComponentType<DatePickerProps>;
}
