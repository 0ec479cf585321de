import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runExpoTool } from './runExpoTool';

const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const EXPORT_TIMEOUT_MS = 600_000;

let outputDirectory;

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-export-'));
  const platformOptions = ['--platform', 'ios', '--platform', 'android'];
  runExpoTool('expo', ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  let bundle;
  let sourcePaths;

  beforeAll(() => {
    const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
    bundle = readOutputFile(bundlePath);
    const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));
    sourcePaths = sources.map((source) => source.replace(PROJECT_ROOT, '').replace(/^\//, ''));
    process.stdout.write(`${platform} Hermes bundle: ${bundle.length} of ${MAX_BUNDLE_BYTES} bytes\n`);
  });

  it('contains the production entry and the native transport', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['index.ts', 'src/lib/transport/createNativeSwitchTransport.ts']),
    );
  });

  it('contains nothing from dev/, test/ or server/', () => {
    expect(sourcePaths.filter((sourcePath) => /^(dev|test|server)\/|\.test\.tsx?$/.test(sourcePath))).toEqual(
      [],
    );
  });

  it('is Hermes bytecode', () => {
    expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_BYTECODE_MAGIC);
  });

  it('is at most 7 MB', () => {
    expect(bundle.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});
