import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

export async function runQuery(
  databaseUrl: string,
  query: string,
  parameters: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(query, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const administratorUrl = process.env.DATABASE_URL;
  if (!administratorUrl)
    throw new Error('DATABASE_URL must name a PostgreSQL role that may create databases');

  const databaseName = `trunkline_test_${randomBytes(8).toString('hex')}`;
  await runQuery(administratorUrl, `create database ${databaseName}`);
  const databaseUrl = new URL(administratorUrl);
  databaseUrl.pathname = `/${databaseName}`;
  return {
    databaseUrl: databaseUrl.href,
    async dropDatabase() {
      await runQuery(administratorUrl, `drop database ${databaseName} with (force)`);
    },
  };
}
