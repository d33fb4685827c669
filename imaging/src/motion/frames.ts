import type { Size } from '@lotlap/domain/geometry';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import { sharedBytes } from '../raster/picture.ts';
import type { Grid } from './grid.ts';

type ImageReader = (index: number) => Promise<Buffer>;

/** A finished spin. Its size is the master's. */
export type SpinFrames = Size & {
  count: number;
  small: ImageReader;
  mask: ImageReader;
  large: ImageReader;
  master: ImageReader;
  /** The background without the car and its shadow. Null where the photos keep their own. */
  backdrop(): Promise<Buffer | null>;
};

/** A frame's image and its car's mask, as stored. */
export type EncodedFrame = { image: Buffer; mask: Buffer };

const WORKING_PIXEL_COUNT = 640 * 480;
const CONCURRENT_READS = 4;

/** The size at which frames are compared, whatever the spin's aspect ratio. Each pyramid `level` halves it. */
export function getWorkingSize(aspect: number, level = 0): Size {
  const height = Math.sqrt(WORKING_PIXEL_COUNT / aspect) / 2 ** level;
  return { width: Math.round(height * aspect), height: Math.round(height) };
}

export function readFrames(spin: SpinFrames): Promise<EncodedFrame[]> {
  const limit = pLimit(CONCURRENT_READS);
  const readFrame = async (index: number) => ({
    image: await spin.small(index),
    mask: await spin.mask(index),
  });
  return Promise.all(Array.from({ length: spin.count }, (_, index) => limit(readFrame, index)));
}

/** Resizes an image into a grid of grey values from 0 to 1, which passes between threads without a copy. */
export async function toGrid(image: Sharp, { width, height }: Size): Promise<Grid> {
  const bytes = await image
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  const data = new Float32Array(sharedBytes(4 * bytes.length).buffer);
  for (let index = 0; index < bytes.length; index++) data[index] = bytes[index]! / 255;
  return { width, height, data };
}
