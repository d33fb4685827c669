import { Refusal, statusAfter, type VehicleEvent, type VehicleFacts } from '@lotlap/domain';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/access.ts';
import type { Db } from '../db/connect.ts';
import { type VehicleRow, vehicles } from '../db/schema/index.ts';

/** A record's id with the dealership that asks for it. */
export type Ref = { id: string; dealershipId: string };

export const refOf = ({ caller, params }: { caller: Caller; params: { id: string } }): Ref => ({
  id: params.id,
  dealershipId: caller.dealershipId,
});

const select = (db: Db, { id, dealershipId }: Ref) =>
  db
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.id, id), eq(vehicles.dealershipId, dealershipId)));

/** In a job it means that the vehicle was deleted meanwhile, so the job is superseded. */
export class VehicleNotFound extends Refusal {
  constructor() {
    super('not_found', 'Vehicle not found');
  }
}

async function requireVehicle(query: PromiseLike<VehicleRow[]>) {
  const [vehicle] = await query;
  if (!vehicle) throw new VehicleNotFound();
  return vehicle;
}

export const getVehicle = (db: Db, ref: Ref) => requireVehicle(select(db, ref));

type Change<Result> = (tx: Db, vehicle: VehicleRow) => Promise<Result>;

/** Runs `change` in a transaction that holds the vehicle's row lock. Imports lock rows in bulk instead. */
export const withVehicle = <Result>(db: Db, ref: Ref, change: Change<Result>) =>
  db.transaction(async (tx) => change(tx, await requireVehicle(select(tx, ref).for('update'))));

/** Applies an event to a locked vehicle, and to the row that is passed in. */
export async function moveVehicle(
  tx: Db,
  vehicle: VehicleRow,
  event: VehicleEvent,
  changes: Partial<VehicleRow> = {},
) {
  const next = {
    ...changes,
    status: statusAfter(vehicle.status, event),
    leftPublished: false,
    updatedAt: new Date(),
  };
  await tx.update(vehicles).set(next).where(eq(vehicles.id, vehicle.id));
  Object.assign(vehicle, next);
}

export function factsOf({
  vin,
  stockNo,
  year,
  make,
  model,
  trim,
  color,
  mileage,
  mileageUnit,
}: VehicleFacts): VehicleFacts {
  return { vin, stockNo, year, make, model, trim, color, mileage, mileageUnit };
}

/** Whether applying `changes` would alter `current`. */
export const differs = <Row extends object>(current: Row, changes: Partial<Row>) =>
  Object.entries(changes).some(
    ([name, value]) => value !== undefined && value !== current[name as keyof Row],
  );
