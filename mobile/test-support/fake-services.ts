import type { Services, Unsubscribe } from '../src/services/types';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFeed } from './fake-feed';
import { FakeRateSocket } from './fake-rate-socket';
import { FakeStorage } from './fake-storage';

/** 10:00 on Monday 11 January 2027 in the time zone of the test process. */
const DEFAULT_NOW = new Date(2027, 0, 11, 10);

class FakeNetwork {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(public isOnline: boolean) {}

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

class FakeClock {
  constructor(private now: Date) {}

  getNow(): Date {
    return this.now;
  }

  setNow(now: Date): void {
    this.now = now;
  }

  advanceHours(hourCount: number): void {
    this.now = new Date(this.now.getTime() + hourCount * 3_600_000);
  }
}

class FakeUncaughtErrors {
  private listener: ((error: unknown) => Promise<void>) | null = null;

  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  async emitError(error: unknown): Promise<void> {
    await this.listener?.(error);
  }
}

interface FakeServicesOptions {
  isOnline?: boolean;
  now?: Date;
  storage?: FakeStorage;
  feedbackUrl?: string | null;
}

export interface FakeServices extends Services {
  storage: FakeStorage;
  network: FakeNetwork;
  feed: FakeFeed;
  rateSocket: FakeRateSocket;
  clock: FakeClock;
  share: Services['share'] & { sharedTexts: string[] };
  browser: Services['browser'] & { openedUrls: string[] };
  uncaughtErrors: FakeUncaughtErrors;
}

/** Returns the services of a fresh install: empty storage, online, and a feed with no replies. */
export function createFakeServices({
  isOnline = true,
  now = DEFAULT_NOW,
  storage = new FakeStorage(),
  feedbackUrl = 'https://ngwee.example/feedback',
}: FakeServicesOptions = {}): FakeServices {
  const network = new FakeNetwork(isOnline);
  const feed = new FakeFeed(() => network.isOnline);
  const sharedTexts: string[] = [];
  const openedUrls: string[] = [];
  return {
    configuration: { apiUrl: 'https://feed.ngwee.example', appVersion: '1.0.0', feedbackUrl },
    storage,
    network,
    feed,
    httpAdapter: feed.adapter,
    rateSocket: new FakeRateSocket(),
    clock: new FakeClock(now),
    share: { sharedTexts, shareText: async (text: string) => void sharedTexts.push(text) },
    browser: { openedUrls, openUrl: async (url: string) => void openedUrls.push(url) },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    appearance: { setTheme: jest.fn() },
    uncaughtErrors: new FakeUncaughtErrors(),
    DatePicker: FakeDatePicker,
  };
}
