import { clamp, invert, type Size } from '@lotlap/domain/geometry';
import { openPhoto, type Photo } from '../intake/photo.ts';
import { chain, mapPoints, toFractions, toPixels } from '../raster/affine.ts';
import { areaOf, fillPaths } from '../raster/paths.ts';
import { type Region, samplePlane, stretched, toRgb } from '../raster/picture.ts';
import { measureSoftIou } from '../raster/regions.ts';
import { applyGamma, equalizeHistogram } from '../raster/tone.ts';
import { describeFrame } from './describe.ts';
import { fuseProbabilities, type ProbabilityMaps } from './fusion.ts';
import { detailOf, regionToPhoto, traceOutline } from './outline.ts';
import { MIN_CAR_FRACTION, type Prediction } from './region.ts';
import { packCutout, unpackCutout } from './stored.ts';

export { assessPrediction, findCarRegion } from './region.ts';

const FINDER_SIZE = { width: 320, height: 320 };
/** The cutter's time is in proportion to its area, counted in blocks of 64 × 64 pixels. */
const CUTTER_BLOCKS = 56;
/** Partial histogram equalisation lets the cutter separate black trim from shadow, and a white roof from sky. */
const EQUALIZATION_STRENGTH = 0.5;
/** The highest confidence of an outline that the region's border may have cut short. */
const TRUNCATED_CONFIDENCE = 0.8;

export const createFinderInput = (preview: Photo) => toRgb(stretched(openPhoto(preview), FINDER_SIZE));

export async function createCutterInput(photo: Photo, region: Region) {
  // The model was trained on photos resized to squares, and does best when a long car is resized likewise.
  const columns = clamp(Math.round(Math.sqrt(CUTTER_BLOCKS) * (region.width / region.height) ** 0.12), 6, 12);
  const size = { width: 64 * columns, height: 64 * Math.round(CUTTER_BLOCKS / columns) };
  const crop = stretched(openPhoto(photo, { ignoreIcc: true }).extract(region), size);
  const isWholePhoto = region.width === photo.width && region.height === photo.height;
  if (!isWholePhoto) return equalizeHistogram(await toRgb(crop), EQUALIZATION_STRENGTH);
  // The car's extent is unknown here. In a darker, desaturated image the model keeps parts of different colours together.
  return applyGamma(await toRgb(crop.modulate({ saturation: 0.3 })), 1.5);
}

function resampleOnCommonGrid(photo: Size, finder: Prediction, cutter: Prediction): ProbabilityMaps {
  const { region } = cutter;
  const zoom = Math.sqrt(cutter.probability.data.length / (region.width * region.height));
  const grid = { width: Math.ceil(region.width * zoom), height: Math.ceil(region.height * zoom) };
  const resample = ({ probability }: Prediction, toSourceFractions = toFractions(grid)) => {
    const [scaleX, , offsetX, , scaleY, offsetY] = chain(toSourceFractions, toPixels(probability));
    const data = new Uint8Array(grid.width * grid.height);
    for (let y = 0.5, i = 0; y < grid.height; y++) {
      for (let x = 0.5; x < grid.width; x++)
        data[i++] = 255 * samplePlane(probability, scaleX * x + offsetX, scaleY * y + offsetY) + 0.5;
    }
    return { ...grid, data };
  };
  return { finder: resample(finder, regionToPhoto(grid, region, photo)), cutter: resample(cutter) };
}

export async function createCutout(
  photo: Photo,
  preview: Photo,
  finder: Prediction,
  cutter: Prediction & { isTruncated: boolean },
) {
  const { region, isTruncated } = cutter;
  const maps = resampleOnCommonGrid(photo, finder, cutter);
  const traced = traceOutline(fuseProbabilities(maps), await detailOf(photo, region), region, photo);
  const paths = traced[0] && areaOf(traced[0]) >= MIN_CAR_FRACTION ? traced : [];
  const toGrid = invert(regionToPhoto(maps.cutter, region, photo));
  const mask = fillPaths(
    paths.map((path) => mapPoints(toGrid, path)),
    maps.cutter,
  );
  // The finder counts only inside the mask, because it also marks neighbouring cars.
  const foreground = mask.data.map((value, i) =>
    Math.max(maps.cutter.data[i]!, Math.min(value, maps.finder.data[i]!)),
  );
  const confidence = measureSoftIou(mask.data, foreground) * (isTruncated ? TRUNCATED_CONFIDENCE : 1);
  return {
    facts: await describeFrame(photo, await toRgb(openPhoto(preview)), paths[0], confidence),
    cutout: packCutout({ ...maps, paths, region }),
  };
}

export const drawMask = (cutout: Buffer, size: Size) =>
  fillPaths(
    unpackCutout(cutout).paths.map((path) => mapPoints(toPixels(size), path)),
    size,
  );
