import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

/** The app runs without the sync server, so the server's exit does not end this process. */
function startSyncServer(): void {
  if (!existsSync('server/node_modules')) {
    console.log('The sync server is not started: run `npm --prefix server ci` first.');
    return;
  }
  spawn('npm --silent --prefix server run dev', {
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { CORS_ORIGINS: 'http://localhost:8081,http://127.0.0.1:8081', ...process.env },
  });
}

startSyncServer();

// Offline mode skips Expo's account and version lookups, which fail on a management network.
const metroProcess = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--dev-client', ...process.argv.slice(2), './dev'],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  },
);
metroProcess.on('exit', (exitCode) => (process.exitCode = exitCode ?? 1));
