import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { renderApiFiles } from '../scripts/renderApiFiles';
import * as tables from '../src/database/tables';

it('commits the current output of `npm run generate:api`', async () => {
  for (const { filePath, content } of await renderApiFiles()) {
    expect(readFileSync(filePath, 'utf8'), filePath).toBe(content);
  }
});

it('has a migration for every change to the tables', async () => {
  const snapshotDirectory = path.join(__dirname, '../migrations/meta');
  const latestFileName = readdirSync(snapshotDirectory)
    .sort()
    .findLast((fileName) => fileName.endsWith('_snapshot.json'));
  const latestSnapshot = JSON.parse(readFileSync(path.join(snapshotDirectory, latestFileName), 'utf8'));

  expect(await generateMigration(latestSnapshot, generateDrizzleJson(tables))).toEqual([]);
});
