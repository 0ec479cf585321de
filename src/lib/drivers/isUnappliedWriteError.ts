import { hasErrorKind, type SwitchError } from '../model/switchError';

/** True when a write request was never sent, or was refused as a whole. Other errors leave its outcome unknown. */
export function isUnappliedWriteError(error: unknown): error is SwitchError {
  return hasErrorKind(
    error,
    'readOnly',
    'offline',
    'untrusted',
    'missingCredential',
    'unsafeText',
    'nameLookup',
    'connectionRefused',
    'pinMismatch',
    'localNetworkDenied',
    'unauthorized',
    'privilege',
    'busy',
  );
}
