import type { Size } from '@lotlap/domain/geometry';
import { regionAround } from '../raster/paths.ts';
import { type Plane, type Region, samplePlane } from '../raster/picture.ts';
import { keepLargestComponent, maskWhere } from '../raster/regions.ts';
import { type Body, findBody, getRelativeY } from './body.ts';

/** A model's output for one region of a photo: the foreground probability of each pixel, from 0 to 1. */
export type Prediction = { region: Region; probability: Plane<Float32Array> };

/** A subject that fills less of the photo than this is not the car being shot. */
export const MIN_CAR_FRACTION = 0.015;
/** Margin round the car's bounding box, as a fraction of the square root of the box's area. */
const MARGIN = 0.11;
/** As a fraction of the photo's width. */
const MAX_CENTER_OFFSET = 0.15;
/** Regions are chosen on a square grid of this many pixels a side. */
const GRID_SIDE = 160;

export const getWholeRegion = ({ width, height }: Size): Region => ({ left: 0, top: 0, width, height });

function thresholdOnGrid({ probability }: Prediction, level: number) {
  return maskWhere({ width: GRID_SIDE, height: GRID_SIDE }, (i) => {
    const x = (((i % GRID_SIDE) + 0.5) * probability.width) / GRID_SIDE;
    const y = ((Math.floor(i / GRID_SIDE) + 0.5) * probability.height) / GRID_SIDE;
    return samplePlane(probability, x, y) > level;
  });
}

function getRegionAroundBody({ bounds }: Body, region: Region, photo: Size) {
  const [scaleX, scaleY] = [region.width / GRID_SIDE, region.height / GRID_SIDE];
  const box = {
    x: region.left + bounds.x * scaleX,
    y: region.top + bounds.y * scaleY,
    width: bounds.width * scaleX,
    height: bounds.height * scaleY,
  };
  return regionAround(box, MARGIN * Math.sqrt(box.width * box.height), photo);
}

/** The region to run the cutter on, from the finder's prediction for the whole photo. */
export function findCarRegion(photo: Size, finder: Prediction): Region {
  const body = findBody(thresholdOnGrid(finder, 0.15));
  const { data } = finder.probability;
  const foregroundFraction = data.reduce((total, value) => total + value) / data.length;
  // A small or scattered foreground may be only a windscreen or a door.
  const isReliable = (body.size / GRID_SIDE) ** 2 >= Math.max(3 * MIN_CAR_FRACTION, 0.7 * foregroundFraction);
  // The photographer centres the car, so a subject that is off centre may be only its cab.
  const isCentered = Math.abs((body.bounds.x + body.bounds.width / 2) / GRID_SIDE - 0.5) < MAX_CENTER_OFFSET;
  return isReliable && isCentered ? getRegionAroundBody(body, finder.region, photo) : getWholeRegion(photo);
}

/** Whether the car's lower half continues through a side of the region, as when the finder saw only a cab. */
function isTruncated(photo: Size, cutter: Prediction) {
  const { left, width } = cutter.region;
  const foreground = keepLargestComponent(thresholdOnGrid(cutter, 0.1));
  const body = findBody(foreground);
  let crossingRowCount = 0;
  for (let y = 0; y < GRID_SIDE; y++) {
    if (getRelativeY(body, y) < 0.45) continue;
    if (left > 0) crossingRowCount += foreground.data[y * GRID_SIDE + 3]!;
    if (left + width < photo.width) crossingRowCount += foreground.data[(y + 1) * GRID_SIDE - 4]!;
  }
  return crossingRowCount > 2;
}

/** A better region for a second run of the cutter, or null if the first one fitted the car. */
export function reviseCarRegion(photo: Size, cutter: Prediction): Region | null {
  if (isTruncated(photo, cutter)) return getWholeRegion(photo);
  const body = findBody(thresholdOnGrid(cutter, 0.1));
  if ((body.size / GRID_SIDE) ** 2 < MIN_CAR_FRACTION) return null;
  const fitted = getRegionAroundBody(body, cutter.region, photo);
  const areaRatio = (fitted.width * fitted.height) / (cutter.region.width * cutter.region.height);
  return areaRatio < 0.6 || areaRatio > 1.3 ? fitted : null;
}
