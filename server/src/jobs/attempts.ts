import { once } from 'node:events';
import { Refusal } from '@lotlap/domain';
import type { Services } from '../services.ts';
import { isDiskFull, StorageUnavailable } from '../storage/storage.ts';
import { VehicleNotFound } from '../vehicles/records.ts';
import { addFailure, NO_FAILURES } from './failures.ts';
import { type Job, type JobName, type Payloads, Superseded } from './queue.ts';

const MAX_ERRORS = 3;
const MAX_CRASHES = 6;
/** The queue waits e^n seconds after attempt n, so the seventh starts over ten minutes after the first. */
const MAX_OUTAGES = 7;
const TIME_LIMIT_MINUTES = 30;

function reasonFor(error: unknown) {
  if (error instanceof Refusal) return error.message;
  if (error instanceof StorageUnavailable) return 'The server could not reach its storage. Try again';
  return isDiskFull(error) ? "The server's storage is full" : 'The server could not finish this. Try again';
}

/**
 * Runs one attempt of a job, and rejects when the queue should try again. `starts` includes this attempt, and
 * `failures` counts the earlier ones that threw. The rest of the earlier ones crashed.
 */
export async function attempt<Name extends JobName>(
  services: Services,
  job: Job<Name>,
  payload: Payloads[Name],
  starts: number,
  failures = NO_FAILURES,
) {
  const crashCount = starts - 1 - failures.errorCount - failures.outageCount;
  if (crashCount >= MAX_CRASHES)
    return job.giveUp?.(services, payload, 'The server stopped each time it tried this. Try again');

  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), TIME_LIMIT_MINUTES * 60_000).unref();
  const overrun = once(limit.signal, 'abort').then(() => {
    throw new Refusal('unavailable', `It did not finish within ${TIME_LIMIT_MINUTES} minutes`);
  });
  try {
    await Promise.race([job.run(services, payload, limit.signal), overrun]);
  } catch (error) {
    if (error instanceof Superseded || error instanceof VehicleNotFound) return;
    services.log.warn({ err: error, payload, starts }, 'A job failed');
    const { errorCount, outageCount } = addFailure(failures, error);
    if (error instanceof Refusal || errorCount >= MAX_ERRORS || outageCount >= MAX_OUTAGES)
      return await job.giveUp?.(services, payload, reasonFor(error));
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
