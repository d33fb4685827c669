import { Refusal } from '@lotlap/domain';
import { sql } from 'drizzle-orm';
import type { Database, Db } from '../db/connect.ts';

/** Sweeps share this advisory lock, and a backup holds it exclusively. */
const LOCK_NAME = 'bundle-sweep';

/** Takes the shared lock until `tx` ends. Returns false while a backup holds the lock or waits for it. */
export async function tryLockForSweep(tx: Db) {
  const { rows } = await tx.execute<{ locked: boolean }>(
    sql`select pg_try_advisory_xact_lock_shared(hashtextextended(${LOCK_NAME}, 0)) as locked`,
  );
  return rows[0]!.locked;
}

/** Runs `action` while no worker deletes a file. Rejects if the lock was lost before `action` finished. */
export async function withSweepPaused<Result>(db: Database, action: () => Promise<Result>) {
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [LOCK_NAME]);
    const result = await action();
    await client.query('select pg_advisory_unlock(hashtextextended($1, 0))', [LOCK_NAME]).catch(() => {
      throw new Refusal(
        'unavailable',
        'The connection to PostgreSQL was lost, so files may have been deleted meanwhile. Run the command again.',
      );
    });
    return result;
  } finally {
    client.release(true);
  }
}
