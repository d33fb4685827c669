import { clamp } from '@lotlap/domain/geometry';
import { vector } from '../vector.ts';

const { abs, max, min, floor, imul } = Math;

/** The distance to a solid's surface, negative inside. */
export type Solid = (x: number, y: number, z: number) => number;

export const grey = (level: number) => vector(level, level, level);

/** Math.hypot is several times slower. */
export const length = (a: number, b: number, c = 0) => Math.sqrt(a * a + b * b + c * c);

export function ramp(from: number, to: number, value: number) {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

/** Joins two solids with a fillet. */
export function join(a: number, b: number, fillet: number) {
  const overlap = max(fillet - abs(a - b), 0) / fillet;
  return min(a, b) - (overlap * overlap * fillet) / 4;
}

/** What two solids share, with the edge rounded. */
export const trim = (a: number, b: number, fillet: number) => -join(-a, -b, fillet);

/** A rounded rectangle about the origin, by its half sides. */
export function patch(u: number, v: number, halfU: number, halfV: number, radius: number) {
  const a = abs(u) - halfU + radius;
  const b = abs(v) - halfV + radius;
  return length(max(a, 0), max(b, 0)) + min(max(a, b), 0) - radius;
}

export function block(x: number, y: number, z: number, hx: number, hy: number, hz: number, radius: number) {
  const a = abs(x) - hx + radius;
  const b = abs(y) - hy + radius;
  const c = abs(z) - hz + radius;
  return length(max(a, 0), max(b, 0), max(c, 0)) + min(max(a, b, c), 0) - radius;
}

/** The distance to the nearest multiple of `period`. */
export const stripe = (value: number, period: number) => abs(value - period * floor(value / period + 0.5));

/** A smooth curve guided by evenly spaced values: a cubic B-spline. */
export function profile(from: number, to: number, values: number[]) {
  const padded = Float64Array.from([2 * values[0]! - values[1]!, ...values, values.at(-1)!, values.at(-1)!]);
  return (at: number) => {
    const place = clamp((at - from) / (to - from), 0, 1) * (values.length - 1);
    const i = floor(place);
    const t = place - i;
    const s = 1 - t;
    const inner = padded[i + 1]! * (4 - 3 * t * t * (1 + s)) + padded[i + 2]! * (4 - 3 * s * s * (1 + t));
    return (padded[i]! * s * s * s + inner + padded[i + 3]! * t * t * t) / 6;
  };
}

/** A repeatable number from 0 to 1 for two integers. */
export function chance(i: number, j: number) {
  let bits = imul(i, 374761393) + imul(j, 668265263);
  bits = imul(bits ^ (bits >>> 13), 1274126177);
  return ((bits ^ (bits >>> 16)) & 0xffffff) / 0x1000000;
}

export function noise(u: number, v: number) {
  const i = floor(u);
  const j = floor(v);
  const a = ramp(0, 1, u - i);
  const b = ramp(0, 1, v - j);
  const near = chance(i, j) * (1 - a) + chance(i + 1, j) * a;
  return near * (1 - b) + (chance(i, j + 1) * (1 - a) + chance(i + 1, j + 1) * a) * b;
}

export function billow(u: number, v: number, octaves: number): number {
  if (octaves === 1) return noise(u, v);
  return 0.45 * noise(u, v) + 0.55 * billow(1.7 * u + 1.2 * v + 5, 1.7 * v - 1.2 * u, octaves - 1);
}
