import { SwitchError } from '../../model/switchError';
import { createLoginGate } from '../../transport/createLoginGate';
import type { SwitchResponse } from '../../transport/SwitchTransport';
import type { DriverOptions } from '../SwitchDriver';
import { createLoginError, createRequestSender, type RequestSender } from './createRequestSender';
import { probeRestconf } from './probeRestconf';
import { DEVICE_HARDWARE_PATH } from './readPaths';
import { describeRequest, type RestconfRequest } from './requestText';
import { isRestconfReply, parseRestconfReply } from './restconfReply';

/** Shorter than the shortest poll interval. */
const LOGIN_PROOF_LIFETIME_MS = 5000;

interface AuthenticatedSender {
  /** Resolves only with replies that prove the login. It sends nothing more after a failed login. */
  sendAuthenticatedRequest: RequestSender;
  /** Bypasses the login gate, which would block the rollback that follows a refusal. */
  verifyLogin(): Promise<boolean>;
}

export function createAuthenticatedSender(options: DriverOptions): AuthenticatedSender {
  const sendRequest = createRequestSender(options);
  let proofExpiresAt = 0;
  const passLoginGate = createLoginGate(() => options.getCurrentTime() >= proofExpiresAt);
  const readablePaths = new Set<string>();
  let isApiProven = false;
  let pendingLoginCheck: Promise<SwitchResponse> | null = null;

  /**
   * A changed password and a lack of privilege can both give 401 `access-denied`, whose body iOS drops.
   * Repeating one read that has succeeded tells them apart, at the cost of one more failed login at most.
   */
  async function isPrivilegeRefusal(request: RestconfRequest): Promise<boolean> {
    const [readablePath] = readablePaths;
    const wasPermitted = request.method === 'GET' && readablePaths.has(request.path);
    if (!readablePath || wasPermitted) return false;
    pendingLoginCheck ??= sendRequest({ method: 'GET', path: readablePath }).finally(() => {
      pendingLoginCheck = null;
    });
    return (await pendingLoginCheck).status < 300;
  }

  async function proveApi(request: RestconfRequest, response: SwitchResponse): Promise<void> {
    if (response.status === 404 && response.body.trim() === '') {
      await probeRestconf(options);
    } else if (!isRestconfReply(response)) {
      throw new SwitchError(
        'apiUnavailable',
        `${describeRequest(request)} returned status ${response.status} without a RESTCONF body`,
      );
    }
    isApiProven = true;
  }

  async function verifyLogin(): Promise<boolean> {
    const request: RestconfRequest = { method: 'GET', path: DEVICE_HARDWARE_PATH };
    const response = await sendRequest(request);
    if (response.status === 401 || response.status === 403) {
      // The next request is then sent alone, and its refusal needs no second check.
      proofExpiresAt = 0;
      readablePaths.clear();
      return false;
    }
    parseRestconfReply(request, response);
    return true;
  }

  const sendAuthenticatedRequest: RequestSender = (request) =>
    passLoginGate(async () => {
      const response = await sendRequest(request);
      if (response.status === 401 && !(await isPrivilegeRefusal(request))) {
        // Keeps requests that are still in flight from checking the login again.
        readablePaths.clear();
        throw createLoginError(request);
      }
      if (!isApiProven) await proveApi(request, response);
      if (request.method === 'GET' && response.status < 300) readablePaths.add(request.path);
      proofExpiresAt = options.getCurrentTime() + LOGIN_PROOF_LIFETIME_MS;
      return response;
    });

  return { sendAuthenticatedRequest, verifyLogin };
}
