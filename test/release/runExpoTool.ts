import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Runs an installed command as a release build would, and returns its standard output. */
export function runExpoTool(
  command: 'expo' | 'expo-modules-autolinking',
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), commandArguments, {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
