import { along, dot, mix, scaled, times, unit, type Vector, vector } from '../vector.ts';
import { TEAL } from './finish.ts';
import { lettering } from './lettering.ts';
import { billow, chance, grey, length, noise, ramp, stripe } from './shapes.ts';

const { abs, max, floor } = Math;

export const SUN = unit(vector(0.42, 0.8, -0.5));
export const SUNLIGHT = vector(0.95, 0.88, 0.76);
export const SKYLIGHT = vector(0.72, 0.79, 0.9);

const HAZE = vector(0.95, 1.02, 1.1);
const KERB_M = 19;
const TREE_LINE_M = 42;
const TREE_COUNT = 56;
const SHOWROOM_X = -22;
const sign = await lettering('LOTLAP MOTORS');

/** The light that reaches a point of the ground. */
export type GroundLight = (point: Vector) => Vector;
export const DAYLIGHT = along(SKYLIGHT, SUNLIGHT, SUN.y);

function sky(ray: Vector) {
  const up = max(ray.y, 0);
  const blue = mix(HAZE, vector(0.24, 0.48, 1), ramp(-0.15, 0.42, up));
  const cloud = ramp(0.48, 0.7, billow((1.6 * ray.x) / (up + 0.22) + 9, (1.6 * ray.z) / (up + 0.22), 5));
  return along(mix(blue, grey(1.5), cloud * ramp(0, 0.12, up)), SUNLIGHT, 5 * ramp(0.9, 1.02, dot(ray, SUN)));
}

/** Trees and a hedge, painted on a far ring. */
function trees({ x, y, z }: Vector): Vector | null {
  if (y > 11) return null;
  const spacing = (2 * Math.PI * TREE_LINE_M) / TREE_COUNT;
  const round = (Math.atan2(z, x) + Math.PI) * TREE_LINE_M;
  const leaves = billow(round * 0.9, y * 0.9, 5);
  const relief = 0.5 + 2.6 * (leaves - billow(round * 0.9 + 0.1, y * 0.9 + 0.25, 3));
  if (y < 1.2 + leaves)
    return mix(vector(0.025, 0.045, 0.025), vector(0.1, 0.16, 0.06), ramp(0, 1.6, relief * y));
  for (let next = -1; next <= 1; next++) {
    const tree = floor(round / spacing) + next;
    const aside = round - (tree + chance(tree, 1)) * spacing;
    const radius = 2 + 1.8 * chance(tree, 2);
    const above = (y - 1.6 - radius * 1.1) / 1.15;
    if (length(aside, above) < radius + 3.4 * (leaves - 0.5)) {
      const lit = vector(0.13 + 0.13 * chance(tree, 3), 0.27, 0.08);
      return mix(vector(0.03, 0.055, 0.042), lit, ramp(0, 1.3, relief + (0.35 * above) / radius));
    }
    if (abs(aside) < 0.16 && above < 0) return vector(0.05, 0.042, 0.036);
  }
  return null;
}

function showroom({ y, z }: Vector, ray: Vector): Vector | null {
  const across = 7 - z;
  if (y < 0 || y > 5.6 || abs(across) > 17) return null;
  if (y > 5.48 || y < 0.15) return grey(0.2);
  if (y > 3.8) {
    if (abs(across) < 5.4) return sign(across / 4.4, (y - 4.64) / 0.4) ? grey(1.3) : TEAL;
    return grey(stripe(across, 1.8) < 0.015 ? 0.5 : 0.9);
  }
  if (stripe(across + 5.6, 11.2) < 0.3) return grey(0.8 - 0.35 * ramp(2.9, 3.3, y));
  if (stripe(across, 1.867) < 0.035 || abs(y - 2.6) < 0.035) return grey(0.03);
  const inside =
    stripe(across + ray.z * 4, 2.4) < 0.3 && abs(y - 3.2) < 0.03 ? grey(0.9) : vector(0.02, 0.035, 0.04);
  const opposite = vector(-ray.x, ray.y, ray.z);
  return along(inside, trees(along(vector(0, y, z), opposite, TREE_LINE_M)) ?? sky(opposite), 0.22);
}

function ground({ x, z }: Vector, distance: number) {
  const out = max(abs(x), abs(z)) - KERB_M;
  if (out > 0.4 && x > -KERB_M) return scaled(vector(0.09, 0.14, 0.04), 0.6 + 0.8 * billow(x, z, 2));
  if (out > 0) return grey(0.36);
  const grit = (noise(x * 90, z * 90) - 0.5) * ramp(14, 2, distance);
  const asphalt = scaled(vector(0.112, 0.11, 0.11), 0.72 + 0.56 * billow(x * 0.6, z * 0.6, 5) + 0.5 * grit);
  const inBay = abs(x) < 2.8 ? abs(z) < 10 : abs(x) > 13.5;
  if (!inBay || stripe(z - 1.4, 2.8) > 0.05) return asphalt;
  return mix(asphalt, grey(0.6), ramp(0.15, 0.5, billow(x * 14, z * 14, 3)));
}

/** What a ray sees of everything but the car. */
export function lot(from: Vector, ray: Vector, lightAt: GroundLight): Vector {
  const wall = ray.x < 0 && showroom(along(from, ray, (SHOWROOM_X - from.x) / ray.x), ray);
  if (wall) return wall;
  const level = length(ray.x, ray.z);
  const toTrees = (TREE_LINE_M - (from.x * ray.x + from.z * ray.z) / level) / level;
  const toGround = -from.y / ray.y;
  if (ray.y >= 0 || toGround > toTrees) return trees(along(from, ray, toTrees)) ?? sky(ray);
  const point = along(from, ray, toGround);
  return mix(times(ground(point, toGround), lightAt(point)), HAZE, 0.09 * ramp(5, 45, toGround));
}
