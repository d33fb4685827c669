import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PREFIX = 'lotlap-scratch-';
const ABANDONED_AFTER_MS = 2 * 3_600_000;

/** It retries because an aborted download may still be creating its file, which fails `rm` with ENOTEMPTY. */
const remove = (path: string) => rm(path, { recursive: true, force: true, maxRetries: 3 });

/** Gives `use` the path of a file that it may create, and removes that file afterwards. */
export async function withScratchFile<Result>(name: string, use: (path: string) => Promise<Result>) {
  const folder = await mkdtemp(join(tmpdir(), PREFIX));
  try {
    return await use(join(folder, name));
  } finally {
    await remove(folder);
  }
}

/** Removes what killed processes left on this machine. */
export async function pruneScratch() {
  const paths = (await readdir(tmpdir()))
    .filter((name) => name.startsWith(PREFIX))
    .map((name) => join(tmpdir(), name));
  await Promise.allSettled(
    paths.map(async (path) => Date.now() - (await stat(path)).mtimeMs > ABANDONED_AFTER_MS && remove(path)),
  );
}
