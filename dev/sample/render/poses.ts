import { headingOf, INTERIOR_FRAME_COUNT, toRadians } from '@lotlap/domain/angles';
import type { Camera } from '../camera.ts';
import { vector } from '../vector.ts';
import { chance } from './shapes.ts';

const LAP_FRAME_COUNT = 36;
const LAP_RADIUS_M = 5.7;
const EYE_HEIGHT_M = 1.5;

/** Repeatable errors for one frame, each within ± its limit. */
function unsteadiness(seed: number) {
  let draws = 0;
  return (limit: number) => (2 * chance(seed, ++draws) - 1) * limit;
}

function facingCar(bearingDeg: number, radius: number, eyeHeight: number): Camera {
  const bearing = toRadians(bearingDeg);
  const position = vector(radius * Math.cos(bearing), eyeHeight, radius * Math.sin(bearing));
  return {
    width: 1600,
    height: 1200,
    fieldOfViewDeg: 55,
    position,
    yawDeg: bearingDeg + 180,
    pitchDeg: -8.5,
    rollDeg: 0,
  };
}

export const lapPoses = Array.from({ length: LAP_FRAME_COUNT }, (_, index) => {
  const off = unsteadiness(index + 100);
  const headingDeg = index && headingOf(index, LAP_FRAME_COUNT) + off(0.8);
  const drift = 0.25 * Math.sin(toRadians(3 * headingDeg) + 1);
  const stood = facingCar(headingDeg, LAP_RADIUS_M + drift + off(0.12), EYE_HEIGHT_M + off(0.03));
  const camera = {
    ...stood,
    yawDeg: stood.yawDeg + off(2.2),
    pitchDeg: stood.pitchDeg + off(1.8),
    rollDeg: off(2),
  };
  const sensor = { headingDeg, pitchDeg: camera.pitchDeg + off(0.2), rollDeg: camera.rollDeg + off(0.2) };
  return { camera, steady: facingCar(headingDeg, LAP_RADIUS_M, EYE_HEIGHT_M), sensor };
});

export const cabinPoses = Array.from({ length: INTERIOR_FRAME_COUNT }, (_, index) => {
  const off = unsteadiness(index + 200);
  const yawDeg = index && headingOf(index, INTERIOR_FRAME_COUNT) + off(2);
  const yaw = toRadians(yawDeg);
  // The phone swings round the wrist, not its lens.
  const position = vector(
    0.04 * Math.cos(yaw) + off(0.01),
    1.14 + off(0.012),
    0.04 * Math.sin(yaw) + off(0.01),
  );
  const camera = {
    width: 1200,
    height: 1600,
    fieldOfViewDeg: 53,
    position,
    yawDeg,
    pitchDeg: off(2) - 6,
    rollDeg: off(2),
  };
  const sensor = {
    headingDeg: index && yawDeg + off(2.5),
    pitchDeg: camera.pitchDeg + off(1),
    rollDeg: camera.rollDeg + off(1),
  };
  return { camera, sensor, exposure: 2 ** (off(0.3) - 0.25 * Math.cos(yaw)) };
});

export const closeupCamera: Camera = {
  width: 1200,
  height: 900,
  fieldOfViewDeg: 50,
  position: vector(-2.95, 0.85, 0.68),
  yawDeg: -17,
  pitchDeg: -19,
  rollDeg: 2,
};
