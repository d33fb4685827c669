import { readFile } from 'node:fs/promises';
import type { Size } from '@lotlap/domain/geometry';
import { MAX_PHOTO_PIXELS } from '@lotlap/domain/limits';
import { Refusal } from '@lotlap/domain/problem';
import sharp from 'sharp';
import { toRgb } from '../raster/picture.ts';
import { createPool, threaded } from '../threads/index.ts';
import { openPhoto, type Photo } from './photo.ts';

const FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const MIN_SIDE_PX = 16;

// One thread of its own, because the decoder's wasm memory grows to fit a photo and never shrinks.
const heic = threaded<typeof import('./heic.ts')>(new URL('./heic.ts', import.meta.url), createPool(1));

function refuseUnreadable(): never {
  throw new Refusal(
    'unreadable',
    'This file is damaged, cut off or not a picture. Use a JPEG, PNG, WebP or HEIC photo.',
  );
}

/** Checks the header only: a photo that is cut off fails later, when it is decoded. */
export async function readPhoto(source: Buffer | string): Promise<Photo> {
  const data = typeof source === 'string' ? await readFile(source) : source;
  if (data.length === 0) refuseUnreadable();
  const header = await sharp(data, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(refuseUnreadable);
  if (!FORMATS.includes(header.format)) refuseUnreadable();
  const { width, height } = header.autoOrient;
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal(
      'too_large',
      `This picture is ${width} × ${height}, and the limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    );
  }
  if (Math.min(width, height) < MIN_SIDE_PX) {
    throw new Refusal(
      'unreadable',
      `This picture is ${width} × ${height}, and each side needs at least ${MIN_SIDE_PX} pixels.`,
    );
  }
  if (header.compression === 'hevc') return readPhoto(await heic.heicToJpeg(data).catch(refuseUnreadable));
  return { data, width, height };
}

/** An sRGB copy with no metadata, and so no GPS position. It is never enlarged. */
export async function uprightJpeg(source: Buffer | string, maxSide: number): Promise<Photo> {
  const { data, info } = await openPhoto(await readPhoto(source))
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 88 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return { data, width: info.width, height: info.height };
}

/** Upright pixels in the photo's own colour space, which is faster than converting them. Never enlarged. */
export const decodeReduced = (photo: Photo, maxSide: number) =>
  toRgb(
    openPhoto(photo, { ignoreIcc: true }).resize(maxSide, maxSide, {
      fit: 'inside',
      withoutEnlargement: true,
    }),
  ).catch(refuseUnreadable);

/** The upright size of a photo that decodes to its last row. */
export async function inspectPhoto(path: string): Promise<Size> {
  const photo = await readPhoto(path);
  await decodeReduced(photo, MIN_SIDE_PX);
  return { width: photo.width, height: photo.height };
}
