import { createSwitchConnection } from '../src/lib/connection/createSwitchConnection';
import { createAppRuntime } from '../src/lib/createAppRuntime';
import type { TestConnection } from './createTestEnvironment';

/** Starts a new runtime on the same storage, as a launch after termination does, and connects it. */
export async function restartApp(testConnection: TestConnection): Promise<TestConnection> {
  await testConnection.runtime.persistor.flush();
  const runtime = createAppRuntime(testConnection.services);
  return {
    ...testConnection,
    runtime,
    connection: await createSwitchConnection(runtime, testConnection.profile),
  };
}
