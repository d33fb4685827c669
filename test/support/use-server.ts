import { afterAll } from 'vitest';
import { startServer } from './server.ts';

/** A server for one test file. */
export async function useServer(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterAll(() => server.stop());
  return server;
}
