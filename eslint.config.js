import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const WORKSPACES = ['domain', 'imaging', 'viewer', 'server', 'mobile', 'dev', 'test', 'bench'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'mobile/test/**'];

/** For each shipped workspace: the workspaces it may import, and the libraries it may not. */
const SHIPPED = {
  domain: { uses: [], never: ['node:*', 'react', 'react-native'] },
  imaging: { uses: ['domain'], never: ['node:http', 'node:https', 'fastify', 'pg', 'drizzle-orm'] },
  viewer: { uses: ['domain'], never: ['react', 'react-dom'] },
  server: { uses: ['domain', 'imaging'], never: ['react'] },
  mobile: { uses: ['domain'], never: ['node:*'] },
};

const importDirections = Object.entries(SHIPPED).map(([name, { uses, never }]) => {
  const others = WORKSPACES.filter((other) => other !== name);
  const closed = others.filter((other) => !uses.includes(other));
  const patterns = [
    {
      regex: `^@lotlap/(${closed.join('|')})`,
      message: `${name} may import only: ${uses.join(', ') || 'libraries'}.`,
    },
    { regex: `^(\\.\\./)+(${others.join('|')})/`, message: 'Import a workspace by its package name.' },
    { group: never, message: `This library does not belong in ${name}.` },
  ];
  return {
    files: [`${name}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

const APP = ['mobile/**', 'dev/mobile/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/']),
  { ignores: APP, extends: [js.configs.recommended, typescript.configs.recommended] },
  {
    files: APP.map((folder) => `${folder}/*.{js,ts,tsx}`),
    extends: [expo],
    // The compiler already resolves every import.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  importDirections,
);
