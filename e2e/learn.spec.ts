import { expect, test } from './support/fixtures';

test('search leads to a guide, whose example opens its calculator', async ({ app, page }) => {
  await app.launch({ isOffline: true });
  await page.getByLabel('Search tools and guides').fill('payslip');
  await page.getByRole('button', { name: 'Reading your payslip' }).click();
  await page.getByRole('button', { name: /^Try your own figures/ }).click();

  await expect(page.getByTestId('result-card')).toContainText('K9,244.00');
});

test('a calculator links to its guide', async ({ app, page }) => {
  await app.launch({ route: { name: 'Calculator', params: { toolId: 'electricity-units' } } });
  await page.getByRole('button', { name: 'Why a second token buys less' }).click();

  await expect(app.getByText('Over 200 kWh, up to 400 kWh')).toBeVisible();
});

test('Home leads to the tax calendar and on to a calculator', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: /^Tax calendar/ }).click();
  await page.getByRole('radio', { name: 'Landlord' }).click();
  await page.getByRole('button', { name: 'Rental Income Tax, For December 2026' }).click();

  await expect(page.getByRole('heading', { name: 'Rental Income Tax' })).toBeVisible();
});
