import type { Point } from '@lotlap/domain/geometry';

/** Car lengths from the ground under the car's middle: x to its nose, y up, z to its right. */
export type Place = { x: number; y: number; z: number };

/**
 * One frame's camera. From its bearing, elevation (radians) and distance it looks at the car's middle. The rest
 * lay that view on the picture, and so take up both a careless aim and the spin's alignment and crop.
 */
export const VIEWPOINT_TERMS = [
  'bearing',
  'elevation',
  'distance',
  'keystone',
  'roll',
  'scale',
  'x',
  'y',
] as const;
export type Viewpoint = Record<(typeof VIEWPOINT_TERMS)[number] | 'aspect', number>;

const AIM_HEIGHT = 0.16;

/** Between places and fractions of a frame's picture. */
export class Lens {
  readonly eye: Place;
  private readonly toPicture: Float64Array;

  constructor({ bearing, elevation, distance, keystone, roll, scale, x, y, aspect }: Viewpoint) {
    const [cos, sin, level, rise] = [
      Math.cos(bearing),
      Math.sin(bearing),
      Math.cos(elevation),
      Math.sin(elevation),
    ];
    const blend = (a: number[], ofA: number, b: number[], ofB: number) =>
      a.map((value, at) => value * ofA + b[at]! * ofB);
    const right = [sin, 0, -cos];
    const down = [cos * rise, -level, sin * rise];
    const ahead = blend([cos * level, rise, sin * level], -1 / distance, right, keystone);
    this.eye = { x: distance * level * cos, y: AIM_HEIGHT + distance * rise, z: distance * level * sin };
    this.toPicture = Float64Array.of(
      ...blend(blend(right, Math.cos(roll), down, Math.sin(roll)), scale, ahead, x),
      ...blend(blend(right, -Math.sin(roll), down, Math.cos(roll)), scale * aspect, ahead, y),
      ...ahead,
    );
  }

  pointOf(place: Place): Point {
    const m = this.toPicture;
    const x = place.x - this.eye.x;
    const y = place.y - this.eye.y;
    const z = place.z - this.eye.z;
    const depth = m[6]! * x + m[7]! * y + m[8]! * z;
    return { x: (m[0]! * x + m[1]! * y + m[2]! * z) / depth, y: (m[3]! * x + m[4]! * y + m[5]! * z) / depth };
  }

  /** The line of sight through a point: where the planes of its column and its row meet. */
  rayOf(point: Point): Ray {
    const m = this.toPicture;
    const column = { x: m[0]! - point.x * m[6]!, y: m[1]! - point.x * m[7]!, z: m[2]! - point.x * m[8]! };
    const row = { x: m[3]! - point.y * m[6]!, y: m[4]! - point.y * m[7]!, z: m[5]! - point.y * m[8]! };
    const x = column.y * row.z - column.z * row.y;
    const y = column.z * row.x - column.x * row.z;
    const z = column.x * row.y - column.y * row.x;
    const length = Math.sqrt(x * x + y * y + z * z);
    return { from: this.eye, x: x / length, y: y / length, z: z / length };
  }
}

/** A start, and a direction of length 1. */
export type Ray = Place & { from: Place };

export const placeAlong = ({ from, x, y, z }: Ray, length: number): Place => ({
  x: from.x + x * length,
  y: from.y + y * length,
  z: from.z + z * length,
});

export const lengthBetween = (a: Place, b: Place) =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);

export function halfwayBetween(first: Viewpoint, second: Viewpoint): Viewpoint {
  const halfway = { ...first };
  for (const term of VIEWPOINT_TERMS) halfway[term] = (first[term] + second[term]) / 2;
  if (Math.abs(first.bearing - second.bearing) > Math.PI) halfway.bearing += Math.PI;
  return halfway;
}
