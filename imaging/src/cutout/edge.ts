import type { Point } from '@lotlap/domain/geometry';
import { cheapestRoute } from '../raster/numbers.ts';
import { normalsOf, type Path, respaced, smoothed } from '../raster/paths.ts';
import { measureContrast, type Rgb, sampleRgb } from '../raster/picture.ts';

/** Candidate positions lie this far apart along each normal, as a fraction of the car's size. */
const STEP_LENGTH = 0.001;
/** Candidates on each side of the model's outline. */
const MAX_STEPS = 12;
/** A colour step of this many levels has a gain of 0.5, so that a faint edge can beat a strong one further off. */
const HALF_GAIN_CONTRAST = 14;
/** The cost of a change in offset of 0, 1 and 2 steps between consecutive points. */
const TRANSITION_COSTS = [0, 0.22, 0.7];
/** Points by which the optimised path overlaps its start, so that its two ends agree. */
const OVERLAP = 8;

/** The cost of each candidate position along one normal, from the innermost to the outermost. */
function computeCandidateCosts(photo: Rgb, { x, y }: Point, normal: Point, stepPx: number) {
  const costs = new Float32Array(2 * MAX_STEPS + 1);
  const isOnBorder = Math.min(x, y, photo.width - x, photo.height - y) < 1;
  if (isOnBorder) return costs.map((_, k) => Math.abs(k - MAX_STEPS));

  const span = Math.max(1, Math.round(1 / stepPx));
  const colors = new Float32Array(3 * (costs.length + 2 * span));
  for (let k = 0; k < costs.length + 2 * span; k++) {
    const offsetPx = (k - MAX_STEPS - span) * stepPx;
    sampleRgb(photo, x + normal.x * offsetPx, y + normal.y * offsetPx, colors, 3 * k);
  }
  for (let k = 0; k < costs.length; k++) {
    const offset = k / MAX_STEPS - 1;
    const contrast = measureContrast(colors, k, k + 2 * span);
    costs[k] = offset ** 2 - contrast / (contrast + HALF_GAIN_CONTRAST);
  }
  return costs;
}

/** Moves a model's outline onto the nearest continuous edge in the photo. */
export function snapToEdges(coarse: Path, photo: Rgb, carSize: number): Path {
  // Offsets change only gradually, so ripple in the coarse outline would remain in the result.
  const withoutRipple = smoothed(respaced(coarse, Math.max(1.5, carSize / 130)), 25);
  const path = smoothed(respaced(withoutRipple, Math.max(1.5, carSize / 300)), 3);
  const normals = normalsOf(path);
  const stepPx = STEP_LENGTH * carSize;
  const costs = path.map((point, i) => computeCandidateCosts(photo, point, normals[i]!, stepPx));
  const route = cheapestRoute(
    [...costs.slice(-OVERLAP), ...costs, ...costs.slice(0, OVERLAP)],
    TRANSITION_COSTS,
  );
  const snapped = path.map(({ x, y }, i) => {
    // A triangular filter over seven points, whose weights add up to 16.
    let offsetPx = 0;
    for (let k = -3; k <= 3; k++) {
      offsetPx += ((route[OVERLAP + i + k]! - MAX_STEPS) * stepPx * (4 - Math.abs(k))) / 16;
    }
    return { x: x + normals[i]!.x * offsetPx, y: y + normals[i]!.y * offsetPx };
  });
  return smoothed(snapped, 20);
}
