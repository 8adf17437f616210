import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getCenter } from './support/touch-screen';

const TOOLTIP = /^K[\d.]+ · \d+ \w+ \d{4}$/;

async function getTop(locator: Locator): Promise<number> {
  return (await locator.boundingBox())?.y ?? Number.NaN;
}

test.beforeEach(({ app }) => app.launch({ route: { name: 'Fuel' } }));

test('a horizontal drag shows the price under the finger until it lifts', async ({ app, page }) => {
  const chart = page.getByRole('slider');
  const initialTop = await getTop(chart);
  const start = await getCenter(chart);
  await app.touch.drag(start, { x: 1, y: start.y + 12 }, { keepsContact: true });
  await expect(app.getByText('K29.98 · 1 Jan 2024')).toBeVisible();
  expect(await getTop(chart)).toBe(initialTop);
  await app.touch.release();
  await expect(app.getByText(TOOLTIP)).toBeHidden();
});

test('a hold shows the price under the finger', async ({ app, page }) => {
  await app.touch.swipe(page.getByRole('slider'), {}, { stepCount: 0, keepsContact: true });
  await expect(app.getByText(TOOLTIP)).toBeVisible();
});

test('a vertical drag that starts on the chart scrolls the screen', async ({ app, page }) => {
  const chart = page.getByRole('slider');
  const initialTop = await getTop(chart);
  await app.touch.swipe(chart, { x: 10, y: -180 });
  await expect.poll(() => getTop(chart)).toBeLessThan(initialTop - 100);
  await expect(app.getByText(TOOLTIP)).toBeHidden();
});
