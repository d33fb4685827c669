import { toDegrees, turnBetween } from '@lotlap/domain/angles';
import type { Point } from '@lotlap/domain/geometry';
import { Matrix, solve } from 'ml-matrix';
import { median } from '../raster/numbers.ts';
import { axesOf, type Camera, type Place, rayThrough } from './camera.ts';
import { gripped, type Match } from './match.ts';

/** What the phone reported, and how many degrees it may be out. */
type Hint = { camera: Camera; doubt: number };

const ANGLES = ['yaw', 'pitch', 'roll'] as const;
const ROUNDS = 10;
const NUDGE = 1e-4;
const SETTLED_DEG = 0.02;

function placesOf(camera: Camera, spots: Point[], nearYaw: number): Place[] {
  const axes = axesOf(camera);
  return spots.map((spot) => {
    const [x, y, z] = rayThrough(axes, spot);
    return { x: nearYaw + turnBetween(nearYaw, toDegrees(Math.atan2(x, z))), y: toDegrees(Math.asin(y)) };
  });
}

/** For each match, how far right of and below its place in `a` camera `b` puts it, and the place half-way. */
export function gapsOf(a: Camera, b: Camera, matches: Match[]) {
  const inB = placesOf(
    b,
    matches.map((match) => match.b),
    a.yaw,
  );
  return placesOf(
    a,
    matches.map((match) => match.a),
    a.yaw,
  ).map((inA, i) => {
    const [x, y] = [inB[i]!.x - inA.x, inB[i]!.y - inA.y];
    return { x, y, at: { x: inA.x + x / 2, y: inA.y + y / 2 }, grip: matches[i]!.grip };
  });
}
export type Gap = ReturnType<typeof gapsOf>[number];

/**
 * Bundle adjustment of every camera's angles and their one focal length, which closing the circle fixes.
 * `pairs[i]` joins camera i to the next. The hints hold the horizon level, and place a frame with no matches.
 */
export function adjust(start: Camera[], hints: Hint[], pairs: Match[][], leastErrorDeg: number) {
  const count = start.length;
  const focalIndex = 3 * count;
  let cameras = start;
  for (let round = 0; round < ROUNDS; round++) {
    const normal = Array.from({ length: focalIndex + 1 }, () => new Array<number>(focalIndex + 1).fill(0));
    const pull = new Array<number>(focalIndex + 1).fill(0);
    const gaps = pairs.map((matches, i) => gapsOf(cameras[i]!, cameras[(i + 1) % count]!, matches));

    pairs.forEach((matches, i) => {
      const next = (i + 1) % count;
      const [a, b] = [cameras[i]!, cameras[next]!];
      const nudged = (camera: Camera, term: keyof Camera) => ({ ...camera, [term]: camera[term] + NUDGE });
      const trials = [
        ...ANGLES.map((angle, k) => ({ index: 3 * i + k, gaps: gapsOf(nudged(a, angle), b, matches) })),
        ...ANGLES.map((angle, k) => ({ index: 3 * next + k, gaps: gapsOf(a, nudged(b, angle), matches) })),
        { index: focalIndex, gaps: gapsOf(nudged(a, 'focal'), nudged(b, 'focal'), matches) },
      ];
      const variance = leastErrorDeg ** 2 + 2 * median(gaps[i]!.map((gap) => gripped(gap.grip, gap, gap)));
      gaps[i]!.forEach((gap, m) => {
        const weight = 1 / (variance + gripped(gap.grip, gap, gap));
        const slopes = trials.map((trial) => ({
          index: trial.index,
          x: (trial.gaps[m]!.x - gap.x) / NUDGE,
          y: (trial.gaps[m]!.y - gap.y) / NUDGE,
        }));
        for (const slope of slopes) {
          pull[slope.index]! -= weight * gripped(gap.grip, slope, gap);
          for (const other of slopes)
            normal[slope.index]![other.index]! += weight * gripped(gap.grip, slope, other);
        }
      });
    });

    const holdTo = (index: number, miss: number, doubt: number) => {
      normal[index]![index]! += 1 / doubt ** 2;
      pull[index]! += miss / doubt ** 2;
    };
    hints.forEach(({ camera, doubt }, i) =>
      ANGLES.forEach((angle, k) => holdTo(3 * i + k, camera[angle] - cameras[i]![angle], doubt)),
    );
    holdTo(focalIndex, hints[0]!.camera.focal - cameras[0]!.focal, 0.1);

    const step = solve(new Matrix(normal), Matrix.columnVector(pull)).to1DArray();
    cameras = cameras.map(({ yaw, pitch, roll, focal }, i) => ({
      yaw: yaw + step[3 * i]!,
      pitch: pitch + step[3 * i + 1]!,
      roll: roll + step[3 * i + 2]!,
      focal: Math.max(focal / 2, focal + step[focalIndex]!),
    }));
    if (Math.max(...step.map(Math.abs)) < SETTLED_DEG) break;
  }
  return cameras;
}
