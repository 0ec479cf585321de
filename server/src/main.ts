import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { pino } from 'pino';
import { parseConfig } from './config';
import { createDatabase } from './database/connection';
import { describeError } from './describeError';
import { exitWithError } from './exitWithError';
import { createApp } from './http/createApp';
import { deleteExpiredLinkAttempts } from './sync/linkAttempts';
import { deleteExpiredLinkCodes } from './sync/linkCodes';

const CLEANUP_INTERVAL_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
/** Above the usual 60 s idle timeout of a load balancer, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function drainServer(server: Server): Promise<void> {
  // close() ends idle connections only; a busy keep-alive connection would stay open indefinitely.
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  server.keepAliveTimeout = 1;
  await once(server.close(), 'close');
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const database = createDatabase(config, logger);
  const terminationSignal = waitForTerminationSignal();

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(config, database, logger),
  );
  await once(server.listen(config.PORT, config.HOST), 'listening');
  logger.info({ address: server.address() }, 'Listening');

  const cleanupTimer = setInterval(() => {
    Promise.all([deleteExpiredLinkCodes(database), deleteExpiredLinkAttempts(database)]).catch(
      (error: unknown) => logger.warn({ error: describeError(error) }, 'Deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);

  logger.info({ signal: await terminationSignal }, 'Shutting down');
  setTimeout(
    () => exitWithError(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  clearInterval(cleanupTimer);
  await drainServer(server);
  await database.$client.end();
}

main().catch(exitWithError);
