import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openFolderStorage } from './folder.ts';

vi.mock('node:fs/promises', async (importOriginal) => ({
  ...(await importOriginal()),
  statfs: async () => ({ bsize: 1024 * 1024, bavail: 255 }),
}));

test('with under 256 MB free, a write fails with ENOSPC and stores nothing', async () => {
  const root = await mkdtemp(join(tmpdir(), 'lotlap-test-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const storage = await openFolderStorage(root);

  await expect(storage.put('bundle/file', Buffer.from('content'))).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(await readdir(root)).toEqual([]);
});
