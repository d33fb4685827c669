import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    include: ['**/*.test.ts'],
    // mobile/test needs React Native, so it runs under jest-expo.
    exclude: ['**/node_modules/**', '.cache/**', 'mobile/test/**'],
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
});
