import { createSelector } from '@reduxjs/toolkit';
import type { CertificateProbe } from '../fleet/probeCertificates';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { StoreContext } from '../store/profileCommands';
import { selectProfiles, storeProfiles } from '../store/profilesSlice';
import { findCurrentProfile } from './findCurrentProfile';

export type ProfileProbe = CertificateProbe<SwitchProfile>;

function isAwaitingPin({ trustMode, pinnedFingerprint }: SwitchProfile): boolean {
  return trustMode === 'tofu' && pinnedFingerprint === null;
}

export const selectUnpinnedProfiles = createSelector(selectProfiles, (profiles) =>
  profiles.filter(isAwaitingPin),
);

/** Never replaces a pin, which needs the typed confirmation of the mismatch prompt. Returns the number pinned. */
export function pinFingerprints({ services, store }: StoreContext, probes: readonly ProfileProbe[]): number {
  const pinnedAt = new Date(services.clock.getCurrentTime()).toISOString();
  const pinnedProfiles = probes.flatMap(({ target, certificate }) => {
    const profile = findCurrentProfile(store, target);
    return certificate && profile && isAwaitingPin(profile)
      ? [{ ...profile, pinnedFingerprint: certificate.fingerprint, pinnedAt }]
      : [];
  });
  store.dispatch(storeProfiles(pinnedProfiles));
  return pinnedProfiles.length;
}

/** One certificate on several switches is either shared on purpose or presented by a proxy in the path. */
export function countSwitchesByFingerprint(probes: readonly ProfileProbe[]): Map<string, number> {
  const switchCounts = new Map<string, number>();
  for (const { certificate } of probes) {
    if (certificate)
      switchCounts.set(certificate.fingerprint, (switchCounts.get(certificate.fingerprint) ?? 0) + 1);
  }
  return switchCounts;
}
