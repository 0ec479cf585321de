import { z } from 'zod';
import { switchProfileSchema } from '../profiles/SwitchProfile';
import { linkedDeviceSchema } from '../store/syncSlice';
import type { LinkCode, LinkedDevice, ProfilePage, ServerErrorCode, SyncedProfile } from './SyncApi';

export const profileReplySchema: z.ZodType<SyncedProfile> = switchProfileSchema
  .pick({
    name: true,
    host: true,
    port: true,
    apiType: true,
    platform: true,
    trustMode: true,
    vrfNote: true,
    site: true,
    updatedAt: true,
    deleted: true,
  })
  .extend({ id: z.guid() });

export const profilePageReplySchema: z.ZodType<ProfilePage> = z.object({
  profiles: z.array(profileReplySchema),
  nextSince: z.iso.datetime(),
  hasMore: z.boolean(),
});

export const linkCodeReplySchema: z.ZodType<LinkCode> = z.object({
  code: z.string().min(1),
  expiresAt: z.iso.datetime(),
});

export const deviceListReplySchema: z.ZodType<LinkedDevice[]> = z
  .object({ devices: z.array(linkedDeviceSchema) })
  .transform(({ devices }) => devices);

/** Rejects a captive portal's 200 page, which would otherwise pass for a completed erase. */
export const emptyReplySchema = z.literal('').transform(() => undefined);

/** The mapped type fails to compile when the server gains or loses a code. */
const SERVER_ERROR_CODES: { [Code in ServerErrorCode]: Code } = {
  invalidRequest: 'invalidRequest',
  timestampInFuture: 'timestampInFuture',
  unauthorized: 'unauthorized',
  notFound: 'notFound',
  linkCodeInvalid: 'linkCodeInvalid',
  alreadyLinked: 'alreadyLinked',
  profileLimitExceeded: 'profileLimitExceeded',
  bodyTooLarge: 'bodyTooLarge',
  rateLimited: 'rateLimited',
  internalError: 'internalError',
  unavailable: 'unavailable',
};

export const errorReplySchema = z.object({
  error: z.object({ code: z.enum(SERVER_ERROR_CODES), message: z.string() }),
});
