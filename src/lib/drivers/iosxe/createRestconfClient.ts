import { hasErrorKind, isTransportError, SwitchError } from '../../model/switchError';
import type { SwitchResponse } from '../../transport/SwitchTransport';
import { MAX_WRITE_DELAY_MS } from '../../transport/timeouts';
import type { DriverOptions } from '../SwitchDriver';
import { createAuthenticatedSender } from './createAuthenticatedSender';
import { isDatastoreLocked } from './parsers/parseDatastores';
import { DATASTORES_PATH } from './readPaths';
import { assertSafeRequest, type RestconfRequest } from './requestText';
import { parseRestconfReply } from './restconfReply';

/** Two minutes in total. */
const LOCK_DELAYS_MS = [500, 1000, 1500, 2000, 5000, 5000, 15_000, 15_000, 15_000, 30_000, 30_000];

export interface RestconfClient {
  /**
   * Returns null for no data. Concurrent reads of one path share a request. With `isTimeoutExpected`, a timeout
   * does not mark the switch as disconnected.
   */
  readNode(path: string, options?: { isTimeoutExpected?: boolean }): Promise<unknown>;
  /** Returns an RPC's output, otherwise null. Writes go one at a time. */
  sendWrite(request: RestconfRequest): Promise<unknown>;
  /** Waits, with a bound, while the switch rebuilds its datastore. Never rejects with a SwitchError. */
  waitUntilUnlocked(): Promise<void>;
  verifyLogin(): Promise<boolean>;
}

export function createRestconfClient(options: DriverOptions): RestconfClient {
  const { sendAuthenticatedRequest, verifyLogin } = createAuthenticatedSender(options);
  const pendingReadByPath = new Map<string, Promise<unknown>>();
  let previousWrite: Promise<unknown> = Promise.resolve();

  async function sendRequest(request: RestconfRequest, isTimeoutExpected = false): Promise<unknown> {
    let response: SwitchResponse;
    try {
      response = await sendAuthenticatedRequest(request);
    } catch (error) {
      const isExpected = isTimeoutExpected && hasErrorKind(error, 'timeout');
      const isConnectionFailure =
        isTransportError(error) || hasErrorKind(error, 'unauthorized', 'apiUnavailable');
      if (isConnectionFailure && !isExpected) options.onRequestSettled?.(error);
      throw error;
    }
    options.onRequestSettled?.(null);
    return parseRestconfReply(request, response);
  }

  /** A lock refusal applied nothing, so it is the only failure after which a write is sent again. */
  async function sendWhenUnlocked(request: RestconfRequest): Promise<unknown> {
    const deadline = options.getCurrentTime() + MAX_WRITE_DELAY_MS;
    for (const delayMs of LOCK_DELAYS_MS) {
      try {
        return await sendRequest(request);
      } catch (error) {
        if (!hasErrorKind(error, 'busy')) throw error;
        await options.waitForDelay(delayMs);
        if (options.getCurrentTime() > deadline) throw error;
      }
    }
    return sendRequest(request);
  }

  async function checkLock(): Promise<boolean> {
    try {
      return isDatastoreLocked(await sendRequest({ method: 'GET', path: DATASTORES_PATH }));
    } catch (error) {
      if (!(error instanceof SwitchError)) throw error;
      // The preceding write succeeded, so this read's failure must not be reported as that write's.
      return error.kind === 'busy';
    }
  }

  return {
    verifyLogin,

    readNode(path, { isTimeoutExpected } = {}) {
      const pendingRead =
        pendingReadByPath.get(path) ??
        sendRequest({ method: 'GET', path }, isTimeoutExpected).finally(() => pendingReadByPath.delete(path));
      pendingReadByPath.set(path, pendingRead);
      return pendingRead;
    },

    async sendWrite(request) {
      assertSafeRequest(request);
      // A read-back must not share a read that started before the write ended.
      const write = previousWrite
        .then(() => sendWhenUnlocked(request))
        .finally(() => pendingReadByPath.clear());
      previousWrite = write.catch(() => null);
      return write;
    },

    async waitUntilUnlocked() {
      for (const delayMs of LOCK_DELAYS_MS) {
        if (!(await checkLock())) return;
        await options.waitForDelay(delayMs);
      }
    },
  };
}
