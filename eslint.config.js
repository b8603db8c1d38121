import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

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
  '^(@dr\\.pogodin/react-native-fs|@notifee/|@react-native-documents/|react-native-(pdf|blob-util|date-picker|webview)$)',
  'A native module with no web build is imported only in device/.',
);
const notAxios = border('^axios$', 'Only api/ talks to the server.');
const notReact = border(
  '^(react|zustand|@tanstack/)',
  'The draft queue is free of React.',
);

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
  { files: ['contract/**'], rules: forbid(notServer, notApp) },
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
