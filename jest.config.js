const esModulePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  'crypto-es',
  'asn1js',
];

// SWC is many times faster than Babel, and keeps the syntax that Node runs natively.
function createSwcTransformer(parser) {
  return ['@swc/jest', { jsc: { parser, transform: { react: { runtime: 'automatic' } } } }];
}

// React Native and Expo are left to the preset's Babel, which strips Flow and inlines the platform.
const swcPathPattern = '^(?!.*/node_modules/(@?react-native|(jest-|@)?expo|expo-[^/]+)/).*';

const sharedConfig = {
  transform: {
    [`${swcPathPattern}\\.tsx?$`]: createSwcTransformer({ syntax: 'typescript' }),
    [`${swcPathPattern}\\.m?js$`]: createSwcTransformer({ syntax: 'ecmascript', jsx: true }),
  },
  transformIgnorePatterns: [`/node_modules/(?!${esModulePackages.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/server/(dist|package.json)', '<rootDir>/dev/dist'],
  // Each lookup of a global in Jest's sandbox is a slow call into Node, which dominates tight loops.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String', 'parseInt'],
};

function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
  return { ...sharedConfig, displayName, testEnvironment: 'node', testMatch, testPathIgnorePatterns };
}

function createPhoneProject(platform, testMatch, extraSetupFiles = []) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/test/setUpNativeMocks.ts',
      '<rootDir>/test/setUpRenderedTests.ts',
      ...extraSetupFiles,
    ],
    testMatch,
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  // A rendered test file leaves about 600 MB in its worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject(
      'unit',
      ['<rootDir>/{src,dev,test,plugins,modules}/**/*.test.ts'],
      ['/test/conformance/', '/test/release/'],
    ),
    createPhoneProject('ios', ['<rootDir>/{src,dev,test}/**/*.test.tsx'], ['<rootDir>/test/setUpSvgMock.ts']),
    // This project keeps the real react-native-svg, so that the drawings' props are still parsed.
    createPhoneProject('android', ['<rootDir>/test/acceptance/**/*.test.tsx']),
    createNodeProject('conformance', ['<rootDir>/test/conformance/**/*.test.ts']),
    createNodeProject('release', ['<rootDir>/test/release/**/*.test.ts']),
  ],
};
