import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services.ts';

/** `tasks` run in sequence, so a slow task delays only its own schedule. */
export type Schedule = { intervalSeconds: number; tasks: ((services: Services) => Promise<unknown>)[] };

/** Runs the schedule's tasks now and then repeatedly. A task that fails is logged and runs again next time. */
export function startSchedule(services: Services, { intervalSeconds, tasks }: Schedule) {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTasks() {
    while (!signal.aborted) {
      for (const task of tasks)
        await task(services).catch((err) => services.log.warn({ err }, `${task.name} failed`));
      await sleep(intervalSeconds * 1000, null, { signal }).catch(() => {});
    }
  }
  const finished = repeatTasks();

  return {
    stop() {
      controller.abort();
      return finished;
    },
  };
}
