import { hasErrorKind, isTransportError } from './switchError';

const REPORTED_ERROR_KINDS = [
  'cancelled',
  'offline',
  'localNetworkDenied',
  'untrusted',
  'pinMismatch',
  'tls',
  'missingCredential',
  'unauthorized',
  'privilege',
  'apiUnavailable',
] as const;

/** Why a switch was not read. `loginWithheld` means that another switch refused the same login. */
export type FailureReason =
  (typeof REPORTED_ERROR_KINDS)[number] | 'unreachable' | 'loginWithheld' | 'readFailed';

export function getFailureReason(error: unknown): FailureReason {
  const reportedKind = REPORTED_ERROR_KINDS.find((kind) => hasErrorKind(error, kind));
  return reportedKind ?? (isTransportError(error) ? 'unreachable' : 'readFailed');
}
