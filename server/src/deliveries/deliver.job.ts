import { type ConnectionResult, DELIVERY_ATTEMPTS } from '@lotlap/domain';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { deliveries, type DeliveryRow, type TargetRow, targets, vehicles } from '../db/schema/index.ts';
import { type Job, type Payloads, requireCurrent, Superseded } from '../jobs/queue.ts';
import { connect } from '../outbound/connection.ts';
import type { Services } from '../services.ts';
import { findLiveTour } from '../tours/live.ts';
import { manifestOf } from '../tours/manifest.ts';
import { scheduleAttempts } from './announce.ts';
import { selectDeliveries } from './deliveries.ts';
import { dropFiles } from './drop-files.ts';
import { recordResult } from './targets.ts';
import { postWebhook } from './webhook.ts';

const RETRY_DELAYS_SECONDS = [5, 30];
const WEBHOOK_LIMIT_SECONDS = 30;

const due = ({ deliveryId, attempt }: Payloads['deliver']) =>
  and(eq(deliveries.id, deliveryId), eq(deliveries.state, 'pending'), eq(deliveries.attempt, attempt));

async function send(services: Services, target: TargetRow, delivery: DeliveryRow) {
  const { id, vehicleId, vin, stockNo, event, version, createdAt } = delivery;
  const tour =
    event === 'published' ? await findLiveTour(services.db, eq(vehicles.id, vehicleId)) : undefined;
  if (event === 'published' && tour?.snapshot.version !== version) throw new Superseded();
  if (target.kind === 'ftp') return dropFiles(services, target, delivery, tour);

  const data = {
    vehicleId,
    vin,
    stockNo,
    version,
    manifest: tour && manifestOf(services.settings.PUBLIC_URL, tour),
  };
  return connect(services, targets, target, WEBHOOK_LIMIT_SECONDS, (connection) =>
    postWebhook(connection, id, { type: `tour.${event}`, timestamp: createdAt, data }),
  );
}

const settle = (db: Db, order: Payloads['deliver'], { ok, message }: ConnectionResult) =>
  db.transaction(async (tx) => {
    const attempt = order.attempt + 1;
    const outcome: Partial<DeliveryRow> = ok
      ? { state: 'sent', error: null, sentAt: new Date() }
      : { state: attempt < DELIVERY_ATTEMPTS ? 'pending' : 'failed', error: message };
    const rows = await tx
      .update(deliveries)
      .set({ ...outcome, attempt })
      .where(due(order))
      .returning();
    if (outcome.state === 'pending') await scheduleAttempts(tx, rows, RETRY_DELAYS_SECONDS[order.attempt]);
  });

export const deliverJob: Job<'deliver'> = {
  async run(services, order) {
    const { db } = services;
    const { delivery, target } = await requireCurrent(selectDeliveries(db).where(due(order)));
    if (!target.enabled) return this.giveUp?.(services, order, 'The target was turned off');
    await settle(db, order, await recordResult(db, target, send(services, target, delivery)));
  },

  async giveUp({ db }, order, error) {
    await db.update(deliveries).set({ state: 'failed', error }).where(due(order));
  },
};
