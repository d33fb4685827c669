import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    include: ['**/*.test.ts'],
    // mobile/test needs React Native, so it runs under jest-expo.
    exclude: ['**/node_modules/**', '.cache/**', 'mobile/test/**'],
    // More suites at once would pass PostgreSQL's usual limit of 100 connections.
    maxWorkers: 3,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
