import type { Size } from '@lotlap/domain/geometry';
import { readPhoto, uprightJpeg } from '../intake/index.ts';
import type { Region } from '../raster/picture.ts';
import { createPool, threaded } from '../threads/index.ts';
import type { FrameFacts } from './facts.ts';
import { MODELS } from './models.ts';
import { getWholeRegion } from './region.ts';

export type { FrameFacts };

export const MODEL_FILES = Object.values(MODELS).map(({ file }) => file);

const PREVIEW_SIDE_PX = 1280;

// One thread holds the models, which are too large to copy, and each run uses every core.
const network = threaded<typeof import('./network.ts')>(
  new URL('./network.ts', import.meta.url),
  createPool(1),
);
const steps = threaded<typeof import('./steps.ts')>(new URL('./steps.ts', import.meta.url));

/** Everything that can be learnt from one photo of a lap, so that composing the lap needs no model. */
export async function analyseFrame(
  upload: Buffer,
  modelsDir: string,
): Promise<{ facts: FrameFacts; preview: Buffer; cutout: Buffer }> {
  const photo = await readPhoto(upload);
  const preview = await uprightJpeg(photo.data, PREVIEW_SIDE_PX);
  const size = { width: photo.width, height: photo.height };
  const finder = {
    region: getWholeRegion(size),
    probability: await network.segment(modelsDir, 'finder', await steps.createFinderInput(preview)),
  };

  const runCutter = async (region: Region) => {
    const input = await steps.createCutterInput(photo, region);
    const prediction = { region, probability: await network.segment(modelsDir, 'cutter', input) };
    return { ...prediction, ...(await steps.assessPrediction(size, prediction)) };
  };
  const firstRun = await runCutter(await steps.findCarRegion(size, finder));
  const runs = [firstRun];
  if (firstRun.revisedRegion) {
    const secondRun = await runCutter(firstRun.revisedRegion);
    runs.push(secondRun);
    if (firstRun.isTruncated && secondRun.isTruncated) runs.push(await runCutter(getWholeRegion(size)));
  }
  const cutter = runs.reduce((best, run) => (run.certainty > best.certainty ? run : best));
  return { ...(await steps.createCutout(photo, preview, finder, cutter)), preview: preview.data };
}

/** How much of each pixel is car, from 0 to 255, for a photo shown at `size`. */
export const maskOfCutout = (cutout: Buffer, size: Size) => steps.drawMask(cutout, size);
