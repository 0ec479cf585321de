import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import type { components } from './api.generated';
import { pickSyncedFields } from './pickSyncedFields';
import {
  deviceListReplySchema,
  emptyReplySchema,
  errorReplySchema,
  linkCodeReplySchema,
  profilePageReplySchema,
  profileReplySchema,
} from './replySchemas';
import { SyncError, type SyncApi } from './SyncApi';

const SYNC_TIMEOUT_MS = 15_000;

/** The AxiosError is not kept as a cause, because its config holds the install ID. */
function throwSyncError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (error.code === AxiosError.ETIMEDOUT) {
    throw new SyncError('timeout', `The sync server did not reply within ${SYNC_TIMEOUT_MS} ms`);
  }
  if (!error.response) throw new SyncError('unreachable', `The sync server is unreachable: ${error.code}`);

  const { status, data, headers } = error.response;
  const reply = errorReplySchema.safeParse(data);
  if (!reply.success) {
    throw new SyncError(
      status >= 500 ? 'unavailable' : 'unexpectedReply',
      `HTTP ${status} without an API error body`,
    );
  }
  throw new SyncError(
    reply.data.error.code,
    reply.data.error.message,
    Number(headers['retry-after']) || null,
  );
}

export function createHttpSyncApi(baseUrl: string): SyncApi {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: SYNC_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Reply>(
    installId: string,
    replySchema: ZodType<Reply>,
    request: AxiosRequestConfig,
  ): Promise<Reply> {
    const response = await client
      .request<unknown>({ ...request, headers: { Authorization: `Bearer ${installId}` } })
      .catch(throwSyncError);
    const reply = replySchema.safeParse(response.data);
    if (!reply.success) {
      throw new SyncError(
        'unexpectedReply',
        `The reply to ${request.method} ${request.url} does not match its schema`,
      );
    }
    return reply.data;
  }

  return {
    listProfiles: (installId, since) =>
      sendRequest(installId, profilePageReplySchema, { method: 'GET', url: '/profiles', params: { since } }),
    putProfile: (installId, profile) =>
      sendRequest(installId, profileReplySchema, {
        method: 'PUT',
        url: `/profiles/${encodeURIComponent(profile.id)}`,
        data: pickSyncedFields(profile),
      }),
    createLinkCode: (installId, deviceName) =>
      sendRequest(installId, linkCodeReplySchema, {
        method: 'POST',
        url: '/link-codes',
        data: { deviceName } satisfies components['schemas']['LinkCodeRequest'],
      }),
    redeemLinkCode: (installId, code, deviceName) =>
      sendRequest(installId, deviceListReplySchema, {
        method: 'POST',
        url: '/link-codes/redeem',
        data: { code, deviceName } satisfies components['schemas']['RedemptionRequest'],
      }),
    listDevices: (installId) =>
      sendRequest(installId, deviceListReplySchema, { method: 'GET', url: '/devices' }),
    unlinkDevice: (installId, deviceId) =>
      sendRequest(installId, emptyReplySchema, {
        method: 'DELETE',
        url: `/devices/${encodeURIComponent(deviceId)}`,
      }),
    eraseGroup: (installId) => sendRequest(installId, emptyReplySchema, { method: 'DELETE', url: '/group' }),
  };
}
