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
  '@peculiar',
  'asn1js',
];

// SWC is many times faster than Babel, and keeps the syntax that Node runs natively.
const swcTransformer = ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }];

const sharedConfig = {
  transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${esModulePackages.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/server/(dist|package.json)', '<rootDir>/dev/dist'],
};

function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
  return {
    ...sharedConfig,
    displayName,
    testEnvironment: 'node',
    transform: { '\\.(mjs|[jt]sx?)$': swcTransformer },
    // Each lookup of a global in Jest's sandbox is a slow call into Node, which dominates the parsers' loops.
    sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String', 'parseInt'],
    testMatch,
    testPathIgnorePatterns,
  };
}

function createPhoneProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts', '<rootDir>/test/setUpRenderedTests.ts'],
    testMatch,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject(
      'unit',
      ['<rootDir>/{src,dev,test,plugins,modules}/**/*.test.ts'],
      ['/test/conformance/', '/test/release/'],
    ),
    createPhoneProject('ios', ['<rootDir>/{src,dev,test}/**/*.test.tsx']),
    createPhoneProject('android', ['<rootDir>/test/acceptance/**/*.test.tsx']),
    createNodeProject('conformance', ['<rootDir>/test/conformance/**/*.test.ts']),
    createNodeProject('release', ['<rootDir>/test/release/**/*.test.ts']),
  ],
};
