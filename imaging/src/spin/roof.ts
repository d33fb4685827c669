import type { Point } from '@lotlap/domain/geometry';
import { computeLowerHull } from '../raster/hull.ts';
import { areaOf, type Path } from '../raster/paths.ts';
import { profileOf } from './profile.ts';

const COLUMN_COUNT = 240;
/** The roof is this fraction of the car's height, from the top. */
const ROOF_FRACTION = 0.18;
/** A protrusion with a steeper base is a spoiler or a corner of the roof. */
const MAX_BASE_SLOPE = 0.25;

// Lengths are fractions of the car's size, the square root of its area.
const MIN_NOTCH_DEPTH = 0.004;
const MIN_BUMP_HEIGHT = 0.007;
const MAX_BUMP_WIDTH = 0.35;
/** How far an aerial or a rail moves sideways between consecutive frames. */
const MAX_BUMP_SHIFT = 0.2;

/** A narrow protrusion of the roof, between two notches. */
type Bump = { left: Point; right: Point; height: number };

function getRoofLine(outline: Path): Point[] {
  const { box, top, xOf } = profileOf(outline, COLUMN_COUNT);
  const isOnRoof = (y: number) => y < box.y + ROOF_FRACTION * box.height;
  return top
    .map((y, column) => ({ x: xOf(column), y }))
    .slice(top.findIndex(isOnRoof), top.findLastIndex(isOnRoof) + 1);
}

/** The index of the deepest point of each concavity, from left to right. */
function findNotchIndexes(roofLine: Point[], minDepth: number) {
  const flippedHull = computeLowerHull(roofLine.map(({ y }) => -y));
  const depths = roofLine.map(({ y }, index) => y + flippedHull[index]!);
  const notchIndexes: number[] = [];
  let deepestIndex = 0;
  depths.forEach((depth, index) => {
    if (depth > depths[deepestIndex]!) deepestIndex = index;
    if (depth > 0) return;
    if (depths[deepestIndex]! > minDepth) notchIndexes.push(deepestIndex);
    deepestIndex = index;
  });
  return notchIndexes;
}

const interpolateY = (left: Point, right: Point, x: number) =>
  left.y + ((right.y - left.y) * (x - left.x)) / (right.x - left.x);

function findRoofBumps(outline: Path, carSize: number): Bump[] {
  const roofLine = getRoofLine(outline);
  const notchIndexes = findNotchIndexes(roofLine, MIN_NOTCH_DEPTH * carSize);
  // Seen end-on, a rail is a bump at either end of the roof.
  const isCentral = (index: number) => Math.abs(index / roofLine.length - 0.5) < 0.3;
  return notchIndexes.slice(1).flatMap((endIndex, k) => {
    if (!isCentral((notchIndexes[k]! + endIndex) / 2)) return [];
    const points = roofLine.slice(notchIndexes[k], endIndex + 1);
    const [left, right] = [points[0]!, points.at(-1)!];
    const width = right.x - left.x;
    if (width > MAX_BUMP_WIDTH * carSize || Math.abs(right.y - left.y) > MAX_BASE_SLOPE * width) return [];
    return { left, right, height: Math.max(...points.map(({ x, y }) => interpolateY(left, right, x) - y)) };
  });
}

function isSameBump(first: Bump, second: Bump, carSize: number) {
  const shift = Math.abs(first.left.x + first.right.x - second.left.x - second.right.x) / 2;
  const heightRatio = Math.min(first.height, second.height) / Math.max(first.height, second.height);
  return shift < MAX_BUMP_SHIFT * carSize && heightRatio > 0.65;
}

const flattenBump = (path: Path, { left, right }: Bump): Path =>
  path.map(({ x, y }) => ({
    x,
    y: x > left.x && x < right.x ? Math.max(y, interpolateY(left, right, x)) : y,
  }));

/** Flattens each bump on the roof that no neighbouring outline has, since that is scenery. Paths are in pixels. */
export function removeRoofBumps(paths: Path[], neighbours: Path[]): Path[] {
  const carSize = Math.sqrt(areaOf(paths[0]!));
  const neighbourBumps = neighbours.flatMap((neighbour) => findRoofBumps(neighbour, carSize));
  const isScenery = (bump: Bump) =>
    bump.height > MIN_BUMP_HEIGHT * carSize &&
    !neighbourBumps.some((other) => isSameBump(bump, other, carSize));
  const flattenScenery = (current: Path[]) => {
    const bumps = findRoofBumps(current[0]!, carSize).filter(isScenery);
    return current.map((path) => bumps.reduce(flattenBump, path));
  };
  // A tall bump hides lower ones under the convex hull, so they are found in a second pass.
  return flattenScenery(flattenScenery(paths));
}
