import { hasErrorKind, isTransportError, type SwitchError } from '../model/switchError';

export type LoginGate = <Result>(sendAuthenticatedRequest: () => Promise<Result>) => Promise<Result>;

/**
 * Repeated failed logins lock a TACACS+ account. The gate sends one request at a time until one has
 * succeeded, and sends nothing after an `unauthorized` error. A new credential gets a new gate.
 */
export function createLoginGate(): LoginGate {
  let isLoginProven = false;
  let loginError: SwitchError | null = null;
  let pendingLogin: Promise<unknown> | null = null;

  return async function passLoginGate(sendAuthenticatedRequest) {
    while (!isLoginProven && pendingLogin) {
      const pendingError = await pendingLogin;
      // Sharing a transport failure keeps each queued request from waiting for its own timeout.
      if (isTransportError(pendingError)) throw pendingError;
    }
    if (loginError) throw loginError;

    const result = sendAuthenticatedRequest();
    const outcome = result.then(
      () => {
        isLoginProven = true;
      },
      (error: unknown) => {
        if (hasErrorKind(error, 'unauthorized')) loginError = error;
        pendingLogin = null;
        return error;
      },
    );
    if (!isLoginProven) pendingLogin = outcome;
    return result;
  };
}
