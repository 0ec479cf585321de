import isEqual from 'fast-deep-equal';
import { DEFAULT_PORT, isSameEndpoint } from './endpoint';
import type { ApiType, ProfileFields, SwitchProfile } from './SwitchProfile';

const PLATFORM_BY_API_TYPE: Record<ApiType, SwitchProfile['platform']> = {
  nxapi: 'nxos',
  restconf: 'iosxe',
  auto: 'unknown',
};

/** A pin and a credential are bound to host and port. */
export const UNBOUND_FIELDS = {
  pinnedFingerprint: null,
  pinnedAt: null,
  credentialRef: null,
  lastConnectedAt: null,
  pendingEndpoint: null,
};

/** The state that a device keeps to itself, before it has any. */
export const INITIAL_DEVICE_FIELDS = { ...UNBOUND_FIELDS, pendingTrustMode: null };

/** A tombstone is never pruned, so it holds placeholders instead of the deleted switch's details. */
const TOMBSTONE_FIELDS = {
  name: 'deleted',
  host: 'deleted.invalid',
  port: DEFAULT_PORT,
  apiType: 'auto',
  platform: 'unknown',
  trustMode: 'strict',
  site: '',
  vrfNote: '',
  deleted: true,
} as const;

export function createProfile(id: string, fields: ProfileFields, currentTime: number): SwitchProfile {
  return {
    ...fields,
    ...INITIAL_DEVICE_FIELDS,
    id,
    platform: PLATFORM_BY_API_TYPE[fields.apiType],
    updatedAt: new Date(currentTime).toISOString(),
    deleted: false,
  };
}

export function editProfile(
  profile: SwitchProfile,
  fields: ProfileFields,
  currentTime: number,
): SwitchProfile {
  // Saving only a new password must not outrank an edit made on another device.
  if (isEqual({ ...profile, ...fields }, profile)) return { ...profile };

  const isSameSwitch = isSameEndpoint(profile, fields);
  const isPlatformKept = isSameSwitch && profile.apiType === fields.apiType;
  return {
    ...profile,
    ...fields,
    ...(isSameSwitch ? {} : UNBOUND_FIELDS),
    platform: isPlatformKept ? profile.platform : PLATFORM_BY_API_TYPE[fields.apiType],
    pendingTrustMode: fields.trustMode === profile.trustMode ? profile.pendingTrustMode : null,
    updatedAt: getNextUpdatedAt(profile, currentTime),
  };
}

export function createTombstone({ id, syncEnabled }: SwitchProfile, updatedAt: string): SwitchProfile {
  return { ...TOMBSTONE_FIELDS, ...INITIAL_DEVICE_FIELDS, id, syncEnabled, updatedAt };
}

/** At least 1 ms after the version that it replaces, so that an edit wins even when this phone's clock is behind. */
export function getNextUpdatedAt(profile: Pick<SwitchProfile, 'updatedAt'>, currentTime: number): string {
  return new Date(Math.max(currentTime, Date.parse(profile.updatedAt) + 1)).toISOString();
}
