import { z } from 'zod';

/** Converts a document's data from one schema version to the next. */
export type Migration = (data: unknown) => unknown;

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schemaVersion must be at most ${supportedVersion}; received ${storedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

const documentSchema = z.object({ schemaVersion: z.int().min(1), data: z.unknown() });

/** The first schema version is 1, and each migration adds one. */
export function serializeDocument(data: unknown, migrations: readonly Migration[]): string {
  return JSON.stringify({ schemaVersion: migrations.length + 1, data });
}

/** Returns the data at the current schema version. Throws for text that is not a document or is from a later release. */
export function parseDocument(text: string, migrations: readonly Migration[]): unknown {
  const { schemaVersion, data } = documentSchema.parse(JSON.parse(text));
  if (schemaVersion > migrations.length + 1) throw new NewerSchemaError(schemaVersion, migrations.length + 1);
  return migrations.slice(schemaVersion - 1).reduce((olderData, migrateData) => migrateData(olderData), data);
}
