import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestStore } from '../../test-support/create-test-store';
import { createFakeServices } from '../../test-support/fake-services';
import { FakeStorage } from '../../test-support/fake-storage';
import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { sendQueuedCrashReports } from './crash-reports-slice';
import { selectCachedExchangeRates, selectHistoryEntry } from './exchange-rates-slice';
import { loadCachedHistory } from './exchange-rates-thunks';
import { selectPinnedToolIds } from './pins-slice';
import { selectThemePreference } from './preferences-slice';
import { selectActivePack, selectLastPackCheck } from './rate-pack-slice';
import { selectSavedResults } from './saved-results-slice';
import { loadSavedResults, readSavedResult } from './saved-results-thunks';

// The fixture holds what release 1.0.0 writes, as one `[key, envelope]` per line. It stands for the
// data on users' phones: never edit or regenerate it. If this suite fails, add a migration.
const FIXTURE_PATH = path.join(__dirname, '../../test-support/stored-data/format-1.jsonl');
const ENTRIES: [string, { value: unknown }][] = readFileSync(FIXTURE_PATH, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const STORED_PACK_VERSION = '2027.01.01.02';

async function launchOnFixture() {
  const storage = new FakeStorage(ENTRIES.map(([key, value]) => [key, JSON.stringify(value)]));
  const services = createFakeServices({ storage });
  return { services, store: await createTestStore(services) };
}

describe('data stored in format version 1', () => {
  it('gives the pins and the theme', async () => {
    const state = (await launchOnFixture()).store.getState();
    expect(selectPinnedToolIds(state)).toEqual(['paye', 'exchange-rates']);
    expect(selectThemePreference(state)).toBe('dark');
  });

  it('lists every saved result', async () => {
    const { store } = await launchOnFixture();
    await store.dispatch(loadSavedResults());
    expect(selectSavedResults(store.getState()).summaries.map(({ label }) => label)).toEqual([
      'Dollars',
      'Fuel',
      'Cash for school fees',
      null,
      'March payslip',
    ]);
  });

  it('opens every saved result whole', async () => {
    const { store } = await launchOnFixture();
    for (const [key, { value }] of ENTRIES.filter(([name]) => name.startsWith('saved-results/'))) {
      const id = key.replace('saved-results/', '');
      expect(await store.dispatch(readSavedResult(id))).toMatchObject({ status: 'found', value });
    }
  });

  it('activates the downloaded pack unless a newer one is bundled', async () => {
    const state = (await launchOnFixture()).store.getState();
    const [, newestVersion] = [STORED_PACK_VERSION, BUNDLED_PACK.version].sort();
    expect(selectActivePack(state).version).toBe(newestVersion);
    expect(selectLastPackCheck(state)?.outcome).toBe('updated');
  });

  it('gives the cached exchange rates and history', async () => {
    const { store } = await launchOnFixture();
    await store.dispatch(loadCachedHistory('USD', '1M'));
    expect(selectCachedExchangeRates(store.getState()).USD?.rate.toString()).toBe('22.4839');
    expect(selectHistoryEntry(store.getState(), 'USD', '1M').history?.points).toHaveLength(2);
  });

  it('sends the queued crash report', async () => {
    const { store, services } = await launchOnFixture();
    await store.dispatch(sendQueuedCrashReports());
    expect(services.feed.getRequests('/crash-reports')[0]?.text).toContain('HomeScreen');
  });
});
