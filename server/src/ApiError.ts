export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  timestampInFuture: 400,
  unauthorized: 401,
  notFound: 404,
  linkCodeInvalid: 404,
  alreadyLinked: 409,
  profileLimitExceeded: 409,
  bodyTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** A failure whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
