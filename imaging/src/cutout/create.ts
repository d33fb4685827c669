import { invert, type Size } from '@lotlap/domain/geometry';
import type { Photo } from '../intake/photo.ts';
import { chain, mapPoints, toFractions, toPixels } from '../raster/affine.ts';
import { areaOf, fillPaths } from '../raster/paths.ts';
import { type Plane, type Region, samplePlane } from '../raster/picture.ts';
import { measureSoftIou } from '../raster/regions.ts';
import { fuseProbabilities, type ProbabilityMaps } from './fusion.ts';
import { regionToPhoto, traceOutline } from './outline.ts';
import type { Predictions } from './predict.ts';
import { MIN_CAR_FRACTION, type Prediction } from './region.ts';
import { packCutout, unpackCutout } from './stored.ts';

/** The highest confidence of an outline that the region's border may have cut short. */
const TRUNCATED_CONFIDENCE = 0.8;

function resampleOnCommonGrid({ finder, cutter }: Predictions): ProbabilityMaps {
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
  return { finder: resample(finder, regionToPhoto(grid, region, finder.region)), cutter: resample(cutter) };
}

function scaleRegion(region: Region, source: Size, target: Size): Region {
  const scaleX = (x: number) => Math.round((x * target.width) / source.width);
  const scaleY = (y: number) => Math.round((y * target.height) / source.height);
  const [left, top] = [scaleX(region.left), scaleY(region.top)];
  return {
    left,
    top,
    width: scaleX(region.left + region.width) - left,
    height: scaleY(region.top + region.height) - top,
  };
}

function measureConfidence(mask: Plane, { finder, cutter }: ProbabilityMaps) {
  const foreground = new Uint8Array(mask.data.length);
  for (let i = 0; i < foreground.length; i++) {
    // The finder counts only inside the mask, because it also marks neighbouring cars.
    foreground[i] = Math.max(cutter.data[i]!, Math.min(mask.data[i]!, finder.data[i]!));
  }
  return measureSoftIou(mask.data, foreground);
}

/** `predictions` are for a reduced copy of `photo`. The outline is undefined if there is no car. */
export async function createCutout(photo: Photo, predictions: Predictions) {
  const { finder, cutter } = predictions;
  const region = scaleRegion(cutter.region, finder.region, photo);
  const maps = resampleOnCommonGrid(predictions);
  const traced = await traceOutline(fuseProbabilities(maps), photo, region);
  const paths = traced[0] && areaOf(traced[0]) >= MIN_CAR_FRACTION ? traced : [];
  const toGrid = invert(regionToPhoto(maps.cutter, region, photo));
  const mask = fillPaths(
    paths.map((path) => mapPoints(toGrid, path)),
    maps.cutter,
  );
  return {
    outline: paths[0],
    confidence: measureConfidence(mask, maps) * (cutter.isTruncated ? TRUNCATED_CONFIDENCE : 1),
    cutout: packCutout({ ...maps, paths, region }),
  };
}

export const drawMask = (cutout: Buffer, size: Size) =>
  fillPaths(
    unpackCutout(cutout).paths.map((path) => mapPoints(toPixels(size), path)),
    size,
  );
