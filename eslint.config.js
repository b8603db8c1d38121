import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';
import noLeakedText from './scripts/noLeakedText.js';

const border = (regex, message) => ({ regex, message });
const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const notServer = border(
  '^(@pestwatch/server|(\\.\\./)+server/)',
  'The app and the server share code only through contract/.',
);
const notApp = border(
  '^(@pestwatch/app|(\\.\\./)+app/)',
  'The app and the server share code only through contract/.',
);
const notNative = border(
  '^(@dr\\.pogodin/react-native-fs|@notifee/|@react-native-documents/|react-native-(pdf|blob-util|date-picker|share|webview)$)',
  'A native module with no web build is imported only in device/.',
);
const notAxios = border('^axios$', 'Only api/ talks to the server.');
const notReact = border(
  '^(react|zustand|@tanstack/)',
  'The draft queue is free of React.',
);

// Lowest first: a folder imports only from earlier rows. Drawn in docs/architecture.md.
const SERVER_LAYERS = [
  'db',
  'http mail',
  'users files catalogue places',
  'business map stats tiles',
  'public regions',
  'alerts',
  'jobs team requests properties news',
  'accounts attachments billing moderation ownership records',
  'cli',
];
const APP_LAYERS = [
  'types locales sync',
  'device',
  'store',
  'theme',
  'api',
  'alerts hooks',
  'components',
  'screens',
  'navigation',
  'web',
];
const COMPONENT_LAYERS = [
  'controls',
  'header map billing news tabs viewer',
  'auth place job',
  'account alerts business editor home property report request search stats team',
  'jobDetail',
];

function layerZones(root, layers) {
  const rows = layers.map(row => row.split(' ').map(name => `${root}/${name}`));
  return rows
    .flatMap((row, index) =>
      row.map(target => ({
        target,
        from: rows
          .slice(index)
          .flat()
          .filter(folder => folder !== target),
        message:
          'A folder imports only from lower layers: see docs/architecture.md.',
      })),
    )
    .filter(zone => zone.from.length > 0);
}

export default defineConfig(
  {
    ignores: [
      'dist',
      'data',
      'test-results',
      'app/android',
      'app/ios',
      '**/*.generated.*',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{test,spec}.{ts,tsx}', 'e2e/**', '**/testing/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['{app,server}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/testing/**'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx'] }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones('server', SERVER_LAYERS),
            ...layerZones('app', APP_LAYERS),
            ...layerZones('app/components', COMPONENT_LAYERS),
          ],
        },
      ],
    },
  },
  { files: ['contract/**'], rules: forbid(notServer, notApp) },
  {
    // The installed package has only the root's dependencies.
    files: ['server/**/*.ts'],
    ignores: ['**/*.test.*', '**/testing/**'],
    rules: {
      'import-x/no-extraneous-dependencies': [
        'error',
        {
          packageDir: import.meta.dirname,
          devDependencies: false,
          whitelist: ['@pestwatch/contract'],
        },
      ],
    },
  },
  { files: ['server/**'], rules: forbid(notApp) },
  {
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbid(notServer, notNative, notAxios),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/**/*.tsx'],
    languageOptions: { parserOptions: { project: 'app/tsconfig.json' } },
    plugins: { local: { rules: { 'no-leaked-text': noLeakedText } } },
    rules: { 'local/no-leaked-text': 'error' },
  },
  { files: ['app/device/**'], rules: forbid(notServer, notAxios) },
  { files: ['app/api/**'], rules: forbid(notServer, notNative) },
  {
    files: ['app/sync/**'],
    rules: forbid(notServer, notNative, notAxios, notReact),
  },
  {
    // Metro, Babel and Jest load their configuration as CommonJS.
    files: ['app/*.js'],
    languageOptions: {
      globals: {
        module: 'writable',
        require: 'readonly',
        __dirname: 'readonly',
      },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
