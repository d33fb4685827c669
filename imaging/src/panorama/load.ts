import { openPhoto, type Photo } from '../intake/photo.ts';
import { fromRgb, lumaOf, shared, sharedBytes, toRgb } from '../raster/picture.ts';
import type { Grey } from './view.ts';

/** About what a phone's main lens needs to fill a panorama 8192 pixels wide. */
const PICTURE_SIDE_PX = 2016;
const PYRAMID_SIDES_PX = [640, 320, 160, 80];

export async function loadFrame(photo: Photo) {
  const within = (side: number) => ({ width: side, height: side, fit: 'inside' }) as const;
  const picture = await toRgb(
    openPhoto(photo).resize({ ...within(PICTURE_SIDE_PX), withoutEnlargement: true }),
  );
  const pyramid: Grey[] = [];
  let level = picture;
  for (const side of PYRAMID_SIDES_PX) {
    level = await toRgb(fromRgb(level).resize(within(side)));
    const luma = lumaOf(level);
    const data = new Float32Array(sharedBytes(luma.data.byteLength).buffer);
    // The root lifts the shadows, where most of a black cabin's detail is.
    for (let i = 0; i < data.length; i++) data[i] = 16 * Math.sqrt(luma.data[i]! + 4);
    pyramid.push({ ...luma, data });
  }
  return { picture: shared(picture), pyramid };
}
