import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { pino } from 'pino';
import { agent, type Agent, type Test } from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config';
import { applyMigrations } from '../../src/database/applyMigrations';
import { createDatabase } from '../../src/database/connection';
import { createApp } from '../../src/http/createApp';
import { createProfileFields } from './createProfileFields';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporaryDatabase';

/** Gives the calling test file a migrated database. Returns a getter for its URL. */
export function setUpDatabase(): () => string {
  let database: TemporaryDatabase;
  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await applyMigrations(database.databaseUrl);
  });
  afterAll(() => database?.dropDatabase());
  return () => database.databaseUrl;
}

/** Starts an in-process instance with its own pool and limiter, for the duration of the current test. */
export async function startInstance(databaseUrl: string, environment = {}) {
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const config = parseConfig({ ...environment, DATABASE_URL: databaseUrl });
  const database = createDatabase(config, logger);
  const server = createApp(config, database, logger).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(async () => {
    await once(server.close(), 'close');
    await database.$client.end();
  });
  return { server, database, logLines };
}

export function createDevice(server: Server | string, installId: string = randomUUID()): Agent {
  return agent(server).auth(installId, { type: 'bearer' });
}

export function putProfile(device: Agent, fields = {}, profileId: string = randomUUID()): Test {
  return device.put(`/profiles/${profileId}`).send(createProfileFields(fields));
}

export async function createLinkCode(device: Agent): Promise<string> {
  return (await device.post('/link-codes').send({ deviceName: 'Phone' }).expect(201)).body.code;
}

export function redeemLinkCode(device: Agent, code: string): Test {
  return device.post('/link-codes/redeem').send({ code, deviceName: 'Tablet' });
}
