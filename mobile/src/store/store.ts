import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { FeedClient } from '../services/feed-client';
import type { Services } from '../services/types';
import { VersionedStorage } from '../services/versioned-storage';
import { refreshDeviceDate } from './device-slice';
import { rootReducer } from './root-reducer';

/** The third argument of every thunk. */
export interface ThunkDependencies {
  services: Services;
  storage: VersionedStorage;
  feed: FeedClient;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkDependencies = {
    services,
    storage: new VersionedStorage(services.storage),
    feed: new FeedClient(services),
  };
  const store = configureStore({
    reducer: rootReducer,
    // The development checks would traverse the rate pack and every saved result on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(refreshDeviceDate());
  return store;
}
