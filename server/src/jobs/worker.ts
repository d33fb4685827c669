import { EventEmitter } from 'node:events';
import { Logger, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import { connectDatabase } from '../db/connect.ts';
import { deliverJob } from '../deliveries/deliver.job.ts';
import { analyseFrameJob } from '../frames/analyse.job.ts';
import { pullFeedJob } from '../inventory/pull.job.ts';
import { describeError } from '../log.ts';
import { buildPanoramaJob } from '../panoramas/build.job.ts';
import { renderJob } from '../renders/render.job.ts';
import type { Services } from '../services.ts';
import { composeSpinJob } from '../spins/compose.job.ts';
import { measureMotionJob } from '../spins/motion.ts';
import { trackHotspotsJob } from '../tours/tracks.ts';
import { attempt } from './attempts.ts';
import { addFailure, deleteFailureCounts, readFailureCounts, saveFailureCounts } from './failures.ts';
import { deleteJobPriority } from './fairness.ts';
import { JOB_LANES, type Lane, LANE_CONCURRENCY } from './lanes.ts';
import { MAINTENANCE_SCHEDULES } from './maintenance.ts';
import { openPresence } from './presence.ts';
import type { Job, JobName, Payloads } from './queue.ts';
import { startSchedule } from './schedule.ts';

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

const JOB_NAMES = Object.keys(JOBS) as JobName[];
const LANES = Object.keys(LANE_CONCURRENCY) as Lane[];

/** After `onLost`, other workers may take this one's jobs, so its process must end. */
export async function startWorker(services: Services, onLost: (error: Error) => void) {
  const presence = await openPresence(services.db, onLost);
  // Each lane keeps one connection to listen on.
  const pgPool = (await connectDatabase(services.settings.DATABASE_URL, LANES.length + 2)).$client;
  const logger = new Logger(() => (level, message) => services.log.debug({ queue: level }, message));

  async function startLane(lane: Lane) {
    const events: WorkerEvents = new EventEmitter();
    const claimed = new Promise((resolve) =>
      events.once('pool:create', ({ workerPool }) => resolve(presence.claim(workerPool.id))),
    );
    const createTask =
      <Name extends JobName>(name: Name): Task =>
      async (payload, { job }) => {
        await claimed;
        const failures = await readFailureCounts(services.db, job.id);
        try {
          await attempt(services, JOBS[name], payload as Payloads[Name], job.attempts, failures);
        } catch (error) {
          await saveFailureCounts(services.db, job.id, addFailure(failures, error));
          // The queue stores the message, and a query error's own message lists the query's parameters.
          throw new Error(describeError(error));
        }
        await deleteFailureCounts(services.db, job.id);
        await deleteJobPriority(services.db, job.id);
      };
    const jobNames = JOB_NAMES.filter((name) => JOB_LANES[name] === lane);
    const runner = await run({
      pgPool,
      taskList: Object.fromEntries(jobNames.map((name) => [name, createTask(name)])),
      concurrency: LANE_CONCURRENCY[lane],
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

  const runners: Runner[] = [];
  for (const lane of LANES) runners.push(await startLane(lane));
  const schedules = MAINTENANCE_SCHEDULES.map((schedule) => startSchedule(services, schedule));

  return {
    /** Takes no more jobs, and waits for those under way. */
    async stop() {
      await Promise.all([...runners, ...schedules].map((part) => part.stop()));
      presence.close();
      await pgPool.end();
    },
  };
}
