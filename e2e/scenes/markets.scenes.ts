import { defineScenes } from '../support/scenes';

defineScenes('markets', {
  overview: async ({ app }) => {
    await app.launch({ route: { name: 'ExchangeRates' } });
    await app.getByText('Low').waitFor();
    await app.restart({ route: { name: 'Markets' } });
    await app.getByText('Fuel, per litre').waitFor();
  },
  bonds: async ({ app }) => {
    await app.launch({ route: { name: 'Markets' } });
    await app.getByText("Work out a bond's return").scrollIntoViewIfNeeded();
  },
  'fuel-petrol': async ({ app }) => {
    await app.launch({ route: { name: 'Fuel' } });
    await app.getByText('Price reviews').waitFor();
  },
  'fuel-with-gaps': async ({ app }) => {
    await app.launch({ route: { name: 'Fuel', params: { fuelType: 'jet-a1' } } });
    await app.getByText(/^Gaps are/).waitFor();
  },
  'fuel-tank-keyboard': async ({ app, page }) => {
    await app.launch({
      route: { name: 'Fuel', params: { fuelType: 'diesel' } },
      hasKeyboard: true,
    });
    await page.getByLabel('Tank size').fill('80');
    await page.getByTestId('keyboard-bar').getByText('K2,830.40').waitFor();
  },
});
