import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  processId: number;
  /** Resolves with the exit code, or null if the signal ended the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

interface ServerProcessOptions {
  serverDirectory: string;
  environment: Record<string, string>;
  /** Runs `npm start`, which needs a build, instead of the TypeScript source. */
  isCompiled?: boolean;
}

/** Starts the server on a free loopback port, unless `environment` sets PORT. */
export function startServerProcess({
  serverDirectory,
  environment,
  isCompiled,
}: ServerProcessOptions): Promise<ServerProcess> {
  const [command, commandArguments] = isCompiled
    ? ['npm', ['start', '--silent']]
    : [process.execPath, ['--import', 'tsx', 'src/main.ts']];
  const child = spawn(command, commandArguments, {
    cwd: serverDirectory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));

  function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code} before listening`)));
    // The first log line holds the address. The interface keeps draining the pipe after it.
    createInterface({ input: child.stdout }).once('line', (line) => {
      const { pid, address } = JSON.parse(line) as { pid: number; address: { port: number } };
      resolve({ url: `http://127.0.0.1:${address.port}`, processId: pid, stopProcess });
    });
  });
}
