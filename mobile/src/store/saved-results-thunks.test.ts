import { createTestStore } from '../../test-support/create-test-store';
import { createFakeServices, type FakeServices } from '../../test-support/fake-services';
import { TEST_ENVIRONMENT } from '../../test-support/run-tool';
import { listSampleInputs } from '../../test-support/sample-input-variants';
import { createSavedResult, toStoredValues } from '../../test-support/saved-result-fixtures';
import { evaluateTool } from '../calculators/engine/evaluate-tool';
import { presentResult } from '../calculators/engine/present-result';
import { TOOLS } from '../calculators/registry';
import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { selectSavedResults } from './saved-results-slice';
import {
  deleteSavedResult,
  deleteUnreadableResults,
  loadSavedResults,
  readSavedResult,
  saveResult,
} from './saved-results-thunks';
import { createAppStore } from './store';

const OLD_RESULT = createSavedResult('vat', { amount: '1000' }, { label: 'Old' });
const NEW_RESULT = { toolId: 'vat', label: 'New', inputs: {}, view: OLD_RESULT.outputs };

function createServicesWithOldResult() {
  const services = createFakeServices();
  services.storage.seedValues(toStoredValues([OLD_RESULT]));
  return services;
}

async function loadAfterRestart(services: FakeServices) {
  services.storage.intercept = null;
  const store = await createTestStore(services);
  await store.dispatch(loadSavedResults());
  const state = selectSavedResults(store.getState());
  return { store, ...state, labels: state.summaries.map(({ label }) => label) };
}

afterEach(() => jest.useRealTimers());

describe('saving a result', () => {
  it("reads back every tool's result unchanged", async () => {
    const results = TOOLS.flatMap((tool) =>
      listSampleInputs(tool).flatMap((inputs) => {
        const evaluation = evaluateTool(tool, inputs, TEST_ENVIRONMENT);
        return evaluation.result
          ? { toolId: tool.id, inputs, view: presentResult(evaluation) }
          : [];
      }),
    );
    expect(results.length).toBeGreaterThan(TOOLS.length);
    for (const { toolId, inputs, view } of results) {
      const store = createAppStore(createFakeServices());
      await store.dispatch(saveResult({ toolId, label: null, inputs, view }));
      const id = selectSavedResults(store.getState()).summaries[0]?.id ?? '';
      expect(await store.dispatch(readSavedResult(id))).toEqual({
        status: 'found',
        value: expect.objectContaining({ toolId, outputs: JSON.parse(JSON.stringify(view)) }),
      });
    }
  });

  it('stores a blank label as null', async () => {
    const services = createFakeServices();
    await createAppStore(services).dispatch(saveResult({ ...NEW_RESULT, label: '  ' }));
    expect((await loadAfterRestart(services)).labels).toEqual([null]);
  });

  it("uses the pack's date when the clock is reset to 2010", async () => {
    const services = createFakeServices({ now: new Date(2010, 0, 1) });
    await createAppStore(services).dispatch(saveResult(NEW_RESULT));
    const { summaries } = await loadAfterRestart(services);
    expect(summaries[0]?.savedOn).toBe(BUNDLED_PACK.effectiveDate);
  });

  it('fails on a full store and leaves the list and the old results intact', async () => {
    const services = createServicesWithOldResult();
    const { store } = await loadAfterRestart(services);
    services.storage.exhaustCapacity();
    expect(await store.dispatch(saveResult(NEW_RESULT))).toBe('storage-full');
    expect(selectSavedResults(store.getState()).summaries).toHaveLength(1);
    expect((await loadAfterRestart(services)).labels).toEqual(['Old']);
  });

  it('keeps both results when one is saved during a first read of 6 s', async () => {
    const services = createServicesWithOldResult();
    services.clock.advanceHours(1);
    jest.useFakeTimers();
    services.storage.delayOperations('read', 6_000);
    const store = createAppStore(services);
    void store.dispatch(loadSavedResults());
    void store.dispatch(saveResult(NEW_RESULT));
    await jest.runAllTimersAsync();
    expect(selectSavedResults(store.getState()).summaries).toHaveLength(2);
    expect((await loadAfterRestart(services)).labels).toEqual(['New', 'Old']);
  });
});

describe('loading saved results', () => {
  it('is not part of the launch', async () => {
    const services = createServicesWithOldResult();
    await createTestStore(services);
    const scans = services.storage.operations.filter(
      ({ type, key }) => type === 'list' || key.startsWith('saved-results/'),
    );
    expect(scans).toEqual([]);
  });

  it('opens 1,000 results of 30-year loans after a restart', async () => {
    const inputs = { principal: '1000000', annualRate: '28', monthCount: '360' };
    const { outputs: view } = createSavedResult('personal-loan', inputs);
    const services = createFakeServices();
    const firstStore = createAppStore(services);
    for (let index = 0; index < 1000; index += 1) {
      const label = `Loan offer ${index}`;
      await firstStore.dispatch(saveResult({ toolId: 'personal-loan', label, inputs, view }));
    }
    const { store, summaries } = await loadAfterRestart(services);
    const reads = await Promise.all(summaries.map(({ id }) => store.dispatch(readSavedResult(id))));
    expect(reads.filter(({ status }) => status === 'found')).toHaveLength(1000);
  });

  it('loads the others when one is corrupt or of a newer format', async () => {
    const services = createServicesWithOldResult();
    services.storage.entries.set('saved-results/corrupt', '{"formatVersion":1,"val');
    services.storage.entries.set('saved-results/future', '{"formatVersion":2,"value":{}}');
    expect(await loadAfterRestart(services)).toMatchObject({
      labels: ['Old'],
      unreadableKeys: ['saved-results/corrupt', 'saved-results/future'],
    });
  });

  it('loses nothing when the first read throws', async () => {
    const services = createServicesWithOldResult();
    services.storage.failOperations('list');
    const store = createAppStore(services);
    await store.dispatch(loadSavedResults());
    expect(selectSavedResults(store.getState()).status).toBe('failed');
    await store.dispatch(saveResult(NEW_RESULT));
    expect((await loadAfterRestart(services)).labels.sort()).toEqual(['New', 'Old']);
  });
});

describe('deleting a result', () => {
  it('is undone to the same stored text', async () => {
    const services = createServicesWithOldResult();
    const entriesBefore = new Map(services.storage.entries);
    const undoDeletion = await createAppStore(services).dispatch(deleteSavedResult(OLD_RESULT.id));
    expect(services.storage.entries.size).toBe(0);
    await undoDeletion?.();
    expect(services.storage.entries).toEqual(entriesBefore);
  });

  it('keeps the row when the key cannot be removed', async () => {
    const services = createServicesWithOldResult();
    const { store } = await loadAfterRestart(services);
    services.storage.failOperations('remove');
    expect(await store.dispatch(deleteSavedResult(OLD_RESULT.id))).toBeNull();
    expect(selectSavedResults(store.getState()).summaries).toHaveLength(1);
  });
});

describe('deleting unreadable results', () => {
  it.each([
    ['corrupt', '{'],
    ['too large to read', 'x'.repeat(2_200_000)],
  ])('removes one that is %s and keeps the others', async (_name, text) => {
    const services = createServicesWithOldResult();
    services.storage.entries.set('saved-results/unreadable', text);
    const { store } = await loadAfterRestart(services);
    expect(await store.dispatch(deleteUnreadableResults())).toBe(true);
    expect(await loadAfterRestart(services)).toMatchObject({ labels: ['Old'], unreadableKeys: [] });
  });

  it('keeps a result whose read failed only at first', async () => {
    const services = createServicesWithOldResult();
    services.storage.failOperations('read');
    const store = createAppStore(services);
    await store.dispatch(loadSavedResults());
    services.storage.intercept = null;
    await store.dispatch(deleteUnreadableResults());
    expect((await loadAfterRestart(services)).labels).toEqual(['Old']);
  });
});
