import { isDeepStrictEqual } from 'node:util';
import { Refusal, requireAllowed, zoomLevels } from '@lotlap/domain';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { daysAgo, isAnyOf } from '../db/query.ts';
import { publicBundles, snapshots, type TourContent, type VehicleRow } from '../db/schema/index.ts';
import { announce } from '../deliveries/announce.ts';
import { enqueueFairly } from '../jobs/fairness.ts';
import type { Needs, Stores } from '../services.ts';
import { type Parts, readParts } from '../vehicles/parts.ts';
import { factsOf, moveVehicle, type Ref, withVehicle } from '../vehicles/records.ts';
import { buildContent, bundlesOf } from './content.ts';
import { trackIfMeasured } from './tracks.ts';

const TRIES = 5;

const sourcesOf = ({ spin, panorama, hotspots }: Parts) => [
  spin?.picturesBundle,
  spin?.maxResolution,
  panorama?.pictureBundle,
  hotspots,
];

/** A removed close-up may show something private, so it gets no `RETIRED_DAYS` of grace. */
async function revokeRemovedCloseups(tx: Db, previous: TourContent, next: TourContent) {
  const nextBundles = bundlesOf(next);
  const removedBundles = previous.hotspots
    .flatMap(({ photoBundle }) => photoBundle ?? [])
    .filter((bundle) => !nextBundles.includes(bundle));
  await tx.delete(publicBundles).where(isAnyOf(publicBundles.bundle, removedBundles));
}

async function swapSnapshot(tx: Db, vehicle: VehicleRow, content: TourContent) {
  const vehicleId = vehicle.id;
  const version = vehicle.version + 1;
  const [previous] = await tx.delete(snapshots).where(eq(snapshots.vehicleId, vehicleId)).returning();
  const picturesAt = previous?.content.spin.bundle === content.spin.bundle ? previous.picturesAt : undefined;
  await tx.insert(snapshots).values({ vehicleId, version, facts: factsOf(vehicle), content, picturesAt });
  if (!content.tracked) await enqueueFairly(tx, vehicle.dealershipId, 'track_hotspots', { vehicleId });

  if (previous) await revokeRemovedCloseups(tx, previous.content, content);
  const maxWidth = zoomLevels(content.spin, content.resolution).at(-1)!.width;
  await tx
    .update(publicBundles)
    .set({ retiredAt: new Date() })
    .where(and(eq(publicBundles.vehicleId, vehicleId), isNull(publicBundles.retiredAt)));
  await tx
    .insert(publicBundles)
    .values(bundlesOf(content).map((bundle) => ({ bundle, vehicleId, maxWidth })))
    .onConflictDoUpdate({
      target: publicBundles.bundle,
      set: { retiredAt: null, maxWidth: sql`greatest(${publicBundles.maxWidth}, ${maxWidth})` },
    });

  // Whoever publishes a car that has left the feed says that it is still here.
  const inFeed = vehicle.inFeed && !vehicle.offLot;
  await moveVehicle(tx, vehicle, 'published', { live: true, offLot: false, inFeed, version });
  await announce(tx, 'published', [vehicle]);
}

/** The content is built with no lock held, and counts only if the vehicle has not changed meanwhile. */
export async function publish(stores: Stores, ref: Ref) {
  const { db } = stores;
  for (let tried = 0; tried < TRIES; tried++) {
    const seen = await withVehicle(db, ref, async (tx, vehicle) => ({
      vehicle,
      parts: await readParts(tx, ref.id),
    }));
    const content = await trackIfMeasured(stores, buildContent(seen.vehicle, seen.parts));
    const done = await withVehicle(db, ref, async (tx, vehicle) => {
      requireAllowed(vehicle.status, 'published');
      if (!isDeepStrictEqual(sourcesOf(await readParts(tx, ref.id)), sourcesOf(seen.parts))) return false;
      await swapSnapshot(tx, vehicle, content);
      return true;
    });
    if (done) return;
  }
  throw new Refusal('conflict', 'Someone is editing this vehicle. Publish it when they have finished');
}

export const unpublish = (db: Db, ref: Ref) =>
  withVehicle(db, ref, async (tx, vehicle) => {
    const wasLive = vehicle.live;
    await moveVehicle(tx, vehicle, 'unpublished', {
      live: false,
      version: vehicle.version + Number(wasLive),
    });
    if (wasLive) await announce(tx, 'unpublished', [vehicle]);
    await tx.delete(snapshots).where(eq(snapshots.vehicleId, ref.id));
    await tx.delete(publicBundles).where(eq(publicBundles.vehicleId, ref.id));
  });

/** Listing sites can take two days to pick up new addresses. */
const RETIRED_DAYS = 3;

export async function prunePublicBundles({ db }: Needs<'db'>) {
  await db.delete(publicBundles).where(lt(publicBundles.retiredAt, daysAgo(RETIRED_DAYS)));
}
