import { isDeepStrictEqual } from 'node:util';
import {
  requireAllowed,
  DEFAULT_RESOLUTION,
  type Spin,
  type SpinSettings,
  zoomLevelCount,
} from '@lotlap/domain';
import { holdBackground } from '../backgrounds/backgrounds.ts';
import type { Db } from '../db/connect.ts';
import { type SpinRow, spins, type VehicleRow } from '../db/schema/index.ts';
import { FILES } from '../media/files.ts';
import type { Links } from '../media/links.ts';
import { type FrameSummary, readSpin } from '../vehicles/parts.ts';
import { moveVehicle, type Ref, withVehicle } from '../vehicles/records.ts';
import type { Look } from './lap.ts';
import { startProcessing } from './processing.ts';

/** A cut-out takes about as long as composing this many frames. */
const CUTOUT_WEIGHT = 3;

export function presentSpin(links: Links, spin: SpinRow, angleCount: number, frames: FrameSummary[]): Spin {
  const { picturesBundle: bundle, layout, awaited, composed } = spin;
  const uncut = frames.filter(({ kind, analysisBundle }) => kind === 'exterior' && !analysisBundle).length;
  return {
    ...spin,
    angleCount,
    zoomLevels: zoomLevelCount(spin.maxResolution),
    progress:
      (CUTOUT_WEIGHT * Math.max(0, awaited - uncut) + composed) / (CUTOUT_WEIGHT * awaited + angleCount),
    pictures:
      bundle && layout
        ? {
            ...layout,
            frames: layout.transforms.map((transform, index) => ({
              url: links.media(bundle, FILES.large(index)),
              smallUrl: links.media(bundle, FILES.small(index)),
              transform,
            })),
          }
        : null,
  };
}

/** A spin may keep the background that it already has, even after that has left the library. */
export async function lookOf(
  tx: Db,
  vehicle: VehicleRow,
  settings: SpinSettings,
  spin?: SpinRow,
): Promise<Look & { backgroundId: string | null }> {
  const { backgroundMode, aligned, crop = null } = settings;
  const backgroundId = (backgroundMode === 'custom' && settings.backgroundId) || null;
  const kept = spin?.backgroundId === backgroundId ? spin.backgroundBundle : null;
  const backgroundBundle =
    backgroundId && (kept ?? (await holdBackground(tx, vehicle.dealershipId, backgroundId)).bundle);
  return { backgroundMode, aligned, crop, backgroundId, backgroundBundle };
}

/** A repeat of the Save that is under way, or a change of resolution alone, makes no new pictures. */
export const saveSpin = (db: Db, ref: Ref, settings: SpinSettings) =>
  withVehicle(db, ref, async (tx, vehicle) => {
    requireAllowed(vehicle.status, 'saved');
    const spin = await readSpin(tx, vehicle.id);
    const look = await lookOf(tx, vehicle, settings, spin);
    const saved = {
      ...look,
      maxResolution: settings.maxResolution ?? spin?.maxResolution ?? DEFAULT_RESOLUTION,
    };
    await tx
      .insert(spins)
      .values({ vehicleId: vehicle.id, ...saved })
      .onConflictDoUpdate({ target: spins.vehicleId, set: saved });

    const sameLook = spin && vehicle.status !== 'failed' && isDeepStrictEqual(spin, { ...spin, ...look });
    if (sameLook && vehicle.status === 'processing') return;
    if (sameLook && saved.maxResolution !== spin.maxResolution) await moveVehicle(tx, vehicle, 'edited');
    else await startProcessing(tx, vehicle, 'saved');
  });
