import { openPhoto, type Photo } from '../intake/photo.ts';
import { chain, mapPoints, shift, toFractions, toPixels } from '../raster/affine.ts';
import { boundsOf, regionAround, respaced, tracePaths } from '../raster/paths.ts';
import { blurred, type Plane, type Region, stretched, toRgb } from '../raster/picture.ts';
import { FORMAT_VERSION, type FrameFacts, storePath } from './facts.ts';
import { packCutout } from './stored.ts';

export const finderInput = (photo: Photo) => toRgb(stretched(openPhoto(photo), { width: 320, height: 320 }));

export async function cutterInput(photo: Photo, found: Plane<Float32Array>) {
  const [path] = tracePaths(blurred(found, 3), 0.5);
  const box = path
    ? boundsOf(mapPoints(chain(toFractions(found), toPixels(photo)), path))
    : { x: 0, y: 0, ...photo };
  const region = regionAround(box, 0.1 * Math.sqrt(box.width * box.height), photo);
  return {
    region,
    rgb: await toRgb(stretched(openPhoto(photo).extract(region), { width: 512, height: 512 })),
  };
}

export function finish(photo: Photo, region: Region, belief: Plane<Float32Array>) {
  const [path] = tracePaths(belief, 0.5);
  const toPhoto = chain(
    toFractions(belief),
    toPixels(region),
    shift(region.left, region.top),
    toFractions(photo),
  );
  const outline = path && storePath(mapPoints(toPhoto, respaced(path, 12)));
  const car = outline ? { outline } : null;
  const facts = { version: FORMAT_VERSION, width: photo.width, height: photo.height, car } as FrameFacts;
  return { facts, cutout: packCutout({ paths: path ? [mapPoints(toPhoto, path)] : [] }) };
}
