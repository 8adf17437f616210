import type { Locator } from '@playwright/test';

import { SAMPLE_INPUTS } from '../mobile/test-support/sample-inputs';
import { openCalculator } from './support/calculator';
import { findClippedText } from './support/clipping';
import { getButton } from './support/controls';
import { SMALL_PHONE_WITH_LARGE_TEXT } from './support/devices';
import { expect, test } from './support/fixtures';

async function getBottom(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().bottom);
}

test.describe('at 360 x 640 with a 48 dp bottom inset', () => {
  const SAFE_BOTTOM = 640 - 48;
  test.use({ viewport: { width: 360, height: 640 }, device: { insets: { top: 24, bottom: 48 } } });

  test('every tab is above the inset and opens', async ({ app, page }) => {
    await app.launch();

    for (const name of ['Markets', 'Saved', 'Learn', 'About', 'Home']) {
      const tab = page.getByRole('tab', { name });
      expect(await getBottom(tab)).toBeLessThanOrEqual(SAFE_BOTTOM);
      await tab.tap();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
    }
  });

  test('the last row of a category scrolls above the inset', async ({ app, page }) => {
    await app.launch({ route: { name: 'Category', params: { categoryId: 'salary' } } });
    const lastRow = page.getByRole('button').or(page.getByRole('link')).last();

    await lastRow.evaluate((element) => element.scrollIntoView({ block: 'start' }));

    expect(await getBottom(lastRow)).toBeLessThanOrEqual(SAFE_BOTTOM);
  });

  test("a calculator's Save button is above the inset", async ({ app, page }) => {
    await openCalculator(app, 'paye', SAMPLE_INPUTS.paye);

    expect(await getBottom(getButton(page, 'Save'))).toBeLessThanOrEqual(SAFE_BOTTOM);
  });

  test('the last import duty field and the headline stay above the keyboard', async ({
    app,
    page,
  }) => {
    const toolId = 'vehicle-import-duty';
    await openCalculator(app, toolId, SAMPLE_INPUTS[toolId], { hasKeyboard: true });
    const lastField = page.getByRole('textbox').last();
    const keyboardBar = page.getByTestId('keyboard-bar');

    await lastField.tap();

    await expect(keyboardBar).toContainText(/K[\d,]+\.\d\d/);
    await expect(keyboardBar).toBeInViewport({ ratio: 1 });
    await expect(lastField).toBeInViewport({ ratio: 1 });
  });
});

test.describe('at 320 wide and font scale 2', () => {
  test.use(SMALL_PHONE_WITH_LARGE_TEXT);

  test('a gross pay of K1,000,000,000 shows whole', async ({ app, page }) => {
    await openCalculator(app, 'paye', { grossPay: '1,000,000,000' });
    const field = page.getByRole('textbox').first();

    await expect(page.getByTestId('result-card')).toContainText(/K\d{3},\d{3},\d{3}\.\d\d/);
    await expect.poll(() => findClippedText(page)).toEqual([]);
    expect(await field.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  });
});

test('the clipping check reports clipped, truncated and split amounts only', async ({ page }) => {
  await page.setContent(`
    <style>p { width: 40px; overflow: hidden; white-space: nowrap }</style>
    <p>Unbreakable</p>
    <p style="text-overflow: ellipsis">K1,000,000.00</p>
    <p style="white-space: normal; overflow-wrap: anywhere">K2,000,000.00</p>
    <p style="text-overflow: ellipsis">A long title</p>
    <p style="overflow: auto">K3,000,000.00</p>`);

  expect(await findClippedText(page)).toEqual([
    'clipped: Unbreakable',
    'truncated amount: K1,000,000.00',
    'amount split over lines: K2,000,000.00',
  ]);
});
