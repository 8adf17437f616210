import { openCalculator } from './support/calculator';
import { getTextbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('digits typed in the middle of an amount leave the cursor there', async ({ app, page }) => {
  await openCalculator(app, 'paye');
  const field = getTextbox(page, 'Gross monthly pay');
  await field.pressSequentially('40000');
  await field.press('ArrowLeft');
  await field.press('ArrowLeft');

  await page.keyboard.type('12');

  await expect(field).toHaveValue('4001200');
  await expect(field).toHaveJSProperty('selectionStart', 5);
});

test('a trailing dot stays, and the result is for the whole number', async ({ app, page }) => {
  await openCalculator(app, 'paye');

  await getTextbox(page, 'Gross monthly pay').pressSequentially('40000.');

  await expect(getTextbox(page, 'Gross monthly pay')).toHaveValue('40000.');
  await expect(page.getByTestId('result-card')).toContainText('K25,237.20');
});

test('a field shows the parsed amount when it loses focus', async ({ app, page }) => {
  await openCalculator(app, 'paye');
  const field = getTextbox(page, 'Gross monthly pay');

  await field.pressSequentially('1 250,50');
  await field.blur();

  await expect(field).toHaveValue('1,250.50');
});
