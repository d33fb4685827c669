import { sql } from 'drizzle-orm';
import type { Database } from '../db/connect.ts';

/*
 * A live worker holds an advisory lock for each of its pools. PostgreSQL drops the locks the moment the worker
 * dies, and any other worker then frees its jobs. Unlike a heartbeat, this never takes a job from a worker
 * that is only slow.
 */

export async function openPresence(db: Database, onLost: (error: Error) => void) {
  const client = await db.$client.connect();
  client.once('error', onLost);
  // Without these, PostgreSQL needs two hours to notice a machine that vanished.
  await client.query(
    'set tcp_keepalives_idle = 4; set tcp_keepalives_interval = 1; set tcp_keepalives_count = 3',
  );
  return {
    claim: (poolId: string) => client.query('select pg_advisory_lock(hashtextextended($1, 0))', [poolId]),
    close: () => client.off('error', onLost).release(true),
  };
}

export async function freeAbandonedJobs({ db }: { db: Database }) {
  await db.execute(sql`
    with holders as materialized (
      select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '2 seconds')
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from holders
    where pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
    having count(*) > 0`);
}
