import type { CredentialStore } from '../profiles/createCredentialStore';
import { applyPendingChange, discardPendingChange, isLoginRemovedOnAccept } from '../profiles/pendingChange';
import { createProfile, createTombstone, editProfile, getNextUpdatedAt } from '../profiles/profileEdits';
import type { ProfileFields, SwitchProfile } from '../profiles/SwitchProfile';
import type { AppServices } from '../services/AppServices';
import type { Credential } from '../transport/credential';
import type { AppStore } from './createAppStore';
import { setCredentialRef, storeProfiles } from './profilesSlice';

export interface StoreContext {
  services: AppServices;
  store: AppStore;
  credentialStore: CredentialStore;
}

export interface ProfileEdit {
  /** Absent for a new profile. */
  savedProfile?: SwitchProfile;
  fields: ProfileFields;
  /** An empty password keeps the saved credential; an empty username keeps the saved username. */
  credential: Credential;
}

/** The credential is written first, so a secure-store failure leaves the stored profile unchanged. */
export async function saveProfile(
  { services, store, credentialStore }: StoreContext,
  { savedProfile, fields, credential }: ProfileEdit,
): Promise<SwitchProfile> {
  const currentTime = services.clock.getCurrentTime();
  const profile = savedProfile
    ? editProfile(savedProfile, fields, currentTime)
    : createProfile(services.createUuid(), fields, currentTime);

  if (credential.password !== '') {
    const username =
      credential.username || (savedProfile && (await credentialStore.loadCredential(savedProfile))?.username);
    if (!username)
      throw new Error(`credential.username is empty and profile ${profile.id} has no saved username`);
    // Reusing the key replaces a credential that was bound to the previous host and port.
    const credentialOwner = { ...profile, credentialRef: savedProfile?.credentialRef ?? null };
    profile.credentialRef = await credentialStore.saveCredential(credentialOwner, {
      ...credential,
      username,
    });
  }
  store.dispatch(storeProfiles([profile]));
  return profile;
}

export async function replaceCredential(
  { store, credentialStore }: StoreContext,
  profile: SwitchProfile,
  credential: Credential,
): Promise<void> {
  const credentialRef = await credentialStore.saveCredential(profile, credential);
  store.dispatch(setCredentialRef({ profile, credentialRef }));
}

export async function deleteProfile(
  { services, store, credentialStore }: StoreContext,
  profile: SwitchProfile,
): Promise<void> {
  await credentialStore.deleteCredential(profile);
  // Sync may have delivered a later version while the confirmation was open.
  const latestProfile = store.getState().profiles[profile.id] ?? profile;
  const updatedAt = getNextUpdatedAt(latestProfile, services.clock.getCurrentTime());
  store.dispatch(storeProfiles([createTombstone(latestProfile, updatedAt)]));
}

/** `profile` is the version that the user reviewed, so a change that arrives later needs its own confirmation. */
export async function acceptPendingChange(
  { store, credentialStore }: StoreContext,
  profile: SwitchProfile,
): Promise<void> {
  if (isLoginRemovedOnAccept(profile)) await credentialStore.deleteCredential(profile);
  store.dispatch(storeProfiles([applyPendingChange(profile)]));
}

export function rejectPendingChange({ services, store }: StoreContext, profile: SwitchProfile): void {
  store.dispatch(storeProfiles([discardPendingChange(profile, services.clock.getCurrentTime())]));
}
