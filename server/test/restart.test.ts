import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { Client } from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createDevice, putProfile, setUpDatabase } from './support/fixtures';
import { createProfileFields } from './support/createProfileFields';
import { startServerProcess } from './support/startServerProcess';
import { startTcpProxy } from './support/startTcpProxy';
import { runQuery } from './support/temporaryDatabase';

const getDatabaseUrl = setUpDatabase();

function waitUntil(isConditionMet) {
  return vi.waitUntil(isConditionMet, { timeout: 30_000, interval: 5 });
}

async function startServer(environment = {}) {
  const server = await startServerProcess({
    serverDirectory: path.join(__dirname, '..'),
    environment: { DATABASE_URL: getDatabaseUrl(), RATE_LIMIT_PER_MINUTE: '10000000', ...environment },
  });
  onTestFinished(() => server.stopProcess('SIGKILL'));
  return server;
}

/** Eight devices write new profiles continuously over keep-alive connections. */
function startWriteLoad(url) {
  const acknowledgedIds = [];
  const failureStatuses = [];
  let isRunning = true;

  async function writeProfiles(installId) {
    while (isRunning) {
      const profileId = randomUUID();
      const response = await fetch(`${url}/profiles/${profileId}`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${installId}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(createProfileFields()),
      }).catch(() => null);
      if (response?.ok) acknowledgedIds.push(profileId);
      else failureStatuses.push(response?.status);
    }
  }

  const writers = Array.from({ length: 8 }, () => writeProfiles(randomUUID()));

  async function stopWriters() {
    isRunning = false;
    await Promise.all(writers);
  }
  onTestFinished(stopWriters);

  function waitForGrowth(results) {
    const expectedCount = results.length + 25;
    return waitUntil(() => results.length >= expectedCount);
  }

  return {
    failureStatuses,
    waitForWrites: () => waitForGrowth(acknowledgedIds),
    waitForFailures: () => waitForGrowth(failureStatuses),
    async findLostWrites() {
      await stopWriters();
      const storedIds = new Set(
        (await runQuery(getDatabaseUrl(), 'select id from profiles')).map(({ id }) => id),
      );
      return acknowledgedIds.filter((id) => !storedIds.has(id));
    },
  };
}

it('answers 503 during database outages, then recovers with every acknowledged write', async () => {
  const proxy = await startTcpProxy(getDatabaseUrl());
  onTestFinished(proxy.stopProxy);
  const server = await startServer({ DATABASE_URL: proxy.databaseUrl });
  const load = startWriteLoad(server.url);
  await load.waitForWrites();

  for (let outageIndex = 0; outageIndex < 3; outageIndex++) {
    proxy.stopProxy();
    await load.waitForFailures();
    await proxy.restartProxy();
    await load.waitForWrites();
  }

  expect(await load.findLostWrites()).toEqual([]);
  expect(new Set(load.failureStatuses)).toEqual(new Set([503]));
});

it('keeps a small pool usable when PostgreSQL repeatedly terminates its backends', async () => {
  const load = startWriteLoad((await startServer({ DATABASE_POOL_SIZE: '2' })).url);
  await load.waitForWrites();

  for (let terminationIndex = 0; terminationIndex < 20; terminationIndex++) {
    await runQuery(
      getDatabaseUrl(),
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
    );
    await load.waitForWrites();
  }

  expect(await load.findLostWrites()).toEqual([]);
  expect(new Set(load.failureStatuses)).toEqual(new Set([503]));
});

it('loses no acknowledged write when the server is killed and restarted', async () => {
  const server = await startServer();
  const load = startWriteLoad(server.url);
  await load.waitForWrites();

  await server.stopProcess('SIGKILL');
  await startServer({ PORT: new URL(server.url).port });
  await load.waitForWrites();

  expect(await load.findLostWrites()).toEqual([]);
});

it('exits with code 0 on SIGTERM while keep-alive connections are busy', async () => {
  const server = await startServer();
  await startWriteLoad(server.url).waitForWrites();

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});

it('completes a request that is in flight at SIGTERM', async () => {
  const server = await startServer();
  const device = createDevice(server.url);
  const lockHolder = new Client({ connectionString: getDatabaseUrl() });
  await lockHolder.connect();
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('begin; lock table profiles');
  const status = putProfile(device).then((response) => response.status);
  const blockedQuery = "select from pg_locks where relation = 'profiles'::regclass and not granted";
  await waitUntil(async () => (await lockHolder.query(blockedQuery)).rowCount > 0);

  void server.stopProcess('SIGTERM');
  await vi.waitFor(() => expect(device.get('/health')).rejects.toThrow('ECONNREFUSED'), 30_000);
  await lockHolder.query('commit');

  expect(await status).toBe(200);
});
