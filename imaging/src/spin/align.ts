import { toRadians } from '@lotlap/domain/angles';
import type { Affine } from '@lotlap/domain/geometry';
import { chain, mapPoints, scale, shift, turn } from '../raster/affine.ts';
import { median } from '../raster/numbers.ts';
import { boundsOf, type Path } from '../raster/paths.ts';
import { bridged, smoothCurve } from './curves.ts';
import type { LapFrame } from './lap.ts';
import { tiltsOf } from './roll.ts';
import { momentsOf, toLens } from './shape.ts';
import { fitTurntable } from './turntable.ts';

/** A sensor that reports more has the picture's orientation wrong. */
const MAX_ROLL_DEG = 25;

const transformOutlines = (outlines: (Path | null)[], transforms: Affine[]) =>
  outlines.map((path, i) => path && mapPoints(transforms[i]!, path));

/** Removes the roll that the sensor reports, and then the roll that the neighbouring outlines show. */
function levelFrames(frames: LapFrame[], outlines: (Path | null)[]) {
  const bySensor = frames.map(({ facts, rollDeg }) =>
    chain(toLens(facts), turn(rollDeg !== null && Math.abs(rollDeg) < MAX_ROLL_DEG ? toRadians(rollDeg) : 0)),
  );
  return tiltsOf(transformOutlines(outlines, bySensor)).map((tilt, i) => chain(bySensor[i]!, turn(-tilt)));
}

function measureOutline(path: Path) {
  const { x, width } = boundsOf(path);
  const { spread, ...centroid } = momentsOf(path);
  return { centroid, spread, width, boxCenterX: x + width / 2 };
}

/**
 * For each frame, from fractions of its photo to the stage: lens units in which the car turns on the spot.
 * A frame whose outline is null moves as its neighbours do. At least one must have an outline.
 */
export function alignFrames(frames: LapFrame[], outlines: (Path | null)[]): Affine[] {
  const levelled = levelFrames(frames, outlines);
  const cars = transformOutlines(outlines, levelled).map((path) => path && measureOutline(path));
  const buildCurve = (getValue: (car: ReturnType<typeof measureOutline>, index: number) => number) =>
    bridged(cars.map((car, i) => car && getValue(car, i)));

  const spread = median(buildCurve((car) => car.spread));
  const turntable = fitTurntable({
    aspectRatios: buildCurve((car) => car.width / car.spread),
    logScales: buildCurve((car) => Math.log(car.spread / spread)),
    centerOffsets: buildCurve((car) => car.boxCenterX / car.spread),
  });
  // Frames are placed by their centroids, which a lost mirror moves far less than it moves the box.
  const centroidOffsets = smoothCurve(
    buildCurve((car) => (car.centroid.x - car.boxCenterX) / car.spread),
    [1, 2, 3, 4],
  );

  const targetSpreads = turntable.logScales.map((logScale) => spread * Math.exp(logScale));
  const zooms = buildCurve((car, i) => targetSpreads[i]! / car.spread);
  const shiftsX = buildCurve(
    (car, i) =>
      (turntable.centerOffsets[i]! + centroidOffsets[i]!) * targetSpreads[i]! - car.centroid.x * zooms[i]!,
  );
  // The camera is about as high as the roof, so a car that comes nearer grows downwards.
  const shiftsY = buildCurve((car, i) => spread * turntable.logScales[i]! - car.centroid.y * zooms[i]!);
  return levelled.map((level, i) => chain(level, scale(zooms[i]!), shift(shiftsX[i]!, shiftsY[i]!)));
}
