import { setIsOnline } from '../src/store/device-slice';
import { loadLaunchState } from '../src/store/launch';
import { createAppStore, type AppStore } from '../src/store/store';
import type { FakeServices } from './fake-services';

/** Returns a store after its launch reads. A second call with the same services is a restart. */
export async function createTestStore(services: FakeServices): Promise<AppStore> {
  const store = createAppStore(services);
  services.network.subscribe((isOnline) => store.dispatch(setIsOnline(isOnline)));
  await store.dispatch(loadLaunchState());
  return store;
}
