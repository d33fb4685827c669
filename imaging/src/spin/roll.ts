import { toRadians } from '@lotlap/domain/angles';
import { clamp } from '@lotlap/domain/geometry';
import { Matrix, solve } from 'ml-matrix';
import { mapPoints } from '../raster/affine.ts';
import { median, times } from '../raster/numbers.ts';
import type { Path } from '../raster/paths.ts';
import { added, harmonic, smoothCurve } from './curves.ts';
import { toStandard } from './shape.ts';

const DIRECTIONS = times(48, (k) => ({ x: Math.cos((k * Math.PI) / 24), y: Math.sin((k * Math.PI) / 24) }));
/** How much a level frame seems to be turned against its neighbours in a lap of 36, from its shape alone. */
const SHAPE_NOISE = toRadians(1.1);
const MAX_TWIST = toRadians(24);

/** The outline's furthest point in each direction. */
function extremesOf(path: Path) {
  const points = mapPoints(toStandard(path), path);
  return DIRECTIONS.map(({ x, y }) =>
    points.reduce((a, b) => (b.x * x + b.y * y > a.x * x + a.y * y ? b : a)),
  );
}

/** Twice the turn that takes the mean of two outlines to the one between them. */
function twistOf(before: Path, here: Path, after: Path) {
  // How far each extreme moves outwards under a turn, a shift either way and a stretch either way.
  const effects = DIRECTIONS.map(({ x, y }, k) => [
    here[k]!.x * y - here[k]!.y * x,
    x,
    y,
    here[k]!.x * x,
    here[k]!.y * y,
  ]);
  const moves = DIRECTIONS.map(
    ({ x, y }, k) =>
      (2 * here[k]!.x - before[k]!.x - after[k]!.x) * x + (2 * here[k]!.y - before[k]!.y - after[k]!.y) * y,
  );
  return solve(new Matrix(effects), Matrix.columnVector(moves), true).get(0, 0);
}

/** How far each outline is turned clockwise, in radians, judged by its neighbours. A steady lap gives zeros. */
export function tiltsOf(outlines: (Path | null)[]) {
  const count = outlines.length;
  const extremes = outlines.map((outline) => outline && extremesOf(outline));
  const measured = extremes.map((here, i) => {
    const [before, after] = [extremes.at(i - 1), extremes[(i + 1) % count]];
    const twist = before && here && after ? twistOf(before, here, after) : 0;
    return Math.abs(twist) < MAX_TWIST ? twist : 0;
  });
  // Perspective tips the outline slowly to and fro, and that is no roll.
  const slow = smoothCurve(measured, [2, 4]);
  const residuals = measured.map((twist, i) => twist - slow[i]!);
  // A skipped angle changes the outline as much as a large roll would, so outliers are clipped.
  const limit = 3.5 * median(residuals.map(Math.abs));
  const twists = residuals.map((twist) => clamp(twist, -limit, limit));
  const noise = (SHAPE_NOISE * Math.max(0.7, 36 / count)) ** 2;
  const shake = ((1.48 * median(twists.map(Math.abs))) ** 2 - noise) / 6;
  if (shake <= 0) return twists.fill(0);
  // A Wiener filter undoes the second difference as far as the noise allows.
  return added(
    times(Math.floor(count / 2), (below) => {
      const gain = 2 - 2 * Math.cos((2 * Math.PI * (below + 1)) / count);
      return harmonic(twists, below + 1).map((value) => (value * gain) / (gain * gain + noise / shake));
    }),
  );
}
