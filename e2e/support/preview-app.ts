import type { CDPSession, Locator, Page } from '@playwright/test';

import { formatPreviewOptions, type PreviewOptions } from '../../dev/preview/preview-options';
import { encodeEnvelope } from '../../mobile/src/services/storage-envelope';
import { TouchScreen } from './touch-screen';

/** Monday 11 January 2027, 10:00 in Lusaka. */
const DEFAULT_LAUNCH_TIME = '2027-01-11T10:00:00+02:00';

export interface LaunchOptions extends PreviewOptions {
  insets?: { top: number; bottom: number };
  /** Values to store before the launch, by storage key. Each is wrapped in its envelope. */
  storage?: Record<string, unknown>;
}

/** Drives one installation of the app in the preview. Storage outlives a restart. */
export class PreviewApp {
  readonly touch: TouchScreen;
  /** The text of each share sheet so far. */
  readonly sharedTexts: string[] = [];
  /** The address of each in-app browser request so far. None is loaded. */
  readonly openedUrls: string[] = [];
  private options: LaunchOptions;

  constructor(
    readonly page: Page,
    readonly session: CDPSession,
    defaultOptions: LaunchOptions,
  ) {
    this.options = { now: DEFAULT_LAUNCH_TIME, ...defaultOptions };
    this.touch = new TouchScreen(session);
    page.on('dialog', (dialog) => {
      (dialog.type() === 'alert' ? this.sharedTexts : this.openedUrls).push(dialog.message());
      void dialog.dismiss();
    });
  }

  /** Starts the app on Home or on `route`. The other options persist for later launches. */
  async launch({ route, storage, ...deviceOptions }: LaunchOptions = {}): Promise<void> {
    this.options = { ...this.options, ...deviceOptions };
    if (storage !== undefined) {
      await this.seedStorage(storage);
    }
    await this.session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: this.options.insets ?? {},
    });
    await this.blockFeedWhileOffline();
    await this.loadPage(`/?${formatPreviewOptions({ ...this.options, route })}`);
  }

  /** Discards everything but storage and launches again. */
  async restart(options?: LaunchOptions): Promise<void> {
    await this.launch(options);
  }

  /** Switches airplane mode while the app runs. */
  async setOffline(isOffline: boolean): Promise<void> {
    this.options.isOffline = isOffline;
    await this.blockFeedWhileOffline();
    const eventType = isOffline ? 'offline' : 'online';
    await this.page.evaluate((type) => window.dispatchEvent(new Event(type)), eventType);
  }

  /** Locates text on the focused screen; the navigator keeps the other screens mounted. */
  getByText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Returns the stored value of `key` without its envelope, or undefined if there is none. */
  async readStorage(key: string): Promise<unknown> {
    const text = await this.page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
    return text === null ? undefined : (JSON.parse(text) as { value: unknown }).value;
  }

  async listStorageKeys(keyPrefix = ''): Promise<string[]> {
    const keys = await this.page.evaluate(() => Object.keys(localStorage));
    return keys.filter((key) => key.startsWith(keyPrefix));
  }

  private async blockFeedWhileOffline(): Promise<void> {
    const feedPattern = `${this.options.apiUrl}/**`;
    await this.page.unroute(feedPattern);
    if (this.options.isOffline) {
      await this.page.route(feedPattern, (route) => route.abort('internetdisconnected'));
    }
  }

  private async seedStorage(values: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(values).map(
      ([key, value]) => [key, encodeEnvelope(value)] as const,
    );
    // localStorage belongs to the origin, so an empty page of that origin can write it.
    await this.page.route('/seed', (route) => route.fulfill({ contentType: 'text/html' }), {
      times: 1,
    });
    await this.page.goto('/seed');
    await this.page.evaluate((storageEntries) => {
      storageEntries.forEach(([key, text]) => localStorage.setItem(key, text));
    }, entries);
  }

  private async loadPage(url: string): Promise<void> {
    const [bundleResponse] = await Promise.all([
      this.page.waitForResponse((response) => response.request().resourceType() === 'script'),
      this.page.goto(url),
    ]);
    if (bundleResponse.status() >= 400) {
      const errorResponse = await this.page.request.get(bundleResponse.url());
      throw new Error(
        `The preview failed to bundle: ${(await errorResponse.text()).slice(0, 800)}`,
      );
    }
    await this.page.getByRole('heading').or(this.page.getByRole('button')).first().waitFor();
  }
}
