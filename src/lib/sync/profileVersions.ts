import { createSelector } from '@reduxjs/toolkit';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { AppState } from '../store/createAppStore';
import type { ProfileVersion } from '../store/syncSlice';

/** Positive if `left` wins: the later `updatedAt`, then the tombstone. At zero, the server's record stands. */
export function compareVersions(left: ProfileVersion, right: ProfileVersion): number {
  return (
    Date.parse(left.updatedAt) - Date.parse(right.updatedAt) || Number(left.deleted) - Number(right.deleted)
  );
}

/** A winning deletion was received and has not been applied yet. */
export function isAwaitingDeletion(profile: SwitchProfile, serverVersion: ProfileVersion): boolean {
  return (
    profile.syncEnabled &&
    !profile.deleted &&
    serverVersion.deleted &&
    compareVersions(serverVersion, profile) > 0
  );
}

export function isAwaitingUpload(profile: SwitchProfile, serverVersion: ProfileVersion | undefined): boolean {
  if (!profile.syncEnabled) return false;
  if (!serverVersion) return !profile.deleted;
  // An older local version is uploaded too, because the reply delivers the winning record.
  return compareVersions(profile, serverVersion) !== 0 && !isAwaitingDeletion(profile, serverVersion);
}

export const selectPendingUploads = createSelector(
  (state: AppState) => state.profiles,
  (state: AppState) => state.sync.serverVersions,
  (profiles, serverVersions) =>
    Object.values(profiles).filter((profile) => isAwaitingUpload(profile, serverVersions[profile.id])),
);
