import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDevice, putProfile, setUpDatabase, startInstance } from './support/fixtures';
import { seedGroups } from './support/seedGroups';
import { startTcpProxy } from './support/startTcpProxy';

const getDatabaseUrl = setUpDatabase();
let server, device;

function expectError(response, expectedStatus, expectedCode, expectedText = '') {
  expect(response.status).toBe(expectedStatus);
  expect(response.body).toEqual({
    error: { code: expectedCode, message: expect.stringContaining(expectedText) },
  });
}

beforeEach(async () => {
  ({ server } = await startInstance(getDatabaseUrl()));
  device = createDevice(server);
});

describe('PUT /profiles/:id', () => {
  it.each([
    ['password', 'value'],
    ['pinnedFingerprint', 'ab12'],
    ['credentialRef', 'credential-1'],
    ['name', ''],
    ['name', 'x'.repeat(65)],
    ['name', 'leaf\0'],
    ['site', '\ud83d'],
    ['host', 'user:value@leaf-1'],
    ['port', 65_536],
    ['port', '443'],
    ['trustMode', 'none'],
    ['deleted', undefined],
    ['updatedAt', '2025-02-30T00:00:00Z'],
    ['updatedAt', '2025-03-01T12:00:00'],
    ['updatedAt', '0000-01-01T00:00:00Z'],
  ])('refuses %s = %j and names the member', async (member, value) => {
    expectError(await putProfile(device, { [member]: value }), 400, 'invalidRequest', member);
  });

  it.each(['7', '%E0%A4%A'])('refuses the ID %s', async (profileId) => {
    expectError(await putProfile(device, {}, profileId), 400, 'invalidRequest');
  });

  it.each(['{"name":', '[]', ''])('refuses the body %j', async (body) => {
    expectError(await device.put(`/profiles/${randomUUID()}`).type('json').send(body), 400, 'invalidRequest');
  });

  it('refuses a body above 16 kB', async () => {
    expectError(await putProfile(device, { vrfNote: 'x'.repeat(16_384) }), 413, 'bodyTooLarge');
  });

  it('returns an upper-case ID in lower case', async () => {
    const profileId = randomUUID();
    expect((await putProfile(device, {}, profileId.toUpperCase())).body.id).toBe(profileId);
  });

  it('refuses to restore a tombstone in a full group', async () => {
    const [installId, profileId] = [randomUUID(), randomUUID()];
    await seedGroups(getDatabaseUrl(), [installId], 5000);
    const fullDevice = createDevice(server, installId);
    await putProfile(fullDevice, { deleted: true }, profileId).expect(200);

    const response = await putProfile(fullDevice, { updatedAt: new Date().toISOString() }, profileId);
    expectError(response, 409, 'profileLimitExceeded');
  });

  it('refuses a new ID in a group of 50,000 tombstones', async () => {
    const installId = randomUUID();
    await seedGroups(getDatabaseUrl(), [installId], 50_000, { deleted: true });

    expectError(await putProfile(createDevice(server, installId)), 409, 'profileLimitExceeded', 'tombstones');
  });
});

describe('GET /profiles', () => {
  it.each(['since=yesterday', 'since=', 'since=1&since=2', 'since=9999-12-31T23:59:59-23:00'])(
    'refuses %s',
    async (query) => {
      expectError(await device.get(`/profiles?${query}`), 400, 'invalidRequest', 'since');
    },
  );

  it('delivers a record written after the server clock moved backwards', async () => {
    await putProfile(device);
    const { nextSince } = (await device.get('/profiles')).body;
    vi.setSystemTime(Date.now() - 3_600_000);
    onTestFinished(vi.useRealTimers);
    const { body: profile } = await putProfile(device);

    expect((await device.get('/profiles').query({ since: nextSince })).body.profiles).toEqual([profile]);
  });

  it('forbids caching', async () => {
    expect((await device.get('/profiles')).headers['cache-control']).toBe('no-store');
  });
});

describe('authentication', () => {
  it.each([
    ['get', '/profiles'],
    ['put', '/profiles/1'],
    ['post', '/link-codes'],
    ['post', '/link-codes/redeem'],
    ['get', '/devices'],
    ['delete', '/devices/1'],
    ['delete', '/group'],
  ])('is required for %s %s', async (method, path) => {
    expectError(await request(server)[method](path), 401, 'unauthorized');
  });

  it.each(['undefined', '00000000-0000-0000-0000-000000000000'])('refuses the bearer %s', async (bearer) => {
    expectError(await createDevice(server, bearer).get('/profiles'), 401, 'unauthorized');
  });

  it('ignores the letter case of the bearer', async () => {
    const installId = randomUUID();
    await putProfile(createDevice(server, installId));

    expect((await createDevice(server, installId.toUpperCase()).get('/profiles')).body.profiles).toHaveLength(
      1,
    );
  });

  it('does not accept a listed device ID as a bearer of its group', async () => {
    await putProfile(device);
    const [{ id }] = (await device.get('/devices')).body.devices;

    expect((await createDevice(server, id).get('/profiles')).body.profiles).toEqual([]);
  });
});

describe('CORS', () => {
  it.each([
    ['', undefined],
    ['http://localhost:9000', undefined],
    ['http://localhost:9000, http://localhost:8081', 'http://localhost:8081'],
  ])('with CORS_ORIGINS=%j allows %s', async (origins, expectedOrigin) => {
    const instance = await startInstance(getDatabaseUrl(), { CORS_ORIGINS: origins });
    const { headers } = await request(instance.server)
      .options('/profiles')
      .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Method': 'GET' });

    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  });
});

describe('GET /health', () => {
  it('succeeds without a bearer', async () => {
    expect((await request(server).get('/health')).body).toEqual({ status: 'ok' });
  });

  it('answers 503 while the database is unreachable', async () => {
    const proxy = await startTcpProxy(getDatabaseUrl());
    const instance = await startInstance(proxy.databaseUrl);
    proxy.stopProxy();

    expectError(await request(instance.server).get('/health'), 503, 'unavailable');
  });
});

it('answers an unknown route in the error format', async () => {
  expectError(await device.get('/switches'), 404, 'notFound');
});
