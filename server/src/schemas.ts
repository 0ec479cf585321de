import { z } from 'zod';
import { STATUS_BY_ERROR_CODE } from './ApiError';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(
    (timestamp) => Date.parse(timestamp) >= 0 && Date.parse(timestamp) <= MAX_TIMESTAMP_MS,
    'must be between the years 1970 and 9999',
  );

/** PostgreSQL rejects U+0000, and UTF-8 encoding would replace an unpaired surrogate. */
const textSchema = z
  .string()
  .refine(
    (text) => text.isWellFormed() && !text.includes('\0'),
    'must not contain U+0000 or an unpaired surrogate',
  );

const deviceNameSchema = textSchema.trim().min(1).max(64);

export const installIdSchema = z.uuidv4().toLowerCase();

export const idParametersSchema = z.object({ id: z.guid().toLowerCase() });

export const profileQuerySchema = z.object({
  since: timestampSchema.optional().meta({ description: 'The nextSince of the previous page.' }),
});

export const profileFieldsSchema = z
  .strictObject({
    name: textSchema.min(1).max(64),
    // Excludes user:password@host, which would put a secret in the database.
    host: textSchema.max(253).regex(/^[^\s@/]+$/, 'must be a host name or an IP address'),
    port: z.int().min(1).max(65_535),
    apiType: z.enum(['nxapi', 'restconf', 'auto']),
    platform: z.enum(['nxos', 'iosxe', 'unknown']),
    trustMode: z.enum(['strict', 'tofu', 'lab']),
    vrfNote: textSchema.max(256),
    site: textSchema.max(64),
    updatedAt: timestampSchema,
    deleted: z.boolean(),
  })
  .meta({ id: 'ProfileFields' });

export const profileSchema = z.object({ id: z.guid(), ...profileFieldsSchema.shape }).meta({ id: 'Profile' });

export const profilePageSchema = z
  .object({ profiles: z.array(profileSchema), nextSince: timestampSchema, hasMore: z.boolean() })
  .meta({ id: 'ProfilePage' });

export const linkCodeRequestSchema = z
  .strictObject({ deviceName: deviceNameSchema })
  .meta({ id: 'LinkCodeRequest' });

export const linkCodeSchema = z
  .object({ code: z.string().meta({ example: '7K2M-Q9XD-4TRB' }), expiresAt: timestampSchema })
  .meta({ id: 'LinkCode' });

export const redemptionRequestSchema = z
  .strictObject({ code: z.string().max(64), deviceName: deviceNameSchema })
  .meta({ id: 'RedemptionRequest' });

const deviceSchema = z
  .object({
    id: z.guid(),
    name: z
      .string()
      .nullable()
      .meta({ description: 'Null until the device creates or redeems a link code.' }),
    linkedAt: timestampSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });

export const deviceListSchema = z.object({ devices: z.array(deviceSchema) }).meta({ id: 'DeviceList' });

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const errorResponseSchema = z
  .object({ error: z.object({ code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)), message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfilePage = z.infer<typeof profilePageSchema>;
export type LinkCode = z.infer<typeof linkCodeSchema>;
export type RedemptionRequest = z.infer<typeof redemptionRequestSchema>;
export type DeviceList = z.infer<typeof deviceListSchema>;
