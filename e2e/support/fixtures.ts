import { test as baseTest, expect } from '@playwright/test';

import { startStandInFeed, type StandInFeed } from '../../dev/stand-in-feed/server';
import { PreviewApp, type LaunchOptions } from './preview-app';
import { startRealServer, type RealServer } from './real-server';

export interface DeviceOptions {
  /** The launch options that a project or a `test.use` block applies to every launch. */
  device: LaunchOptions;
}

interface Fixtures {
  /** A stand-in feed of this test's own. */
  feed: StandInFeed;
  /** A fresh installation that calls `feed`. An uncaught error in the page fails the test. */
  app: PreviewApp;
  /** The Flask server on a temporary database. Pass its `url` to `app.launch` as `apiUrl`. */
  server: RealServer;
}

export const test = baseTest.extend<Fixtures & DeviceOptions>({
  device: [{}, { option: true }],

  baseURL: ({}, use) => use(process.env.PREVIEW_URL),

  async feed({}, use) {
    const feed = await startStandInFeed();
    await use(feed);
    await feed.close();
  },

  async server({}, use) {
    const server = await startRealServer();
    await use(server);
    await server.close();
  },

  async app({ page, feed, device }, use) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    const session = await page.context().newCDPSession(page);
    await use(new PreviewApp(page, session, { apiUrl: feed.url, ...device }));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
