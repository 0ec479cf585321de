import { createTombstone } from '../profiles/profileEdits';
import type { AppState } from '../store/createAppStore';
import type { StoreContext } from '../store/profileCommands';
import { storeSyncedProfiles } from '../store/profilesSlice';
import { isAwaitingDeletion } from './profileVersions';

function listDeletions({ profiles, sync }: AppState) {
  return Object.values(profiles).flatMap((profile) => {
    const serverVersion = sync.serverVersions[profile.id];
    if (!serverVersion || !isAwaitingDeletion(profile, serverVersion)) return [];
    return { profile, tombstone: createTombstone(profile, serverVersion.updatedAt) };
  });
}

/**
 * Deletes the switches that another device deleted, except those with an open session. The credential goes
 * first, so a secure-store failure leaves the deletion to be repeated by the next call.
 */
export async function applyDeletions(
  { store, credentialStore }: StoreContext,
  openProfileIds: readonly string[],
): Promise<void> {
  const deletions = listDeletions(store.getState()).filter(
    ({ profile }) => !openProfileIds.includes(profile.id),
  );
  if (deletions.length === 0) return;
  const results = await Promise.allSettled(
    deletions.map(({ profile }) => credentialStore.deleteCredential(profile)),
  );

  const { profiles } = store.getState();
  const tombstones = deletions
    .filter((_deletion, index) => results[index]?.status === 'fulfilled')
    // A profile that was edited in the meantime may now outrank its deletion.
    .filter(({ profile }) => profiles[profile.id] === profile)
    .map(({ tombstone }) => tombstone);
  store.dispatch(storeSyncedProfiles(tombstones));
}
