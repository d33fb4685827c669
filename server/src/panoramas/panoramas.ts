import { randomUUID } from 'node:crypto';
import { type Panorama, WHOLE_SPHERE } from '@lotlap/domain';
import type { Db } from '../db/connect.ts';
import { frames, type PanoramaRow, panoramas, type VehicleRow } from '../db/schema/index.ts';
import { enqueueFairly } from '../jobs/fairness.ts';
import { FILES, keyOf } from '../media/files.ts';
import type { Links } from '../media/links.ts';
import { framesOf } from '../vehicles/parts.ts';
import { moveVehicle } from '../vehicles/records.ts';

export const presentPanorama = (
  links: Links,
  { pictureBundle: bundle, shape, ...row }: PanoramaRow,
): Panorama => ({
  ...row,
  remoteKey: bundle && keyOf(bundle, FILES.picture),
  widthPx: shape?.width ?? 0,
  heightPx: shape?.height ?? 0,
  band: shape?.band ?? WHOLE_SPHERE,
  url: bundle && links.media(bundle, FILES.picture),
  smallUrl: bundle && links.media(bundle, FILES.smallPicture),
});

/** With no `importBundle`, the interior frames are stitched. */
export async function startPanorama(tx: Db, vehicle: VehicleRow, importBundle: string | null) {
  const vehicleId = vehicle.id;
  const order = { state: 'stitching', revision: randomUUID(), error: null, importBundle } as const;
  await tx
    .insert(panoramas)
    .values({ vehicleId, ...order })
    .onConflictDoUpdate({ target: panoramas.vehicleId, set: order });
  await enqueueFairly(tx, vehicle.dealershipId, 'build_panorama', { vehicleId, revision: order.revision });
}

/** A ready-made picture takes the place of the interior frames. */
export async function importPanorama(tx: Db, vehicle: VehicleRow, bundle: string) {
  await tx.delete(frames).where(framesOf(vehicle.id, 'interior'));
  await startPanorama(tx, vehicle, bundle);
  await moveVehicle(tx, vehicle, 'edited');
}
