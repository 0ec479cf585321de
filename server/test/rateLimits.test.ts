import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { deleteExpiredLinkAttempts } from '../src/sync/linkAttempts';
import { deleteExpiredLinkCodes } from '../src/sync/linkCodes';
import {
  createDevice,
  createLinkCode,
  putProfile,
  redeemLinkCode,
  setUpDatabase,
  startInstance,
} from './support/fixtures';
import { runQuery } from './support/temporaryDatabase';

const getDatabaseUrl = setUpDatabase();

async function startServer(environment) {
  return (await startInstance(getDatabaseUrl(), environment)).server;
}

/** Uses a new bearer on every call. */
function redeemUnknownCode(server) {
  return redeemLinkCode(createDevice(server), '0000-0000-0000');
}

beforeEach(async () => {
  await runQuery(getDatabaseUrl(), 'truncate link_attempts, link_codes');
});
afterEach(() => vi.useRealTimers());

describe('the request limit', () => {
  it('admits 1,000 writes by default', async () => {
    const device = createDevice(await startServer());
    const profileId = randomUUID();
    for (let index = 0; index < 1000; index++) await putProfile(device, {}, profileId);

    expect((await device.get('/profiles')).status).toBe(200);
  });

  it('counts every bearer of one address together', async () => {
    const server = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await createDevice(server).get('/profiles').expect(200);

    expect(await createDevice(server).get('/profiles')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { error: { code: 'rateLimited' } },
    });
  });
});

describe('the link attempt limit', () => {
  it('holds across instances, bearers and concurrent requests', async () => {
    const servers = [await startServer(), await startServer()];
    const responses = await Promise.all(
      Array.from({ length: 30 }, (_, index) => redeemUnknownCode(servers[index % 2])),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(20).fill(404),
      ...Array(10).fill(429),
    ]);
  });

  it('also refuses a valid code', async () => {
    const server = await startServer({ LINK_ATTEMPT_LIMIT: '1' });
    const code = await createLinkCode(createDevice(server));
    await redeemUnknownCode(server);

    expect((await redeemLinkCode(createDevice(server), code)).status).toBe(429);
  });

  it('starts a new window after 10 minutes', async () => {
    const server = await startServer({ LINK_ATTEMPT_LIMIT: '1' });
    await redeemUnknownCode(server);
    vi.setSystemTime(Date.now() + 600_000);

    expect((await redeemUnknownCode(server)).status).toBe(404);
    expect((await redeemUnknownCode(server)).status).toBe(429);
  });

  it.each([
    ['ignores X-Forwarded-For by default', '', '192.0.2.1', '192.0.2.2', 429],
    ['separates clients behind a trusted proxy', '1', '192.0.2.1', '192.0.2.2', 404],
    ['ignores an address that the client prepends', '1', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['counts an IPv6 /56 as one client', '1', '2001:db8:0:1::1', '2001:db8:0:2::2', 429],
    ['separates IPv4-mapped addresses', '1', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 404],
  ])('%s', async (_title, proxyCount, firstHeader, secondHeader, expectedStatus) => {
    const server = await startServer({ LINK_ATTEMPT_LIMIT: '1', TRUSTED_PROXY_COUNT: proxyCount });
    await redeemUnknownCode(server).set('X-Forwarded-For', firstHeader);

    expect((await redeemUnknownCode(server).set('X-Forwarded-For', secondHeader)).status).toBe(
      expectedStatus,
    );
  });
});

it.each([
  [9, 2],
  [10, 0],
])(
  'cleanup after %i minutes leaves %i of a link code and an attempt counter',
  async (minutes, expectedRowCount) => {
    const { server, database } = await startInstance(getDatabaseUrl());
    await createLinkCode(createDevice(server));
    await redeemUnknownCode(server);
    vi.setSystemTime(Date.now() + minutes * 60_000);

    await deleteExpiredLinkCodes(database);
    await deleteExpiredLinkAttempts(database);

    const rows = await runQuery(
      getDatabaseUrl(),
      'select 1 from link_codes union all select 1 from link_attempts',
    );
    expect(rows).toHaveLength(expectedRowCount);
  },
);
