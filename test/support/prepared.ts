import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { connectDatabase } from '@lotlap/server';
import { SERVER_URL } from '@lotlap/dev/database';

export const ROOT = resolve(import.meta.dirname, '../..');
const CACHE = join(ROOT, '.cache/test');
const KEPT_VERSIONS = 4;

function* sourceFiles(path: string): Iterable<string> {
  if (!existsSync(path) || /(node_modules|dist|\.expo|\.test\.tsx?)$/.test(path)) return;
  if (statSync(path).isFile()) yield path;
  else for (const name of readdirSync(path)) yield* sourceFiles(join(path, name));
}

function fingerprint(sources: string[]) {
  const hash = createHash('sha1');
  for (const source of sources)
    for (const file of sourceFiles(join(ROOT, source))) hash.update(readFileSync(file));
  return hash.digest('hex');
}

const newestFirst = (home: string) =>
  readdirSync(home)
    .filter((name) => !name.endsWith('.part'))
    .map((name) => join(home, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs);

/**
 * A folder that `make` fills once for each state of its sources, shared by every suite.
 * LOTLAP_REUSE=name,name takes the newest such folder even though its sources have changed.
 */
export async function prepared(name: string, sources: string[], make: (folder: string) => Promise<unknown>) {
  const home = join(CACHE, name);
  mkdirSync(home, { recursive: true });
  const [newest, ...older] = newestFirst(home);
  if (newest && process.env.LOTLAP_REUSE?.split(',').includes(name)) return newest;

  const folder = join(home, fingerprint(sources));
  if (existsSync(folder)) return folder;

  // Suites in other processes wait here. PostgreSQL frees the lock even if this one is killed.
  const { $client: pool } = await connectDatabase(SERVER_URL);
  const lock = await pool.connect();
  try {
    await lock.query('select pg_advisory_lock(hashtextextended($1, 0))', [folder]);
    if (existsSync(folder)) return folder;
    for (const stale of [`${folder}.part`, ...older.slice(KEPT_VERSIONS)])
      rmSync(stale, { recursive: true, force: true });
    mkdirSync(`${folder}.part`);
    await make(`${folder}.part`);
    renameSync(`${folder}.part`, folder);
    return folder;
  } finally {
    lock.release();
    await pool.end();
  }
}
