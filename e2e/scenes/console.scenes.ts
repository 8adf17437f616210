import type { Page } from '@playwright/test';

import { BUNDLED_PACK } from '../../mobile/src/rate-pack/bundled-pack';
import { openConsolePage, signIn, submitForm } from '../support/console';
import type { RealServer } from '../support/real-server';
import { defineServerScenes } from '../support/scenes';

const CRASH_REPORT = {
  errorType: 'TypeError',
  frames: [
    { functionName: 'ResultCard', fileName: 'index.android.bundle', line: 1, column: 50177 },
  ],
  screen: 'Calculator',
  appVersion: '1.0.0',
  ratePackVersion: BUNDLED_PACK.version,
  platform: 'android',
};

async function saveDieselPrice(page: Page, server: RealServer, price: string): Promise<void> {
  await signIn(page, server, 'rates/tables/fuel-prices');
  await page.getByLabel('Diesel').fill(price);
  await submitForm(page, 'Save and review');
}

defineServerScenes('console', {
  'sign-in': ({ page, server }) => openConsolePage(page, server, 'sign-in'),
  'expired-link': ({ page, server }) => openConsolePage(page, server, 'reset-password'),
  overview: ({ page, server }) => signIn(page, server),
  rates: ({ page, server }) => signIn(page, server, 'rates'),
  'band-editor': ({ page, server }) => signIn(page, server, 'rates/tables/paye'),
  async 'new-band'({ page, server }) {
    await signIn(page, server, 'rates/tables/paye');
    await page.getByText('Add or remove a band').click();
  },
  async conflict({ page, server }) {
    await signIn(page, server, 'rates/tables/fuel-prices');
    const otherPage = await page.context().newPage();
    await openConsolePage(otherPage, server, 'rates/tables/fuel-prices');
    await submitForm(otherPage, 'Save and review');
    await otherPage.close();
    await submitForm(page, 'Save and review');
  },
  async 'too-many-attempts'({ page, server }) {
    await openConsolePage(page, server, 'sign-in');
    for (let attempt = 0; attempt < 6; attempt += 1) {
      await page.getByLabel('Email').fill('nobody@example.org');
      await submitForm(page, 'Sign in');
    }
  },
  'indicator-editor': ({ page, server }) => signIn(page, server, 'rates/indicators/inflation'),
  'editor-error': ({ page, server }) => saveDieselPrice(page, server, '36.1.7'),
  'review-slip': ({ page, server }) => saveDieselPrice(page, server, '361.70'),
  async published({ page, server }) {
    await saveDieselPrice(page, server, '36.17');
    await submitForm(page, 'Publish now');
  },
  async scheduled({ page, server }) {
    await saveDieselPrice(page, server, '36.17');
    await page.getByText('On a date').click();
    await page.getByLabel('Publish on').fill('2099-01-01');
    await submitForm(page, 'Schedule');
  },
  async 'upload-error'({ page, server }) {
    const buffer = Buffer.from(JSON.stringify({ ...BUNDLED_PACK, sources: [] }));
    await signIn(page, server, 'draft/upload');
    await page
      .getByLabel('Pack file')
      .setInputFiles({ name: 'pack.json', mimeType: 'application/json', buffer });
    await submitForm(page, 'Check and review');
  },
  async 'crash-reports'({ page, server }) {
    await page.request.post(`${server.url}/crash-reports`, { data: CRASH_REPORT });
    await signIn(page, server, 'crashes');
    await page.getByText('Stack frames').click();
  },
  'audit-log': ({ page, server }) => signIn(page, server, 'audit'),
});
