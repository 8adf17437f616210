import { SAMPLE_INPUTS } from '../mobile/test-support/sample-inputs';
import { openCalculator, pressKeepingFocus } from './support/calculator';
import { getButton, getTextbox } from './support/controls';
import { expect, test } from './support/fixtures';

const KEYBOARD_OPTIONS = { hasKeyboard: true, insets: { top: 24, bottom: 48 } };

test('editing a grouped amount in the middle keeps the cursor and the thousands', async ({
  app,
  page,
}) => {
  await openCalculator(app, 'vat', { amount: '40000' });
  const amount = getTextbox(page, 'Amount');
  await amount.focus();
  await amount.evaluate((input: HTMLInputElement) => input.setSelectionRange(4, 4));

  await page.keyboard.type('12');
  await expect(amount).toHaveValue('40,01200');

  await amount.blur();
  await expect(amount).toHaveValue('4,001,200');
});

test('the schedule keeps its headers in view down to the last payment', async ({ app, page }) => {
  await openCalculator(app, 'personal-loan', SAMPLE_INPUTS['personal-loan']);
  await getButton(page, 'See all 60 payments').click();
  await page.getByLabel(/^Month: 1,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByLabel(/^Month: 60,.*Balance: K0\.00$/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(page.getByText('Balance', { exact: true }).last()).toBeInViewport();
});

test.describe('at 360 x 640 with the keyboard open', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('Next moves down the form, and each field stays above the bar', async ({ app, page }) => {
    await openCalculator(
      app,
      'vehicle-import-duty',
      SAMPLE_INPUTS['vehicle-import-duty'],
      KEYBOARD_OPTIONS,
    );
    const inputs = await page.getByRole('textbox').all();
    await inputs[0].focus();

    for (const input of inputs.slice(1)) {
      await pressKeepingFocus(page, 'Next');
      await expect(input).toBeFocused();
      await expect(input).toBeInViewport({ ratio: 1 });
    }
  });

  test('Done scrolls to a result that a long form hides', async ({ app, page }) => {
    await openCalculator(
      app,
      'vehicle-import-duty',
      SAMPLE_INPUTS['vehicle-import-duty'],
      KEYBOARD_OPTIONS,
    );
    await page.getByRole('textbox').first().focus();

    await pressKeepingFocus(page, 'Done');

    await expect(page.getByTestId('result-card')).toBeInViewport({ ratio: 0.75 });
  });
});
