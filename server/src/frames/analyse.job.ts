import { analyseFrame } from '@lotlap/imaging/cutout';
import { uprightJpeg } from '@lotlap/imaging/intake';
import { reviewLap } from '@lotlap/imaging/spin';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { frames, type VehicleRow, vehicles } from '../db/schema/index.ts';
import { type Job, requireCurrent } from '../jobs/queue.ts';
import { type Bundle, withVehicleBundle } from '../media/bundles.ts';
import { FILES, keyOf, THUMBNAIL_PX } from '../media/files.ts';
import { requireModelsDirectory } from '../settings.ts';
import { composeWhenCutOut, failProcessing } from '../spins/processing.ts';
import { readFrames } from '../vehicles/parts.ts';
import { withVehicle } from '../vehicles/records.ts';

const PREVIEW_PX = 1280;

const awaiting = (photoBundle: string) =>
  and(eq(frames.photoBundle, photoBundle), isNull(frames.analysisBundle));

const findFrame = (db: Db, photoBundle: string) =>
  db
    .select({ frame: frames, vehicle: vehicles })
    .from(frames)
    .innerJoin(vehicles, eq(vehicles.id, frames.vehicleId))
    .where(awaiting(photoBundle));

async function storePreviews(bundle: Bundle, preview: Buffer) {
  await bundle.put(FILES.preview, preview);
  await bundle.put(FILES.thumbnail, (await uprightJpeg(preview, THUMBNAIL_PX)).data);
}

/** A new frame can clear or raise a doubt about its neighbours, so the whole lap is judged again. */
async function recordFaults(tx: Db, vehicle: VehicleRow) {
  const lap = await readFrames(tx, vehicle.id, 'exterior');
  const factsAt = new Map(lap.map(({ index, facts }) => [index, facts]));
  const faults = reviewLap(
    Array.from({ length: vehicle.angleCount }, (_, index) => factsAt.get(index) ?? null),
  );
  for (const { index, fault, photoBundle } of lap) {
    if (fault !== faults[index])
      await tx.update(frames).set({ fault: faults[index] }).where(eq(frames.photoBundle, photoBundle));
  }
}

export const analyseFrameJob: Job<'analyse_frame'> = {
  async run(services, { photoBundle }) {
    const { db, storage, settings } = services;
    const { frame, vehicle } = await requireCurrent(findFrame(db, photoBundle));
    const photo = await storage.read(keyOf(photoBundle, FILES.original));
    const analysis =
      frame.kind === 'exterior' ? await analyseFrame(photo, requireModelsDirectory(settings)) : null;

    await withVehicleBundle(services, vehicle, async (bundle) => {
      await storePreviews(bundle, analysis?.preview ?? (await uprightJpeg(photo, PREVIEW_PX)).data);
      if (analysis) await bundle.put(FILES.cutout, analysis.cutout);
      await withVehicle(db, vehicle, async (tx, locked) => {
        await requireCurrent(
          tx
            .update(frames)
            .set({ analysisBundle: bundle.id, analysisFailed: false, facts: analysis?.facts })
            .where(awaiting(photoBundle))
            .returning({ id: frames.id }),
        );
        if (!analysis) return;
        await recordFaults(tx, locked);
        await composeWhenCutOut(tx, locked);
      });
    });
  },

  async giveUp({ db }, { photoBundle }, reason) {
    const [found] = await findFrame(db, photoBundle);
    if (!found) return;
    await withVehicle(db, found.vehicle, async (tx, vehicle) => {
      const [frame] = await tx
        .update(frames)
        .set({ analysisFailed: true })
        .where(awaiting(photoBundle))
        .returning();
      if (frame?.kind === 'exterior')
        await failProcessing(tx, vehicle, `Photo ${frame.index + 1}: ${reason}`);
    });
  },
};
