import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { IMPORT_RULES, TESTS } from './scripts/import-rules.js';

export default defineConfig(
  globalIgnores(['dist', '.expo', '.sandbox', '.tools', 'android', 'ios', 'screenshots']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', '**/*.tsx'],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended,
    ],
    settings: { react: { version: 'detect' } },
    rules: { 'react/prop-types': 'off' },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/Touchable.tsx'],
    rules: {
      'react/forbid-elements': [
        'error',
        { forbid: [{ element: 'Pressable', message: 'Touchable counts a double tap once' }] },
      ],
    },
  },
  IMPORT_RULES,
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      // Jest would skip the file's other tests, and pass.
      'no-restricted-properties': ['error', { property: 'only' }],
      'no-restricted-globals': ['error', 'fit', 'fdescribe'],
    },
  },
  prettier,
);
