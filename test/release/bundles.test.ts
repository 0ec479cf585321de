import licences from '../../src/screens/settings/licences.generated.json';
import { exportBundles, listBundledPackages } from './exportBundles';

const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const EXPORT_TIMEOUT_MS = 600_000;

let bundles;

beforeAll(() => {
  bundles = exportBundles();
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  let bytecode;
  let sourcePaths;

  beforeAll(() => {
    ({ bytecode, sourcePaths } = bundles[platform]);
    process.stdout.write(`${platform} Hermes bundle: ${bytecode.length} of ${MAX_BUNDLE_BYTES} bytes\n`);
  });

  it('has every package in the list that `npm run generate:licences` writes', () => {
    const listedNames = licences.map(({ name }) => name);
    const bundledNames = [...listBundledPackages(sourcePaths).keys()];
    expect(bundledNames).toContain('react-native');
    expect(bundledNames.filter((name) => !listedNames.includes(name))).toEqual([]);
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
    expect(bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_BYTECODE_MAGIC);
  });

  it('is at most 7 MB', () => {
    expect(bytecode.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});
