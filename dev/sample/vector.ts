/** Metres from the ground under the car's middle: x to its nose, y up, z to its right. Also linear RGB. */
export type Vector = { x: number; y: number; z: number };

export const vector = (x: number, y: number, z: number): Vector => ({ x, y, z });
export const dot = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.z * b.z;
export const scaled = (a: Vector, by: number) => vector(a.x * by, a.y * by, a.z * by);
export const times = (a: Vector, b: Vector) => vector(a.x * b.x, a.y * b.y, a.z * b.z);
export const unit = (a: Vector) => scaled(a, 1 / Math.sqrt(dot(a, a)));

export const along = (from: Vector, step: Vector, count: number) =>
  vector(from.x + step.x * count, from.y + step.y * count, from.z + step.z * count);

export const mix = (a: Vector, b: Vector, share: number) => along(scaled(a, 1 - share), b, share);

export const cross = (a: Vector, b: Vector) =>
  vector(a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x);
