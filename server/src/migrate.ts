import { parseConfig } from './config';
import { applyMigrations } from './database/applyMigrations';
import { exitWithError } from './exitWithError';

async function main(): Promise<void> {
  await applyMigrations(parseConfig(process.env).DATABASE_URL);
}

main().catch(exitWithError);
