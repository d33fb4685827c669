import { clamp, type Size } from '@lotlap/domain/geometry';
import { readPhoto } from '../intake/index.ts';
import { narrowed } from '../raster/picture.ts';
import { THREAD_COUNT, threaded } from '../threads/index.ts';
import { gainsOf } from './exposure.ts';
import type { Lap } from './lap.ts';
import { type Layout, spinLayout } from './layout.ts';
import type { FrameJob } from './paint.ts';
import { assessOutlines, interpolateLostOutlines } from './trust.ts';

export type { Lap, LapFrame } from './lap.ts';
export { reviewLap } from './review.ts';
export { spinLayout };

export type FramePictures = {
  /** JPEG with the photo's own detail. */
  master: Buffer;
  /** JPEG, at most 1920 pixels wide. */
  large: Buffer;
  /** WebP, at most 640 pixels wide. */
  small: Buffer;
  /** Grey PNG of the car, the size of `small`. */
  mask: Buffer;
};

const PREVIEW_WIDTH_PX = 800;
/** Bounds memory: four 12 MP frames are painted at once, but 48 MP frames one by one. */
const PIXELS_AT_ONCE = 52_000_000;

const painter = threaded<typeof import('./paint.ts')>(new URL('./paint.ts', import.meta.url));
const scenery = threaded<typeof import('./backdrop.ts')>(new URL('./backdrop.ts', import.meta.url));

async function backgroundOf({ backgroundMode, backdrop, crop }: Lap, size: Size) {
  if (backgroundMode !== 'custom') return backgroundMode;
  if (!backdrop) throw new Error('A custom background needs a backdrop');
  return scenery.fitBackdrop(await readPhoto(backdrop), size, crop);
}

async function planJobs(lap: Lap, { transforms, ...size }: Layout) {
  const facts = lap.frames.map((frame) => frame.facts);
  const background = await backgroundOf(lap, size);
  const gains = gainsOf(facts);
  const assessments = assessOutlines(facts);
  const interpolatedOutlines = interpolateLostOutlines(facts);
  return async (index: number): Promise<FrameJob> => {
    const frame = lap.frames[index]!;
    const [photo, cutout] = await Promise.all([frame.photo().then(readPhoto), frame.cutout()]);
    return {
      photo,
      cutout,
      transform: transforms[index]!,
      size,
      background,
      gains: gains[index]!,
      interpolatedOutline: interpolatedOutlines[index] ?? null,
      neighbours: assessments[index]!.comparison,
    };
  };
}

/** Paints every frame, in no fixed order. It runs no model. Once it has settled, `onFrame` is not running. */
export async function composeSpin(
  lap: Lap,
  onFrame: (index: number, pictures: FramePictures) => Promise<void>,
): Promise<Layout> {
  const layout = spinLayout(lap);
  const jobOf = await planJobs(lap, layout);
  const largest = Math.max(...lap.frames.map(({ facts }) => facts.width * facts.height));
  const waiting = [...lap.frames.keys()];
  const failures: unknown[] = [];
  const paintWaiting = async () => {
    while (waiting.length > 0 && failures.length === 0) {
      const index = waiting.shift()!;
      const pictures = await painter.paintFrame(await jobOf(index));
      if (failures.length === 0) await onFrame(index, pictures);
    }
  };
  const lanes = clamp(Math.floor(PIXELS_AT_ONCE / largest), 1, THREAD_COUNT);
  await Promise.all(
    Array.from({ length: lanes }, () => paintWaiting().catch((error) => failures.push(error))),
  );
  if (failures.length > 0) throw failures[0];
  return layout;
}

/** One frame as `composeSpin` would paint it, as a small JPEG. */
export async function previewFrame(lap: Lap, index: number): Promise<Buffer> {
  const layout = spinLayout(lap);
  const jobOf = await planJobs(lap, { ...layout, ...narrowed(layout, PREVIEW_WIDTH_PX) });
  return painter.paintPreview(await jobOf(index));
}
