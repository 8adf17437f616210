import * as v from 'valibot';

import { vFxHistory, vFxLatest, vRatePack } from '../../mobile/src/api/valibot.gen';
import { readBundledPack } from './pack-fixtures';
import { startStandInFeed, type StandInFeed } from './server';

let feed: StandInFeed;

beforeEach(async () => {
  feed = await startStandInFeed();
});
afterEach(() => feed.close());

const fetchJson = async (path: string) => (await fetch(feed.url + path)).json();

test.each([
  ['/rate-pack/latest', vRatePack],
  ['/fx/latest', vFxLatest],
  ['/fx/history?pair=USD&range=all', vFxHistory],
])("%s matches the server's schema", async (path, schema) => {
  expect(v.safeParse(schema, await fetchJson(path)).issues).toBeUndefined();
});

test('answers 304 to a matching ETag', async () => {
  const { headers } = await fetch(`${feed.url}/rate-pack/latest`);

  const response = await fetch(`${feed.url}/rate-pack/latest`, {
    headers: { 'If-None-Match': headers.get('ETag') ?? '' },
  });

  expect(response.status).toBe(304);
});

test.each(['newer', 'corrupt'] as const)('the %s pack outranks the bundled one', async (pack) => {
  feed.setScenario({ pack });

  const { version } = await fetchJson('/rate-pack/latest');

  expect(version > readBundledPack().version).toBe(true);
});

test('a pack fault leaves the exchange rates working', async () => {
  feed.setScenario({ pack: 'error' });

  expect((await fetch(`${feed.url}/rate-pack/latest`)).status).toBe(500);
  expect((await fetch(`${feed.url}/fx/latest`)).status).toBe(200);
});

test('the empty switch gives no latest rates and no points', async () => {
  feed.setScenario({ fx: 'empty' });

  expect((await fetch(`${feed.url}/fx/latest`)).status).toBe(404);
  expect(await fetchJson('/fx/history?pair=USD&range=1M')).toEqual({ pair: 'USD', points: [] });
});
