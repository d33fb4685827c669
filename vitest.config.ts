import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const BROWSER_TESTS = 'test/{app,viewer}/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    // mobile/test needs React Native, so it runs under jest-expo.
    exclude: ['**/node_modules/**', '.cache/**', 'mobile/test/**'],
    // More suites at once would pass PostgreSQL's usual limit of 100 connections.
    maxWorkers: 3,
    testTimeout: 300_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: 'node', include: ['**/*.test.ts'], exclude: [BROWSER_TESTS] } },
      {
        extends: true,
        test: {
          name: 'chromium',
          include: [BROWSER_TESTS],
          retry: Number(process.env.BROWSER_TEST_RETRIES ?? 0),
        },
      },
    ],
  },
});
