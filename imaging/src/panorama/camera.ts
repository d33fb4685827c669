import { toRadians } from '@lotlap/domain/angles';
import type { Point } from '@lotlap/domain/geometry';

/** Degrees: yaw to the right, pitch up, roll clockwise. `focal` is a share of the photo's long side. */
export type Camera = { yaw: number; pitch: number; roll: number; focal: number };

/** x is right, y is down and z is ahead. */
export type Vector = [number, number, number];
type Axes = { right: Vector; down: Vector; ahead: Vector; focal: number };

/** A place on the sphere in degrees: x is the yaw, and y the angle below the horizon. */
export type SpherePoint = Point;

export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

const blend = (a: Vector, p: number, b: Vector, q: number): Vector => [
  a[0] * p + b[0] * q,
  a[1] * p + b[1] * q,
  a[2] * p + b[2] * q,
];

export function getDirection({ x, y }: SpherePoint): Vector {
  const level = Math.cos(toRadians(y));
  return [Math.sin(toRadians(x)) * level, Math.sin(toRadians(y)), Math.cos(toRadians(x)) * level];
}

export function getAxes({ yaw, pitch, roll, focal }: Camera): Axes {
  const [right, down] = [getDirection({ x: yaw + 90, y: 0 }), getDirection({ x: yaw, y: 90 - pitch })];
  const [cos, sin] = [Math.cos(toRadians(roll)), Math.sin(toRadians(roll))];
  return {
    right: blend(right, cos, down, sin),
    down: blend(down, cos, right, -sin),
    ahead: getDirection({ x: yaw, y: -pitch }),
    focal,
  };
}

/** Where a ray meets the photo, from its centre, as shares of its long side. */
export function projectRay({ right, down, ahead, focal }: Axes, ray: Vector): Point {
  const zoom = focal / Math.max(dot(ray, ahead), 1e-6);
  return { x: dot(ray, right) * zoom, y: dot(ray, down) * zoom };
}

export function unprojectPoint({ right, down, ahead, focal }: Axes, { x, y }: Point) {
  const length = Math.sqrt(x * x + y * y + focal * focal);
  return blend(blend(right, x, down, y), 1 / length, ahead, focal / length);
}

export const getFocalLength = (longSideDeg: number) => 0.5 / Math.tan(toRadians(longSideDeg / 2));
