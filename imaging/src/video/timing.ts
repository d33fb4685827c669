import { toDegrees, turnBetween } from '@lotlap/domain/angles';
import { clamp } from '@lotlap/domain/geometry';
import { sum } from '../raster/numbers.ts';

export const TURN_SECONDS = 6;

/** The limits of a step's duration, as multiples of an even step. They bound the harm of a wrong bearing. */
const MIN_STEP_RATIO = 0.25;
const MAX_STEP_RATIO = 2;

/**
 * Divides `pictureCount` pictures among the steps of a lap in proportion to their angles, so that the car turns at a
 * constant speed however unevenly it was shot. `bearings` are in radians.
 */
export function allocatePictures(bearings: number[], pictureCount: number): number[] {
  const evenStepDeg = 360 / bearings.length;
  const weights = bearings.map((bearing, index) => {
    const stepDeg = turnBetween(toDegrees(bearing), toDegrees(bearings[(index + 1) % bearings.length]!));
    return clamp(Math.abs(stepDeg) / evenStepDeg, MIN_STEP_RATIO, MAX_STEP_RATIO);
  });
  const getFirstPicture = (step: number) =>
    Math.round((pictureCount * sum(weights.slice(0, step))) / sum(weights));
  return weights.map((_, step) => getFirstPicture(step + 1) - getFirstPicture(step));
}
