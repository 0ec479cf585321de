/** For startup and migration failures, whose messages hold no request data. */
export function exitWithError(error: Error): never {
  const causeSuffix = error.cause instanceof Error ? ` (${error.cause.message})` : '';
  console.error(`Sync server: ${error.message}${causeSuffix}`);
  process.exit(1);
}
