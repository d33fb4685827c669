import {
  allows,
  clamp,
  type Frame,
  frameCountOf,
  type FrameUpload,
  requireFrameFits,
  type Size,
} from '@lotlap/domain';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { frames, type VehicleRow } from '../db/schema/index.ts';
import { enqueueFairly } from '../jobs/fairness.ts';
import { FILES, keyOf } from '../media/files.ts';
import type { Links } from '../media/links.ts';
import { startPanorama } from '../panoramas/panoramas.ts';
import { startProcessing } from '../spins/processing.ts';
import { framesOf, type FrameSummary } from '../vehicles/parts.ts';
import { moveVehicle } from '../vehicles/records.ts';

/** A phone whose clock runs further ahead than this cannot shut out other phones' retakes. */
const CLOCK_LEEWAY_MS = 5 * 60_000;

export const presentFrame = (links: Links, frame: FrameSummary): Frame => ({
  ...frame,
  remoteKey: keyOf(frame.photoBundle, FILES.original),
  capturedAt: frame.capturedAt.toISOString(),
  previewUrl: frame.analysisBundle && links.media(frame.analysisBundle, FILES.preview),
});

type StoredPhoto = Size & { id: string; bundle: string; hash: string; startedAt: Date };

/** Puts a stored photo in its slot, unless the slot holds the same or a later one. Returns the one that stays. */
export async function fileFrame(tx: Db, vehicle: VehicleRow, upload: FrameUpload, photo: StoredPhoto) {
  requireFrameFits(upload, vehicle.angleCount);
  const { kind, index, headingDeg, pitchDeg, rollDeg } = upload;
  const { id, bundle, hash, width, height, startedAt } = photo;
  const capturedAt = upload.capturedAt
    ? new Date(clamp(Date.parse(upload.capturedAt), 0, startedAt.getTime() + CLOCK_LEEWAY_MS))
    : startedAt;

  const slot = and(framesOf(vehicle.id, kind), eq(frames.index, index));
  const [current] = await tx.select().from(frames).where(slot);
  if (current && (current.capturedAt > capturedAt || (!upload.captureId && current.hash === hash))) {
    return { id: current.id, bundle: current.photoBundle };
  }

  if (current) await tx.delete(frames).where(slot);
  await tx.insert(frames).values({
    vehicleId: vehicle.id,
    kind,
    index,
    id,
    headingDeg,
    pitchDeg,
    rollDeg,
    capturedAt,
    hash,
    width,
    height,
    photoBundle: bundle,
  });
  await enqueueFairly(tx, vehicle.dealershipId, 'analyse_frame', { photoBundle: bundle });

  const complete =
    (await tx.$count(frames, framesOf(vehicle.id, kind))) === frameCountOf(kind, vehicle.angleCount);
  if (kind === 'exterior' && allows(vehicle.status, 'retaken')) await startProcessing(tx, vehicle, 'retaken');
  else await moveVehicle(tx, vehicle, kind === 'exterior' && complete ? 'lapCompleted' : 'edited');
  if (kind === 'interior' && complete) await startPanorama(tx, vehicle, null);
  return { id, bundle };
}
