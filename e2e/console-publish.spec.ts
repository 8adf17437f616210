import { signIn, submitForm } from './support/console';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a diesel price published in the console reaches the app', async ({ app, page, server }) => {
  await app.launch({ apiUrl: server.url, route: { name: 'About' } });
  await expect(app.getByText('Your rates are up to date.')).toBeVisible();

  const consolePage = await page.context().newPage();
  await signIn(consolePage, server);
  await consolePage.getByRole('link', { name: 'Change a rate' }).click();
  await consolePage.getByRole('link', { name: 'Fuel prices' }).first().click();
  await consolePage.getByLabel('Diesel').fill('36.17');
  await submitForm(consolePage, 'Save and review');
  await submitForm(consolePage, 'Publish now');
  await expect(consolePage.getByText('Live on phones')).toBeVisible();
  await consolePage.close();

  await getButton(page, 'Check for rate updates').tap();
  await expect(app.getByText('New rates installed.')).toBeVisible();
  await app.openTab('Markets');
  await expect(app.getByText('K36.17')).toBeVisible();
});

test('a rate removed in the console leaves the app', async ({ app, page, server }) => {
  await app.launch({ apiUrl: server.url, route: { name: 'ExchangeRates' } });
  await expect(app.getByText('K22.4839').first()).toBeVisible();

  const consolePage = await page.context().newPage();
  await signIn(consolePage, server, 'exchange-rates/day?date=2026-12-31');
  await consolePage.getByLabel('US dollar').clear();
  await submitForm(consolePage, 'Save rates');
  await consolePage.getByLabel('I have checked these figures').check();
  await submitForm(consolePage, 'Save rates');
  await consolePage.close();

  await expect(app.getByText('K22.6793').first()).toBeVisible();
});

test('the editor asks before a typed figure is lost', async ({ page, server }) => {
  await signIn(page, server, 'rates/tables/fuel-prices');
  await page.getByLabel('Diesel').click();
  await page.getByLabel('Diesel').fill('36.17');
  const dialogDismissed = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await page.getByRole('link', { name: 'Attach a photo' }).click({ noWaitAfter: true });
  await dialogDismissed;

  await expect(page.getByLabel('Diesel')).toHaveValue('36.17');
});

test('a file over the limit is refused before it is sent', async ({ page, server }) => {
  await signIn(page, server, 'draft/upload');
  const fileInput = page.getByLabel('Pack file');
  const buffer = Buffer.alloc(4_000_001);

  await fileInput.setInputFiles({ name: 'pack.json', mimeType: 'application/json', buffer });

  await expect(fileInput).toHaveJSProperty(
    'validationMessage',
    'That file is too large. The limit is 4 MB.',
  );
});
