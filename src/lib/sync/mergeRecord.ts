import { isSameEndpoint } from '../profiles/endpoint';
import { INITIAL_DEVICE_FIELDS } from '../profiles/profileEdits';
import type { SwitchProfile, TrustMode } from '../profiles/SwitchProfile';
import { compareVersions } from './profileVersions';
import type { SyncedProfile } from './SyncApi';

const TRUST_STRENGTHS: Record<TrustMode, number> = { lab: 0, tofu: 1, strict: 2 };

function mergeEndpoint(profile: SwitchProfile, record: SyncedProfile): Partial<SwitchProfile> {
  const { host, port, apiType, platform } = record;
  if (!isSameEndpoint(profile, record)) return { pendingEndpoint: { host, port, apiType, platform } };
  // Detecting the platform does not advance `updatedAt`, so a later record may not have it.
  const isPlatformKept = apiType === profile.apiType && profile.platform !== 'unknown';
  return { pendingEndpoint: null, apiType, platform: isPlatformKept ? profile.platform : platform };
}

function mergeTrustMode(profile: SwitchProfile, { trustMode }: SyncedProfile): Partial<SwitchProfile> {
  const isWeaker = TRUST_STRENGTHS[trustMode] < TRUST_STRENGTHS[profile.trustMode];
  return isWeaker ? { pendingTrustMode: trustMode } : { pendingTrustMode: null, trustMode };
}

/** Returns the local profile after receiving `record`. Deleting a saved switch is left to applyDeletions. */
export function mergeRecord(profile: SwitchProfile | undefined, record: SyncedProfile): SwitchProfile {
  if (profile && (!profile.syncEnabled || compareVersions(profile, record) > 0)) return profile;
  if (!profile || profile.deleted) return { ...record, ...INITIAL_DEVICE_FIELDS, syncEnabled: true };
  if (record.deleted) return profile;

  const { name, site, vrfNote, updatedAt } = record;
  return {
    ...profile,
    name,
    site,
    vrfNote,
    updatedAt,
    ...mergeEndpoint(profile, record),
    ...mergeTrustMode(profile, record),
  };
}
