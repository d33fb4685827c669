import { Refusal } from '@lotlap/domain';
import type { Lap } from '@lotlap/imaging/spin';
import type { FrameRow, SpinRow } from '../db/schema/index.ts';
import { FILES, keyOf } from '../media/files.ts';
import type { Storage } from '../storage/storage.ts';

export type Look = Pick<SpinRow, 'backgroundMode' | 'backgroundBundle' | 'aligned' | 'crop'>;

/** A vehicle's exterior frames, as imaging takes them. Photos are read only when asked for. */
export async function openLap(
  storage: Storage,
  rows: FrameRow[],
  { backgroundBundle, backgroundMode, aligned, crop }: Look,
): Promise<Lap> {
  const failedFrame = rows.find(({ analysisFailed }) => analysisFailed);
  if (failedFrame)
    throw new Refusal('conflict', `Photo ${failedFrame.index + 1} could not be cut out. Save to try again`);

  const frames = rows.map(({ facts, analysisBundle, photoBundle, pitchDeg, rollDeg }) => {
    if (!facts || !analysisBundle) throw new Refusal('not_ready', 'The photos are still being cut out');
    return {
      facts,
      pitchDeg,
      rollDeg,
      photo: () => storage.read(keyOf(photoBundle, FILES.original)),
      cutout: () => storage.read(keyOf(analysisBundle, FILES.cutout)),
    };
  });
  const backdrop = backgroundBundle ? await storage.read(keyOf(backgroundBundle, FILES.picture)) : null;
  return { frames, backgroundMode, aligned, crop, backdrop };
}
