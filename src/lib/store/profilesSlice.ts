import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sortNaturally } from '../model/naturalSort';
import type { Platform } from '../model/platform';
import { isSameEndpoint } from '../profiles/endpoint';
import type { SwitchProfile } from '../profiles/SwitchProfile';

export type ProfilesState = Record<string, SwitchProfile>;

/** The profile as it was when a connection started. */
type ProfileIdentity = Pick<SwitchProfile, 'id' | 'host' | 'port'>;

/** What was learned from one address must not be stored on a profile that has since moved to another. */
function findUnmovedProfile(state: ProfilesState, identity: ProfileIdentity): SwitchProfile | undefined {
  const profile = state[identity.id];
  return profile && !profile.deleted && isSameEndpoint(profile, identity) ? profile : undefined;
}

function upsertProfiles(state: ProfilesState, { payload: profiles }: PayloadAction<SwitchProfile[]>): void {
  for (const profile of profiles) state[profile.id] = profile;
}

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState: {} as ProfilesState,
  reducers: {
    storeProfiles: upsertProfiles,
    /** Unlike a user's edit, this does not clear a login refusal, so sync never causes another failed login. */
    storeSyncedProfiles: upsertProfiles,
    pinFingerprint(
      state,
      { payload }: PayloadAction<{ profile: ProfileIdentity; fingerprint: string; time: number }>,
    ) {
      const profile = findUnmovedProfile(state, payload.profile);
      if (!profile) return;
      profile.pinnedFingerprint = payload.fingerprint;
      profile.pinnedAt = new Date(payload.time).toISOString();
    },
    setCredentialRef(state, { payload }: PayloadAction<{ profile: ProfileIdentity; credentialRef: string }>) {
      const profile = findUnmovedProfile(state, payload.profile);
      if (profile) profile.credentialRef = payload.credentialRef;
    },
    /** Leaves `updatedAt` alone, so that connecting never outranks an edit made on another phone. */
    recordConnection(
      state,
      { payload }: PayloadAction<{ profile: ProfileIdentity; platform: Platform; time: number }>,
    ) {
      const profile = findUnmovedProfile(state, payload.profile);
      if (!profile) return;
      profile.platform = payload.platform;
      profile.lastConnectedAt = new Date(payload.time).toISOString();
    },
  },
  selectors: {
    selectProfiles: createSelector(
      (state: ProfilesState) => state,
      (state) =>
        sortNaturally(
          Object.values(state).filter((profile) => !profile.deleted),
          (profile) => profile.name,
        ),
    ),
    selectProfile: (state, profileId: string | undefined) => {
      const profile = profileId === undefined ? undefined : state[profileId];
      return profile?.deleted ? undefined : profile;
    },
  },
});

export const { storeProfiles, storeSyncedProfiles, pinFingerprint, setCredentialRef, recordConnection } =
  profilesSlice.actions;
export const { selectProfiles, selectProfile } = profilesSlice.selectors;
