import type { Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { chain, mapPoints, shift, toFractions, toPixels } from '../raster/affine.ts';
import { areaOf, tracePaths } from '../raster/paths.ts';
import { narrowed, type Region, type Rgb, stretched, toRgb } from '../raster/picture.ts';
import { snapToEdges } from './edge.ts';
import { type Beliefs, silhouetteOf } from './silhouette.ts';

const DETAIL_WIDTH_PX = 4096;
/** In pixels of the beliefs' grid. */
const MIN_AREA = 12;

/** The region at full detail. Edges lie in the same place in any colour space, so none is converted. */
export const detailOf = (photo: Photo, region: Region) =>
  toRgb(stretched(openPhoto(photo, { ignoreIcc: true }).extract(region), narrowed(region, DETAIL_WIDTH_PX)));

/** From pixels of a picture that shows the region to fractions of the whole photo. */
export const regionToPhoto = (picture: Size, region: Region, photo: Size) =>
  chain(toFractions(picture), toPixels(region), shift(region.left, region.top), toFractions(photo));

/** The car's outline and then its holes, in fractions of the photo. */
export function outlineOf(beliefs: Beliefs, detail: Rgb, region: Region, photo: Size) {
  const rough = tracePaths(silhouetteOf(beliefs), 127.5)
    .filter((path, i) => (i === 0 ? areaOf(path) : -areaOf(path)) > MIN_AREA)
    .map((path) => mapPoints(chain(toFractions(beliefs.cutter), toPixels(detail)), path));
  return rough.map((path) =>
    mapPoints(regionToPhoto(detail, region, photo), snapToEdges(path, detail, Math.sqrt(areaOf(rough[0]!)))),
  );
}
