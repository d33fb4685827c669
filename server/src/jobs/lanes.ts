import { availableParallelism } from 'node:os';
import type { JobName } from './queue.ts';

/** How many jobs of each lane one worker runs at once. A long video or a dead FTP server delays only its own lane. */
export const LANE_CONCURRENCY = {
  cutout: Math.min(4, availableParallelism()),
  compose: 1,
  motion: 1,
  file: 3,
  video: 1,
  delivery: 12,
};
export type Lane = keyof typeof LANE_CONCURRENCY;

export const JOB_LANES: Record<JobName, Lane> = {
  analyse_frame: 'cutout',
  compose_spin: 'compose',
  build_panorama: 'compose',
  measure_motion: 'motion',
  track_hotspots: 'motion',
  render_file: 'file',
  pull_feed: 'file',
  render_video: 'video',
  deliver: 'delivery',
};
