import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', 'test/**'];
const LAYERS = ['src', 'viewer', 'core', 'evidence', 'server', 'dev', 'test', 'bench'];
const NODE = `^(node:.*|${builtinModules.join('|')})$`;
const REACT = '^(react|react-native|expo|@expo|@react-native)([-/].*)?$';
const DATABASE_AND_WEB = '^(kysely|pg|better-sqlite3|fastify|@fastify)(/.*)?$';

/** Imports run one way: a layer sees itself, the layers that it lists and no banned package. */
function layer(name, mayImport, bannedPackages) {
  const others = LAYERS.filter(other => other !== name && !mayImport.includes(other));
  const aliases = others.map(other => (other === 'src' ? '@' : `@${other}`));
  const folders = `^(${aliases.join('|')}|(\\.\\./)+(${others.join('|')}))/`;
  const message = `${name}/ may not depend on this: see docs/architecture.md.`;
  const patterns = [folders, ...bannedPackages].map(regex => ({ regex, message }));
  return {
    files: [`${name}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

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
  layer('core', [], [NODE, REACT]),
  layer('viewer', [], [NODE, REACT]),
  layer('src', ['core', 'viewer'], [NODE]),
  layer('evidence', ['core'], [REACT, DATABASE_AND_WEB]),
  layer('server', ['core', 'evidence'], [REACT]),
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  prettier,
);
