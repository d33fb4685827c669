import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLog } from '../log.ts';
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
