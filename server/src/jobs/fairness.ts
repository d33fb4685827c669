import { and, eq, max, min, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { jobPriorities } from '../db/schema/index.ts';
import { JOB_LANES } from './lanes.ts';
import type { JobName, Payloads } from './queue.ts';

/** The queue stores a priority as a smallint. Jobs that reach this value run in order of arrival. */
const MAX_PRIORITY = 32_767;

/**
 * Queues a job so that dealerships are served round-robin within its lane. Call it in the transaction that makes
 * the work necessary.
 *
 * The lowest priority runs first, so a priority acts as a round number. A job goes in the round after its
 * dealership's last unfinished job or, if there is none, in the lane's current round.
 */
export async function enqueueFairly<Name extends JobName>(
  tx: Db,
  dealershipId: string,
  name: Name,
  payload: Payloads[Name],
) {
  const lane = JOB_LANES[name];
  const inLane = eq(jobPriorities.lane, lane);
  const currentRound = tx
    .select({ round: min(jobPriorities.priority) })
    .from(jobPriorities)
    .where(inLane);
  const lastOwnRound = tx
    .select({ round: max(jobPriorities.priority) })
    .from(jobPriorities)
    .where(and(inLane, eq(jobPriorities.dealershipId, dealershipId)));

  await tx.execute(sql`
    insert into job_priorities (job_id, lane, dealership_id, priority)
    select job.id, ${lane}, ${dealershipId}, job.priority
    from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      priority => least(coalesce(${lastOwnRound} + 1, ${currentRound}, 0), ${MAX_PRIORITY})
    ) job`);
}

/** Call it once the job will not run again. */
export async function deleteJobPriority(db: Db, jobId: string) {
  await db.delete(jobPriorities).where(eq(jobPriorities.jobId, BigInt(jobId)));
}
