import { hasErrorKind, isConnectionError, SwitchError } from '../../model/switchError';
import { createLoginGate } from '../../transport/createLoginGate';
import { createSwitchHttpClient, type HttpRequest } from '../../transport/createSwitchHttpClient';
import { formatBasicAuthorization } from '../../transport/credential';
import type { SwitchResponse } from '../../transport/SwitchTransport';
import type { DriverOptions } from '../SwitchDriver';
import { parseEnvelope } from './nxapiReplies';
import { isNxapiReadRequest } from './nxapiRequests';

/** The switch honours the cookie for 600 s. Dropping it first keeps an expired one out of a write. */
const COOKIE_LIFETIME_MS = 580_000;

/** Both methods resolve with a parsed ins_api or JSON-RPC envelope. */
export interface NxapiSession {
  sendRequest(request: HttpRequest): Promise<unknown>;
  /** Reauthenticates. Its outcome does not affect the session. */
  sendWithoutCookie(request: HttpRequest): Promise<unknown>;
}

export function createNxapiSession(options: DriverOptions): NxapiSession {
  const httpClient = createSwitchHttpClient({ ...options, isReadRequest: isNxapiReadRequest });
  const authorization = formatBasicAuthorization(options.credential);
  const passLoginGate = createLoginGate(() => getCookieValue() === null);
  let passRenewalGate = createLoginGate();
  let cookie: { value: string; expiresAt: number } | null = null;
  let isApiConfirmed = false;

  function getCookieValue(): string | null {
    return cookie && options.getCurrentTime() < cookie.expiresAt ? cookie.value : null;
  }

  function postRequest(request: HttpRequest, cookieValue: string | null): Promise<SwitchResponse> {
    const headers = { ...request.headers, authorization, ...(cookieValue ? { cookie: cookieValue } : {}) };
    return httpClient.sendRequest({ ...request, headers });
  }

  async function exchangeEnvelope(request: HttpRequest, cookieValue: string | null): Promise<unknown> {
    const expiresAt = options.getCurrentTime() + COOKIE_LIFETIME_MS;
    const response = await postRequest(request, cookieValue);
    try {
      const reply = parseEnvelope(response);
      isApiConfirmed = true;
      const value = /nxapi_auth=[^;,]+/.exec(response.headers['set-cookie'] ?? '')?.[0];
      if (value && value !== cookieValue) cookie = { value, expiresAt };
      return reply;
    } catch (error) {
      if (isApiConfirmed || !hasErrorKind(error, 'htmlReply', 'unexpectedReply')) throw error;
      // nginx outlives `no feature nxapi`, and another platform's web server may be listening.
      throw new SwitchError('apiUnavailable', `The HTTP ${response.status} reply is not from NX-API`);
    }
  }

  /** A reload invalidates the cookie early. Reads then log in again, one at a time; a write is never resent. */
  async function sendRenewingCookie(request: HttpRequest): Promise<unknown> {
    const cookieValue = getCookieValue();
    try {
      return await exchangeEnvelope(request, cookieValue);
    } catch (error) {
      if (!cookieValue || !hasErrorKind(error, 'unauthorized') || !isNxapiReadRequest(request)) throw error;
      if (cookie?.value === cookieValue) {
        cookie = null;
        passRenewalGate = createLoginGate();
      }
      return passRenewalGate(() => exchangeEnvelope(request, getCookieValue()));
    }
  }

  return {
    async sendRequest(request) {
      try {
        const reply = await passLoginGate(() => sendRenewingCookie(request));
        options.onRequestSettled?.(null);
        return reply;
      } catch (error) {
        const isBlockedByGuard = hasErrorKind(error, 'readOnly', 'offline');
        if (!isBlockedByGuard) options.onRequestSettled?.(isConnectionError(error) ? error : null);
        throw error;
      }
    },
    sendWithoutCookie: async (request) => parseEnvelope(await postRequest(request, null)),
  };
}
