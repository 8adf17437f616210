import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/support/chromium';
import { LARGE_PHONE, PHONE_BROWSER, SMALL_PHONE_WITH_LARGE_TEXT } from './e2e/support/devices';
import type { DeviceOptions } from './e2e/support/fixtures';

export default defineConfig<DeviceOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Real touch input can race an animation on a loaded machine. A retried test is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_BROWSER,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', use: LARGE_PHONE },
    { name: 'clipping', testMatch: '*.scenes.ts', use: SMALL_PHONE_WITH_LARGE_TEXT },
  ],
});
