import type { Size } from '@lotlap/domain/geometry';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { THREAD_COUNT } from '../threads/index.ts';
import type { Thumbnail } from './looks.ts';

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

/** A few at a time, so that other work gets its turn in the thread pool. */
export function forEachFrame<Result>({ count }: SpinFrames, work: (index: number) => Promise<Result>) {
  const limit = pLimit(THREAD_COUNT);
  return Promise.all(Array.from({ length: count }, (_, index) => limit(work, index)));
}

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

export const thumbnailsOf = (spin: SpinFrames) => forEachFrame(spin, (index) => thumbnailOf(spin, index));
