import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { openFolderStorage } from '../../server/src/storage/folder.ts';
import { openS3Storage } from '../../server/src/storage/s3.ts';
import { MissingFile } from '../../server/src/storage/storage.ts';
import { findTool } from '../support/needs.ts';
import { startS3 } from '../support/real-servers.ts';
import { keysIn } from '../support/storage.ts';

const scratch = await mkdtemp(join(tmpdir(), 'lotlap-test-'));
const weed = findTool('weed');
const s3 = weed && (await startS3(weed));
afterAll(() => Promise.all([s3?.stop(), rm(scratch, { recursive: true })]));

const KINDS = {
  'a folder': await openFolderStorage(join(scratch, 'media')),
  S3: s3 && (await openS3Storage(s3.url, 'us-east-1')),
};

for (const [name, storage] of Object.entries(KINDS)) {
  describe.skipIf(!storage)(`storage in ${name}`, () => {
    test('gives back what was put, from memory or from a file, whole or in part', async () => {
      const folder = randomUUID();
      const bytes = randomBytes(3_000_000);
      await writeFile(join(scratch, 'source'), bytes);
      await storage.put(`${folder}/a`, bytes);
      await storage.put(`${folder}/b`, { path: join(scratch, 'source') });

      expect(bytes.equals(await storage.read(`${folder}/a`))).toBe(true);
      expect(bytes.equals(await buffer(await storage.stream(`${folder}/b`)))).toBe(true);
      expect(await buffer(await storage.stream(`${folder}/b`, { start: 10, end: 19 }))).toEqual(
        bytes.subarray(10, 20),
      );
    });

    test('says when a file is missing', async () => {
      await expect(storage.read(`${randomUUID()}/a`)).rejects.toBeInstanceOf(MissingFile);
      await expect(storage.stream(`${randomUUID()}/a`)).rejects.toBeInstanceOf(MissingFile);
    });

    test('removes a folder of more than a thousand files, and no other', async () => {
      const folder = randomUUID();
      await storage.put(`${folder}0/kept`, Buffer.from('kept'));
      for (let batch = 0; batch < 21; batch++) {
        await Promise.all(
          Array.from({ length: 50 }, (_, at) => storage.put(`${folder}/${batch}-${at}`, Buffer.from('x'))),
        );
      }
      expect(await keysIn(storage, folder)).toHaveLength(1050);

      await storage.removeFolder(folder);
      await storage.removeFolder(folder);
      expect((await keysIn(storage)).filter((key) => key.startsWith(folder))).toEqual([`${folder}0/kept`]);
    });
  });
}

test.skipIf(!s3)('a wrong S3 secret is refused at the start, without repeating it', async () => {
  const opening = openS3Storage(s3.url.replace(/:[\w-]+@/, ':wrong-secret@'), 'us-east-1');
  await expect(opening).rejects.toThrow(/^(?!.*wrong-secret).*403/);
});
