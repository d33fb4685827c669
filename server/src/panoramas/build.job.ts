import { WHOLE_SPHERE } from '@lotlap/domain';
import { uprightJpeg } from '@lotlap/imaging/intake';
import { stitchPanorama } from '@lotlap/imaging/panorama';
import { and, eq, inArray } from 'drizzle-orm';
import { frames, type PanoramaRow, panoramas, vehicles } from '../db/schema/index.ts';
import { type Job, type Payloads, requireCurrent } from '../jobs/queue.ts';
import { withVehicleBundle } from '../media/bundles.ts';
import { FILES, keyOf } from '../media/files.ts';
import type { Stores } from '../services.ts';
import { framesOf, readFrames } from '../vehicles/parts.ts';
import { moveVehicle, withVehicle } from '../vehicles/records.ts';

const PANORAMA_PX = 8192;
const SMALL_PANORAMA_PX = 4096;

const unfinished = ({ vehicleId, revision }: Payloads['build_panorama']) =>
  and(eq(panoramas.vehicleId, vehicleId), eq(panoramas.revision, revision), eq(panoramas.state, 'stitching'));

async function makePicture(
  { db, storage }: Stores,
  { vehicleId, importBundle }: PanoramaRow,
): ReturnType<typeof stitchPanorama> {
  const original = (bundle: string) => storage.read(keyOf(bundle, FILES.original));
  if (importBundle) {
    return {
      unplaced: [],
      picture: { ...(await uprightJpeg(await original(importBundle), PANORAMA_PX)), band: WHOLE_SPHERE },
    };
  }
  const rows = await readFrames(db, vehicleId, 'interior');
  return stitchPanorama(
    await Promise.all(
      rows.map(async ({ photoBundle, headingDeg, pitchDeg, rollDeg }) => ({
        photo: await original(photoBundle),
        headingDeg,
        pitchDeg,
        rollDeg,
      })),
    ),
  );
}

function failureOf(unplaced: number[]) {
  const numbers = unplaced.map((index) => index + 1).join(', ');
  if (unplaced.length === 0) return 'The photos do not join into one picture. Shoot the interior again';
  return unplaced.length === 1
    ? `Photo ${numbers} could not be placed. Retake it`
    : `Photos ${numbers} could not be placed. Retake them`;
}

export const buildPanoramaJob: Job<'build_panorama'> = {
  async run(services, order) {
    const { db } = services;
    const { panorama, vehicle } = await requireCurrent(
      db
        .select({ panorama: panoramas, vehicle: vehicles })
        .from(panoramas)
        .innerJoin(vehicles, eq(vehicles.id, panoramas.vehicleId))
        .where(unfinished(order)),
    );
    const { picture, unplaced } = await makePicture(services, panorama);

    await withVehicleBundle(services, vehicle, async (bundle) => {
      let outcome: Partial<PanoramaRow> = { state: 'failed', error: failureOf(unplaced) };
      if (picture) {
        const { data, width, height, band } = picture;
        await bundle.put(FILES.picture, data);
        await bundle.put(FILES.smallPicture, (await uprightJpeg(data, SMALL_PANORAMA_PX)).data);
        outcome = { state: 'ready', pictureBundle: bundle.id, shape: { width, height, band } };
      }
      await withVehicle(db, vehicle, async (tx, locked) => {
        await requireCurrent(tx.update(panoramas).set(outcome).where(unfinished(order)).returning());
        const interior = framesOf(vehicle.id, 'interior');
        await tx.update(frames).set({ fault: null }).where(interior);
        await tx
          .update(frames)
          .set({ fault: 'unplaced' })
          .where(and(interior, inArray(frames.index, unplaced)));
        if (picture) await moveVehicle(tx, locked, 'edited');
      });
    });
  },

  async giveUp({ db }, order, error) {
    await db.update(panoramas).set({ state: 'failed', error }).where(unfinished(order));
  },
};
