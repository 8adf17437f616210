import type { PreviewApp } from '../support/preview-app';
import { defineScenes } from '../support/scenes';

const route = { name: 'ExchangeRates' } as const;

async function launchWithRates(app: PreviewApp, hasKeyboard = false): Promise<void> {
  await app.launch({ route, hasKeyboard });
  await app.getByText('Low').waitFor();
}

defineScenes('exchange-rates', {
  live: ({ app }) => launchWithRates(app),
  'all-years': async ({ app, page }) => {
    await launchWithRates(app);
    await page.getByRole('radio', { name: 'All', exact: true }).click();
    await page.getByRole('slider', { name: /2006/ }).waitFor();
  },
  'all-selected-point': async ({ app, page }) => {
    await launchWithRates(app);
    await page.getByRole('radio', { name: 'All', exact: true }).click();
    await page.getByRole('slider', { name: /2006/ }).click();
    await app.getByText(/^K[\d.]+ · /).waitFor();
  },
  'month-rand': async ({ app, page }) => {
    await launchWithRates(app);
    await page.getByRole('radio', { name: '1 month' }).click();
    await page.getByRole('radio', { name: /South African rand/ }).click();
    await page.getByRole('slider', { name: /South African rand/ }).waitFor();
  },
  'currency-picker': async ({ app, page }) => {
    await launchWithRates(app);
    await page.getByRole('button', { name: 'Currency, US dollar' }).click();
    await page.getByRole('radiogroup', { name: 'Currency', exact: true }).waitFor();
  },
  cached: async ({ app }) => {
    await launchWithRates(app);
    await app.restart({ route, isOffline: true, now: '2027-01-11T13:30:00+02:00' });
    await app.getByText('Cached 3 h ago').waitFor();
  },
  'range-offline': async ({ app, page }) => {
    await launchWithRates(app);
    await app.setOffline(true);
    await page.getByRole('radio', { name: '5 years' }).click();
    await app.getByText('Connect to load this chart').waitFor();
  },
  'range-failed': async ({ app, feed, page }) => {
    await launchWithRates(app);
    feed.setScenario({ fx: 'error' });
    await page.getByRole('radio', { name: '5 years' }).click();
    await app.getByText('Could not load this chart').waitFor();
  },
  loading: async ({ app, feed, page }) => {
    feed.setScenario({ fx: 'stall' });
    await app.launch({ route });
    await page.getByLabel('Loading', { exact: true }).waitFor();
  },
  'no-cache': async ({ app }) => {
    await app.launch({ route, isOffline: true });
    await app.getByText('Connect to load rates').waitFor();
  },
  failed: async ({ app, feed }) => {
    feed.setScenario({ fx: 'error' });
    await app.launch({ route });
    await app.getByText('Try again').waitFor();
  },
  'empty-feed': async ({ app, feed }) => {
    feed.setScenario({ fx: 'empty' });
    await app.launch({ route });
    await app.getByText(/has no rates yet/).waitFor();
  },
  keyboard: async ({ app, page }) => {
    await launchWithRates(app, true);
    await page.getByLabel('US dollars', { exact: true }).fill('1000');
  },
  'largest-amount': async ({ app, page }) => {
    await launchWithRates(app, true);
    await page.getByLabel('US dollars', { exact: true }).fill('1000000000');
  },
  'invalid-amount': async ({ app, page }) => {
    await launchWithRates(app, true);
    await page.getByLabel('Kwacha', { exact: true }).fill('1.2.3');
    await page.getByRole('alert').waitFor();
  },
});
