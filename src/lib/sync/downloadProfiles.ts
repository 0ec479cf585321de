import isEqual from 'fast-deep-equal';
import type { AppStore } from '../store/createAppStore';
import { storeSyncedProfiles } from '../store/profilesSlice';
import { recordServerVersions, updateSyncState } from '../store/syncSlice';
import { mergeRecord } from './mergeRecord';
import type { SyncedProfile } from './SyncApi';
import type { SyncContext } from './SyncContext';

/** Synchronous, so each record is compared with the current profile, including edits made during its request. */
export function receiveRecords(store: AppStore, records: SyncedProfile[]): void {
  const { profiles } = store.getState();
  const changedProfiles = records
    .map((record) => mergeRecord(profiles[record.id], record))
    .filter((profile) => !isEqual(profile, profiles[profile.id]));
  store.dispatch(recordServerVersions(records));
  store.dispatch(storeSyncedProfiles(changedProfiles));
}

export async function downloadProfiles({ store, syncApi, installId }: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore && store.getState().sync.isEnabled) {
    const page = await syncApi.listProfiles(installId, store.getState().sync.since);
    receiveRecords(store, page.profiles);
    store.dispatch(updateSyncState({ since: page.nextSince }));
    hasMore = page.hasMore;
  }
}
