const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The layers of src/, from the top. A layer imports only itself and the layers below it. */
const layers = [
  ['native'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'widgets'],
  ['services'],
  ['locales'],
  ['models', 'constants'],
];

const getSourcePaths = (names) => names.map((name) => `./src/${name}`);

const importZones = [
  ...layers.slice(1).map((names, index) => ({
    target: getSourcePaths(names),
    from: getSourcePaths(layers.slice(0, index + 1).flat()),
  })),
  { target: ['./src/App.tsx', './dev'], from: './src/native' },
  { target: ['./src', './index.ts', './website/src'], from: ['./dev', './test'] },
  { target: './website', from: './src', except: ['./models', './constants'] },
];

const nativeLibraries = [
  '@bacons/apple-targets',
  '@react-native-community/datetimepicker',
  '@rnmapbox/maps',
  'expo-background-task',
  'expo-notifications',
  'expo-task-manager',
  'react-native-android-widget',
  'react-native-webview',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'src/models/generated']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks namespace members, and this rule cannot see re-exported enums.
      'import/namespace': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/native/**', 'src/widgets/**'],
    rules: { 'no-restricted-imports': ['error', ...nativeLibraries] },
  },
  {
    files: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
