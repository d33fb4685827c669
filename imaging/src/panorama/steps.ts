import { openPhoto, type Photo } from '../intake/photo.ts';
import { fromRgb, lumaOf, shared, sharedBytes, toRgb } from '../raster/picture.ts';
import { gapsOf } from './adjust.ts';
import { matchPair } from './match.ts';
import { confirmed } from './parallax.ts';
import type { Grey, Sketch } from './view.ts';

export { adjust } from './adjust.ts';
export { paintSector } from './render.ts';
export { roughSteps } from './rough.ts';
export { cutSeam, planSector } from './seam.ts';

/** About what a phone's main lens needs to fill a panorama 8192 pixels wide. */
const PICTURE_SIDE_PX = 2016;
const PYRAMID_SIDES_PX = [640, 320, 160, 80];
const MIN_MATCHES = 6;
/** Of the places with detail, the share that must match. Unrelated photos match in a few by chance. */
const MIN_MATCHED_SHARE = 0.08;
const MIN_DETAILED = 40;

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

/** `clashes` is for two frames that both show detail and share none of it, as opposed to a blank overlap. */
export function linkPair(a: Sketch, b: Sketch, rangeDeg: number) {
  const found = matchPair(a, b, rangeDeg);
  const gaps = gapsOf(a.camera, b.camera, found.matches);
  const kept = new Set(confirmed(gaps));
  const isLinked = kept.size >= Math.max(MIN_MATCHES, MIN_MATCHED_SHARE * found.detailed);
  return {
    matches: found.matches.filter((_, i) => isLinked && kept.has(gaps[i]!)),
    clashes: !isLinked && found.detailed >= MIN_DETAILED,
  };
}
