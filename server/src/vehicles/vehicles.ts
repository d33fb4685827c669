import { randomBytes } from 'node:crypto';
import { type NewVehicle, Refusal, stockTakenMessage, type VehicleChanges } from '@lotlap/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { one, violates } from '../db/query.ts';
import { frames, hotspots, spins, STOCK_INDEX, type VehicleRow, vehicles } from '../db/schema/index.ts';
import { getDealership } from '../dealerships/dealerships.ts';
import { announce } from '../deliveries/announce.ts';
import { differs, moveVehicle, type Ref, withVehicle } from './records.ts';
import { markDeleted, requireNotDeleted } from './tombstones.ts';

export const newSlug = () => randomBytes(10).toString('hex');

const orStockTaken =
  (stockNo = '') =>
  (error: unknown) => {
    const message = stockTakenMessage(stockNo);
    throw violates(error, STOCK_INDEX) ? new Refusal('stock_taken', message, { stockNo: message }) : error;
  };

/** Repeating it with the same id answers the vehicle as it now is. */
export const createVehicle = (db: Db, dealershipId: string, fields: NewVehicle): Promise<Ref> =>
  db
    .transaction(async (tx) => {
      if (fields.id) {
        await requireNotDeleted(tx, { id: fields.id, dealershipId }, 'vehicle');
        const [existing] = await tx.select().from(vehicles).where(eq(vehicles.id, fields.id));
        if (existing?.dealershipId === dealershipId) return existing;
        if (existing) throw new Refusal('conflict', 'This id cannot be used');
      }
      const angleCount = fields.angleCount ?? (await getDealership(tx, dealershipId)).defaultAngles;
      return one(
        tx
          .insert(vehicles)
          .values({ ...fields, dealershipId, angleCount, publicSlug: newSlug() })
          .returning(),
        'Vehicle',
      );
    })
    .catch(orStockTaken(fields.stockNo));

/** Hotspots keep their notes and move to the nearest of the new angles. */
async function restartLap(tx: Db, { id, angleCount }: VehicleRow, newCount: number) {
  await tx.delete(frames).where(and(eq(frames.vehicleId, id), eq(frames.kind, 'exterior')));
  await tx.delete(spins).where(eq(spins.vehicleId, id));
  await tx
    .update(hotspots)
    .set({
      frameIndex: sql`round(${hotspots.frameIndex} * ${newCount}::numeric / ${angleCount})::int % ${newCount}`,
    })
    .where(eq(hotspots.vehicleId, id));
}

export const updateVehicle = (db: Db, ref: Ref, changes: VehicleChanges) =>
  withVehicle(db, ref, async (tx, vehicle) => {
    if (!differs(vehicle, changes)) return;
    const { angleCount = vehicle.angleCount } = changes;
    const newLap = angleCount !== vehicle.angleCount;
    if (newLap) await restartLap(tx, vehicle, angleCount);
    const inFeed = vehicle.inFeed && !differs(vehicle, { vin: changes.vin });
    await moveVehicle(tx, vehicle, newLap ? 'lapRestarted' : 'edited', { ...changes, inFeed });
  }).catch(orStockTaken(changes.stockNo));

/** Its parts go with the row, and their files follow within seconds. */
export async function deleteVehicle(db: Db, ref: Ref) {
  await markDeleted(db, ref);
  await withVehicle(db, ref, async (tx, vehicle) => {
    if (vehicle.version > 0) await announce(tx, 'deleted', [{ ...vehicle, version: vehicle.version + 1 }]);
    await tx.delete(vehicles).where(eq(vehicles.id, vehicle.id));
  });
}
