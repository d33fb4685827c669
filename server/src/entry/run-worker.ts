import { startWorker } from '../jobs/worker.ts';
import type { Services } from '../services.ts';
import { drainOnSignal } from './process.ts';

/** The life of a supervised worker process. */
export async function runWorker(services: Services) {
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  if (process.connected === false) process.exit(1);
  const worker = await startWorker(services, (err) => {
    services.log.error({ err }, 'The worker lost PostgreSQL and is starting again');
    process.exit(1);
  });
  drainOnSignal(worker.stop);
  services.log.info('A worker is ready');
}
