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

const hermesMessage = 'Hermes does not implement this API; it passes in Node and throws on a phone.';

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
        { property: 'toSorted', message: hermesMessage },
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        { object: 'Map', property: 'groupBy', message: hermesMessage },
        { object: 'Array', property: 'fromAsync', message: hermesMessage },
        { property: 'throwIfAborted', message: hermesMessage },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
          message: hermesMessage,
        },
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
    files: ['src/lib/**/*.ts'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { name: 'react', message: 'React bindings go in src/hooks.' }],
    },
  },
]);
