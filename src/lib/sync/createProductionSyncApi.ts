import { createHttpSyncApi } from './createHttpSyncApi';
import type { SyncApi } from './SyncApi';

/** iOS transport security is off for the switches' sake, so anything but an HTTPS URL leaves the build without sync. */
export function createProductionSyncApi(syncServerUrl: unknown): SyncApi | null {
  const isHttpsUrl = typeof syncServerUrl === 'string' && syncServerUrl.startsWith('https://');
  return isHttpsUrl ? createHttpSyncApi(syncServerUrl) : null;
}
