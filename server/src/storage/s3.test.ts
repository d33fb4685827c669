import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openS3Storage } from './s3.ts';
import { StorageUnavailable } from './storage.ts';

/** Opens a bucket that passes the start-up check, and gives every later request to `handleRequest`. */
async function openStubBucket(handleRequest) {
  const server = createServer((request, response) =>
    request.method === 'HEAD' ? response.end() : handleRequest(response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return openS3Storage(`http://key:secret@127.0.0.1:${server.address().port}/bucket`, 'us-east-1');
}

test.each([
  ['a reset connection', (response) => response.destroy()],
  ['a persistent 503', (response) => response.writeHead(503).end()],
])('%s is reported as StorageUnavailable', async (_, handleRequest) => {
  const storage = await openStubBucket(handleRequest);
  await expect(storage.read('bundle/file')).rejects.toBeInstanceOf(StorageUnavailable);
});

test('a single 500 is retried', async () => {
  const statuses = [500, 200];
  const storage = await openStubBucket((response) => response.writeHead(statuses.shift()).end());
  await storage.put('bundle/file', Buffer.from('content'));
  expect(statuses).toEqual([]);
});

test('a request with no response times out after 30 s', async () => {
  const storage = await openStubBucket(() => vi.advanceTimersByTime(30_000));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  await expect(storage.read('bundle/file')).rejects.toThrow('is unreachable: timed out after 30 s');
});
