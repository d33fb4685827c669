import { once } from 'node:events';
import { Refusal } from '@lotlap/domain';
import { describeError } from '../log.ts';
import type { Services } from '../services.ts';
import { isDiskFull } from '../storage/storage.ts';
import { type Job, type JobName, type Payloads, Superseded } from './queue.ts';

const MAX_FAILURES = 3;
/** A start that ends in a crash reports nothing, so starts are counted too. */
const MAX_STARTS = 6;
const TIME_LIMIT_MINUTES = 30;

function reasonFor(error: unknown) {
  if (error instanceof Refusal) return error.message;
  return isDiskFull(error) ? "The server's storage is full" : 'The server could not finish this. Try again';
}

/** Runs one attempt of a job. It rejects when the queue should try again. */
export async function attempt<Name extends JobName>(
  services: Services,
  job: Job<Name>,
  payload: Payloads[Name],
  starts: number,
) {
  if (starts > MAX_STARTS)
    return job.giveUp?.(services, payload, 'The server stopped each time it tried this. Try again');

  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), TIME_LIMIT_MINUTES * 60_000).unref();
  const overrun = once(limit.signal, 'abort').then(() => {
    throw new Refusal('unavailable', `It did not finish within ${TIME_LIMIT_MINUTES} minutes`);
  });
  try {
    await Promise.race([job.run(services, payload, limit.signal), overrun]);
  } catch (error) {
    if (error instanceof Superseded) return;
    services.log.warn({ err: error, payload, starts }, 'A job failed');
    if (error instanceof Refusal || starts >= MAX_FAILURES)
      return await job.giveUp?.(services, payload, reasonFor(error));
    throw new Error(describeError(error));
  } finally {
    clearTimeout(timer);
  }
}
