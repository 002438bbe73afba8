const {defineConfig, globalIgnores} = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const PHONE_FILES = ['app/**', 'src/**', 'packages/domain/**', 'index.ts'];

const LAYER_ZONES = [
  {target: ['./app', './src', './packages', './functions', './index.ts'], from: './dev'},
  {target: ['./packages', './functions'], from: ['./src', './app']},
  {target: ['./packages', './src', './app'], from: './functions'},
  {target: './src', from: './app'},
  {target: ['./src/components', './src/context'], from: './src/features'},
  {
    target: ['./src/lib', './src/styles'],
    from: ['./src/features', './src/components', './src/context'],
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_FROM_HERMES = [
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames'].map(
    (property) => ({object: 'Intl', property}),
  ),
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'RegExp', property: 'escape'},
  {property: 'toSorted'},
].map((entry) => ({...entry, message: HERMES_MESSAGE}));

// Such as `map.keys().filter(…)`.
const ITERATOR_HELPER = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([object.callee.object.name="Object"])' +
    '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  message: HERMES_MESSAGE,
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  expoConfig,
  {
    settings: {
      'import/resolver': {typescript: {project: './tsconfig.json'}},
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      // The type checker covers these three.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', {zones: LAYER_ZONES}],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER],
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'Iterator', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', '@expo/vector-icons'].map((name) => ({
            name,
            message: 'Import by subpath: Metro does not tree-shake the index.',
          })),
        },
      ],
    },
  },
  {
    files: ['dev/DevApp.tsx', 'dev/testing/**', ...TEST_FILES],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
]);
