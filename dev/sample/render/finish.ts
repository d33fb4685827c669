import { along, dot, type Vector, vector } from '../vector.ts';
import { grey } from './shapes.ts';

export type Finish = {
  colour: Vector;
  /** The share of light mirrored head-on. It rises towards a glancing angle. */
  gloss: number;
  /** Light of its own, as a multiple of its colour. */
  glow: number;
};

export const finish = (colour: Vector, gloss = 0, glow = 0): Finish => ({ colour, gloss, glow });

export const PAINT = finish(vector(0.42, 0.006, 0.006), 0.048);
export const GAP = finish(grey(0.003));
export const PLASTIC = finish(grey(0.022), 0.006);
export const PIANO_BLACK = finish(grey(0.004), 0.04);
export const CHROME = finish(grey(0.3), 0.5);
export const TEAL = vector(0.017, 0.23, 0.2);

export const bounce = (ray: Vector, normal: Vector) => along(ray, normal, -2 * dot(ray, normal));

export const mirrored = ({ gloss }: Finish, ray: Vector, normal: Vector) =>
  gloss + Math.min(0.7 - gloss, gloss * 12) * (1 - Math.abs(dot(ray, normal))) ** 5;
