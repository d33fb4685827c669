import { measureMotion } from '@lotlap/imaging/motion';
import { and, eq, isNull } from 'drizzle-orm';
import { spins, type SpinSet, type VehicleRow, vehicles } from '../db/schema/index.ts';
import { type Job, requireCurrent } from '../jobs/queue.ts';
import { withVehicleBundle } from '../media/bundles.ts';
import { FILES, keyOf } from '../media/files.ts';
import type { Stores } from '../services.ts';
import { framesIn, setOf } from './finished.ts';

export async function storedMotion({ db, storage }: Stores, { bundle }: SpinSet) {
  const [spin] = await db
    .select({ stored: spins.motionBundle })
    .from(spins)
    .where(eq(spins.picturesBundle, bundle));
  return spin?.stored ? storage.read(keyOf(spin.stored, FILES.motion)) : null;
}

/** A finished spin's camera poses and surface. A job measures them after each Save, or when first needed. */
export async function motionOf(stores: Stores, vehicle: VehicleRow, set: SpinSet) {
  const stored = await storedMotion(stores, set);
  if (stored) return stored;

  const { db, storage } = stores;
  const current = eq(spins.picturesBundle, set.bundle);
  const motion = await measureMotion(framesIn(storage, set));
  await withVehicleBundle(stores, vehicle, async (bundle) => {
    await bundle.put(FILES.motion, motion);
    await db
      .update(spins)
      .set({ motionBundle: bundle.id })
      .where(and(current, isNull(spins.motionBundle)));
  });
  return motion;
}

export const measureMotionJob: Job<'measure_motion'> = {
  async run(services, { picturesBundle }) {
    const { spin, vehicle } = await requireCurrent(
      services.db
        .select({ spin: spins, vehicle: vehicles })
        .from(spins)
        .innerJoin(vehicles, eq(vehicles.id, spins.vehicleId))
        .where(eq(spins.picturesBundle, picturesBundle)),
    );
    await motionOf(services, vehicle, setOf(spin)!);
  },
};
