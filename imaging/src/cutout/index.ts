import { readPhoto, uprightJpeg } from '../intake/index.ts';
import { createPool, threaded } from '../threads/index.ts';
import type { FrameFacts } from './facts.ts';
import { MODELS } from './models.ts';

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
  const found = await network.segment(modelsDir, 'finder', await steps.finderInput(preview));
  const { region, rgb } = await steps.cutterInput(photo, found);
  const belief = await network.segment(modelsDir, 'cutter', rgb);
  return { ...(await steps.finish(photo, region, belief)), preview: preview.data };
}
