import { writeFile } from 'node:fs/promises';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a rate imported while Exchange rates is open appears without a refresh', async ({
  app,
  page,
  server,
}) => {
  const rateFilePath = test.info().outputPath('rates.csv');
  await writeFile(rateFilePath, 'date,currency,zmw_per_unit\n2026-12-31,USD,22.1234\n');
  const socketConnected = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40/fx')),
    );
  await app.launch({ apiUrl: server.url, route: { name: 'ExchangeRates' } });
  await socketConnected;
  await expect(app.getByText('K22.4839').first()).toBeVisible();

  await server.runCommand('fx', 'import', rateFilePath);

  await expect(app.getByText('K22.1234').first()).toBeVisible();
});

test("the app accepts the server's pack as up to date", async ({ app, page, server }) => {
  await app.launch({ apiUrl: server.url, route: { name: 'About' } });

  await getButton(page, 'Check for rate updates').tap();

  await expect(app.getByText('Your rates are up to date.')).toBeVisible();
});
