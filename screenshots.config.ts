import { defineConfig } from '@playwright/test';

import { LARGE_PHONE, SMALL_PHONE, SMALL_PHONE_WITH_LARGE_TEXT } from './e2e/support/devices';
import type { DeviceOptions } from './e2e/support/fixtures';
import testConfig from './playwright.config';

const PHONES = {
  large: LARGE_PHONE,
  small: SMALL_PHONE,
  'large-text': SMALL_PHONE_WITH_LARGE_TEXT,
};

export default defineConfig<DeviceOptions>({
  ...testConfig,
  testMatch: '*.scenes.ts',
  use: { ...testConfig.use, deviceScaleFactor: 2 },
  projects: Object.entries(PHONES).map(([name, use]) => ({
    name,
    use,
    metadata: { capturesScreenshots: true },
  })),
});
