import type { Page } from '@playwright/test';

import { pressKeepingFocus } from './support/calculator';
import { getButton, getTextbox } from './support/controls';
import { expect, test } from './support/fixtures';

// Each kind of user does one job from a fresh installation, with the keyboard on screen.
test.use({ viewport: { width: 360, height: 640 }, device: { hasKeyboard: true } });
test.beforeEach(({ app }) => app.launch());

async function openFromCategory(page: Page, category: string, toolTitle: string): Promise<void> {
  await getButton(page, category).tap();
  await getButton(page, toolTitle).tap();
}

async function openFromSearch(page: Page, query: string, title: string): Promise<void> {
  await page.getByLabel('Search tools and guides').fill(query);
  await getButton(page, title).tap();
}

/** Types `values` into consecutive number fields from `firstLabel` on, then presses Done. */
async function typeValues(page: Page, firstLabel: string, values: string[]): Promise<void> {
  await getTextbox(page, firstLabel).tap();
  for (const [index, value] of values.entries()) {
    await page.keyboard.type(value);
    await pressKeepingFocus(page, index < values.length - 1 ? 'Next' : 'Done');
  }
}

async function expectResult(page: Page, text: string): Promise<void> {
  await expect(page.getByTestId('result-card').getByText(text, { exact: true })).toBeInViewport();
}

test('an employee finds PAYE under Tax and shares the take-home pay', async ({ app, page }) => {
  await openFromCategory(page, 'Tax', 'PAYE and take-home pay');
  await typeValues(page, 'Gross monthly pay', ['12000']);
  await expectResult(page, 'K9,214.00');
  await getButton(page, 'Share').tap();
  await expect.poll(() => app.sharedTexts[0]).toContain('Take-home pay: K9,214.00');
});

test('a landlord works out the tax on rent', async ({ page }) => {
  await openFromSearch(page, 'rent', 'Rental Income Tax');
  await typeValues(page, 'Rent received', ['10000']);
  await expectResult(page, 'K300.00');
});

test('a household member sees what a token buys', async ({ page }) => {
  await openFromCategory(page, 'Bills & household', 'Electricity units');
  await typeValues(page, 'Amount to spend', ['500', '250']);
  await expectResult(page, '165.56 kWh');
});

test('an importer prices a car in dollars', async ({ app, page }) => {
  await openFromCategory(page, 'Transport', 'Vehicle import duty');
  const currencyButton = page.getByRole('button', { name: /^Currency of the price/ });
  await currencyButton.tap();
  await page.getByRole('radio', { name: 'US dollar (USD)' }).tap();
  // The sheet returns the focus when it has faded out, which would interrupt the typing.
  await expect(page.getByRole('radio', { name: 'US dollar (USD)' })).toBeHidden();
  await expect(currencyButton).toBeFocused();
  await expect(page.getByText('USD', { exact: true })).toBeVisible();
  await expect(app.getByText(/^Bank of Zambia: 1 USD/)).toBeVisible();
  await typeValues(page, 'Price with shipping (CIF)', ['3500', '', '1500', '9']);
  await expectResult(page, 'K29,866.18');
});

test('a borrower prices a loan and opens its schedule', async ({ page }) => {
  await openFromCategory(page, 'Loans', 'Personal loan');
  await typeValues(page, 'Amount borrowed', ['100000', '28', '60']);
  await expectResult(page, 'K3,113.58');
  await getButton(page, 'See all 60 payments').tap();
  await expect(page.getByLabel(/^Month: 1,/)).toBeVisible();
});

test('a learner reads a guide and tries its example', async ({ app, page }) => {
  await app.openTab('Learn');
  await getButton(page, 'Reading your payslip').tap();
  await page.getByRole('button', { name: /^Try your own figures/ }).tap();
  await expect(page.getByTestId('result-card')).toContainText('K9,244.00');
});
