import { setTimeout as sleep } from 'node:timers/promises';
import { followPoints } from '@lotlap/imaging/motion';
import { and, eq } from 'drizzle-orm';
import { snapshots, type TourContent, vehicles } from '../db/schema/index.ts';
import { type Job, requireCurrent } from '../jobs/queue.ts';
import type { Stores } from '../services.ts';
import { motionOf, storedMotion } from '../spins/motion.ts';

/** Well inside the ten seconds that a phone waits for an answer. */
const MOTION_WAIT_MS = 4000;

async function withTracks(content: TourContent, motion: Buffer): Promise<TourContent> {
  const anchored = content.hotspots.filter(({ track }) => track.length > 0);
  const tracks = await followPoints(
    motion,
    anchored.map(({ track }) => track[0]!),
  );
  const hotspots = content.hotspots.map((hotspot) => ({
    ...hotspot,
    track: tracks[anchored.indexOf(hotspot)] ?? [],
  }));
  return { ...content, hotspots, tracked: true };
}

/** Leaves the content untracked if the spin's motion is not measured in time. The job below then completes it. */
export async function trackIfMeasured(stores: Stores, content: TourContent) {
  for (
    const deadline = Date.now() + MOTION_WAIT_MS;
    !content.tracked && Date.now() < deadline;
    await sleep(200)
  ) {
    const motion = await storedMotion(stores, content.spin);
    if (motion) return withTracks(content, motion);
  }
  return content;
}

export const trackHotspotsJob: Job<'track_hotspots'> = {
  async run(services, { vehicleId }) {
    const { db } = services;
    const published = eq(snapshots.vehicleId, vehicleId);
    const { content, vehicle } = await requireCurrent(
      db
        .select({ content: snapshots.content, vehicle: vehicles })
        .from(snapshots)
        .innerJoin(vehicles, eq(vehicles.id, snapshots.vehicleId))
        .where(published),
    );
    if (content.tracked) return;
    const tracked = await withTracks(content, await motionOf(services, vehicle, content.spin));
    await db
      .update(snapshots)
      .set({ content: tracked })
      .where(and(published, eq(snapshots.content, content)));
  },
};
