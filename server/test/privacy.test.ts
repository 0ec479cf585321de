import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createDevice, createLinkCode, putProfile, setUpDatabase, startInstance } from './support/fixtures';
import { runQuery } from './support/temporaryDatabase';

const getDatabaseUrl = setUpDatabase();
let installId, device, logLines, marker;

async function dumpDatabase() {
  const [{ dump }] = await runQuery(
    getDatabaseUrl(),
    "select schema_to_xml('public', true, false, '') as dump",
  );
  return dump;
}

beforeEach(async () => {
  const instance = await startInstance(getDatabaseUrl());
  logLines = instance.logLines;
  installId = randomUUID();
  device = createDevice(instance.server, installId);
  marker = `marker-${randomUUID()}`;
});

describe('the log', () => {
  it('holds only the method, route pattern and status of a request', async () => {
    await putProfile(device).query({ host: marker });

    const { level, time, pid, hostname, responseTime, msg, ...requestData } = JSON.parse(logLines[0]);
    expect(requestData).toEqual({ req: { method: 'PUT' }, res: { route: '/profiles/:id', statusCode: 200 } });
  });

  it.each([
    ['a refused member', () => putProfile(device, { password: marker, [marker]: 1 })],
    ['malformed JSON', () => device.put('/profiles/1').type('json').send(`{${marker}`)],
    ['an unknown path', () => device.get(`/${marker}`)],
  ])('omits %s', async (_title, sendRequest) => {
    await sendRequest();

    expect(logLines).toEqual([expect.not.stringContaining(marker)]);
  });

  it('holds the SQLSTATE of a failed query without its parameters or row', async () => {
    await runQuery(
      getDatabaseUrl(),
      'alter table profiles add constraint injected_failure check (false) not valid',
    );
    onTestFinished(() => runQuery(getDatabaseUrl(), 'alter table profiles drop constraint injected_failure'));

    await putProfile(device, { host: marker, vrfNote: `\n    at ${marker}` }).expect(500);

    expect(JSON.parse(logLines[0]).err.cause.code).toBe('23514');
    expect(logLines.join()).not.toContain(marker);
  });
});

describe('the database', () => {
  it('holds neither the install ID nor the link code', async () => {
    await putProfile(device, { name: marker });
    const code = await createLinkCode(device);

    const dump = await dumpDatabase();
    expect(dump).toContain(marker);
    for (const secret of [installId, code, code.replaceAll('-', '')]) expect(dump).not.toContain(secret);
  });

  it('is unchanged by a request with a password', async () => {
    const expectedDump = await dumpDatabase();
    await putProfile(device, { password: marker });

    expect(await dumpDatabase()).toBe(expectedDump);
  });

  it.each([
    ['an erase', () => '/group'],
    ['unlinking its last device', (deviceId) => `/devices/${deviceId}`],
  ])('keeps no row of a group after %s', async (_title, getPath) => {
    const expectedDump = await dumpDatabase();
    await putProfile(device);
    await createLinkCode(device);
    const [{ id }] = (await device.get('/devices')).body.devices;

    await device.delete(getPath(id)).expect(204);

    expect(await dumpDatabase()).toBe(expectedDump);
  });
});
