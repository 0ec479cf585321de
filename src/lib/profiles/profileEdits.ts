import { isSameEndpoint } from './endpoint';
import type { ApiType, ProfileFields, SwitchProfile } from './SwitchProfile';

const PLATFORM_BY_API_TYPE: Record<ApiType, SwitchProfile['platform']> = {
  nxapi: 'nxos',
  restconf: 'iosxe',
  auto: 'unknown',
};

/** A pin and a credential are bound to host and port. */
const UNBOUND_FIELDS = {
  pinnedFingerprint: null,
  pinnedAt: null,
  credentialRef: null,
  lastConnectedAt: null,
};

export function createProfile(id: string, fields: ProfileFields, currentTime: number): SwitchProfile {
  return {
    ...fields,
    ...UNBOUND_FIELDS,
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
  const isSameSwitch = isSameEndpoint(profile, fields);
  const isPlatformKept = isSameSwitch && profile.apiType === fields.apiType;
  return {
    ...profile,
    ...fields,
    ...(isSameSwitch ? {} : UNBOUND_FIELDS),
    platform: isPlatformKept ? profile.platform : PLATFORM_BY_API_TYPE[fields.apiType],
    updatedAt: getNextUpdatedAt(profile, currentTime),
  };
}

export function createTombstone(profile: SwitchProfile, currentTime: number): SwitchProfile {
  return { ...profile, ...UNBOUND_FIELDS, deleted: true, updatedAt: getNextUpdatedAt(profile, currentTime) };
}

/** At least 1 ms after the version that it replaces, so that an edit wins even when this phone's clock is behind. */
export function getNextUpdatedAt(profile: Pick<SwitchProfile, 'updatedAt'>, currentTime: number): string {
  return new Date(Math.max(currentTime, Date.parse(profile.updatedAt) + 1)).toISOString();
}
