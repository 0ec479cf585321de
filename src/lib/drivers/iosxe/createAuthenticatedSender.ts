import { SwitchError } from '../../model/switchError';
import { createLoginGate } from '../../transport/createLoginGate';
import type { SwitchResponse } from '../../transport/SwitchTransport';
import type { DriverOptions } from '../SwitchDriver';
import { createLoginError, createRequestSender, type RequestSender } from './createRequestSender';
import { probeRestconf } from './probeRestconf';
import { describeRequest, type RestconfRequest } from './requestText';
import { isRestconfReply } from './restconfReply';

/** Resolves only with replies that prove the login. It sends nothing more after a failed login. */
export function createAuthenticatedSender(options: DriverOptions): RequestSender {
  const sendRequest = createRequestSender(options);
  const passLoginGate = createLoginGate();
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

  return (request) =>
    passLoginGate(async () => {
      const response = await sendRequest(request);
      if (response.status === 401 && !(await isPrivilegeRefusal(request))) {
        // Keeps requests that are still in flight from checking the login again.
        readablePaths.clear();
        throw createLoginError(request);
      }
      if (!isApiProven) await proveApi(request, response);
      if (request.method === 'GET' && response.status < 300) readablePaths.add(request.path);
      return response;
    });
}
