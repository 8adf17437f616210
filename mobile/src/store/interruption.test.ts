import { createTestStore } from '../../test-support/create-test-store';
import { createFakeServices, type FakeServices } from '../../test-support/fake-services';
import { FakeStorage } from '../../test-support/fake-storage';
import { createNewerPack, NEWER_VERSION } from '../../test-support/pack-fixtures';
import { createSavedResult, toStoredValues } from '../../test-support/saved-result-fixtures';
import { selectActivePack, selectPackDownload } from './rate-pack-slice';
import { checkForPack } from './rate-pack-thunks';
import { selectSavedResults } from './saved-results-slice';
import { loadSavedResults, saveResult } from './saved-results-thunks';
import type { AppThunk } from './store';

/**
 * Runs `thunk` and returns the storage as it was before each operation and at the end. These are
 * all the states that stopping the app can leave, since AsyncStorage writes one key atomically.
 */
async function captureInterruptions(services: FakeServices, thunk: AppThunk<Promise<unknown>>) {
  const store = await createTestStore(services);
  const snapshots: FakeStorage[] = [];
  const captureSnapshot = () => void snapshots.push(new FakeStorage(services.storage.entries));
  services.storage.intercept = captureSnapshot;
  await store.dispatch(thunk);
  captureSnapshot();
  return snapshots;
}

describe('stopping the app at any point', () => {
  it('of a save into a full store leaves the old results, with or without the new one', async () => {
    const oldResult = createSavedResult('vat', { amount: '1000' }, { label: 'Old' });
    const services = createFakeServices();
    services.storage.seedValues({ ...toStoredValues([oldResult]), 'cache/x': 'x'.repeat(9000) });
    services.storage.exhaustCapacity();
    const save = saveResult({ toolId: 'vat', label: 'New', inputs: {}, view: oldResult.outputs });

    const states = new Set<string>();
    for (const storage of await captureInterruptions(services, save)) {
      const store = await createTestStore(createFakeServices({ storage }));
      await store.dispatch(loadSavedResults());
      const { summaries, unreadableKeys } = selectSavedResults(store.getState());
      states.add(
        `${summaries.map(({ label }) => label).sort()}; ${unreadableKeys.length} unreadable`,
      );
    }
    expect([...states]).toEqual(['Old; 0 unreadable', 'New,Old; 0 unreadable']);
  });

  describe('of a pack update', () => {
    const OLD_VERSION = '2098.01.01.01';

    function createServicesWithPack(version: string, storage: FakeStorage) {
      const services = createFakeServices({ storage });
      const body = { ...createNewerPack(), version };
      services.feed.setReply('/rate-pack/latest', { body, etag: `"${version}"` });
      return services;
    }

    async function captureUpdateInterruptions() {
      const storage = new FakeStorage();
      const store = await createTestStore(createServicesWithPack(OLD_VERSION, storage));
      await store.dispatch(checkForPack());
      return captureInterruptions(createServicesWithPack(NEWER_VERSION, storage), checkForPack());
    }

    it('leaves the old pack or the new one, each with its own list of changes', async () => {
      const states = new Set<string>();
      for (const storage of await captureUpdateInterruptions()) {
        const state = (await createTestStore(createFakeServices({ storage }))).getState();
        const followsOldPack = selectPackDownload(state)?.previousVersion === OLD_VERSION;
        states.add(`${selectActivePack(state).version} ${followsOldPack}`);
      }
      expect([...states]).toEqual([`${OLD_VERSION} false`, `${NEWER_VERSION} true`]);
    });

    it('lets the next check finish the update', async () => {
      for (const storage of await captureUpdateInterruptions()) {
        const store = await createTestStore(createServicesWithPack(NEWER_VERSION, storage));
        await store.dispatch(checkForPack());
        expect(selectActivePack(store.getState()).version).toBe(NEWER_VERSION);
      }
    });
  });
});
