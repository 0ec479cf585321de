import { getNextUpdatedAt, UNBOUND_FIELDS } from './profileEdits';
import type { SwitchProfile } from './SwitchProfile';

export function hasPendingChange({ pendingEndpoint, pendingTrustMode }: SwitchProfile): boolean {
  return Boolean(pendingEndpoint ?? pendingTrustMode);
}

/** A saved password is never sent to a synced address, or in lab mode that was chosen on another device. */
export function isLoginRemovedOnAccept({ pendingEndpoint, pendingTrustMode }: SwitchProfile): boolean {
  return Boolean(pendingEndpoint) || pendingTrustMode === 'lab';
}

/** The profile as the other devices have it, so `updatedAt` is unchanged. */
export function applyPendingChange(profile: SwitchProfile): SwitchProfile {
  return {
    ...profile,
    ...(profile.pendingEndpoint && { ...profile.pendingEndpoint, ...UNBOUND_FIELDS }),
    credentialRef: isLoginRemovedOnAccept(profile) ? null : profile.credentialRef,
    trustMode: profile.pendingTrustMode ?? profile.trustMode,
    pendingTrustMode: null,
  };
}

/** An edit, so the other devices are offered this device's values. */
export function discardPendingChange(profile: SwitchProfile, currentTime: number): SwitchProfile {
  const updatedAt = getNextUpdatedAt(profile, currentTime);
  return { ...profile, pendingEndpoint: null, pendingTrustMode: null, updatedAt };
}
