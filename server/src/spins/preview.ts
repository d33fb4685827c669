import { hash } from 'node:crypto';
import { requireAllowed, type SpinSettings } from '@lotlap/domain';
import type { Stores } from '../services.ts';
import { readFrames, readSpin } from '../vehicles/parts.ts';
import { getVehicle, type Ref } from '../vehicles/records.ts';
import { openLap } from './lap.ts';
import { lookOf } from './spins.ts';

/** The lap as these settings would show it, uncropped. `fingerprint` changes whenever its pictures would. */
export async function openPreview({ db, storage }: Stores, ref: Ref, settings: SpinSettings) {
  const vehicle = await getVehicle(db, ref);
  requireAllowed(vehicle.status, 'saved');
  const look = await lookOf(db, vehicle, { ...settings, crop: null }, await readSpin(db, ref.id));
  const frames = await readFrames(db, ref.id, 'exterior');
  return {
    lap: () => openLap(storage, frames, look),
    fingerprint: hash('sha1', JSON.stringify([look, frames.map(({ photoBundle }) => photoBundle)])),
  };
}
