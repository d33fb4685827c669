import { createReadStream } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MissingFile, type Storage } from './storage.ts';

/** Left free so that a PostgreSQL on the same disk keeps running. */
const FREE_SPACE_FLOOR_BYTES = 256 * 1024 * 1024;

const isAbsent = (error: NodeJS.ErrnoException) => error.code === 'ENOENT' || error.code === 'ENOTDIR';

const orMissing = (key: string) => (error: NodeJS.ErrnoException) => {
  throw isAbsent(error) ? new MissingFile(key) : error;
};

const namesIn = (folder: string) =>
  readdir(folder).catch((error: NodeJS.ErrnoException) => (isAbsent(error) ? [] : Promise.reject(error)));

async function syncFolder(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export async function openFolderStorage(root: string): Promise<Storage> {
  await mkdir(root, { recursive: true });
  await access(root, constants.W_OK);

  // Some file systems slow down, or stop, with a million folders in one.
  const pathOf = (key: string) => join(root, key.slice(0, 2), key);

  async function* allFolders() {
    for (const shelf of await namesIn(root)) yield* await namesIn(join(root, shelf));
  }

  return {
    async put(key, content) {
      const { bavail, bsize } = await statfs(root);
      if (bavail * bsize < FREE_SPACE_FLOOR_BYTES) {
        throw Object.assign(new Error(`${root} is nearly full`), { code: 'ENOSPC' });
      }
      const path = pathOf(key);
      const madeFolder = await mkdir(dirname(path), { recursive: true });
      const bytes = Buffer.isBuffer(content)
        ? content
        : createReadStream(content.path, { highWaterMark: 1 << 20 });
      await writeFile(`${path}.part`, bytes, { flush: true });
      await rename(`${path}.part`, path);
      await syncFolder(dirname(path));
      if (madeFolder)
        await Promise.all([...new Set([join(path, '../..'), dirname(madeFolder)])].map(syncFolder));
    },

    read: (key) => readFile(pathOf(key)).catch(orMissing(key)),

    stream: async (key, range) => (await open(pathOf(key)).catch(orMissing(key))).createReadStream(range),

    async *list(only) {
      for await (const folder of only ? [only] : allFolders()) {
        for (const name of await namesIn(pathOf(folder))) yield `${folder}/${name}`;
      }
    },

    removeFolder: (folder) => rm(pathOf(folder), { recursive: true, force: true }),
  };
}
