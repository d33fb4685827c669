import {
  type Hotspot,
  type HotspotChanges,
  MAX_HOTSPOTS,
  type NewHotspot,
  Refusal,
  settleHotspot,
} from '@lotlap/domain';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { one } from '../db/query.ts';
import { type HotspotRow, hotspots, type VehicleRow, vehicles } from '../db/schema/index.ts';
import { FILES, keyOf } from '../media/files.ts';
import type { Links } from '../media/links.ts';
import { differs, moveVehicle, type Ref, withVehicle } from '../vehicles/records.ts';
import { markDeleted, requireNotDeleted } from '../vehicles/tombstones.ts';
import { closeupBundle, dropCloseup } from './closeups.ts';

const photoKeyOf = ({ photoBundle }: HotspotRow) => photoBundle && keyOf(photoBundle, FILES.picture);

export const presentHotspot = ({ media }: Pick<Links, 'media'>, row: HotspotRow): Hotspot => ({
  ...row,
  photoKey: photoKeyOf(row),
  photoUrl: row.photoBundle && media(row.photoBundle, FILES.picture),
});

async function columnsOf(tx: Db, vehicle: VehicleRow, input: NewHotspot) {
  const { photoKey, ...fields } = settleHotspot(input, vehicle.angleCount);
  return { ...fields, photoBundle: photoKey ? await closeupBundle(tx, vehicle.id, photoKey) : null };
}

/** Repeating it with the same id answers the hotspot as it now is. */
export const addHotspot = (db: Db, ref: Ref, input: NewHotspot) =>
  withVehicle(db, ref, async (tx, vehicle) => {
    if (input.id) {
      const [existing] = await tx.select().from(hotspots).where(eq(hotspots.id, input.id));
      if (existing?.vehicleId === vehicle.id) return existing;
      if (existing) throw new Refusal('conflict', 'This id cannot be used');
      await requireNotDeleted(tx, { ...ref, id: input.id }, 'hotspot');
    }
    if ((await tx.$count(hotspots, eq(hotspots.vehicleId, vehicle.id))) >= MAX_HOTSPOTS) {
      throw new Refusal('invalid', `A vehicle can have at most ${MAX_HOTSPOTS} hotspots`);
    }
    const columns = await columnsOf(tx, vehicle, input);
    await moveVehicle(tx, vehicle, 'edited');
    return one(
      tx
        .insert(hotspots)
        .values({ ...columns, id: input.id, vehicleId: vehicle.id })
        .returning(),
      'Hotspot',
    );
  });

async function withHotspot<Result>(
  db: Db,
  { id, dealershipId }: Ref,
  change: (tx: Db, vehicle: VehicleRow, hotspot: HotspotRow) => Promise<Result>,
) {
  const owner = await one(
    db
      .select({ id: vehicles.id, dealershipId: vehicles.dealershipId })
      .from(hotspots)
      .innerJoin(vehicles, eq(vehicles.id, hotspots.vehicleId))
      .where(and(eq(hotspots.id, id), eq(vehicles.dealershipId, dealershipId))),
    'Hotspot',
  );
  return withVehicle(db, owner, async (tx, vehicle) =>
    change(tx, vehicle, await one(tx.select().from(hotspots).where(eq(hotspots.id, id)), 'Hotspot')),
  );
}

export const updateHotspot = (db: Db, ref: Ref, changes: HotspotChanges) =>
  withHotspot(db, ref, async (tx, vehicle, hotspot) => {
    const columns = await columnsOf(tx, vehicle, { ...hotspot, photoKey: photoKeyOf(hotspot), ...changes });
    if (!differs(hotspot, columns)) return hotspot;
    await tx.update(hotspots).set(columns).where(eq(hotspots.id, ref.id));
    if (hotspot.photoBundle) await dropCloseup(tx, hotspot.photoBundle);
    await moveVehicle(tx, vehicle, 'edited');
    return { ...hotspot, ...columns };
  });

export async function removeHotspot(db: Db, ref: Ref) {
  await markDeleted(db, ref);
  await withHotspot(db, ref, async (tx, vehicle, hotspot) => {
    await tx.delete(hotspots).where(eq(hotspots.id, ref.id));
    if (hotspot.photoBundle) await dropCloseup(tx, hotspot.photoBundle);
    await moveVehicle(tx, vehicle, 'edited');
  });
}
