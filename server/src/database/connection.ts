import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { describeError } from '../describeError';

export type Database = NodePgDatabase & { $client: Pool };
/** The pool or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

class DatabaseConnectionError extends Error {}

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 5000,
    statement_timeout: 10_000,
    // Client-side, for a database host that disappears without closing the socket.
    query_timeout: 12_000,
    // Releases the group locks of an instance that disappears in the same way.
    idle_in_transaction_session_timeout: 10_000,
  });
  // An 'error' event without a listener ends the process. The pool listens to idle clients only; a
  // checked-out client reports the same failure through its next query.
  pool.on('error', (error) => logger.warn({ error: describeError(error) }, 'Idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool);
}

/**
 * Checks the client out itself: `database.transaction` never releases one whose BEGIN fails, so database
 * restarts would exhaust the pool. A client whose query failed is destroyed instead of reused.
 */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new DatabaseConnectionError('Cannot connect to DATABASE_URL', { cause });
  });
  try {
    // Rereading after a row lock requires a snapshot per statement, whatever the database's default is.
    const result = await drizzle(client).transaction(runQueries, { isolationLevel: 'read committed' });
    client.release();
    return result;
  } catch (error) {
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // Any other cause is a socket failure or a client-side timeout.
  return error.cause instanceof DatabaseError ? OUTAGE_SQLSTATE_PATTERN.test(error.cause.code ?? '') : true;
}
