import type { SyncedFields } from './SyncApi';

/** A whole SwitchProfile is assignable to SyncedFields, so the type alone does not keep its pin on the device. */
export function pickSyncedFields(profile: SyncedFields): SyncedFields {
  const { name, host, port, apiType, platform, trustMode, vrfNote, site, updatedAt, deleted } = profile;
  return { name, host, port, apiType, platform, trustMode, vrfNote, site, updatedAt, deleted };
}
