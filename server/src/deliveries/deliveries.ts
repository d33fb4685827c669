import { type Delivery, Refusal } from '@lotlap/domain';
import { and, desc, eq, lt, or } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { daysAgo, one } from '../db/query.ts';
import { deliveries, targets } from '../db/schema/index.ts';
import type { Needs } from '../services.ts';
import { getVehicle, type Ref } from '../vehicles/records.ts';
import { scheduleAttempts } from './announce.ts';

const HISTORY_LENGTH = 100;
const HISTORY_DAYS = 90;

export const selectDeliveries = (db: Db) =>
  db
    .select({ delivery: deliveries, target: targets })
    .from(deliveries)
    .innerJoin(targets, eq(targets.id, deliveries.targetId));

export async function listDeliveries(db: Db, vehicle: Ref): Promise<Delivery[]> {
  await getVehicle(db, vehicle);
  const rows = await selectDeliveries(db)
    .where(and(eq(deliveries.vehicleId, vehicle.id), eq(targets.dealershipId, vehicle.dealershipId)))
    .orderBy(desc(deliveries.version), targets.createdAt)
    .limit(HISTORY_LENGTH);
  return rows.map(({ delivery, target }) => ({
    ...delivery,
    protocol: target.protocol,
    host: target.host,
    sentAt: delivery.sentAt?.toISOString() ?? null,
    createdAt: delivery.createdAt.toISOString(),
  }));
}

/** Gives a failed delivery its three attempts again, under the same id. */
export const retryDelivery = (db: Db, { id, dealershipId }: Ref) =>
  db.transaction(async (tx) => {
    const { delivery, target } = await one(
      selectDeliveries(tx)
        .where(and(eq(deliveries.id, id), eq(targets.dealershipId, dealershipId)))
        .for('update', { of: deliveries }),
      'Delivery',
    );
    if (delivery.state !== 'failed') return;
    if (delivery.superseded) throw new Refusal('conflict', 'A later version has replaced this delivery');
    if (!target.enabled)
      throw new Refusal('conflict', 'This target is turned off. Turn it on in Settings first');
    await scheduleAttempts(
      tx,
      await tx
        .update(deliveries)
        .set({ state: 'pending', attempt: 0, error: null })
        .where(eq(deliveries.id, id))
        .returning(),
    );
  });

export async function pruneDeliveries({ db }: Needs<'db'>) {
  await db
    .delete(deliveries)
    .where(
      and(
        lt(deliveries.createdAt, daysAgo(HISTORY_DAYS)),
        or(eq(deliveries.superseded, true), eq(deliveries.event, 'deleted')),
      ),
    );
}
