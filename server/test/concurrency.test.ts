import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { applyMigrations } from '../src/database/applyMigrations';
import {
  createDevice,
  createLinkCode,
  putProfile,
  redeemLinkCode,
  setUpDatabase,
  startInstance,
} from './support/fixtures';
import { createTemporaryDatabase, runQuery } from './support/temporaryDatabase';

const getDatabaseUrl = setUpDatabase();
let instances;

/** Even and odd indexes reach different instances. */
function connectDevice(index, installId) {
  return createDevice(instances[index % 2].server, installId);
}

function runConcurrently(count, runOperation) {
  return Promise.all(Array.from({ length: count }, (_, index) => runOperation(index)));
}

async function putProfilesInSequence(device, count) {
  for (let index = 0; index < count; index++) await putProfile(device).expect(200);
}

beforeEach(async () => {
  instances = [await startInstance(getDatabaseUrl()), await startInstance(getDatabaseUrl())];
  await runQuery(getDatabaseUrl(), 'delete from link_attempts');
});

it('creates one group for concurrent first writes', async () => {
  const installId = randomUUID();
  await runConcurrently(20, (index) => putProfile(connectDevice(index, installId)).expect(200));

  expect((await connectDevice(0, installId).get('/profiles')).body.profiles).toHaveLength(20);
});

it('keeps the greatest updatedAt among concurrent writes of one profile', async () => {
  const [installId, profileId] = [randomUUID(), randomUUID()];
  await runConcurrently(40, (index) => {
    const updatedAt = new Date(1000 - index).toISOString();
    return putProfile(connectDevice(index, installId), { updatedAt }, profileId).expect(200);
  });

  const { body } = await connectDevice(0, installId).get('/profiles');
  expect(body.profiles).toMatchObject([{ updatedAt: '1970-01-01T00:00:01.000Z' }]);
});

it('delivers each record once to a reader that polls during concurrent commits', async () => {
  const installId = randomUUID();
  const receivedIds = [];
  let since;
  async function pollProfiles() {
    const { body } = await connectDevice(0, installId).get('/profiles').query({ since });
    receivedIds.push(...body.profiles.map(({ id }) => id));
    since = body.nextSince;
  }

  let isWriting = true;
  const writes = runConcurrently(10, (index) =>
    putProfilesInSequence(connectDevice(index, installId), 20),
  ).finally(() => (isWriting = false));
  while (isWriting) await pollProfiles();
  await writes;
  await pollProfiles();

  expect(receivedIds).toHaveLength(200);
  expect(new Set(receivedIds).size).toBe(200);
});

it('admits one of several devices that redeem a code concurrently', async () => {
  const code = await createLinkCode(connectDevice(0));
  const responses = await runConcurrently(6, (index) => redeemLinkCode(connectDevice(index), code));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404, 404, 404]);
});

it("links two devices that redeem each other's codes concurrently", async () => {
  const [phone, tablet] = [connectDevice(0), connectDevice(1)];
  const [phoneCode, tabletCode] = [await createLinkCode(phone), await createLinkCode(tablet)];
  const responses = await Promise.all([redeemLinkCode(phone, tabletCode), redeemLinkCode(tablet, phoneCode)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('loses no write that overlaps a link', async () => {
  const [phone, tablet] = [connectDevice(0), connectDevice(1)];
  const code = await createLinkCode(phone);
  await putProfile(tablet);
  await Promise.all([
    runConcurrently(8, (index) => putProfilesInSequence([phone, tablet][index % 2], 10)),
    redeemLinkCode(tablet, code).expect(200),
  ]);

  expect((await phone.get('/profiles')).body.profiles).toHaveLength(81);
});

it('migrates once when several instances migrate concurrently', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  await runConcurrently(3, () => applyMigrations(databaseUrl));

  const hashQuery = 'select hash from drizzle.__drizzle_migrations order by id';
  expect(await runQuery(databaseUrl, hashQuery)).toEqual(await runQuery(getDatabaseUrl(), hashQuery));
});
