import { z } from 'zod';

const trustModeSchema = z.enum(['strict', 'tofu', 'lab']);

/** An address and the API that answers there. */
const apiEndpointSchema = z.object({
  host: z.string().min(1),
  port: z.int().min(1).max(65_535),
  apiType: z.enum(['nxapi', 'restconf', 'auto']),
  platform: z.enum(['nxos', 'iosxe', 'unknown']),
});

export const switchProfileSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  ...apiEndpointSchema.shape,
  trustMode: trustModeSchema,
  site: z.string(),
  vrfNote: z.string(),
  pinnedFingerprint: z.string().nullable(),
  pinnedAt: z.iso.datetime().nullable(),
  /** The key in the secure store; null until a login is entered for this host and port. */
  credentialRef: z.string().nullable(),
  lastConnectedAt: z.iso.datetime().nullable(),
  syncEnabled: z.boolean(),
  /** A synced host or port that awaits confirmation on this device. */
  pendingEndpoint: apiEndpointSchema.nullable(),
  /** A synced, weaker trust mode that awaits confirmation on this device. */
  pendingTrustMode: trustModeSchema.nullable(),
  updatedAt: z.iso.datetime(),
  /** A tombstone, kept so that sync can deliver the deletion. */
  deleted: z.boolean(),
});

export type SwitchProfile = z.infer<typeof switchProfileSchema>;
export type TrustMode = SwitchProfile['trustMode'];
export type ApiType = SwitchProfile['apiType'];

/** The fields that a user edits. */
export type ProfileFields = Pick<
  SwitchProfile,
  'name' | 'host' | 'port' | 'apiType' | 'trustMode' | 'site' | 'vrfNote' | 'syncEnabled'
>;
