import type { Route } from '@playwright/test';

import { createNewerPack } from '../dev/stand-in-feed/pack-fixtures';
import { BUNDLED_PACK } from '../mobile/src/rate-pack/bundled-pack';
import { expect, test } from './support/fixtures';

const EXCHANGE_RATES = { name: 'ExchangeRates' } as const;

for (const mode of ['slow', 'stall', 'html', 'error', 'empty'] as const) {
  test(`the feed mode "${mode}" leaves the cached rates on screen`, async ({ app, feed }) => {
    await app.launch({ route: EXCHANGE_RATES });
    await expect(app.getByText('K22.4839').first()).toBeVisible();
    feed.setScenario({ fx: mode });

    await app.restart({ route: EXCHANGE_RATES, now: '2027-01-11T13:30:00+02:00' });

    await expect(app.getByText('Cached 3 h ago')).toBeVisible();
    await expect(app.getByText('K22.4839').first()).toBeVisible();
  });
}

for (const mode of ['slow', 'stall', 'html', 'error'] as const) {
  test(`the feed mode "${mode}" leaves the bundled pack active`, async ({ app, feed }) => {
    feed.setScenario({ pack: mode });

    await app.launch({ route: { name: 'About' } });

    await expect(app.getByText(/Your rates were kept\.$/)).toBeVisible();
    await expect(app.getByText(`Rate pack ${BUNDLED_PACK.version}`)).toBeVisible();
  });
}

test('a newer pack stays active after an offline restart', async ({ app, feed }) => {
  const versionText = `Rate pack ${createNewerPack().version}`;
  feed.setScenario({ pack: 'newer' });
  await app.launch({ route: { name: 'About' } });
  await expect(app.getByText(versionText)).toBeVisible();

  await app.restart({ route: { name: 'About' }, isOffline: true });

  await expect(app.getByText(versionText)).toBeVisible();
});

test('rates load when the connection returns', async ({ app }) => {
  await app.launch({ route: EXCHANGE_RATES, isOffline: true });
  await expect(app.getByText('Connect to load rates')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getByText('K22.4839').first()).toBeVisible();
});

test('a late reply for one range does not replace the range chosen after it', async ({
  app,
  feed,
  page,
}) => {
  await app.launch({ route: EXCHANGE_RATES });
  const fiveYearUrl = `${feed.url}/fx/history?pair=USD&range=5Y`;
  const heldRoute = new Promise<Route>((resolve) => {
    void page.route((url) => url.href === fiveYearUrl, resolve);
  });
  const allChart = page.getByRole('slider', { name: /2006/ });
  await page.getByRole('radio', { name: '5 years' }).tap();
  const fiveYearRoute = await heldRoute;
  await page.getByRole('radio', { name: 'All', exact: true }).tap();
  await expect(allChart).toBeVisible();

  await fiveYearRoute.continue();
  await expect.poll(() => app.listStorageKeys()).toContainEqual(expect.stringContaining('5Y'));

  await expect(allChart).toBeVisible();
});
