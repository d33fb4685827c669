import { randomUUID } from 'node:crypto';
import { parse } from 'node:path';
import {
  Refusal,
  requireFrameFits,
  requirePanoramaShape,
  type Upload,
  type UploadReceipt,
} from '@lotlap/domain';
import { inspectPhoto, uprightJpeg } from '@lotlap/imaging/intake';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/access.ts';
import { addBackground } from '../backgrounds/backgrounds.ts';
import type { Db } from '../db/connect.ts';
import { closeups, receipts, type VehicleRow } from '../db/schema/index.ts';
import { fileFrame } from '../frames/frames.ts';
import { withVehicleBundle } from '../media/bundles.ts';
import { FILES, keyOf } from '../media/files.ts';
import { createPicturePool } from '../media/pool.ts';
import { importPanorama } from '../panoramas/panoramas.ts';
import type { Stores } from '../services.ts';
import { withVehicle } from '../vehicles/records.ts';
import type { ReceivedFile } from './receive.ts';

const CLOSEUP_PX = 2048;

const decoding = createPicturePool(400);

type UploadOf<Kind> = Extract<Upload, { kind: Kind }>;

export function acceptBackground(
  stores: Stores,
  caller: Caller,
  { name }: UploadOf<'background'>,
  file: ReceivedFile,
) {
  if (caller.role !== 'owner') throw new Refusal('forbidden', 'Only an owner can add a background');
  const fromFile = [...parse(file.name).name].slice(0, 30).join('').trim();
  return decoding(async () => {
    await inspectPhoto(file.path);
    return addBackground(stores, caller.dealershipId, {
      name: name ?? (fromFile || 'Background'),
      photo: file.path,
      hash: file.hash,
    });
  });
}

/** The picture is decoded, stored and only then recorded, so an acknowledged upload is always whole. */
export async function acceptVehiclePhoto(
  stores: Stores,
  vehicle: VehicleRow,
  upload: Exclude<Upload, UploadOf<'background'>>,
  file: ReceivedFile,
  startedAt: Date,
): Promise<UploadReceipt> {
  const id = upload.captureId ?? randomUUID();
  const findReceipt = async (db: Db) =>
    (
      await db
        .select()
        .from(receipts)
        .where(and(eq(receipts.vehicleId, vehicle.id), eq(receipts.id, id)))
    )[0];

  if ('index' in upload) requireFrameFits(upload, vehicle.angleCount);
  const size = await decoding(() => inspectPhoto(file.path));
  if (upload.kind === 'panorama') requirePanoramaShape(size);

  const name = upload.kind === 'closeup' ? FILES.picture : FILES.original;
  const content =
    upload.kind === 'closeup' ? (await decoding(() => uprightJpeg(file.path, CLOSEUP_PX))).data : file;

  async function record(tx: Db, locked: VehicleRow, bundle: string) {
    if ('index' in upload)
      return fileFrame(tx, locked, upload, { id, bundle, hash: file.hash, startedAt, ...size });
    if (upload.kind === 'panorama') await importPanorama(tx, locked, bundle);
    else await tx.insert(closeups).values({ bundle, vehicleId: locked.id });
    return { id, bundle };
  }

  return withVehicleBundle(stores, vehicle, async (bundle) => {
    await bundle.put(name, content);
    return withVehicle(stores.db, vehicle, async (tx, locked) => {
      const earlier = await findReceipt(tx);
      if (earlier) return earlier;
      const kept = await record(tx, locked, bundle.id);
      const remoteKey = keyOf(kept.bundle, name);
      if (upload.captureId) await tx.insert(receipts).values({ vehicleId: vehicle.id, id, remoteKey });
      return { id: upload.captureId ?? kept.id, remoteKey };
    });
  });
}
