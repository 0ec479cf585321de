/** An RFC 8040 error reply. */
export class RestconfError extends Error {
  constructor(
    readonly status: number,
    readonly tag: string,
    message: string,
    /** Explains a refusal to the developer; a switch does not send it. */
    readonly reason?: string,
  ) {
    super(message);
  }
}

export function createNotFoundError(): RestconfError {
  return new RestconfError(404, 'invalid-value', 'uri keypath not found');
}

export function createMalformedError(message: string): RestconfError {
  return new RestconfError(400, 'malformed-message', message);
}

/** A violated YANG constraint or a failed RPC, whose text the switch reports. */
export function createInvalidValueError(message: string): RestconfError {
  return new RestconfError(400, 'invalid-value', message);
}

/** IOS rejected a schema-valid write. The reply's body never says why. */
export function createRefusalError(reason: string): RestconfError {
  const message = 'inconsistent value: Device refused one or more commands';
  return new RestconfError(400, 'invalid-value', message, reason);
}
