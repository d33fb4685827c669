import { composeSpin } from '@lotlap/imaging/spin';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { spins, vehicles } from '../db/schema/index.ts';
import { enqueueFairly } from '../jobs/fairness.ts';
import { type Job, type Payloads, requireCurrent } from '../jobs/queue.ts';
import { withVehicleBundle } from '../media/bundles.ts';
import { FILES } from '../media/files.ts';
import { readFrames } from '../vehicles/parts.ts';
import { moveVehicle, withVehicle } from '../vehicles/records.ts';
import { openLap } from './lap.ts';
import { failProcessing } from './processing.ts';

type Order = Payloads['compose_spin'];

const atRevision = ({ vehicleId, revision }: Order) =>
  and(eq(spins.vehicleId, vehicleId), eq(spins.revision, revision));

const findUnfinished = (db: Db, order: Order) =>
  db
    .select({ spin: spins, vehicle: vehicles })
    .from(spins)
    .innerJoin(vehicles, eq(vehicles.id, spins.vehicleId))
    .where(and(atRevision(order), eq(vehicles.status, 'processing')));

export const composeSpinJob: Job<'compose_spin'> = {
  async run(services, order, signal) {
    const { db, storage } = services;
    const { spin, vehicle } = await requireCurrent(findUnfinished(db, order));
    const lap = await openLap(storage, await readFrames(db, vehicle.id, 'exterior'), spin);

    await withVehicleBundle(services, vehicle, async (bundle) => {
      let composed = 0;
      const { layout, backdrop } = await composeSpin(lap, async (index, pictures) => {
        signal.throwIfAborted();
        const sizes = ['master', 'large', 'small', 'mask'] as const;
        await Promise.all(sizes.map((size) => bundle.put(FILES[size](index), pictures[size])));
        await requireCurrent(
          db.update(spins).set({ composed: ++composed }).where(atRevision(order)).returning({ id: spins.id }),
        );
      });
      if (backdrop) await bundle.put(FILES.backdrop, backdrop);
      const { width, height } = layout;
      await bundle.put(FILES.spinSize, Buffer.from(JSON.stringify({ width, height })));

      await withVehicle(db, vehicle, async (tx, locked) => {
        await requireCurrent(findUnfinished(tx, order));
        await tx
          .update(spins)
          .set({ picturesBundle: bundle.id, layout, motionBundle: null, composed })
          .where(atRevision(order));
        await moveVehicle(tx, locked, 'processed');
        await enqueueFairly(tx, vehicle.dealershipId, 'measure_motion', { picturesBundle: bundle.id });
      });
    });
  },

  async giveUp({ db }, order, reason) {
    const [found] = await findUnfinished(db, order);
    if (!found) return;
    await withVehicle(db, found.vehicle, async (tx, vehicle) => {
      if ((await findUnfinished(tx, order)).length > 0) await failProcessing(tx, vehicle, reason);
    });
  },
};
