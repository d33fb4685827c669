import { availableParallelism } from 'node:os';
import { Refusal } from '@lotlap/domain/problem';
import { Piscina } from 'piscina';
// On glibc, libvips is unloaded under running threads unless the main thread holds it too.
import 'sharp';
import { type Answer, type Call, reviveBuffers } from './call.ts';

/** Capped because each thread may hold a few full-size pictures. More cores take more worker processes. */
export const THREAD_COUNT = Math.min(availableParallelism(), 4);

/** A thread that has been idle this long ends, which gives its memory back. */
const IDLE_MS = 120_000;

type Threaded<Module> = {
  [Name in keyof Module]: Module[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/** Threads start on first use, and idle ones do not keep the process alive. */
export function createPool(threads: number) {
  let piscina: Piscina<Call, Answer> | undefined;
  return (call: Call) => {
    piscina ??= new Piscina({
      filename: new URL('./entry.js', import.meta.url).href,
      execArgv: [],
      minThreads: 1,
      maxThreads: threads,
      idleTimeout: IDLE_MS,
      // Waiting on atomics would stop a thread's event loop, and with it the freeing of sharp's buffers.
      atomics: 'disabled',
    });
    return piscina.run(call);
  };
}

const sharedPool = createPool(THREAD_COUNT);

/**
 * A module's functions, run in a worker thread. Arguments and results are copied, except views of a
 * SharedArrayBuffer. A threaded function must not call another.
 *
 *     const flow = threaded<typeof import('./flow.ts')>(new URL('./flow.ts', import.meta.url));
 */
export function threaded<Module>(module: URL, pool = sharedPool) {
  return new Proxy({} as Threaded<Module>, {
    get:
      (_, name: string) =>
      async (...args: unknown[]) => {
        const answer = await pool({ module: module.href, name, args });
        if ('refused' in answer) throw new Refusal(answer.refused, answer.message);
        return reviveBuffers(answer.value);
      },
  });
}
