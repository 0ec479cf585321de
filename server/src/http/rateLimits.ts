import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '../ApiError';
import type { Database } from '../database/connection';
import { recordLinkAttempt } from '../sync/linkAttempts';

/** Counts per client address, because anyone can generate a new bearer. */
export function createRequestLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // The library's configuration checks print header values that the client controls.
    validate: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rateLimited', `The client address exceeded ${limitPerMinute} requests per minute`)),
  });
}

/** Counts in PostgreSQL, so that neither another instance nor a restart resets the attempt count. */
export function createLinkAttemptLimiter(database: Database, attemptLimit: number): RequestHandler {
  return async (request, response, next) => {
    const { attemptCount, expiresAt } = await recordLinkAttempt(database, ipKeyGenerator(request.ip ?? ''));
    if (attemptCount > attemptLimit) {
      response.setHeader('Retry-After', Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
      throw new ApiError('rateLimited', `The client address exceeded ${attemptLimit} link attempts`);
    }
    next();
  };
}
