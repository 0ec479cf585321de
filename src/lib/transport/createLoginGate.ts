import { hasErrorKind, isTransportError, type SwitchError } from '../model/switchError';

export type LoginGate = <Result>(sendAuthenticatedRequest: () => Promise<Result>) => Promise<Result>;

/** NX-API has four workers and rejects excess requests. */
const MAX_CONCURRENT_REQUESTS = 4;

/**
 * Repeated failed logins lock a TACACS+ account. The gate sends one request at a time until one has
 * succeeded, and sends nothing after an `unauthorized` error. A new credential gets a new gate.
 * A password can change between polls, so an idle gate starts with one request again once `hasProofExpired`.
 */
export function createLoginGate(hasProofExpired = () => false): LoginGate {
  const queue: { resolve(): void; reject(error: SwitchError): void }[] = [];
  let activeCount = 0;
  let isLoginProven = false;
  let loginError: SwitchError | null = null;

  function startQueuedRequests(): void {
    while (queue.length > 0 && activeCount < (isLoginProven ? MAX_CONCURRENT_REQUESTS : 1)) {
      activeCount++;
      queue.shift()?.resolve();
    }
  }

  function rejectQueuedRequests(error: SwitchError): void {
    for (const { reject } of queue.splice(0)) reject(error);
  }

  return async function passLoginGate(sendAuthenticatedRequest) {
    if (loginError) throw loginError;
    if (activeCount === 0 && hasProofExpired()) isLoginProven = false;
    await new Promise<void>((resolve, reject) => {
      queue.push({ resolve, reject });
      startQueuedRequests();
    });

    try {
      const result = await sendAuthenticatedRequest();
      isLoginProven = true;
      return result;
    } catch (error) {
      if (hasErrorKind(error, 'unauthorized')) {
        loginError = error;
        rejectQueuedRequests(error);
      } else if (!isLoginProven && isTransportError(error)) {
        // Each queued request would otherwise wait for its own timeout in turn.
        rejectQueuedRequests(error);
      }
      throw error;
    } finally {
      activeCount--;
      startQueuedRequests();
    }
  };
}
