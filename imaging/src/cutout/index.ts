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
    return { region, probability: await network.segment(modelsDir, 'cutter', input) };
  };
  const firstPrediction = await runCutter(await steps.findCarRegion(size, finder));
  const revisedRegion = await steps.reviseCarRegion(size, firstPrediction);
  const cutter = revisedRegion ? await runCutter(revisedRegion) : firstPrediction;
  return { ...(await steps.createCutout(photo, preview, finder, cutter)), preview: preview.data };
}

/** How much of each pixel is car, from 0 to 255, for a photo shown at `size`. */
export const maskOfCutout = (cutout: Buffer, size: Size) => steps.drawMask(cutout, size);
