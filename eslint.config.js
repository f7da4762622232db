import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each layer may import only from those after it; apis/ and services/ only the entries may import.
const APP_LAYERS = [['navigation'], ['screens'], ['components', 'hooks'], ['context'], ['utils']];
const APP = APP_LAYERS.flat();
const HANDED_IN = ['apis', 'services'];
const SERVER = 'functions/src';

const importZones = [
  ...APP_LAYERS.slice(1).map((target, i) => ({ target, from: APP_LAYERS.slice(0, i + 1).flat() })),
  { target: [...APP, 'App.js'], from: HANDED_IN },
  { target: HANDED_IN, from: APP.slice(0, -1) },
  { target: [...APP, ...HANDED_IN], from: 'functions', except: ['src/domain'] },
  { target: 'functions', from: [...APP, ...HANDED_IN] },
  { target: `${SERVER}/domain`, from: SERVER, except: ['domain'] },
  { target: `${SERVER}/platform`, from: SERVER, except: ['domain', 'platform'] },
  { target: [...APP, ...HANDED_IN, 'functions', 'App.js', 'index.js'], from: ['dev', 'test'] },
];

// Node and Chromium have these, so no test would fail where a phone would.
const NOT_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((feature) => ({ ...feature, message: "Hermes can't be counted on to have it." }));

// Expo's preset lists 35 platform and TypeScript extensions, and tries each for every import.
const EXTENSIONS = ['.js', '.mjs', '.cjs'];

const forbid = (group, message) => ['error', { patterns: [{ group, message }] }];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'screens-out', 'test-results']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/extensions': EXTENSIONS,
      // The `typescript` resolver follows package.json's "imports" and "exports". It checks no types.
      'import/resolver': { node: { extensions: EXTENSIONS }, typescript: true },
    },
    rules: {
      'import/named': 'error',
      // The rule's pre-processing (SCC) is repeated for each file, and costs more than it saves.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // Playwright's fixtures must destructure their first argument, even when they need none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: [...APP.map((folder) => `${folder}/**`), `${SERVER}/domain/**`],
    rules: {
      'no-restricted-imports': forbid(['firebase*', 'node:*'], 'Only apis/ and the server do I/O.'),
      'no-restricted-properties': ['error', ...NOT_ON_HERMES],
    },
  },
  {
    files: ['functions/**', 'dev/**', 'test/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  // Nothing imports a test file, so none can be part of a cycle.
  { files: ['**/*.{test,spec}.js'], rules: { 'import/no-cycle': 'off' } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
]);
