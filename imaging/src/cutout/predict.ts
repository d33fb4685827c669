import type { Region, Rgb } from '../raster/picture.ts';
import { createPool, threaded } from '../threads/index.ts';
import { createCutterInput, createFinderInput } from './inputs.ts';
import { getWholeRegion } from './region.ts';

// One thread holds the models, which are too large to copy, and each run uses every core.
const network = threaded<typeof import('./network.ts')>(
  new URL('./network.ts', import.meta.url),
  createPool(1),
);
const regions = threaded<typeof import('./region.ts')>(new URL('./region.ts', import.meta.url));

/** Runs the finder on `image`, and the cutter on up to three regions of it. Most images need one. */
export async function runModels(image: Rgb, modelsDir: string) {
  const size = { width: image.width, height: image.height };
  const finder = {
    region: getWholeRegion(size),
    probability: await network.segment(modelsDir, 'finder', await createFinderInput(image)),
  };

  async function runCutter(region: Region) {
    const input = await createCutterInput(image, region);
    const prediction = { region, probability: await network.segment(modelsDir, 'cutter', input) };
    return { ...prediction, ...(await regions.assessPrediction(size, prediction)) };
  }
  const firstRun = await runCutter(await regions.findCarRegion(size, finder));
  const runs = [firstRun];
  if (firstRun.revisedRegion) {
    const secondRun = await runCutter(firstRun.revisedRegion);
    runs.push(secondRun);
    if (firstRun.isTruncated && secondRun.isTruncated) runs.push(await runCutter(getWholeRegion(size)));
  }
  return { finder, cutter: runs.reduce((best, run) => (run.certainty > best.certainty ? run : best)) };
}

export type Predictions = Awaited<ReturnType<typeof runModels>>;
