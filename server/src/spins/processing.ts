import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { frames, spins, type VehicleRow } from '../db/schema/index.ts';
import { enqueueFairly } from '../jobs/fairness.ts';
import { framesOf, readSpin } from '../vehicles/parts.ts';
import { moveVehicle } from '../vehicles/records.ts';

/* Each function here takes a vehicle that its transaction has locked. */

const awaitingCutout = (tx: Db, vehicleId: string) =>
  tx.$count(frames, and(framesOf(vehicleId, 'exterior'), isNull(frames.analysisBundle)));

/** Save and the last cut-out both call this, and whichever comes second starts the job. */
export async function composeWhenCutOut(tx: Db, vehicle: VehicleRow) {
  if (vehicle.status !== 'processing' || (await awaitingCutout(tx, vehicle.id)) > 0) return;
  const spin = await readSpin(tx, vehicle.id);
  if (!spin) return;
  await enqueueFairly(tx, vehicle.dealershipId, 'compose_spin', {
    vehicleId: vehicle.id,
    revision: spin.revision,
  });
}

export async function startProcessing(tx: Db, vehicle: VehicleRow, event: 'saved' | 'retaken') {
  const awaited = await awaitingCutout(tx, vehicle.id);
  await tx
    .update(spins)
    .set({ revision: randomUUID(), awaited, composed: 0, error: null })
    .where(eq(spins.vehicleId, vehicle.id));
  await moveVehicle(tx, vehicle, event);
  const failed = await tx
    .update(frames)
    .set({ analysisFailed: false })
    .where(and(eq(frames.vehicleId, vehicle.id), eq(frames.analysisFailed, true)))
    .returning({ photoBundle: frames.photoBundle });
  for (const payload of failed) await enqueueFairly(tx, vehicle.dealershipId, 'analyse_frame', payload);
  await composeWhenCutOut(tx, vehicle);
}

export async function failProcessing(tx: Db, vehicle: VehicleRow, error: string) {
  if (vehicle.status !== 'processing') return;
  await tx.update(spins).set({ error }).where(eq(spins.vehicleId, vehicle.id));
  await moveVehicle(tx, vehicle, 'processingFailed');
}
