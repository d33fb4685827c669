import { readdirSync } from 'node:fs';
import { getPriority, setPriority } from 'node:os';
import { startWorker } from '../jobs/worker.ts';
import type { Services } from '../services.ts';
import { drainOnSignal } from './process.ts';

/** Linux sets priority for each thread, and later threads inherit it. */
function yieldToApi(by: number) {
  const threads = process.platform === 'linux' ? readdirSync('/proc/self/task').map(Number) : [0];
  const niceness = Math.min(19, getPriority() + by);
  for (const thread of threads) {
    try {
      setPriority(thread, niceness);
    } catch (error) {
      // ESRCH: the thread has exited since it was listed.
      if ((error as { info?: { code: string } }).info?.code !== 'ESRCH') throw error;
    }
  }
}

/** The life of a supervised worker process. */
export async function runWorker(services: Services) {
  yieldToApi(services.settings.WORKER_NICE);
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  if (process.connected === false) process.exit(1);
  const worker = await startWorker(services, (err) => {
    services.log.error({ err }, 'The worker lost PostgreSQL and is starting again');
    process.exit(1);
  });
  drainOnSignal(worker.stop);
  services.log.info('A worker is ready');
}
