import { pruneSignIns } from '../auth/prune.ts';
import { pruneDeliveries } from '../deliveries/deliveries.ts';
import { pruneCloseups } from '../hotspots/closeups.ts';
import { startDueFeeds } from '../inventory/feeds.ts';
import { pruneSyncs } from '../inventory/syncs.ts';
import { sweepBundles } from '../media/bundles.ts';
import { pruneScratch } from '../media/scratch.ts';
import { pruneRenders } from '../renders/renders.ts';
import { prunePublicBundles } from '../tours/publishing.ts';
import { freeAbandonedJobs } from './presence.ts';
import type { Schedule } from './schedule.ts';

/** Every worker runs all of these, so each task must be safe to run concurrently. */
export const MAINTENANCE_SCHEDULES: Schedule[] = [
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
