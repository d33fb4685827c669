import { EventEmitter } from 'node:events';
import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Task, type WorkerEvents } from 'graphile-worker';
import { pruneSignIns } from '../auth/prune.ts';
import { connectDatabase } from '../db/connect.ts';
import { deliverJob } from '../deliveries/deliver.job.ts';
import { pruneDeliveries } from '../deliveries/deliveries.ts';
import { analyseFrameJob } from '../frames/analyse.job.ts';
import { pruneCloseups } from '../hotspots/closeups.ts';
import { startDueFeeds } from '../inventory/feeds.ts';
import { pullFeedJob } from '../inventory/pull.job.ts';
import { pruneSyncs } from '../inventory/syncs.ts';
import { sweepBundles } from '../media/bundles.ts';
import { pruneScratch } from '../media/scratch.ts';
import { buildPanoramaJob } from '../panoramas/build.job.ts';
import { renderJob } from '../renders/render.job.ts';
import { pruneRenders } from '../renders/renders.ts';
import type { Services } from '../services.ts';
import { composeSpinJob } from '../spins/compose.job.ts';
import { measureMotionJob } from '../spins/motion.ts';
import { prunePublicBundles } from '../tours/publishing.ts';
import { trackHotspotsJob } from '../tours/tracks.ts';
import { attempt } from './attempts.ts';
import { freeAbandonedJobs, openPresence } from './presence.ts';
import type { Job, JobName, Payloads } from './queue.ts';

const JOBS: { [Name in JobName]: Job<Name> } = {
  analyse_frame: analyseFrameJob,
  compose_spin: composeSpinJob,
  measure_motion: measureMotionJob,
  track_hotspots: trackHotspotsJob,
  build_panorama: buildPanoramaJob,
  render_video: renderJob,
  render_file: renderJob,
  deliver: deliverJob,
  pull_feed: pullFeedJob,
};

/** Each lane has slots of its own, so that a long video or a dead FTP server never holds up a spin. */
const LANES: { jobs: JobName[]; slots: number }[] = [
  { jobs: ['analyse_frame'], slots: Math.min(4, availableParallelism()) },
  { jobs: ['compose_spin', 'build_panorama'], slots: 1 },
  { jobs: ['measure_motion', 'track_hotspots'], slots: 1 },
  { jobs: ['render_file', 'pull_feed'], slots: 3 },
  { jobs: ['render_video'], slots: 1 },
  { jobs: ['deliver'], slots: 12 },
];

type Chore = (services: Services) => Promise<unknown>;

const CHORES: { everySeconds: number; chores: Chore[] }[] = [
  { everySeconds: 2, chores: [freeAbandonedJobs] },
  { everySeconds: 2, chores: [sweepBundles, startDueFeeds] },
  {
    everySeconds: 3600,
    chores: [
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

async function repeat(
  services: Services,
  { everySeconds, chores }: (typeof CHORES)[number],
  signal: AbortSignal,
) {
  while (!signal.aborted) {
    for (const chore of chores)
      await chore(services).catch((err) => services.log.warn({ err }, `${chore.name} failed`));
    await sleep(everySeconds * 1000, null, { signal }).catch(() => {});
  }
}

/** After `onLost`, other workers may take this one's jobs, so its process must end. */
export async function startWorker(services: Services, onLost: (error: Error) => void) {
  const presence = await openPresence(services.db, onLost);
  // Each lane keeps one connection to listen on.
  const pgPool = (await connectDatabase(services.settings.DATABASE_URL, LANES.length + 2)).$client;
  const logger = new Logger(() => (level, message) => services.log.debug({ queue: level }, message));

  async function startLane({ jobs, slots }: (typeof LANES)[number]) {
    const events: WorkerEvents = new EventEmitter();
    const claimed = new Promise((resolve) =>
      events.once('pool:create', ({ workerPool }) => resolve(presence.claim(workerPool.id))),
    );
    const taskOf =
      <Name extends JobName>(name: Name): Task =>
      async (payload, { job }) => {
        await claimed;
        await attempt(services, JOBS[name], payload as Payloads[Name], job.attempts);
      };
    const runner = await run({
      pgPool,
      taskList: Object.fromEntries(jobs.map((name) => [name, taskOf(name)])),
      concurrency: slots,
      pollInterval: 1000,
      parsedCronItems: [],
      noHandleSignals: true,
      // Without batching, the library neither awaits these writes in `stop()` nor handles their rejections.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      events,
      logger,
    });
    runner.promise.catch(onLost);
    await claimed;
    return runner;
  }

  const runners: Awaited<ReturnType<typeof startLane>>[] = [];
  for (const lane of LANES) runners.push(await startLane(lane));
  const stopping = new AbortController();
  const loops = CHORES.map((round) => repeat(services, round, stopping.signal));

  return {
    /** Takes no more jobs, and waits for those under way. */
    async stop() {
      stopping.abort();
      await Promise.all([...runners.map((runner) => runner.stop()), ...loops]);
      presence.close();
      await pgPool.end();
    },
  };
}
