import type { Point } from '@lotlap/domain/geometry';

/** In car lengths, from the ground under the car's centre: x to its front, y up, z to its right. */
export type Vector3 = { x: number; y: number; z: number };

/** `direction` has unit length. */
export type Ray = { origin: Vector3; direction: Vector3 };

/**
 * From its bearing, elevation (radians) and distance, a camera looks at the car's centre. The other parameters map
 * that view onto the image, and so absorb both the photographer's aim and the spin's alignment and crop.
 */
export const POSE_PARAMETERS = [
  'bearing',
  'elevation',
  'distance',
  'keystone',
  'roll',
  'scale',
  'x',
  'y',
] as const;
export type Pose = Record<(typeof POSE_PARAMETERS)[number] | 'aspect', number>;

const AIM_HEIGHT = 0.16;

const combineRows = (a: number[], weightA: number, b: number[], weightB: number) =>
  a.map((value, index) => value * weightA + b[index]! * weightB);

/** A pinhole camera. Image coordinates are fractions of the image's width and height. */
export class Camera {
  readonly pose: Pose;
  readonly position: Vector3;
  private readonly matrix: Float64Array;

  constructor(pose: Pose) {
    const { bearing, elevation, distance, keystone, roll, scale, x, y, aspect } = pose;
    const [cos, sin] = [Math.cos(bearing), Math.sin(bearing)];
    const [run, rise] = [Math.cos(elevation), Math.sin(elevation)];
    const right = [sin, 0, -cos];
    const down = [cos * rise, -run, sin * rise];
    const forward = combineRows([cos * run, rise, sin * run], -1 / distance, right, keystone);
    this.pose = pose;
    this.position = { x: distance * run * cos, y: AIM_HEIGHT + distance * rise, z: distance * run * sin };
    this.matrix = Float64Array.of(
      ...combineRows(combineRows(right, Math.cos(roll), down, Math.sin(roll)), scale, forward, x),
      ...combineRows(combineRows(right, -Math.sin(roll), down, Math.cos(roll)), scale * aspect, forward, y),
      ...forward,
    );
  }

  project(position: Vector3): Point {
    const m = this.matrix;
    const x = position.x - this.position.x;
    const y = position.y - this.position.y;
    const z = position.z - this.position.z;
    const depth = m[6]! * x + m[7]! * y + m[8]! * z;
    return { x: (m[0]! * x + m[1]! * y + m[2]! * z) / depth, y: (m[3]! * x + m[4]! * y + m[5]! * z) / depth };
  }

  /** How many car lengths the image's width spans at the depth of `position`. */
  getSpanAt({ x, y, z }: Vector3): number {
    const { matrix: m, position, pose } = this;
    return (m[6]! * (x - position.x) + m[7]! * (y - position.y) + m[8]! * (z - position.z)) / pose.scale;
  }

  /** The ray through an image point: the intersection of the planes of its column and its row. */
  getRay(point: Point): Ray {
    const m = this.matrix;
    const column = { x: m[0]! - point.x * m[6]!, y: m[1]! - point.x * m[7]!, z: m[2]! - point.x * m[8]! };
    const row = { x: m[3]! - point.y * m[6]!, y: m[4]! - point.y * m[7]!, z: m[5]! - point.y * m[8]! };
    const direction = normalize({
      x: column.y * row.z - column.z * row.y,
      y: column.z * row.x - column.x * row.z,
      z: column.x * row.y - column.y * row.x,
    });
    return { origin: this.position, direction };
  }
}

export const dot = (a: Vector3, b: Vector3) => a.x * b.x + a.y * b.y + a.z * b.z;

export const addScaled = (a: Vector3, b: Vector3, scale: number): Vector3 => ({
  x: a.x + b.x * scale,
  y: a.y + b.y * scale,
  z: a.z + b.z * scale,
});

/** The zero vector is returned unchanged. */
export function normalize(vector: Vector3): Vector3 {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}

export const getPointOnRay = ({ origin, direction }: Ray, depth: number) =>
  addScaled(origin, direction, depth);

export function getMidpointPose(first: Pose, second: Pose): Pose {
  const midpoint = { ...first };
  for (const name of POSE_PARAMETERS) midpoint[name] = (first[name] + second[name]) / 2;
  if (Math.abs(first.bearing - second.bearing) > Math.PI) midpoint.bearing += Math.PI;
  return midpoint;
}
