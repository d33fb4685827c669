import type { Point } from '@lotlap/domain/geometry';
import { type Camera, project, raysOf } from './camera.ts';
import cabinPoses from './cabin/poses.json' with { type: 'json' };
import lapPoses from './lap/poses.json' with { type: 'json' };
import { framePath, maskPath, samplePath } from './paths.ts';
import { car } from './render/car-shape.ts';
import { chance } from './render/shapes.ts';
import { along, dot, unit, type Vector, vector } from './vector.ts';

export { project };

/** What a phone would have reported, errors included, with the names and signs of a frame upload. */
type Sensor = { headingDeg: number; pitchDeg: number; rollDeg: number };
type Shot = { index: number; path: string; camera: Camera; sensor: Sensor };

/** `steady` is where a camera on a rail would have stood for the same bearing. */
export const sampleLap: (Shot & { maskPath: string; steady: Camera })[] = lapPoses.map((pose, index) => ({
  ...pose,
  index,
  path: framePath('lap', index),
  maskPath: maskPath(index),
}));

export const sampleCabin: Shot[] = cabinPoses.map((pose, index) => ({
  ...pose,
  index,
  path: framePath('cabin', index),
}));

export const sampleCloseupPath = samplePath('closeup.jpg');

function firstTouch(from: Vector, towards: Vector): Vector {
  const ray = unit(along(towards, from, -1));
  let point = from;
  for (let step = 0; step < 600; step++) {
    const gap = car(point.x, point.y, point.z);
    if (gap < 0.0005) break;
    point = along(point, ray, Math.min(0.1, gap * 0.7));
  }
  return point;
}

const onSide = (x: number, y: number, side: number) => firstTouch(vector(x, y, 2 * side), vector(x, y, 0));
const onEnd = (z: number, y: number, end: number) => firstTouch(vector(3 * end, y, z), vector(0, y, z));

/** Spots on the body, each with a frame that faces it. */
export const landmarks = {
  frontBadge: { frameIndex: 0, point: onEnd(0, 0.66, 1) },
  frontPlate: { frameIndex: 0, point: onEnd(-0.1, 0.45, 1) },
  hood: { frameIndex: 3, point: firstTouch(vector(1.7, 2, 0.3), vector(1.7, 0, 0.3)) },
  rightHeadlamp: { frameIndex: 4, point: onEnd(0.72, 0.79, 1) },
  rightFrontHub: { frameIndex: 8, point: onSide(1.37, 0.355, 1) },
  rightDoorHandle: { frameIndex: 9, point: onSide(-0.07, 0.912, 1) },
  rightRearDoor: { frameIndex: 10, point: onSide(-0.6, 0.65, 1) },
  scratch: { frameIndex: 17, point: onEnd(0.45, 0.55, -1) },
  rearPlate: { frameIndex: 18, point: onEnd(0, 0.79, -1) },
  leftTailLamp: { frameIndex: 22, point: onEnd(-0.72, 0.96, -1) },
  leftFuelFlap: { frameIndex: 25, point: onSide(-1.58, 0.94, -1) },
  leftFrontDoor: { frameIndex: 28, point: onSide(0.35, 0.7, -1) },
};

/** Wherever taps at random on the photos would land, the same each time. */
export function randomSpots(count: number) {
  const spots = [];
  for (let tap = 0; spots.length < count; tap++) {
    const { index, camera } = sampleLap[tap % sampleLap.length]!;
    const ray = raysOf(camera)(camera.width * chance(tap, 7), camera.height * chance(tap, 8));
    const point = firstTouch(camera.position, along(camera.position, ray, 1));
    if (car(point.x, point.y, point.z) < 0.001) spots.push({ frameIndex: index, point });
  }
  return spots;
}

/** Where a point of the body shows in a photo, in fractions, or null when the car hides it. */
export function sight(camera: Camera, point: Vector): Point | null {
  const short = along(point, firstTouch(camera.position, point), -1);
  return dot(short, unit(along(point, camera.position, -1))) < 0.03 ? project(camera, point) : null;
}
