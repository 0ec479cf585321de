import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { startServerProcess } from '../../server/test/support/startServerProcess';
import { createTemporaryDatabase } from '../../server/test/support/temporaryDatabase';

// Relative to the repository root, because the benchmark runner bundles this file to another directory.
const SERVER_DIRECTORY = path.resolve('server');

export interface SyncServer {
  url: string;
  databaseUrl: string;
  processId: number;
  /** Stops the server and drops its database. */
  stopServer(): Promise<void>;
}

interface SyncServerOptions {
  /** Server configuration, such as CORS_ORIGINS for a browser test. */
  environment?: Record<string, string>;
  /** Runs server/dist, which the caller must have built. */
  isCompiled?: boolean;
}

/** Starts the real server on a free loopback port and a migrated temporary database. */
export async function startSyncServer({
  environment,
  isCompiled,
}: SyncServerOptions = {}): Promise<SyncServer> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  try {
    execFileSync('npm', ['run', 'db:migrate'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
    const { url, processId, stopProcess } = await startServerProcess({
      serverDirectory: SERVER_DIRECTORY,
      environment: { ...environment, DATABASE_URL: databaseUrl },
      isCompiled,
    });
    return { url, databaseUrl, processId, stopServer: () => stopProcess().then(dropDatabase) };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}
