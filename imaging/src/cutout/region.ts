import { clamp, type Size } from '@lotlap/domain/geometry';
import { sum, times } from '../raster/numbers.ts';
import { regionAround } from '../raster/paths.ts';
import { type Plane, type Region, samplePlane } from '../raster/picture.ts';
import { keepLargestComponent, maskWhere, measureSoftIou } from '../raster/regions.ts';
import { type Body, findBody, getRelativeY } from './body.ts';
import { isolateSubject } from './instance.ts';

/** A model's output for one region of a photo: the foreground probability of each pixel, from 0 to 1. */
export type Prediction = { region: Region; probability: Plane<Float32Array> };

/** A subject that fills less of the photo than this is not the car being shot. */
export const MIN_CAR_FRACTION = 0.015;
/** Margin round the car's bounding box, as a fraction of the square root of the box's area. */
const MARGIN = 0.11;
/** As a fraction of the photo's width. */
const MAX_CENTER_OFFSET = 0.15;
// Factors on the certainty of a run whose region cut through the car, or was much too large or small.
const TRUNCATION_PENALTY = 0.65;
const MISFIT_PENALTY = 0.85;
// Probabilities, out of 255, above which a pixel may belong to the car.
const FINDER_THRESHOLD = 64;
const CUTTER_THRESHOLD = 25;
/** A border that cuts through the car moves out by this fraction of the region's size. */
const EXPANSION = 0.5;
/** Regions are chosen on a grid of this width. */
const GRID_WIDTH = 200;

export const getWholeRegion = ({ width, height }: Size): Region => ({ left: 0, top: 0, width, height });

function sampleOnGrid({ region, probability }: Prediction): Plane {
  const width = GRID_WIDTH;
  const height = clamp(Math.round((width * region.height) / region.width), width / 4, width * 2);
  const data = new Uint8Array(width * height).map((_, i) => {
    const x = (((i % width) + 0.5) * probability.width) / width;
    const y = ((Math.floor(i / width) + 0.5) * probability.height) / height;
    return 255 * samplePlane(probability, x, y);
  });
  return { data, width, height };
}

const getAreaFraction = ({ size, mask }: Body) => size ** 2 / mask.data.length;

function getRegionAroundBody({ bounds, mask }: Body, region: Region, photo: Size) {
  const [scaleX, scaleY] = [region.width / mask.width, region.height / mask.height];
  const box = {
    x: region.left + bounds.x * scaleX,
    y: region.top + bounds.y * scaleY,
    width: bounds.width * scaleX,
    height: bounds.height * scaleY,
  };
  return regionAround(box, MARGIN * Math.sqrt(box.width * box.height), photo);
}

/**
 * The region to run the cutter on, from the finder's prediction for the whole photo. It fits the car closely,
 * because the cutter ignores other cars that the region's border cuts through.
 */
export function findCarRegion(photo: Size, finder: Prediction): Region {
  const probability = sampleOnGrid(finder);
  const body = findBody(
    isolateSubject(maskWhere(probability, (i) => probability.data[i]! > FINDER_THRESHOLD)),
  );
  // The photographer centres the car, so a subject that is small or off centre may be only its windscreen or cab.
  const isLarge = getAreaFraction(body) >= 3 * MIN_CAR_FRACTION;
  const isCentered = Math.abs((body.bounds.x + body.bounds.width / 2) / GRID_WIDTH - 0.5) < MAX_CENTER_OFFSET;
  return isLarge && isCentered ? getRegionAroundBody(body, finder.region, photo) : getWholeRegion(photo);
}

/** The region, expanded past each border that cuts through the car, or null if none does. */
function expandTruncatedRegion(photo: Size, region: Region, foreground: Plane, body: Body) {
  const { data, width, height } = keepLargestComponent(foreground);
  // Above these rows, what crosses a side is scenery.
  const lowerRows = times(height, (y) => y).filter(
    (y) => getRelativeY(body, y) > 0.45 && getRelativeY(body, y) < 1,
  );
  const crossesColumn = (x: number) => sum(lowerRows.map((y) => data[y * width + x]!)) > 0.03 * height;
  const crossesLeft = region.left > 0 && crossesColumn(1);
  const crossesRight = region.left + region.width < photo.width && crossesColumn(width - 2);
  const crossesTop = region.top > 0 && sum(times(width, (x) => data[2 * width + x]!)) > 0.25 * width;
  if (!crossesLeft && !crossesRight && !crossesTop) return null;

  const left = crossesLeft ? EXPANSION * region.width : 0;
  const right = crossesRight ? EXPANSION * region.width : 0;
  const top = crossesTop ? EXPANSION * region.height : 0;
  const expanded = {
    x: region.left - left,
    y: region.top - top,
    width: region.width + left + right,
    height: region.height + top,
  };
  return regionAround(expanded, 0, photo);
}

/**
 * Judges one run of the cutter. `certainty`, from 0 to 1, is high when it shows one solid body and nothing else.
 * `revisedRegion` is a better region for another run, or null if this one fits the car.
 */
export function assessPrediction(photo: Size, cutter: Prediction) {
  const probability = sampleOnGrid(cutter);
  const foreground = maskWhere(probability, (i) => probability.data[i]! > CUTTER_THRESHOLD);
  const body = findBody(foreground);
  const certainty = measureSoftIou(
    body.mask.data.map((value) => 255 * value),
    probability.data,
  );
  const expanded = expandTruncatedRegion(photo, cutter.region, foreground, body);
  if (expanded) {
    return { isTruncated: true, certainty: certainty * TRUNCATION_PENALTY, revisedRegion: expanded };
  }
  const fitted = getRegionAroundBody(body, cutter.region, photo);
  const areaRatio = (fitted.width * fitted.height) / (cutter.region.width * cutter.region.height);
  if (getAreaFraction(body) >= MIN_CAR_FRACTION && (areaRatio < 0.65 || areaRatio > 1.3)) {
    return { isTruncated: false, certainty: certainty * MISFIT_PENALTY, revisedRegion: fitted };
  }
  return { isTruncated: false, certainty, revisedRegion: null };
}
