import type { AppState } from '../store/createAppStore';

export type SyncStatus = 'off' | 'syncing' | 'upToDate' | 'incomplete' | 'rateLimited' | 'unavailable';

export function selectSyncStatus({ sync, syncRun }: AppState): SyncStatus {
  if (!sync.isEnabled) return 'off';
  if (syncRun.isRunning) return syncRun.failure === 'rateLimited' ? 'rateLimited' : 'syncing';
  if (syncRun.failure) return 'unavailable';
  return Object.keys(syncRun.refusals).length > 0 ? 'incomplete' : 'upToDate';
}
