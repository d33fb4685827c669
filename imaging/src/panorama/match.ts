import type { Point } from '@lotlap/domain/geometry';
import { getAxes, type Camera, type SpherePoint, getDirection, projectRay } from './camera.ts';
import { type Grey, getHalfAngles, type PosedPyramid, renderView } from './view.ts';

/** One thing seen at spot `a` of one photo and spot `b` of the next. */
export type Match = {
  a: Point;
  b: Point;
  /** The information matrix of its position. A straight edge constrains only one direction. */
  information: { xx: number; yy: number; xy: number };
};

/** Pixels a degree, from the search to the final fit. */
const DENSITIES = [2, 4, 8];
const PATCH_RADIUS = 6;
const SPACING_DEG = 2;
const MIN_CORRELATION = 0.8;
/** Of a patch's brightness, below which it is noise on a blank surface. */
const MIN_VARIANCE = 1.5;
const PATCH_AREA = (2 * PATCH_RADIUS + 1) ** 2;

export const makeMatch = (
  a: Camera,
  inA: SpherePoint,
  b: Camera,
  inB: SpherePoint,
  information: Match['information'],
): Match => ({
  a: projectRay(getAxes(a), getDirection(inA)),
  b: projectRay(getAxes(b), getDirection(inB)),
  information,
});

/** The dot product of two displacements, weighted by a match's information matrix. */
export const getWeightedProduct = ({ xx, yy, xy }: Match['information'], p: Point, q: Point) =>
  xx * p.x * q.x + yy * p.y * q.y + xy * (p.x * q.y + p.y * q.x);

const containsPatch = ({ width, height }: Grey, x: number, y: number) =>
  x > PATCH_RADIUS && y > PATCH_RADIUS && x < width - PATCH_RADIUS - 1 && y < height - PATCH_RADIUS - 1;

/** Normalised correlation, or NaN for a patch that is blank or leaves its photo. */
function correlate(a: Grey, ax: number, ay: number, b: Grey, bx: number, by: number) {
  if (!containsPatch(a, ax, ay) || !containsPatch(b, bx, by)) return NaN;
  let sumA = 0,
    sumB = 0,
    aa = 0,
    bb = 0,
    both = 0;
  for (let y = -PATCH_RADIUS; y <= PATCH_RADIUS && !Number.isNaN(both); y++) {
    for (let x = -PATCH_RADIUS; x <= PATCH_RADIUS; x++) {
      const p = a.data[(ay + y) * a.width + ax + x]!;
      const q = b.data[(by + y) * b.width + bx + x]!;
      sumA += p;
      sumB += q;
      aa += p * p;
      bb += q * q;
      both += p * q;
    }
  }
  aa -= sumA ** 2 / PATCH_AREA;
  bb -= sumB ** 2 / PATCH_AREA;
  return Math.min(aa, bb) > MIN_VARIANCE * PATCH_AREA
    ? (both - (sumA * sumB) / PATCH_AREA) / Math.sqrt(aa * bb)
    : NaN;
}

function search(a: Grey, b: Grey, at: Point, around: Point, range: number): Point & { correlation: number } {
  // A wide search tries the black squares of a chessboard, and then the white ones beside the best.
  const stride = range > 2 ? 2 : 1;
  let best = { ...around, correlation: -1 };
  for (let y = around.y - range; y <= around.y + range; y++) {
    for (let x = around.x - range + (y & (stride - 1)); x <= around.x + range; x += stride) {
      // The small charge for distance keeps a patch from sliding along a straight edge.
      const correlation =
        correlate(a, at.x, at.y, b, at.x + x, at.y + y) -
        0.004 * Math.sqrt((x - around.x) ** 2 + (y - around.y) ** 2);
      if (correlation > best.correlation) best = { x, y, correlation };
    }
  }
  return stride > 1 ? search(a, b, at, best, 1) : best;
}

/** Follows one place from coarse to fine, and fits a quadric to the peak for its exact position and its information. */
function track(views: Grey[][], place: SpherePoint, rangeDeg: number) {
  let [at, move] = [place, { x: 0, y: 0, correlation: 1 }];
  for (const [level, density] of DENSITIES.entries()) {
    at = { x: Math.floor(place.x * density), y: Math.floor(place.y * density) };
    move = search(
      views[level]![0]!,
      views[level]![1]!,
      at,
      { x: 2 * move.x, y: 2 * move.y },
      level ? 2 : rangeDeg * density,
    );
    if (move.correlation < 0.6) return null;
  }
  const [a, b] = views.at(-1)!;
  const near = (x: number, y: number) => correlate(a!, at.x, at.y, b!, at.x + move.x + x, at.y + move.y + y);
  const [peak, left, right, above, below] = [near(0, 0), near(-1, 0), near(1, 0), near(0, -1), near(0, 1)];
  const [xx, yy] = [2 * peak - left - right + 0.002, 2 * peak - above - below + 0.002];
  const limit = 0.98 * Math.sqrt(xx * yy);
  const xy = Math.max(-limit, Math.min(limit, (near(1, -1) + near(-1, 1) - near(1, 1) - near(-1, -1)) / 4));
  const det = 2 * (xx * yy - xy * xy);
  const rest = {
    x: (yy * (right - left) - xy * (below - above)) / det,
    y: (xx * (below - above) - xy * (right - left)) / det,
  };
  if (!(peak > MIN_CORRELATION && xx > 0 && Math.hypot(rest.x, rest.y) < 2)) return null;
  const total = xx + yy;
  return {
    at,
    to: { x: at.x + move.x + rest.x, y: at.y + move.y + rest.y },
    information: { xx: xx / total, yy: yy / total, xy: xy / total },
  };
}

/** A long move must be found from the other side too, since one line of a door frame looks like the next. */
function isMutual(
  views: Grey[][],
  { at, to, information }: NonNullable<ReturnType<typeof track>>,
  rangeDeg: number,
) {
  const finest = DENSITIES.at(-1)!;
  const isNear = (point: Point, degrees: number) => {
    const apart = { x: point.x - at.x, y: point.y - at.y };
    return getWeightedProduct(information, apart, apart) < (degrees * finest) ** 2;
  };
  if (isNear(to, 0.7)) return true;
  // Near a photo's side, the search could not try the likeliest place of all: where the cameras put it.
  const [a, b] = views[0]!;
  const couldStay = [at, to].every((point) => {
    const [x, y] = [point.x, point.y].map((pixel) => Math.round((pixel * DENSITIES[0]!) / finest));
    return !Number.isNaN(correlate(a!, x!, y!, b!, x!, y!));
  });
  const back =
    couldStay &&
    track(
      views.map((pair) => pair.toReversed()),
      { x: to.x / finest, y: to.y / finest },
      rangeDeg,
    );
  return Boolean(back && isNear(back.to, 0.4));
}

/** What two neighbours both show, within `rangeDeg` of where their cameras put it, and how many places had detail. */
export function matchPair(a: PosedPyramid, b: PosedPyramid, rangeDeg: number) {
  const [reachA, reachB] = [a, b].map(({ pyramid, camera }) => getHalfAngles(pyramid[0]!, camera.focal));
  const x = b.camera.yaw - reachB!.across - rangeDeg - 4;
  const y = -reachA!.down - a.camera.pitch;
  const window = {
    x,
    y,
    width: Math.max(1, a.camera.yaw + reachA!.across + rangeDeg + 4 - x),
    height: 2 * reachA!.down,
  };
  const views = DENSITIES.map((density) => [a, b].map((frame) => renderView(frame, window, density)));
  const finest = DENSITIES.at(-1)!;
  const toSpherePoint = (pixel: Point) => ({
    x: x + (pixel.x + 0.5) / finest,
    y: y + (pixel.y + 0.5) / finest,
  });
  const matches: Match[] = [];
  let detailed = 0;
  for (let down = 0; down < window.height; down += SPACING_DEG) {
    for (let across = 0; across < window.width; across += SPACING_DEG) {
      const [u, v] = [across * finest, down * finest];
      const [inA, inB] = views.at(-1)!.map((view) => correlate(view, u, v, view, u, v) > 0);
      if (inA && inB) detailed++;
      const found = inA && track(views, { x: across, y: down }, rangeDeg);
      if (found && isMutual(views, found, rangeDeg)) {
        matches.push(
          makeMatch(a.camera, toSpherePoint(found.at), b.camera, toSpherePoint(found.to), found.information),
        );
      }
    }
  }
  return { matches, detailed };
}
