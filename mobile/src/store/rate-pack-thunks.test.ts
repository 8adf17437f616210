import { createTestStore } from '../../test-support/create-test-store';
import type { FeedReply } from '../../test-support/fake-feed';
import { createFakeServices, type FakeServices } from '../../test-support/fake-services';
import { createNewerPack, getRow, NEWER_VERSION } from '../../test-support/pack-fixtures';
import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { selectToday } from './device-slice';
import { selectActivePack, selectLastPackCheck, selectPackDownload } from './rate-pack-slice';
import { checkForPack, checkForPackIfDue } from './rate-pack-thunks';

const PACK_PATH = '/rate-pack/latest';
const DOWNLOAD_KEY = 'rate-pack/download';
const NEWER_PACK = createNewerPack((pack) => (getRow(pack, 'fuel-prices', 'diesel').rate = 30));
const NEWER_REPLY = { body: NEWER_PACK, etag: '"newer"' };

function createServicesWithReply(reply: FeedReply) {
  const services = createFakeServices();
  services.feed.setReply(PACK_PATH, reply);
  return services;
}

async function launchAndCheck(services: FakeServices) {
  const store = await createTestStore(services);
  await store.dispatch(checkForPackIfDue());
  return store.getState();
}

async function readVersionAfterRestart(services: FakeServices) {
  services.storage.intercept = null;
  return selectActivePack((await createTestStore(services)).getState()).version;
}

afterEach(() => jest.useRealTimers());

describe('a pack update', () => {
  it('activates a newer pack and records what changed', async () => {
    const state = await launchAndCheck(createServicesWithReply(NEWER_REPLY));
    expect(selectActivePack(state).version).toBe(NEWER_VERSION);
    expect(selectPackDownload(state)?.changes[0]?.figures).toEqual([
      { label: 'Diesel', before: 'K35.38', after: 'K30.00' },
    ]);
  });

  it('survives a restart', async () => {
    const services = createServicesWithReply(NEWER_REPLY);
    await launchAndCheck(services);
    expect(await readVersionAfterRestart(services)).toBe(NEWER_VERSION);
  });

  it.each<[string, FeedReply, string]>([
    ['the same version', { body: BUNDLED_PACK }, 'up-to-date'],
    ['an older version', { body: { ...NEWER_PACK, version: '2020.01.01.01' } }, 'up-to-date'],
    ['a pack without tables', { body: { ...NEWER_PACK, tables: {} } }, 'invalid'],
    ['a truncated pack', { text: JSON.stringify(NEWER_PACK).slice(0, 5000) }, 'invalid'],
    ['a pack above 1 MB', { body: { ...NEWER_PACK, padding: 'x'.repeat(1e6) } }, 'invalid'],
    ['a Wi-Fi login page', { text: '<html>Sign in</html>' }, 'invalid'],
    ['a higher schemaVersion', { body: { schemaVersion: 2 } }, 'app-update-required'],
    ['status 500', { status: 500 }, 'unreachable'],
    ['a network error', 'network-error', 'unreachable'],
  ])('keeps the active pack on %s', async (_name, reply, expectedOutcome) => {
    const services = createServicesWithReply(reply);
    const state = await launchAndCheck(services);
    expect(selectLastPackCheck(state)?.outcome).toBe(expectedOutcome);
    expect(selectActivePack(state)).toBe(BUNDLED_PACK);
    expect(services.storage.entries.has(DOWNLOAD_KEY)).toBe(false);
  });

  it('returns to the device date when a later pack corrects a future effectiveDate', async () => {
    const services = createServicesWithReply({
      body: { ...NEWER_PACK, effectiveDate: '2072-01-01' },
    });
    await launchAndCheck(services);
    services.feed.setReply(PACK_PATH, { body: { ...NEWER_PACK, version: '2099.01.01.02' } });
    services.clock.advanceHours(24);
    expect(selectToday(await launchAndCheck(services))).toBe('2027-01-12');
  });

  it('times out at 10 s when the server stalls', async () => {
    const store = await createTestStore(createServicesWithReply('stall'));
    jest.useFakeTimers();
    const outcome = store.dispatch(checkForPack());
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toBe('timeout');
  });

  it('does not activate a pack that the store has no room for', async () => {
    const services = createServicesWithReply(NEWER_REPLY);
    services.storage.capacityBytes = 1_000;
    const state = await launchAndCheck(services);
    expect(selectLastPackCheck(state)?.outcome).toBe('storage-full');
    expect(selectActivePack(state)).toBe(BUNDLED_PACK);
  });

  it('keeps a newer stored pack that the launch failed to read', async () => {
    const services = createServicesWithReply(NEWER_REPLY);
    await launchAndCheck(services);
    services.storage.failOperations('read');
    const store = await createTestStore(services);
    services.storage.intercept = null;
    services.feed.setReply(PACK_PATH, { body: { ...NEWER_PACK, version: '2098.01.01.01' } });
    await store.dispatch(checkForPack());
    expect(await readVersionAfterRestart(services)).toBe(NEWER_VERSION);
  });

  it.each([
    ['older than the bundled pack', { ...NEWER_PACK, version: '2020.01.01.01' }],
    ['without a table that this release needs', { ...NEWER_PACK, tables: {} }],
  ])('ignores a stored pack %s', async (_name, pack) => {
    const services = createFakeServices();
    const download = { pack, previousVersion: '2019.01.01.01', changes: [] };
    services.storage.seedValues({ [DOWNLOAD_KEY]: download });
    expect(await readVersionAfterRestart(services)).toBe(BUNDLED_PACK.version);
  });
});

describe('the conditional request', () => {
  it.each([
    ['a downloaded pack', NEWER_REPLY],
    ['the bundled pack', { body: BUNDLED_PACK, etag: '"bundled"' }],
  ])('sends the ETag of %s', async (_name, reply) => {
    const services = createServicesWithReply(reply);
    await launchAndCheck(services);
    services.clock.advanceHours(24);
    expect(selectLastPackCheck(await launchAndCheck(services))?.outcome).toBe('up-to-date');
    expect(services.feed.requests.map(({ ifNoneMatch }) => ifNoneMatch)).toEqual([
      null,
      reply.etag,
    ]);
  });

  it('downloads the pack again if the stored copy is corrupt', async () => {
    const services = createServicesWithReply(NEWER_REPLY);
    await launchAndCheck(services);
    services.storage.entries.set(DOWNLOAD_KEY, '{"formatVersion":1,"value":{"pa');
    services.clock.advanceHours(24);
    expect(selectActivePack(await launchAndCheck(services)).version).toBe(NEWER_VERSION);
  });
});

describe('the automatic check', () => {
  it.each([
    ['does not run 23 hours after the last one', 23, 1],
    ['runs 24 hours after the last one', 24, 2],
    ['runs with the clock reset to 2010', -17 * 365 * 24, 2],
  ])('%s', async (_name, hours, requestCount) => {
    const services = createServicesWithReply({ status: 500 });
    await launchAndCheck(services);
    services.clock.advanceHours(hours);
    await launchAndCheck(services);
    expect(services.feed.requests).toHaveLength(requestCount);
  });

  it('runs after the clock was set a year ahead and then back', async () => {
    const services = createServicesWithReply({ body: BUNDLED_PACK });
    services.clock.advanceHours(365 * 24);
    await launchAndCheck(services);
    services.clock.advanceHours(-365 * 24);
    services.feed.setReply(PACK_PATH, NEWER_REPLY);
    expect(selectActivePack(await launchAndCheck(services)).version).toBe(NEWER_VERSION);
  });

  it('sends no request while offline', async () => {
    const services = createFakeServices({ isOnline: false });
    await launchAndCheck(services);
    expect(services.feed.requests).toEqual([]);
  });

  it('sends one request for two overlapping checks', async () => {
    const services = createServicesWithReply(NEWER_REPLY);
    const store = await createTestStore(services);
    await Promise.all([store.dispatch(checkForPackIfDue()), store.dispatch(checkForPack())]);
    expect(services.feed.requests).toHaveLength(1);
  });
});
