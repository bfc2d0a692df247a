import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { KeyValueStorage } from './KeyValueStorage';
import { SlicePersistence } from './Persistence/SlicePersistence';
import { SliceStorage } from './Persistence/SliceStorage';
import { sliceReducers, type RootState } from './rootReducer';
import type { StoredDataKey } from './Storage/slice';

export type AppStore = EnhancedStore<RootState>;

/** The store is usable at once. Remembered monitors and app settings arrive from `storage` later. */
export function createAppStore(storage: KeyValueStorage): AppStore {
  function createPersistence(key: StoredDataKey): SlicePersistence {
    const sliceStorage = new SliceStorage(key, storage, action => store.dispatch(action));
    return new SlicePersistence(key, sliceStorage, () => persistor.flush());
  }

  const knownDevices = createPersistence('knownDevices');
  const appSettings = createPersistence('appSettings');
  const reducer = combineReducers({
    ...sliceReducers,
    knownDevices: knownDevices.wrapReducer(sliceReducers.knownDevices),
    appSettings: appSettings.wrapReducer(sliceReducers.appSettings),
  });
  const store: AppStore = configureStore({
    reducer,
    // The development checks traverse the whole sample buffer on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(
        knownDevices.createMiddleware(),
        appSettings.createMiddleware(),
      ),
  });
  const persistor = persistStore(store);
  return store;
}
