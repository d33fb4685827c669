import type { Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { chain, mapPoints, shift, toFractions, toPixels } from '../raster/affine.ts';
import { areaOf, tracePaths } from '../raster/paths.ts';
import { narrowed, type Plane, type Region, stretched, toRgb } from '../raster/picture.ts';
import { snapToEdges } from './edge.ts';
import { removeFringe } from './fringe.ts';
import { extractSilhouette } from './silhouette.ts';
import { addUnderbody } from './underbody.ts';

const DETAIL_WIDTH_PX = 4096;
/** In pixels of the probability map. */
const MIN_AREA = 12;

/** The region at full detail. Edges lie in the same place in any colour space, so none is converted. */
const decodeRegion = (photo: Photo, region: Region) =>
  toRgb(stretched(openPhoto(photo, { ignoreIcc: true }).extract(region), narrowed(region, DETAIL_WIDTH_PX)));

/** From pixels of a picture that shows the region to fractions of the whole photo. */
export const regionToPhoto = (picture: Size, region: Region, photo: Size) =>
  chain(toFractions(picture), toPixels(region), shift(region.left, region.top), toFractions(photo));

/** The car's outline and then its holes, in fractions of the photo. */
export async function traceOutline(probability: Plane, photo: Photo, region: Region) {
  // The photo decodes on another thread meanwhile.
  const decoding = decodeRegion(photo, region);
  const coarseSilhouette = extractSilhouette(probability);
  const detail = await decoding;
  const silhouette = addUnderbody(removeFringe(coarseSilhouette, detail), detail);
  const coarsePaths = tracePaths(silhouette, 127.5)
    .filter((path, i) => (i === 0 ? areaOf(path) : -areaOf(path)) > MIN_AREA)
    .map((path) => mapPoints(chain(toFractions(silhouette), toPixels(detail)), path));
  const carSize = Math.sqrt(areaOf(coarsePaths[0] ?? []));
  return coarsePaths.map((path) =>
    mapPoints(regionToPhoto(detail, region, photo), snapToEdges(path, detail, carSize)),
  );
}
