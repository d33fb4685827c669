import type { Plane } from '../raster/picture.ts';
import {
  binarize,
  distanceTo,
  fillPixels,
  getColumnExtents,
  keepLargestComponent,
  maskWhere,
  meanOver,
  piecesOf,
} from '../raster/regions.ts';
import { type Body, findBody, getRelativeY, isMirror } from './body.ts';

// Lengths are fractions of `Body.size`.
/** Rails and spoilers end within this distance of the body, while lettering and fences continue. */
const MAX_ROOF_DISTANCE = 0.075;
const MAX_SIDE_DISTANCE = 0.16;
/** Wheels and tow bars. */
const MAX_FLOOR_DISTANCE = 0.3;
const MAX_AERIAL_WIDTH = 0.025;
/** The longest mirror arm that the cutter may have missed. */
const MAX_MIRROR_GAP = 0.05;
/** Excluded from attachments, or one thin band would connect a mirror to the lettering behind the roof. */
const RIM_WIDTH = 0.012;

function measureBody(body: Body) {
  const { width } = body.mask;
  const { topRows, bottomRows } = getColumnExtents(body.mask);
  const isAbove = (index: number) => Math.floor(index / width) < topRows[index % width]!;
  const isInside = (index: number) => !isAbove(index) && index / width < bottomRows[index % width]!;
  return { ...body, distances: distanceTo(body.mask, 1), isAbove, isInside };
}
type MeasuredBody = ReturnType<typeof measureBody>;

function getMaxDistance(body: MeasuredBody, index: number) {
  if (body.isAbove(index)) return MAX_ROOF_DISTANCE * body.size;
  if (body.isInside(index)) return Infinity;
  const isLow = getRelativeY(body, index / body.mask.width) > 0.6;
  return (isLow ? MAX_FLOOR_DISTANCE : MAX_SIDE_DISTANCE) * body.size;
}

/** Removes thin attachments that extend further from the body than a part of a car does. */
function removeClutter(probability: Plane, subject: Plane, body: MeasuredBody) {
  const rimWidth = RIM_WIDTH * body.size;
  const aerialWidth = Math.ceil(MAX_AERIAL_WIDTH * body.size);
  const clutter = { ...probability, data: new Uint8Array(probability.data.length) };
  for (const { pixels } of piecesOf(
    maskWhere(subject, (i) => subject.data[i] && body.distances[i]! > rimWidth),
  )) {
    const distantPixels = pixels.filter((i) => body.distances[i]! > getMaxDistance(body, i));
    if (distantPixels.length === 0 || isMirror(body, pixels)) continue;
    // A whip aerial shows in only some frames, so it would flicker. It is removed without the rail that it touches.
    const isAerial = distantPixels.length < 0.0003 * body.size ** 2;
    const isThin = (i: number) => !subject.data[i - aerialWidth] && !subject.data[i + aerialWidth];
    fillPixels(clutter.data, isAerial ? pixels.filter(isThin) : pixels, 1);
  }
  if (!clutter.data.includes(1)) return;
  distanceTo(clutter, 1).forEach((distance, i) => {
    if (distance <= 1.5 * rimWidth && !body.mask.data[i]) probability.data[i] = 0;
  });
}

/** Connects each detached mirror to the body along the shortest path. */
function connectMirrors(probability: Plane, body: MeasuredBody) {
  for (const { pixels } of piecesOf(binarize(probability)).slice(1)) {
    if (pixels.length < 0.002 * body.size ** 2 || !isMirror(body, pixels)) continue;
    const gap = pixels.reduce((minimum, i) => Math.min(minimum, body.distances[i]!), Infinity);
    if (gap > MAX_MIRROR_GAP * body.size) continue;
    const mirror = { ...probability, data: new Uint8Array(probability.data.length) };
    fillPixels(mirror.data, pixels, 1);
    distanceTo(mirror, 1).forEach((distance, i) => {
      if (distance + body.distances[i]! <= gap + 3) probability.data[i] = 255;
    });
  }
}

/** Fills every hole in `car`, except the gap under a roof rail. */
function fillHoles(car: Plane, probability: Plane, body: MeasuredBody) {
  for (const { pixels, touchesBorder } of piecesOf(car, 0)) {
    if (touchesBorder) continue;
    const isGapUnderRail =
      pixels.length > 12 && !pixels.some(body.isInside) && meanOver(probability.data, pixels) < 70;
    if (!isGapUnderRail) fillPixels(car.data, pixels, 1);
  }
}

/** Sets `probability` to 0 or 255 as `car` says, except along the edge, where it gives the subpixel position. */
function saturateAwayFromEdge({ data, width }: Plane, { data: car }: Plane) {
  const twoRows = 2 * width;
  for (let i = 0; i < data.length; i++) {
    const isEdge =
      i >= twoRows &&
      i + twoRows < data.length &&
      (car[i - 2] !== car[i + 2] || car[i - twoRows] !== car[i + twoRows]);
    if (!isEdge || data[i]! >> 7 !== car[i]) data[i] = 255 * car[i]!;
  }
}

/** One solid car from a probability map. Its edge is where the result crosses 127.5. */
export function extractSilhouette(fused: Plane): Plane {
  const probability = { ...fused, data: new Uint8Array(fused.data) };
  const subject = keepLargestComponent(binarize(probability));
  const body = measureBody(findBody(subject, subject.pixels.length));
  removeClutter(probability, subject, body);
  connectMirrors(probability, body);
  const car = keepLargestComponent(binarize(probability));
  fillHoles(car, probability, body);
  saturateAwayFromEdge(probability, car);
  return probability;
}
