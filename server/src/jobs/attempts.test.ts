import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLog } from '../log.ts';
import { StorageUnavailable } from '../storage/storage.ts';
import { attempt } from './attempts.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a job that never finishes is aborted and marked failed after 30 minutes', async () => {
  let jobSignal, failureReason;
  const hangingJob = {
    run(_services, _payload, signal) {
      jobSignal = signal;
      return new Promise(() => {});
    },
    async giveUp(_services, _payload, reason) {
      failureReason = reason;
    },
  };

  const running = attempt({ log: createLog('silent') }, hangingJob, {}, 1);
  await vi.advanceTimersByTimeAsync(30 * 60_000);
  await running;

  expect(jobSignal.aborted).toBe(true);
  expect(failureReason).toBe('It did not finish within 30 minutes');
});

const createFailingJob = (error) => ({ run: () => Promise.reject(error), giveUp: vi.fn() });
const services = { log: createLog('silent') };

test('a first error after two crashes is retried', async () => {
  const job = createFailingJob(new Error('failed'));
  await expect(attempt(services, job, {}, 3, { errorCount: 0, outageCount: 0 })).rejects.toThrow('failed');
  expect(job.giveUp).not.toHaveBeenCalled();
});

test('a third error marks the job failed', async () => {
  const job = createFailingJob(new Error('failed'));
  await attempt(services, job, {}, 3, { errorCount: 2, outageCount: 0 });
  expect(job.giveUp).toHaveBeenCalledOnce();
});

test('a seventh attempt without storage marks the job failed, with that reason', async () => {
  const job = createFailingJob(new StorageUnavailable());
  await attempt(services, job, {}, 7, { errorCount: 0, outageCount: 6 });
  expect(job.giveUp).toHaveBeenCalledWith(
    services,
    {},
    expect.stringContaining('could not reach its storage'),
  );
});
