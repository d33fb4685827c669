import { eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { jobFailures } from '../db/schema/index.ts';
import { StorageUnavailable } from '../storage/storage.ts';

/** How many of a job's attempts threw `StorageUnavailable` (`outageCount`) or anything else (`errorCount`). */
export type FailureCounts = { errorCount: number; outageCount: number };

export const NO_FAILURES: FailureCounts = { errorCount: 0, outageCount: 0 };

export const addFailure = ({ errorCount, outageCount }: FailureCounts, error: unknown): FailureCounts =>
  error instanceof StorageUnavailable
    ? { errorCount, outageCount: outageCount + 1 }
    : { errorCount: errorCount + 1, outageCount };

export async function readFailureCounts(db: Db, jobId: string): Promise<FailureCounts> {
  const [row] = await db
    .select()
    .from(jobFailures)
    .where(eq(jobFailures.jobId, BigInt(jobId)));
  return row ?? NO_FAILURES;
}

export async function saveFailureCounts(db: Db, jobId: string, counts: FailureCounts) {
  await db
    .insert(jobFailures)
    .values({ jobId: BigInt(jobId), ...counts })
    .onConflictDoUpdate({ target: jobFailures.jobId, set: counts });
}

/** Call it once the job will not run again. */
export async function deleteFailureCounts(db: Db, jobId: string) {
  await db.delete(jobFailures).where(eq(jobFailures.jobId, BigInt(jobId)));
}
