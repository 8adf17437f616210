import { createTestStore } from '../../test-support/create-test-store';
import { createFakeServices, type FakeServices } from '../../test-support/fake-services';
import { loadLaunchState } from './launch';
import { reorderPins, restorePin, selectPinnedToolIds, togglePin } from './pins-slice';
import { createAppStore } from './store';

async function createServicesWithPins(...toolIds: string[]) {
  const services = createFakeServices();
  const store = await createTestStore(services);
  await Promise.all(toolIds.map((toolId) => store.dispatch(togglePin(toolId))));
  return services;
}

async function readPinsAfterRestart(services: FakeServices) {
  services.storage.intercept = null;
  return selectPinnedToolIds((await createTestStore(services)).getState());
}

afterEach(() => jest.useRealTimers());

describe('pins', () => {
  it('keeps pins in their order across a restart', async () => {
    const services = await createServicesWithPins('paye', 'vat');
    expect(await readPinsAfterRestart(services)).toEqual(['paye', 'vat']);
  });

  it('restores no second copy of a tool that was pinned again', async () => {
    const store = await createTestStore(createFakeServices());
    await store.dispatch(togglePin('vat'));
    await store.dispatch(restorePin('vat', 0));
    expect(selectPinnedToolIds(store.getState())).toEqual(['vat']);
  });

  it('unpins a pinned tool', async () => {
    const services = await createServicesWithPins('paye', 'vat', 'paye');
    expect(await readPinsAfterRestart(services)).toEqual(['vat']);
  });

  it('keeps the pin of an unknown tool when the others are reordered', async () => {
    const services = await createServicesWithPins('future-tool', 'paye', 'vat');
    await (await createTestStore(services)).dispatch(reorderPins(['vat', 'paye']));
    expect(await readPinsAfterRestart(services)).toEqual(['vat', 'paye', 'future-tool']);
  });

  it('merges a new pin with the stored ones after the first read threw', async () => {
    const services = await createServicesWithPins('paye');
    services.storage.failOperations('read');
    const store = await createTestStore(services);
    services.storage.intercept = null;
    await store.dispatch(togglePin('vat'));
    expect(selectPinnedToolIds(store.getState())).toEqual(['paye', 'vat']);
    expect(await readPinsAfterRestart(services)).toEqual(['paye', 'vat']);
  });

  it('merges a pin made during a first read of 6 s', async () => {
    const services = await createServicesWithPins('paye');
    jest.useFakeTimers();
    services.storage.delayOperations('read', 6_000);
    const store = createAppStore(services);
    void store.dispatch(loadLaunchState());
    void store.dispatch(togglePin('vat'));
    await jest.runAllTimersAsync();
    expect(await readPinsAfterRestart(services)).toEqual(['paye', 'vat']);
  });

  it('reverts a pin that cannot be stored', async () => {
    const services = await createServicesWithPins('paye');
    const store = await createTestStore(services);
    services.storage.failOperations('write');
    expect(await store.dispatch(togglePin('vat'))).toBe('failed');
    expect(selectPinnedToolIds(store.getState())).toEqual(['paye']);
  });

  it('reverts two overlapping pins that cannot be stored', async () => {
    const services = await createServicesWithPins('paye');
    const store = await createTestStore(services);
    services.storage.failOperations('write');
    await Promise.all([store.dispatch(togglePin('vat')), store.dispatch(togglePin('napsa'))]);
    expect(selectPinnedToolIds(store.getState())).toEqual(['paye']);
  });
});
