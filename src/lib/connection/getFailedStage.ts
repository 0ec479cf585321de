import { hasErrorKind, isTransportError, SwitchError } from '../model/switchError';

type ConnectStage = 'nameLookup' | 'connection' | 'tls' | 'login' | 'api';

/** null for an error that did not come from the switch, such as a secure-store failure. */
export function getFailedStage(error: unknown): ConnectStage | null {
  if (hasErrorKind(error, 'nameLookup')) return 'nameLookup';
  if (hasErrorKind(error, 'tls', 'pinMismatch')) return 'tls';
  if (hasErrorKind(error, 'unauthorized', 'privilege')) return 'login';
  if (hasErrorKind(error, 'offline') || isTransportError(error)) return 'connection';
  return error instanceof SwitchError ? 'api' : null;
}
