import type { Size } from '@lotlap/domain/geometry';
import { decodeReduced, readPhoto, uprightJpeg } from '../intake/index.ts';
import { threaded } from '../threads/index.ts';
import type { FrameFacts } from './facts.ts';
import { MODELS } from './models.ts';
import { runModels } from './predict.ts';

export type { FrameFacts };
export { readModel } from './model-file.ts';

export const MODEL_FILES = Object.values(MODELS).map(({ file }) => file);

const PREVIEW_SIDE_PX = 1280;
const MODEL_SOURCE_SIDE_PX = 1280;

const creator = threaded<typeof import('./create.ts')>(new URL('./create.ts', import.meta.url));
const describer = threaded<typeof import('./describe.ts')>(new URL('./describe.ts', import.meta.url));

/** Everything that can be learnt from one photo of a lap, so that composing the lap needs no model. */
export async function analyseFrame(
  upload: Buffer,
  modelsDir: string,
): Promise<{ facts: FrameFacts; preview: Buffer; cutout: Buffer }> {
  const photo = await readPhoto(upload);
  const predictions = await runModels(await decodeReduced(photo, MODEL_SOURCE_SIDE_PX), modelsDir);
  const [preview, { outline, confidence, cutout }] = await Promise.all([
    uprightJpeg(photo.data, PREVIEW_SIDE_PX),
    creator.createCutout(photo, predictions),
  ]);
  const size = { width: photo.width, height: photo.height };
  const facts = await describer.describeFrame(size, preview, outline, confidence);
  return { facts, preview: preview.data, cutout };
}

/** How much of each pixel is car, from 0 to 255, for a photo shown at `size`. */
export const maskOfCutout = (cutout: Buffer, size: Size) => creator.drawMask(cutout, size);
