import { setTimeout as sleep } from 'node:timers/promises';
import { pruneSignIns } from '../auth/prune.ts';
import { pruneDeliveries } from '../deliveries/deliveries.ts';
import { pruneCloseups } from '../hotspots/closeups.ts';
import { startDueFeeds } from '../inventory/feeds.ts';
import { pruneSyncs } from '../inventory/syncs.ts';
import { sweepBundles } from '../media/bundles.ts';
import { pruneScratch } from '../media/scratch.ts';
import { pruneRenders } from '../renders/renders.ts';
import type { Services } from '../services.ts';
import { prunePublicBundles } from '../tours/publishing.ts';
import { freeAbandonedJobs } from './presence.ts';

/** The `tasks` of one schedule run in sequence, so a slow task delays only that schedule. */
type Schedule = { intervalSeconds: number; tasks: ((services: Services) => Promise<unknown>)[] };

const SCHEDULES: Schedule[] = [
  { intervalSeconds: 2, tasks: [freeAbandonedJobs] },
  { intervalSeconds: 2, tasks: [sweepBundles, startDueFeeds] },
  {
    intervalSeconds: 3600,
    tasks: [
      pruneScratch,
      pruneSignIns,
      pruneCloseups,
      pruneRenders,
      prunePublicBundles,
      pruneDeliveries,
      pruneSyncs,
    ],
  },
];

async function runSchedule(services: Services, { intervalSeconds, tasks }: Schedule, signal: AbortSignal) {
  while (!signal.aborted) {
    for (const task of tasks)
      await task(services).catch((err) => services.log.warn({ err }, `${task.name} failed`));
    await sleep(intervalSeconds * 1000, null, { signal }).catch(() => {});
  }
}

/** Starts the periodic tasks. Every worker runs all of them, so each is safe to run concurrently. */
export function startMaintenance(services: Services) {
  const controller = new AbortController();
  const loops = SCHEDULES.map((schedule) => runSchedule(services, schedule, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
