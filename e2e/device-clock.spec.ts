import { BUNDLED_PACK } from '../mobile/src/rate-pack/bundled-pack';
import { openCalculator } from './support/calculator';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'America/New_York' });

test("the badge shows the pack's own date west of UTC", async ({ app }) => {
  await app.launch();

  await expect(app.getByText(`Rates as of ${BUNDLED_PACK.effectiveDate}`)).toBeVisible();
});

test('a clock reset to 2010 still gives current rates', async ({ app, page }) => {
  await openCalculator(app, 'paye', { grossPay: '40000' }, { now: '2010-01-01T00:00:00Z' });

  await expect(page.getByTestId('result-card')).toContainText('K25,237.20');
});

test('a picked date does not slip a day through UTC', async ({ app, page }) => {
  await openCalculator(app, 'terminal-benefits');
  const dateButton = page.getByRole('button', { name: /^First day,/ });

  await dateButton.tap();
  await page.getByLabel('Date', { exact: true }).fill('2020-03-01');
  await page.getByRole('button', { name: 'OK', exact: true }).tap();

  await expect(dateButton).toContainText('1 Mar 2020');
});
