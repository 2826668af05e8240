import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { appBans, rulesBans } from './scripts/lint/bans.js';
import { layers } from './scripts/lint/layers.js';

const TESTS = ['**/*.test.js', '**/__mocks__/**', '**/testing/**', '**/jest.*.js'];
const APP_TOOLING = ['frontend/*.config.js', 'frontend/plugins/**'];

/** Each imported package must be a dependency in one of these folders' package.json. */
const declaredIn = (folders, { devDependencies = false } = {}) => ({
  'import/no-extraneous-dependencies': [
    'error',
    { devDependencies, packageDir: folders.map((folder) => `${import.meta.dirname}/${folder}`) },
  ],
});

export default defineConfig([
  globalIgnores([
    '.cache/',
    '.demo/',
    '.scratch/',
    'data/',
    'test-results/',
    'frontend/{.expo,android,dist,ios}/',
  ]),
  js.configs.recommended,
  { files: ['frontend/**/*.js'], extends: [expo] },
  {
    plugins: expo[0].plugins,
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          alias: { '@': [`${import.meta.dirname}/frontend`] },
          extensions: ['.js', '.native.js', '.web.js', '.json'],
        },
      },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/namespace': 'off',
      'import/no-duplicates': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', layers],
      'import/no-unresolved': 'error',
    },
  },

  { ignores: ['frontend/**', 'rules/**'], languageOptions: { globals: globals.nodeBuiltin } },
  { files: [...TESTS, ...APP_TOOLING], languageOptions: { globals: globals.node } },
  { files: TESTS.map((tests) => ['frontend/**', tests]), languageOptions: { globals: globals.jest } },
  { files: TESTS, rules: { 'import/no-restricted-paths': 'off' } },
  {
    // Their callbacks also run in the page, and Playwright reads a fixture's needs from its `{}`.
    files: ['e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },

  { rules: declaredIn(['.', 'frontend'], { devDependencies: true }) },
  { files: ['backend/**'], ignores: [...TESTS, 'backend/trials/**'], rules: declaredIn(['.']) },
  { files: ['frontend/**/*.js'], ignores: [...TESTS, ...APP_TOOLING], rules: declaredIn(['frontend']) },
  { files: ['rules/**'], ignores: TESTS, rules: declaredIn(['rules']) },

  { files: ['rules/**/*.js'], ignores: TESTS, rules: rulesBans },
  { files: ['frontend/**/*.js'], ignores: [...TESTS, ...APP_TOOLING], rules: appBans() },
  {
    files: ['frontend/{app,components,hooks}/**/*.js'],
    ignores: [...TESTS, 'frontend/hooks/useNow.js'],
    rules: appBans({ clock: false }),
  },
  { files: ['frontend/services/device/**/*.js'], ignores: TESTS, rules: appBans({ nativeModules: true }) },
  { files: ['frontend/services/http-library.js'], rules: appBans({ axios: true }) },
  { files: ['frontend/styles/theme.js'], rules: appBans({ colours: true }) },
]);
