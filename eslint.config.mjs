import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const hermesGlobals = [...Object.keys(globals['react-native']), 'TextEncoder', 'atob', 'btoa'];
const message = 'Hermes does not implement this on both Android and iOS.';

/** Node and Chromium have these, so no test would notice that a phone lacks them. */
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...Object.keys({ ...globals.browser, ...globals.node })
      .filter((name) => !hermesGlobals.includes(name))
      .map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
    ...['formatRange', 'formatToParts', 'toSorted'].map((property) => ({ property, message })),
  ],
};

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'vendor', '.data', 'test-results'] },
  js.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['{src,dev,phone}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['{src,phone}/**'], rules: { 'no-console': 'error' } },
  { files: ['{src,phone}/**'], ignores: ['**/*.test.{ts,tsx}'], rules: hermesRules },
  {
    files: ['test/**', '**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  prettier,
);
