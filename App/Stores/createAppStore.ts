import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';

import type { KeyValueStorage } from './KeyValueStorage';
import { rootReducer, type RootState } from './rootReducer';

export type AppStore = EnhancedStore<RootState>;

export function createAppStore(_storage: KeyValueStorage): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The development checks traverse the whole sample buffer on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
