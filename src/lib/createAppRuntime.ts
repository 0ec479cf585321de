import { createWriteLock } from './changes/createWriteLock';
import { createChangeStore } from './changes/history/createChangeStore';
import { createCredentialStore } from './profiles/createCredentialStore';
import type { AppServices } from './services/AppServices';
import { createAppStore } from './store/createAppStore';
import { createSyncEngine } from './sync/createSyncEngine';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Builds everything that lives as long as the app's process. A second call on the same services is a restart. */
export function createAppRuntime(services: AppServices) {
  const { store, persistor } = createAppStore(services.keyValueStorage);
  const credentialStore = createCredentialStore(services.secureStore, services.keyValueStorage);
  void credentialStore.releaseReservedRefs(Object.values(store.getState().profiles));
  const changeStore = createChangeStore(services.keyValueStorage, store);
  const syncEngine = createSyncEngine({ services, store, credentialStore });
  return {
    services,
    store,
    persistor,
    credentialStore,
    changeStore,
    syncEngine,
    writeLock: createWriteLock(services),
  };
}
