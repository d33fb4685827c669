import { toDegrees, turnBetween } from '@lotlap/domain/angles';
import type { Point } from '@lotlap/domain/geometry';
import { Matrix, solve } from 'ml-matrix';
import { median } from '../raster/numbers.ts';
import { getAxes, type Camera, type SpherePoint, unprojectPoint } from './camera.ts';
import { getWeightedProduct, type Match } from './match.ts';

/** What the phone reported, and how many degrees it may be out. */
type Prior = { camera: Camera; deviation: number };

const ANGLES = ['yaw', 'pitch', 'roll'] as const;
const MAX_ITERATIONS = 10;
const EPSILON = 1e-4;
const TOLERANCE_DEG = 0.02;

function toSpherePoints(camera: Camera, spots: Point[], nearYaw: number): SpherePoint[] {
  const axes = getAxes(camera);
  return spots.map((spot) => {
    const [x, y, z] = unprojectPoint(axes, spot);
    return { x: nearYaw + turnBetween(nearYaw, toDegrees(Math.atan2(x, z))), y: toDegrees(Math.asin(y)) };
  });
}

/** For each match, how far right of and below its place in `a` camera `b` puts it, and the place half-way. */
export function getResiduals(a: Camera, b: Camera, matches: Match[]) {
  const inB = toSpherePoints(
    b,
    matches.map((match) => match.b),
    a.yaw,
  );
  return toSpherePoints(
    a,
    matches.map((match) => match.a),
    a.yaw,
  ).map((inA, i) => {
    const [x, y] = [inB[i]!.x - inA.x, inB[i]!.y - inA.y];
    return { x, y, at: { x: inA.x + x / 2, y: inA.y + y / 2 }, information: matches[i]!.information };
  });
}
export type Residual = ReturnType<typeof getResiduals>[number];

/**
 * Bundle adjustment of every camera's angles and their one focal length, which closing the circle fixes.
 * `pairs[i]` joins camera i to the next. The priors hold the horizon level, and place a frame with no matches.
 */
export function adjustCameras(start: Camera[], priors: Prior[], pairs: Match[][], leastErrorDeg: number) {
  const count = start.length;
  const focalIndex = 3 * count;
  let cameras = start;
  for (let round = 0; round < MAX_ITERATIONS; round++) {
    const normal = Array.from({ length: focalIndex + 1 }, () => new Array<number>(focalIndex + 1).fill(0));
    const gradient = new Array<number>(focalIndex + 1).fill(0);
    const residuals = pairs.map((matches, i) =>
      getResiduals(cameras[i]!, cameras[(i + 1) % count]!, matches),
    );

    pairs.forEach((matches, i) => {
      const next = (i + 1) % count;
      const [a, b] = [cameras[i]!, cameras[next]!];
      const perturb = (camera: Camera, term: keyof Camera) => ({ ...camera, [term]: camera[term] + EPSILON });
      const trials = [
        ...ANGLES.map((angle, k) => ({
          index: 3 * i + k,
          residuals: getResiduals(perturb(a, angle), b, matches),
        })),
        ...ANGLES.map((angle, k) => ({
          index: 3 * next + k,
          residuals: getResiduals(a, perturb(b, angle), matches),
        })),
        { index: focalIndex, residuals: getResiduals(perturb(a, 'focal'), perturb(b, 'focal'), matches) },
      ];
      const variance =
        leastErrorDeg ** 2 +
        2 *
          median(
            residuals[i]!.map((residual) => getWeightedProduct(residual.information, residual, residual)),
          );
      residuals[i]!.forEach((residual, m) => {
        const weight = 1 / (variance + getWeightedProduct(residual.information, residual, residual));
        const slopes = trials.map((trial) => ({
          index: trial.index,
          x: (trial.residuals[m]!.x - residual.x) / EPSILON,
          y: (trial.residuals[m]!.y - residual.y) / EPSILON,
        }));
        for (const slope of slopes) {
          gradient[slope.index]! -= weight * getWeightedProduct(residual.information, slope, residual);
          for (const other of slopes)
            normal[slope.index]![other.index]! +=
              weight * getWeightedProduct(residual.information, slope, other);
        }
      });
    });

    const addPrior = (index: number, miss: number, deviation: number) => {
      normal[index]![index]! += 1 / deviation ** 2;
      gradient[index]! += miss / deviation ** 2;
    };
    priors.forEach(({ camera, deviation }, i) =>
      ANGLES.forEach((angle, k) => addPrior(3 * i + k, camera[angle] - cameras[i]![angle], deviation)),
    );
    addPrior(focalIndex, priors[0]!.camera.focal - cameras[0]!.focal, 0.1);

    const step = solve(new Matrix(normal), Matrix.columnVector(gradient)).to1DArray();
    cameras = cameras.map(({ yaw, pitch, roll, focal }, i) => ({
      yaw: yaw + step[3 * i]!,
      pitch: pitch + step[3 * i + 1]!,
      roll: roll + step[3 * i + 2]!,
      focal: Math.max(focal / 2, focal + step[focalIndex]!),
    }));
    if (Math.max(...step.map(Math.abs)) < TOLERANCE_DEG) break;
  }
  return cameras;
}
