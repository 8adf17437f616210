import type { Page } from '@playwright/test';

import { BUNDLED_PACK } from '../mobile/src/rate-pack/bundled-pack';
import { openCalculator } from './support/calculator';
import { getButton, getTextbox, listPinnedToolIds } from './support/controls';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/preview-app';
import { getCenter } from './support/touch-screen';

const LONG_PRESS_MS = 1000;

async function openFromHome(page: Page, categoryTitle: string, toolTitle: string) {
  await getButton(page, new RegExp(`^${categoryTitle}`)).tap();
  await getButton(page, new RegExp(`^${toolTitle}`)).tap();
}

const openPaye = (page: Page) => openFromHome(page, 'Salary & employment', 'PAYE and take-home');
const openExchangeRates = (page: Page) => openFromHome(page, 'Investments', 'Exchange rates');

async function expectAllRangeToStartIn2006(app: PreviewApp) {
  await openExchangeRates(app.page);
  await app.page.getByRole('radio', { name: 'All', exact: true }).tap();

  const chart = app.page.getByRole('slider', { name: /from K[\d.]+ \(\d+ \w+ 2006\)/ });
  await expect(chart).toBeVisible();
  await expect(app.page.getByText('2006', { exact: true })).toBeVisible();
}

test('1. PAYE top band', async ({ app, page }) => {
  await app.launch({ isOffline: true });

  await openPaye(page);
  await getTextbox(page, 'Gross monthly pay').pressSequentially('40000');

  await expect(page.getByLabel('K3,000 × 39.5% = K1,185.00')).toBeVisible();
  await expect(page.getByTestId('result-card')).toContainText(/Take-home pay\s*K25,237\.20/);
});

test('2. VAT-inclusive split', async ({ app, page }) => {
  await openCalculator(app, 'vat');

  await page.getByRole('radio', { name: 'Includes VAT' }).tap();
  await getTextbox(page, 'Amount').pressSequentially('1,165');

  await expect(page.getByTestId('result-card')).toContainText('K1,000.00');
  await expect(page.getByTestId('result-card')).toContainText('K165.00');
});

test('3. Empty input', async ({ app, page }) => {
  await openCalculator(app, 'personal-loan', {
    principal: '12000',
    annualRate: '28',
    monthCount: '12',
  });
  await expect(page.getByTestId('result-card')).toBeVisible();

  await getTextbox(page, 'Amount borrowed').clear();

  await expect(app.getByText('Required')).toBeVisible();
  await expect(page.getByTestId('result-card')).toBeHidden();
});

test('4. Zero-rate loan', async ({ app, page }) => {
  await openCalculator(app, 'personal-loan');

  await getTextbox(page, 'Amount borrowed').fill('12000');
  await getTextbox(page, 'Interest a year').fill('0');
  await getTextbox(page, 'Term').fill('12');

  await expect(page.getByTestId('result-card')).toContainText(/instalment\s*K1,000\.00/);
});

test('5. Pinning', async ({ app, page }) => {
  await app.launch();
  await expect(app.getByText('Pin tools with the ☆ on any calculator')).toBeVisible();

  await openPaye(page);
  await getButton(page, 'Pin to Home').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await expect(page.getByTestId('pin-paye')).toBeVisible();

  await app.restart();
  await expect(page.getByTestId('pin-paye')).toBeVisible();
});

test('6. Reordering pins', async ({ app, page }) => {
  await app.launch({ storage: { pins: ['paye', 'vat'] } });
  await expect.poll(() => listPinnedToolIds(page)).toEqual(['paye', 'vat']);

  const firstPosition = await getCenter(page.getByTestId('pin-paye'));
  const secondPosition = await getCenter(page.getByTestId('pin-vat'));
  await app.touch.drag(secondPosition, firstPosition, { holdMs: LONG_PRESS_MS });
  await expect.poll(() => app.readStorage('pins')).toEqual(['vat', 'paye']);

  await app.restart();
  await expect.poll(() => listPinnedToolIds(page)).toEqual(['vat', 'paye']);
});

test('7. Save and delete', async ({ app, page }) => {
  await openCalculator(app, 'paye', { grossPay: '40000' });

  await getButton(page, 'Save').tap();
  await getTextbox(page, 'Label (optional)').fill('March payslip');
  await getButton(page, 'Save result').tap();
  // The sheet takes every touch until it has faded out.
  await expect(getTextbox(page, 'Label (optional)')).toBeHidden();
  await expect(app.getByText('Result saved')).toBeVisible();
  await getButton(page, 'Back').tap();
  await app.openTab('Saved');
  const row = getButton(page, /^March payslip/);
  await expect(row).toContainText('K25,237.20');

  const { y } = await getCenter(row);
  await app.touch.drag({ x: 350, y }, { x: 40, y });

  await expect(row).toBeHidden();
  await expect(app.getByText('No saved results yet')).toBeVisible();
  await app.restart({ route: { name: 'Saved' } });
  await expect(app.getByText('No saved results yet')).toBeVisible();
});

test('8. Rates offline with cache', async ({ app, page }) => {
  await app.launch({ route: { name: 'ExchangeRates' } });
  await expect(app.getByText('K22.4839').first()).toBeVisible();

  await app.restart({ isOffline: true, now: '2027-01-11T13:30:00+02:00' });
  await openExchangeRates(page);

  await expect(app.getByText('Cached 3 h ago')).toBeVisible();
  await expect(app.getByText('K22.4839').first()).toBeVisible();
});

test('9. Rates offline without cache', async ({ app, page }) => {
  await app.launch({ isOffline: true });

  await openExchangeRates(page);

  await expect(app.getByText('Connect to load rates')).toBeVisible();
  await expect(getTextbox(page, 'US dollars')).not.toBeEditable();
  await expect(getTextbox(page, 'Kwacha')).not.toBeEditable();
});

test('10. Chart ranges', async ({ app }) => {
  await app.launch();

  await expectAllRangeToStartIn2006(app);
});

test('10. Chart ranges, on the real server', async ({ app, server }) => {
  await app.launch({ apiUrl: server.url });

  await expectAllRangeToStartIn2006(app);
});

test('11. Corrupt rate pack', async ({ app, feed }) => {
  feed.setScenario({ pack: 'corrupt' });

  await app.launch();
  await app.openTab('About');

  await expect(app.getByText(/^The download did not pass our checks/)).toBeVisible();
  await expect(app.getByText(`Rate pack ${BUNDLED_PACK.version}`)).toBeVisible();
  await app.restart({ route: { name: 'About' } });
  await expect(app.getByText(`Rate pack ${BUNDLED_PACK.version}`)).toBeVisible();
});

test('12. Mobile money limit', async ({ app, page }) => {
  await openCalculator(app, 'mobile-money');

  await getTextbox(page, 'Amount').pressSequentially('900000');

  await expect(app.getByText('Above provider limit').first()).toBeVisible();
  await expect(page.getByTestId('result-card')).toBeHidden();
});
