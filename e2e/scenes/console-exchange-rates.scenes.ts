import type { Page } from '@playwright/test';

import { openConsolePage, signIn, submitForm } from '../support/console';
import type { RealServer } from '../support/real-server';
import { defineServerScenes } from '../support/scenes';

const RATE_LINES = ['2026-12-31,USD,23.9', '2026-11-27,EUR,23.7', '2026-11-27,GBP,n/a'];

async function uploadRates(page: Page, server: RealServer, lines: string[]): Promise<void> {
  const buffer = Buffer.from(['date,currency,zmw_per_unit', ...lines].join('\n'));
  await signIn(page, server, 'exchange-rates');
  await page
    .getByLabel('Workbook or CSV file')
    .setInputFiles({ name: 'rates.csv', mimeType: 'text/csv', buffer });
  await submitForm(page, 'Check the file');
}

async function importRates(page: Page, server: RealServer): Promise<void> {
  await uploadRates(page, server, RATE_LINES);
  await submitForm(page, 'Import 2 rates');
}

defineServerScenes('console-exchange-rates', {
  'upload-error': ({ page, server }) => uploadRates(page, server, ['01/02/2026,USD,22']),
  preview: ({ page, server }) => uploadRates(page, server, RATE_LINES),
  imported: ({ page, server }) => importRates(page, server),
  async jobs({ page, server }) {
    await importRates(page, server);
    await openConsolePage(page, server, 'jobs');
  },
  async 'day-warning'({ page, server }) {
    await signIn(page, server, 'exchange-rates/day?date=2026-12-31');
    await page.getByLabel('US dollar').fill('224.839');
    await submitForm(page, 'Save rates');
  },
});
