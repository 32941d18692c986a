import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this.';
const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', '.dev-data/', 'test-results/']),
  {
    files: ['apps/mobile/**', 'dev/phone/**', 'dev/preview/**', 'test/screens/**'],
    extends: [expoConfig],
    rules: {
      // The type checker reports the same errors, faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/array-type': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // Asymmetric matchers and response bodies are typed as `any` by the test libraries.
    files: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { rules: { eqeqeq: 'error', 'no-empty': 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' } },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { property: 'throwIfAborted', message: "React Native's AbortSignal does not implement this." },
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE }],
    },
  },
);
