const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Top to bottom. A layer imports from itself and from the layers below it. */
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/actions'],
  ['src/stores', 'src/services', 'src/storage'],
  ['src/helpers', 'src/i18n', 'src/theme'],
  ['src/domain'],
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['app', 'src', 'server', 'index.tsx'], from: ['dev', 'test', 'scripts', 'bench'] },
  { target: ['app', 'src'], from: 'server' },
  { target: 'server', from: 'src', except: ['./domain'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/node_modules', '**/*-env.d.ts', '**/ios', '**/android']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      // The compiler checks these in source, and a failing import fails its test.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    // The Scene type annotates each scene's functions.
    files: ['scripts/screenshots/scenes/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['bench/hermes-globals.ts'],
    rules: { 'no-extend-native': 'off' },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@shopify/*', 'node:*'] },
      ],
    },
  },
  prettierConfig,
]);
