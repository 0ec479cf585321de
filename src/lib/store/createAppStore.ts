import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';
import type { KeyValueStorage } from '../services/AppServices';
import { connectionSlice } from './connectionSlice';
import { entitlementSlice } from './entitlementSlice';
import { healthSlice } from './healthSlice';
import { loginRefusalsSlice } from './loginRefusalsSlice';
import {
  loadPersistedState,
  PERSISTED_SLICE_NAMES,
  type PersistedState,
  savePersistedState,
} from './persistedState';
import { profilesSlice } from './profilesSlice';
import { settingsSlice } from './settingsSlice';
import { setStorageNotice, storageNoticeSlice } from './storageNoticeSlice';
import { syncRunSlice } from './syncRunSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(
  profilesSlice,
  settingsSlice,
  entitlementSlice,
  connectionSlice,
  healthSlice,
  loginRefusalsSlice,
  storageNoticeSlice,
  syncSlice,
  syncRunSlice,
);

export type AppState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>['store'];

export function createAppStore(keyValueStorage: KeyValueStorage) {
  const { state, isIntact } = loadPersistedState(keyValueStorage);

  // redux-persist only writes. Its own reading is asynchronous and answers any error by storing the defaults.
  const writeOnlyStorage: Storage = {
    getItem: async () => null,
    removeItem: async () => undefined,
    setItem: async (_key: string, { _persist, ...slices }: PersistedState & { _persist: unknown }) =>
      savePersistedState(keyValueStorage, slices),
  };
  const reducer = persistReducer<AppState>(
    {
      key: 'root',
      storage: writeOnlyStorage,
      whitelist: PERSISTED_SLICE_NAMES,
      serialize: false,
      timeout: 0,
      writeFailHandler: (): void => void store.dispatch(setStorageNotice('writeFailed')),
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    preloadedState: state as ReturnType<typeof reducer>,
    // Both development checks walk every profile on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  if (!isIntact) store.dispatch(setStorageNotice('dataQuarantined'));
  return { store, persistor: persistStore(store) };
}
