import type { Size } from '@lotlap/domain/geometry';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { THREAD_COUNT, threaded } from '../threads/index.ts';
import type { Sighting } from './follow.ts';
import type { Thumbnail } from './looks.ts';
import { writeMotion } from './record.ts';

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
  const shrink = (picture: Buffer) =>
    sharp(picture)
      .resize({ ...size, fit: 'fill' })
      .removeAlpha()
      .greyscale()
      .raw()
      .toBuffer();
  return { ...size, grey: await shrink(await spin.small(index)), mask: await shrink(await spin.mask(index)) };
}

/** How everything moves from each frame to the next, for `followPoints` and `makeVideo`. */
export async function measureMotion(spin: SpinFrames): Promise<Buffer> {
  const limit = pLimit(THREAD_COUNT);
  const forEachFrame = <Result>(work: (index: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: spin.count }, (_, index) => limit(work, index)));

  const thumbnails = await forEachFrame((index) => thumbnailOf(spin, index));
  const model = await measuring.modelCar(thumbnails);
  const steps = await forEachFrame((index) =>
    measuring.measureStep(model, index, thumbnails[index]!, thumbnails[(index + 1) % spin.count]!),
  );
  return writeMotion({ model, steps });
}

/** Where each point shows, in fractions of the picture, in every frame that sees it, its own included. */
export const followPoints = (motion: Buffer, anchors: Sighting[]): Promise<Sighting[][]> =>
  following.follow(motion, anchors);
