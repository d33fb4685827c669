import { Refusal } from '@lotlap/domain';

const DRAIN_LIMIT_MS = 60_000;

/** Runs an entry point. A refusal, such as a missing setting, ends it with that one message. */
export function main(start: () => Promise<void>) {
  start().catch((error: unknown) => {
    console.error(error instanceof Refusal ? error.message : error);
    process.exit(1);
  });
}

/** On SIGTERM or Ctrl-C, lets the work under way finish. Any job that outlasts the limit resumes on the next worker. */
export function drainOnSignal(drain: () => Promise<unknown>) {
  let draining = false;
  for (const signal of ['SIGTERM', 'SIGINT', 'SIGHUP']) {
    process.on(signal, () => {
      if (draining) return;
      draining = true;
      setTimeout(() => process.exit(1), DRAIN_LIMIT_MS);
      main(() => drain().then(() => process.exit(0)));
    });
  }
}
