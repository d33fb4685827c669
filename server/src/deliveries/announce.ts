import type { DeliveryEvent } from '@lotlap/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { isAnyOf } from '../db/query.ts';
import { deliveries, type DeliveryRow, type VehicleRow } from '../db/schema/index.ts';
import { enqueueAll } from '../jobs/queue.ts';

type Due = Pick<DeliveryRow, 'id' | 'targetId' | 'attempt'>;

/** Each target has a queue of its own: its deliveries never overlap, and a dead one holds up no other. */
export const scheduleAttempts = (tx: Db, due: Due[], delaySeconds = 0) =>
  enqueueAll(
    tx,
    'deliver',
    due.map(({ id, targetId, attempt }) => ({
      payload: { deliveryId: id, attempt },
      queue: `target ${targetId}`,
    })),
    delaySeconds,
  );

/**
 * Tells every enabled target. What was not yet sent about these vehicles is dropped, so old never follows new.
 * Targets know a vehicle by its published VIN and stock number, so call this before deleting its snapshot.
 */
export async function announce(
  tx: Db,
  event: DeliveryEvent,
  cars: Pick<VehicleRow, 'id' | 'dealershipId' | 'vin' | 'stockNo' | 'version'>[],
) {
  if (cars.length === 0) return;
  const earlier = isAnyOf(
    deliveries.vehicleId,
    cars.map(({ id }) => id),
  );
  await tx.delete(deliveries).where(and(earlier, eq(deliveries.state, 'pending')));
  await tx
    .update(deliveries)
    .set({ superseded: true })
    .where(and(earlier, eq(deliveries.superseded, false)));

  const { rows } = await tx.execute<Due>(sql`
    insert into deliveries (target_id, vehicle_id, vin, stock_no, event, version)
    select target.id, car.id, coalesce(facts ->> 'vin', car.vin), coalesce(facts ->> 'stockNo', car."stockNo"),
      ${event}, car.version
    from json_to_recordset(${JSON.stringify(cars)}::json)
      as car(id uuid, "dealershipId" uuid, vin text, "stockNo" text, version int)
    join delivery_targets target on target.dealership_id = car."dealershipId" and target.enabled
    left join snapshots on snapshots.vehicle_id = car.id
    for key share of target
    returning id, target_id as "targetId", attempt`);
  await scheduleAttempts(tx, rows);
}
