import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

const CLIENT_SOURCE_DIRECTORY = path.join(
  __dirname,
  '../../modules/switch-transport/android/src/main/java/app/trunkline/switchtransport',
);
const ANDROID_ONLY_FILES = ['SwitchTransportModule.kt', 'LocalNetwork.kt'];
const DEBIAN_OKHTTP_JARS = ['/usr/share/java/okhttp.jar', '/usr/share/java/okio.jar'];

function assertPrerequisites(okHttpJars: string[]): void {
  for (const command of ['kotlinc', 'java', 'keytool']) {
    if (!which.sync(command, { nothrow: true })) throw new Error(`${command} must be on PATH`);
  }
  for (const jar of okHttpJars) {
    if (!existsSync(jar))
      throw new Error(`${jar} does not exist; set OKHTTP_CLASSPATH to the OkHttp and Okio jars`);
  }
}

function compileBridge(okHttpJars: string[], bridgeJar: string): void {
  const sourceFiles = readdirSync(CLIENT_SOURCE_DIRECTORY)
    .filter((fileName) => !ANDROID_ONLY_FILES.includes(fileName))
    .map((fileName) => path.join(CLIENT_SOURCE_DIRECTORY, fileName))
    .concat(path.join(__dirname, 'StdioBridge.kt'));
  const options = ['-classpath', okHttpJars.join(path.delimiter), '-include-runtime', '-d', bridgeJar];
  execFileSync('kotlinc', [...options, ...sourceFiles], { stdio: 'inherit' });
}

function main(): void {
  const okHttpJars = process.env.OKHTTP_CLASSPATH?.split(path.delimiter) ?? DEBIAN_OKHTTP_JARS;
  assertPrerequisites(okHttpJars);
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-native-'));
  try {
    const bridgeJar = path.join(buildDirectory, 'bridge.jar');
    compileBridge(okHttpJars, bridgeJar);
    const testFiles = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.spec.ts'));
    const { status } = spawnSync(
      process.execPath,
      ['--import', 'tsx', '--test', '--test-reporter', 'spec', '--test-timeout', '120000', ...testFiles],
      {
        cwd: __dirname,
        env: { ...process.env, CLASSPATH: [bridgeJar, ...okHttpJars].join(path.delimiter) },
        stdio: 'inherit',
      },
    );
    process.exitCode = status ?? 1;
  } finally {
    rmSync(buildDirectory, { recursive: true });
  }
}

main();
