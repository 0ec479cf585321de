const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}'];

/** Each directory of src/lib with the directories that it must not import. */
const forbiddenLibImports = {
  model: [
    'transport',
    'drivers',
    'config',
    'connection',
    'changes',
    'hostSearch',
    'store',
    'sync',
    'profiles',
  ],
  transport: ['drivers', 'config', 'connection', 'changes', 'hostSearch', 'store', 'sync'],
  drivers: ['config', 'connection', 'changes', 'hostSearch', 'store', 'sync'],
  config: ['connection', 'changes', 'hostSearch', 'store', 'sync'],
  connection: ['changes', 'hostSearch', 'sync'],
  store: ['connection', 'changes', 'hostSearch', 'sync'],
  profiles: ['store', 'connection', 'changes', 'hostSearch', 'sync'],
  entitlement: ['store', 'connection', 'changes', 'hostSearch', 'sync'],
};

const importZones = [
  { target: './src', from: ['./dev', './test'] },
  { target: './dev', from: './test' },
  { target: './src/lib', from: ['./src/hooks', './src/screens', './src/components', './src/theme'] },
  { target: './src/hooks', from: './src/screens' },
  { target: './src/components', from: ['./src/screens', './src/hooks', './src/lib/store'] },
  { target: './dev/simulator', from: ['./src/lib/drivers', './src/lib/config'] },
  ...Object.entries(forbiddenLibImports).map(([directory, forbiddenDirectories]) => ({
    target: `./src/lib/${directory}`,
    from: forbiddenDirectories.map((name) => `./src/lib/${name}`),
  })),
];

const hermesMessage = 'This API passes in Node, but Hermes or React Native may lack it on a phone.';

/** What Node and Chromium have, and Hermes with the polyfills of React Native and Expo cannot be relied on for. */
const missingGlobals = ['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator', 'Temporal', 'WebAssembly'];
const missingMethods = [
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
];
const missingStaticMembers = {
  Array: ['fromAsync'],
  Error: ['isError'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  JSON: ['rawJSON'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  AbortSignal: ['abort'],
};
const missingApiSelectors = [
  // Iterator helpers.
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]:matches([callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0], [callee.object.callee.property.name="matchAll"])',
  // Set operations, whose names zod shares.
  'CallExpression[callee.property.name=/^(union|intersection|difference)$/]:not([callee.object.name="z"])',
  // React Native's AbortController drops the reason.
  'CallExpression[callee.property.name="abort"][arguments.length>0]',
  'MemberExpression[object.name="signal"][property.name="reason"]',
  // Expo's TextDecoder decodes UTF-8 only.
  'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
  'Literal[regex.flags=/v/]',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', '**/*.generated.*']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // TypeScript checks these, and each one parses every imported package again.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingMethods.map((property) => ({ property, message: hermesMessage })),
        ...Object.entries(missingStaticMembers).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: hermesMessage })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        ...missingApiSelectors.map((selector) => ({ selector, message: hermesMessage })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>.',
          allowTypeImports: true,
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', ...missingGlobals.map((name) => ({ name, message: hermesMessage }))],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { name: 'react', message: 'React bindings go in src/hooks.' }],
    },
  },
]);
