import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';
import { ApiError, STATUS_BY_ERROR_CODE } from '../ApiError';
import { isDatabaseOutage } from '../database/connection';
import { formatValidationError } from '../formatValidationError';
import { MAX_BODY_BYTES } from '../limits';

/** Express and its body parser set `status` on the errors that a client causes. */
type RequestError = Error & { status?: number };

function convertToApiError(error: RequestError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError('invalidRequest', formatValidationError(error));
  if (isDatabaseOutage(error)) return new ApiError('unavailable', 'The database is unavailable');
  if (error.status === 413)
    return new ApiError('bodyTooLarge', `The body must be at most ${MAX_BODY_BYTES} bytes`);
  if (error.status !== undefined && error.status < 500) {
    return new ApiError(
      'invalidRequest',
      'The path must be percent-encoded and the body must be uncompressed UTF-8 JSON',
    );
  }
  return new ApiError('internalError', 'Internal server error');
}

export function handleError(
  error: RequestError,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { code, message } = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  // The request logger reads response.err.
  if (status >= 500) response.err = error;
  if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  response.status(status).json({ error: { code, message } });
}
