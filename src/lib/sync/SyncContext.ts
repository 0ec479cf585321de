import type { AppServices } from '../services/AppServices';
import type { StoreContext } from '../store/profileCommands';
import type { SyncApi } from './SyncApi';

const INSTALL_ID_KEY = 'installId';

export interface SyncContext extends StoreContext {
  syncApi: SyncApi;
  installId: string;
}

async function loadOrCreateInstallId({ secureStore, createUuid }: AppServices): Promise<string> {
  const storedInstallId = await secureStore.getItem(INSTALL_ID_KEY);
  if (storedInstallId) return storedInstallId;
  const installId = createUuid();
  await secureStore.setItem(INSTALL_ID_KEY, installId);
  return installId;
}

export async function createSyncContext(context: StoreContext): Promise<SyncContext> {
  const { syncApi } = context.services;
  if (!syncApi) throw new Error('services.syncApi is null: this build has no syncServerUrl');
  return { ...context, syncApi, installId: await loadOrCreateInstallId(context.services) };
}
