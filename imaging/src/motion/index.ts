import type { Size } from '@lotlap/domain/geometry';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { THREAD_COUNT, threaded } from '../threads/index.ts';
import type { Thumbnail } from './looks.ts';
import { writeMotion } from './record.ts';
import type { Sighting } from './tracks.ts';

type Picture = (index: number) => Promise<Buffer>;

/** A finished spin. Its size is the master's. */
export type SpinFrames = Size & {
  count: number;
  small: Picture;
  mask: Picture;
  large: Picture;
  master: Picture;
};

const THUMBNAIL_CELLS = 320 * 240;

const measuring = threaded<typeof import('./measure.ts')>(new URL('./measure.ts', import.meta.url));
const following = threaded<typeof import('./follow.ts')>(new URL('./follow.ts', import.meta.url));

async function thumbnailOf(spin: SpinFrames, index: number): Promise<Thumbnail> {
  const scale = Math.sqrt(THUMBNAIL_CELLS / (spin.width * spin.height));
  const size = { width: Math.round(spin.width * scale), height: Math.round(spin.height * scale) };
  async function shrink(picture: Buffer) {
    const bytes = await sharp(picture)
      .resize({ ...size, fit: 'fill', kernel: 'linear' })
      .removeAlpha()
      .greyscale()
      .raw()
      .toBuffer();
    // Every thread reads the whole lap, so it is shared and not copied.
    const data = new Float32Array(new SharedArrayBuffer(bytes.length * 4));
    for (let at = 0; at < bytes.length; at++) data[at] = bytes[at]! / 255;
    return { width: size.width, height: size.height, data };
  }
  return { grey: await shrink(await spin.small(index)), mask: await shrink(await spin.mask(index)) };
}

/**
 * How everything moves from each frame to the next, for `followPoints` and `makeVideo`.
 *
 * Optical flow alone follows the reflections in glossy paint, and loses the nose, which moves farthest. So the
 * cameras are found first, roughly from the outlines and then exactly from tracked details. With the masks they
 * give the car's hull, and the pictures only correct the flow that the hull would have.
 */
export async function measureMotion(spin: SpinFrames): Promise<Buffer> {
  const limit = pLimit(THREAD_COUNT);
  const forEachFrame = <Result>(work: (index: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: spin.count }, (_, index) => limit(work, index)));

  const lap = await forEachFrame((index) => thumbnailOf(spin, index));
  // An imported lap may run either way round.
  const [clockwise, reversed] = await Promise.all([
    measuring.estimateViewpoints(lap, 1),
    measuring.estimateViewpoints(lap, -1),
  ]);
  const estimates = (reversed.score > clockwise.score ? reversed : clockwise).viewpoints;
  const matches = await forEachFrame((index) => measuring.matchRoughly(lap, estimates, index));
  const viewpoints = await measuring.settleViewpoints(lap, estimates, matches);
  return writeMotion({
    viewpoints,
    steps: await forEachFrame((index) => measuring.measureStep(lap, viewpoints, index)),
  });
}

/** Where each point shows, in fractions of the picture, in every frame that sees it, its own included. */
export const followPoints = (motion: Buffer, anchors: Sighting[]): Promise<Sighting[][]> =>
  following.follow(motion, anchors);
