import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const RESTART_DELAY_MS = 1000;
const PRODUCTION_WORKER = new URL('worker-process.ts', import.meta.url);

/** These are read only when a process starts, so a worker cannot set them itself. */
const DEFAULT_ENVIRONMENT = {
  // sharp works on libuv's threads, of which there are otherwise four.
  UV_THREADPOOL_SIZE: String(availableParallelism() + 4),
  // glibc otherwise raises this threshold up to 32 MB, and then keeps freed pixel buffers in every thread's arena.
  MALLOC_MMAP_THRESHOLD_: String(1024 * 1024),
};

/** Keeps one worker process running. A worker ends itself when it loses the database, and a new one takes over. */
export function superviseWorker(entry = PRODUCTION_WORKER, environment = process.env) {
  const env = { ...DEFAULT_ENVIRONMENT, ...environment };
  let child: ChildProcess | undefined;
  let stopping = false;

  async function keepRunning() {
    while (!stopping) {
      child = fork(fileURLToPath(entry), { env });
      // `once` rejects if the process cannot be spawned, as when the machine is out of memory.
      await once(child, 'exit').catch((error: Error) =>
        console.error(`Cannot start a worker: ${error.message}`),
      );
      if (!stopping) await sleep(RESTART_DELAY_MS);
    }
  }
  const running = keepRunning();

  return {
    stop() {
      stopping = true;
      child?.kill('SIGTERM');
      return running;
    },
  };
}
