import { clamp, type Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { chain, mapPoints, toFractions, toPixels } from '../raster/affine.ts';
import { areaOf, boundsOf, fillPaths, regionAround, tracePaths } from '../raster/paths.ts';
import { type Plane, type Region, samplePlane, stretched, toRgb } from '../raster/picture.ts';
import { maskWhere } from '../raster/regions.ts';
import { describeFrame } from './describe.ts';
import { detailOf, outlineOf, regionToPhoto } from './outline.ts';
import { type Beliefs, bodyOf } from './silhouette.ts';
import { packCutout, unpackCutout } from './stored.ts';

type Belief = Plane<Float32Array>;

const FINDER_SIZE = { width: 320, height: 320 };
/** The cutter's time is in proportion to its area, counted in blocks of 64 × 64 pixels. */
const CUTTER_BLOCKS = 56;
/** Room round the finder's car, as a share of the car's size. */
const MARGIN = 0.11;
/** A subject that fills less of the photo than this is not the car being shot. */
const MIN_CAR_SHARE = 0.015;

export const finderInput = (preview: Photo) => toRgb(stretched(openPhoto(preview), FINDER_SIZE));

/** Coarse, and in fractions of the belief's own picture. */
function bodyOutline(belief: Belief, level: number) {
  const step = belief.width / 160;
  const grid = { width: 160, height: Math.round(belief.height / step) };
  const [path] = tracePaths(
    bodyOf(
      maskWhere(
        grid,
        (i) =>
          samplePlane(belief, ((i % grid.width) + 0.5) * step, (Math.floor(i / grid.width) + 0.5) * step) >
          level,
      ),
    ),
    0.5,
  );
  return path && mapPoints(toFractions(grid), path);
}

export function regionOfCar(photo: Size, found: Belief): Region {
  const body = bodyOutline(found, 0.15);
  // A finder that is sure of little, or of scattered things, may have seen only a windscreen or a door.
  const believed = found.data.reduce((sum, belief) => sum + belief) / found.data.length;
  if (!body || areaOf(body) < Math.max(3 * MIN_CAR_SHARE, 0.7 * believed))
    return { left: 0, top: 0, ...photo };
  const box = boundsOf(mapPoints(toPixels(photo), body));
  return regionAround(box, MARGIN * Math.sqrt(box.width * box.height), photo);
}

/** A larger region if the car runs out of this one, as it does when the finder saw only a part. */
export function widenedRegion(photo: Size, region: Region, belief: Belief) {
  const body = bodyOutline(belief, 0.3) ?? [];
  const leaving = body.filter(
    ({ x, y }) =>
      (x < 0.01 && region.left > 0) ||
      (y < 0.01 && region.top > 0) ||
      (x > 0.99 && region.left + region.width < photo.width) ||
      (y > 0.99 && region.top + region.height < photo.height),
  );
  if (leaving.length <= 0.02 * body.length) return null;
  return regionAround(
    { ...region, x: region.left, y: region.top },
    0.6 * Math.max(region.width, region.height),
    photo,
  );
}

export function cutterInput(photo: Photo, region: Region) {
  // The model learnt on photos squeezed into squares, and does best when a long car is squeezed too.
  const columns = clamp(Math.round(Math.sqrt(CUTTER_BLOCKS) * (region.width / region.height) ** 0.12), 6, 12);
  const size = { width: 64 * columns, height: 64 * Math.round(CUTTER_BLOCKS / columns) };
  return toRgb(stretched(openPhoto(photo, { ignoreIcc: true }).extract(region), size));
}

function beliefsOf(photo: Size, region: Region, found: Belief, cut: Belief): Beliefs {
  const zoom = Math.sqrt((cut.width * cut.height) / (region.width * region.height));
  const grid = { width: Math.ceil(region.width * zoom), height: Math.ceil(region.height * zoom) };
  const onGrid = (belief: Belief, toItsFractions = toFractions(grid)) => {
    const [a, , c, , e, f] = chain(toItsFractions, toPixels(belief));
    const data = new Uint8Array(grid.width * grid.height);
    for (let y = 0.5, i = 0; y < grid.height; y++) {
      for (let x = 0.5; x < grid.width; x++)
        data[i++] = 255 * samplePlane(belief, a * x + c, e * y + f) + 0.5;
    }
    return { ...grid, data };
  };
  return { finder: onGrid(found, regionToPhoto(grid, region, photo)), cutter: onGrid(cut) };
}

function agreementOf({ finder, cutter }: Beliefs) {
  let [both, either] = [0, 1];
  for (let i = 0; i < finder.data.length; i++) {
    both += Math.min(finder.data[i]!, cutter.data[i]!);
    either += Math.max(finder.data[i]!, cutter.data[i]!);
  }
  return both / either;
}

export async function finish(
  photo: Photo,
  preview: Photo,
  found: Belief,
  cut: { region: Region; belief: Belief },
) {
  const { region } = cut;
  const beliefs = beliefsOf(photo, region, found, cut.belief);
  const traced = outlineOf(beliefs, await detailOf(photo, region), region, photo);
  const paths = traced[0] && areaOf(traced[0]) >= MIN_CAR_SHARE ? traced : [];
  return {
    facts: await describeFrame(photo, await toRgb(openPhoto(preview)), paths[0], agreementOf(beliefs)),
    cutout: packCutout({ ...beliefs, paths, region }),
  };
}

export const drawMask = (cutout: Buffer, size: Size) =>
  fillPaths(
    unpackCutout(cutout).paths.map((path) => mapPoints(toPixels(size), path)),
    size,
  );
