import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../dev/support/paths';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
/** Longer than the app's transitions, which run in JavaScript and cannot be awaited. */
const TRANSITION_DURATION_MS = 400;
const MAXIMUM_HEIGHT = 6000;

/** Grows the viewport until no visible scroll view overflows. */
async function expandViewport(page: Page): Promise<void> {
  const size = await page.evaluate(() => {
    const overflows = [...document.querySelectorAll('*:not([aria-hidden="true"] *)')]
      .filter((element) => /auto|scroll|visible/.test(getComputedStyle(element).overflowY))
      .filter((element) => element.clientHeight > 0)
      .map((element) => element.scrollHeight - element.clientHeight);
    return { width: innerWidth, height: innerHeight + Math.max(0, ...overflows) };
  });
  await page.setViewportSize({ ...size, height: Math.min(size.height, MAXIMUM_HEIGHT) });
}

/** Writes screenshots/`name`.dark.png and .light.png. FULL_HEIGHT=1 includes scrolled content. */
export async function captureBothThemes(page: Page, name: string): Promise<void> {
  if (process.env.FULL_HEIGHT === '1') {
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await expandViewport(page);
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`) });
  }
}
