import { clamp, type Size } from '@lotlap/domain/geometry';
import { readPhoto } from '../intake/index.ts';
import { narrowed } from '../raster/picture.ts';
import { THREAD_COUNT, threaded } from '../threads/index.ts';
import { findFloorY } from './backdrop.ts';
import { gainsOf } from './exposure.ts';
import { placeOnFloor } from './floor.ts';
import type { Lap } from './lap.ts';
import { computeLayout, cropLayout, type Layout } from './layout.ts';
import type { FrameJob } from './paint.ts';
import { assessOutlines, getUsableOutlines, interpolateLostOutlines } from './trust.ts';
import { getVotedLap } from './voted-lap.ts';

export type { Lap, LapFrame } from './lap.ts';
export { reviewLap } from './review.ts';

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

/** The finished layout, and a function that prepares the background for a picture size. */
async function planScene(storedLap: Lap) {
  const lap = await getVotedLap(storedLap);
  const { backgroundMode, crop, frames, aligned } = lap;
  const layout = computeLayout(lap);
  if (backgroundMode !== 'custom') {
    return { layout: cropLayout(layout, crop), createBackground: async () => backgroundMode };
  }
  if (!lap.backdrop) throw new Error('backgroundMode is custom, but backdrop is null');
  const backdrop = await readPhoto(lap.backdrop);
  const outlines = getUsableOutlines(frames.map(({ facts }) => facts));
  const placement = placeOnFloor({
    layout,
    outlines,
    canMoveCar: aligned,
    backdrop,
    floorY: await findFloorY(backdrop),
  });
  return {
    layout: cropLayout(placement.layout, crop),
    createBackground: (size: Size) => scenery.renderBackdrop(backdrop, placement.backdropView, size, crop),
  };
}

/** The layout that `composeSpin` will use. */
export const planLayout = async (lap: Lap) => (await planScene(lap)).layout;

async function planJobs(lap: Lap, maxWidth = Infinity) {
  const facts = lap.frames.map((frame) => frame.facts);
  const { layout, createBackground } = await planScene(lap);
  const size = narrowed(layout, maxWidth);
  const background = await createBackground(size);
  const gains = gainsOf(facts);
  const assessments = assessOutlines(facts);
  const interpolatedOutlines = interpolateLostOutlines(facts);
  const createJob = async (index: number): Promise<FrameJob> => {
    const frame = lap.frames[index]!;
    const [photo, cutout] = await Promise.all([frame.photo().then(readPhoto), frame.cutout()]);
    return {
      photo,
      cutout,
      transform: layout.transforms[index]!,
      size,
      background,
      gains: gains[index]!,
      interpolatedOutline: interpolatedOutlines[index] ?? null,
      neighbours: assessments[index]!.comparison?.outlines ?? null,
    };
  };
  return { layout, background, createJob };
}

/**
 * Paints every frame, in no fixed order. It runs no model. Once it has settled, `onFrame` is not running.
 * `backdrop` is the background without the car, which a video needs.
 */
export async function composeSpin(
  lap: Lap,
  onFrame: (index: number, pictures: FramePictures) => Promise<void>,
): Promise<{ layout: Layout; backdrop: Buffer | null }> {
  const { layout, background, createJob } = await planJobs(lap);
  const largest = Math.max(...lap.frames.map(({ facts }) => facts.width * facts.height));
  const waiting = [...lap.frames.keys()];
  const failures: unknown[] = [];
  const paintWaiting = async () => {
    while (waiting.length > 0 && failures.length === 0) {
      const index = waiting.shift()!;
      const pictures = await painter.paintFrame(await createJob(index));
      if (failures.length === 0) await onFrame(index, pictures);
    }
  };
  const lanes = clamp(Math.floor(PIXELS_AT_ONCE / largest), 1, THREAD_COUNT);
  await Promise.all(
    Array.from({ length: lanes }, () => paintWaiting().catch((error) => failures.push(error))),
  );
  if (failures.length > 0) throw failures[0];
  return { layout, backdrop: await painter.encodeBackground(background) };
}

/** One frame as `composeSpin` would paint it, as a small JPEG. */
export async function previewFrame(lap: Lap, index: number): Promise<Buffer> {
  const { createJob } = await planJobs(lap, PREVIEW_WIDTH_PX);
  return painter.paintPreview(await createJob(index));
}
