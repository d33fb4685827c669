import { toRadians } from '@lotlap/domain/angles';
import type { Affine } from '@lotlap/domain/geometry';
import { chain, mapPoints, scale, shift, turn } from '../raster/affine.ts';
import { mean, median } from '../raster/numbers.ts';
import { boundsOf, type Path } from '../raster/paths.ts';
import { bridged, type Curve, smoothCurve } from './curves.ts';
import type { LapFrame } from './lap.ts';
import { tiltsOf } from './roll.ts';
import { momentsOf, toLens } from './shape.ts';

/** On a turntable the nose comes nearer than the doors and the car grows this much. More is a step closer. */
const MAX_SWELL = 0.06;
/** How far perspective moves the car's middle sideways, in spreads. */
const MAX_SWAY = 0.45;
/** A sensor that reports more has the picture's orientation wrong. */
const MAX_ROLL_DEG = 25;

/** The curve's smooth swing about its mean, scaled down to stay within `limit`. */
function swingOf(curve: Curve, limit: number) {
  // A car is much the same from either end, so what happens only once in a lap is the photographer's doing.
  const smooth = smoothCurve(curve, [2, 4]);
  const middle = mean(smooth);
  const widest = Math.max(limit, ...smooth.map((value) => Math.abs(value - middle)));
  return smooth.map((value) => ((value - middle) * limit) / widest);
}

/**
 * For each frame, from fractions of its photo to the stage: lens units in which the car turns on the spot.
 * A frame whose outline is null moves as its neighbours do. At least one must have an outline.
 */
export function alignFrames(frames: LapFrame[], outlines: (Path | null)[]): Affine[] {
  const seenThrough = (transforms: Affine[]) =>
    outlines.map((path, i) => path && mapPoints(transforms[i]!, path));
  const sensed = frames.map(({ facts, rollDeg }) =>
    chain(toLens(facts), turn(rollDeg !== null && Math.abs(rollDeg) < MAX_ROLL_DEG ? toRadians(rollDeg) : 0)),
  );
  const levelled = tiltsOf(seenThrough(sensed)).map((tilt, i) => chain(sensed[i]!, turn(-tilt)));
  const cars = seenThrough(levelled).map((path) => {
    const box = path && boundsOf(path);
    return box && { ...momentsOf(path), middle: box.x + box.width / 2 };
  });
  const curveOf = (read: (car: NonNullable<(typeof cars)[number]>, index: number) => number) =>
    bridged(cars.map((car, i) => car && read(car, i)));

  const spread = median(curveOf((car) => car.spread));
  const sizes = curveOf((car) => Math.log(car.spread / spread));
  const swell = swingOf(sizes, MAX_SWELL);
  const sway = swingOf(
    curveOf((car) => car.middle / car.spread),
    MAX_SWAY,
  );
  const lean = smoothCurve(
    curveOf((car) => (car.x - car.middle) / car.spread),
    [1, 2, 3, 4],
  );

  const zooms = curveOf((_, i) => Math.exp(swell[i]! - sizes[i]!));
  const across = curveOf(
    (car, i) => (sway[i]! + lean[i]!) * spread * Math.exp(swell[i]!) - car.x * zooms[i]!,
  );
  // The camera is about as high as the roof, so a car that comes nearer grows downwards.
  const down = curveOf((car, i) => spread * swell[i]! - car.y * zooms[i]!);
  return levelled.map((level, i) => chain(level, scale(zooms[i]!), shift(across[i]!, down[i]!)));
}
