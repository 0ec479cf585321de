/** The request got no HTTP reply. */
export const TRANSPORT_ERROR_KINDS = [
  'nameLookup',
  'connectionRefused',
  'unreachable',
  'connectionLost',
  'timeout',
  'cancelled',
  'tls',
  'pinMismatch',
  'localNetworkDenied',
] as const;

export type TransportErrorKind = (typeof TRANSPORT_ERROR_KINDS)[number];

export type SwitchErrorKind =
  | TransportErrorKind
  // The switch replied.
  | 'unauthorized'
  | 'privilege'
  | 'apiUnavailable'
  | 'featureDisabled'
  | 'unsupported'
  | 'rejected'
  | 'busy'
  | 'htmlReply'
  | 'truncatedReply'
  | 'unexpectedReply'
  | 'responseTooLarge'
  // The app sent nothing.
  | 'readOnly'
  | 'offline'
  | 'untrusted'
  | 'missingCredential'
  | 'unsafeText'
  | 'confirmationRequired';

/** Every failure of a request to a switch. `message` is for developers; describeError words it for users. */
export class SwitchError extends Error {
  readonly kind: SwitchErrorKind;
  /** The switch's own text, shown to the user. It must not contain a secret. */
  readonly switchMessage: string | null;

  constructor(kind: SwitchErrorKind, message: string, switchMessage: string | null = null) {
    super(message);
    this.name = 'SwitchError';
    this.kind = kind;
    this.switchMessage = switchMessage;
  }
}

export function hasErrorKind(error: unknown, ...kinds: readonly SwitchErrorKind[]): error is SwitchError {
  return error instanceof SwitchError && kinds.includes(error.kind);
}

export function isTransportError(error: unknown): error is SwitchError {
  return hasErrorKind(error, ...TRANSPORT_ERROR_KINDS);
}

/** True when the error concerns every request to the switch, not one resource. */
export function isConnectionError(error: unknown): error is SwitchError {
  return (
    isTransportError(error) ||
    hasErrorKind(error, 'unauthorized', 'apiUnavailable', 'offline', 'untrusted', 'missingCredential')
  );
}

/** The switch's licence level lacks a feature. */
export class LicenceError extends SwitchError {
  constructor(featureName: string) {
    super(
      'unsupported',
      `${featureName} needs licence level network-advantage; the switch has network-essentials`,
    );
    this.name = 'LicenceError';
  }
}
