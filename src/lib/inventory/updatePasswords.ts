import type { CredentialStore } from '../profiles/createCredentialStore';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { StoreContext } from '../store/profileCommands';
import { storeProfiles } from '../store/profilesSlice';
import type { Credential } from '../transport/credential';
import { type BulkWriteOptions, type BulkWriteState, writeCredentials } from './bulkWrite';
import { findCurrentProfile } from './findCurrentProfile';

/**
 * An empty `username` keeps each saved one, and nothing is written unless every profile has one.
 * After a failure or a cancellation, the profiles already written keep the new password.
 */
export async function updatePasswords(
  { store, credentialStore }: StoreContext,
  profiles: readonly SwitchProfile[],
  { username, password }: Credential,
  options: BulkWriteOptions = {},
): Promise<BulkWriteState> {
  const initialCounts = { finishedCount: 0, switchCount: profiles.length };
  options.onProgress?.({ status: 'running', ...initialCounts });

  const profilesKeepingUsername = username === '' ? profiles : [];
  const savedUsernames = await loadUsernames(credentialStore, profilesKeepingUsername, options.signal).catch(
    () => null,
  );
  if (!savedUsernames) return { status: 'failed', ...initialCounts };
  if (options.signal?.aborted) return { status: 'cancelled', ...initialCounts };
  if (savedUsernames.size < profilesKeepingUsername.length)
    return { status: 'usernameMissing', ...initialCounts };

  const { status, writtenProfiles } = await writeCredentials(
    credentialStore,
    profiles,
    ({ id }) => ({ username: savedUsernames.get(id) ?? username, password }),
    options,
  );

  const updatedProfiles = writtenProfiles.flatMap((profile) => {
    const currentProfile = findCurrentProfile(store, profile);
    return currentProfile ? [{ ...currentProfile, credentialRef: profile.credentialRef }] : [];
  });
  store.dispatch(storeProfiles(updatedProfiles));
  // Sync can delete a profile before its turn, and the write would have recreated its credential.
  const removedProfiles = writtenProfiles.filter((profile) => !findCurrentProfile(store, profile));
  await Promise.allSettled(removedProfiles.map((profile) => credentialStore.deleteCredential(profile)));
  return { status, ...initialCounts, finishedCount: writtenProfiles.length };
}

/** Keyed by profile ID. A profile without a saved login has no entry. */
async function loadUsernames(
  credentialStore: CredentialStore,
  profiles: readonly SwitchProfile[],
  signal: AbortSignal | undefined,
): Promise<Map<string, string>> {
  const usernames = new Map<string, string>();
  for (const profile of profiles) {
    if (signal?.aborted) break;
    const credential = await credentialStore.loadCredential(profile);
    if (credential) usernames.set(profile.id, credential.username);
  }
  return usernames;
}
