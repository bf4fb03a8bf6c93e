import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**'];
const WORKSPACES = ['server', 'mobile', 'console'];

/** A product workspace imports only itself and contracts. */
function restrictImports(workspace) {
  const others = WORKSPACES.filter((name) => name !== workspace).join('|');
  const regex = `^@buriti/(${others}|dev-phone)(/|$)|^(\\.\\./)+(${others}|dev|test)/`;
  const message = `${workspace} may import only its own files and @buriti/contracts.`;
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

const HERMES_UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it on every platform.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.dev-data', 'test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/*.js', 'dev/phone/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
  },
  { files: ['{mobile,console,dev/phone}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  ['contracts', ...WORKSPACES].map(restrictImports),
  {
    files: ['{mobile,contracts}/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...HERMES_UNSUPPORTED_PROPERTIES] },
  },
);
