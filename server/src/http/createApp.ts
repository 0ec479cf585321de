import cors from 'cors';
import express, { json, type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { ApiError } from '../ApiError';
import type { Config } from '../config';
import type { Database } from '../database/connection';
import { syncGroups } from '../database/tables';
import { MAX_BODY_BYTES } from '../limits';
import { createRequestLogger } from './createRequestLogger';
import { createSyncRouter } from './createSyncRouter';
import { handleError } from './handleError';
import { createRequestLimiter } from './rateLimits';

export function createApp(config: Config, database: Database, logger: Logger): Express {
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.disable('etag');

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Replies differ by bearer, and a phone's HTTP cache would write them to disk.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  if (config.CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Retry-After'] }));
  }

  app.get('/health', async (_request, response) => {
    // Reading a table also fails on a database that was never migrated.
    await database.select().from(syncGroups).limit(1);
    response.json({ status: 'ok' });
  });

  app.use(createRequestLimiter(config.RATE_LIMIT_PER_MINUTE));
  app.use(json({ limit: MAX_BODY_BYTES, inflate: false }));
  app.use(createSyncRouter(config, database));
  app.use((request) => {
    throw new ApiError('notFound', `No route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
