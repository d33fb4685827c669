import { along, dot, mix, scaled, times, type Vector, vector } from '../vector.ts';
import { carFinish, GLASS, glazing } from './car-finish.ts';
import { car, glasshouse } from './car-shape.ts';
import { Field } from './field.ts';
import { bounce, mirrored, PAINT } from './finish.ts';
import { DAYLIGHT, type GroundLight, lot, SKYLIGHT, SUN, SUNLIGHT } from './lot.ts';
import type { Scene } from './photograph.ts';
import { block, grey, length, patch, ramp, type Solid } from './shapes.ts';

const { abs, max, min } = Math;

/** As much of the cabin as shows through tinted glass. */
const furniture: Solid = (x, y, z) => {
  const row = abs(x + 0.72 + 0.2 * (y - 1)) - 0.48;
  return min(
    block(row, y - 1.25, abs(z) - 0.37, 0.055, 0.085, 0.12, 0.05),
    block(row, y - 0.85, abs(z) - 0.37, 0.08, 0.3, 0.23, 0.08),
    length(length(y - 0.98, z + 0.37) - 0.17, x - 0.42) - 0.018,
    y - 0.93 - 0.1 * ramp(0.5, 0.65, x),
  );
};

function throughGlass(from: Vector, ray: Vector): Vector {
  for (let gone = 0.04; ;) {
    const point = along(from, ray, gone);
    const { x, y, z } = point;
    const toFurniture = furniture(x, y, z);
    if (toFurniture < 0.002)
      return grey(0.008 + max(0, furniture(x, y + 0.01, z) - toFurniture) * 2.4 * ramp(0.9, 1.15, y));
    const toWall = -glasshouse(x, y, z);
    if (toWall < 0) {
      const clear = glazing(x, y, abs(z)) === GLASS;
      return clear
        ? times(
            lot(point, ray, () => DAYLIGHT),
            vector(0.16, 0.21, 0.21),
          )
        : grey(0.012);
    }
    gone += max(0.002, min(toFurniture, toWall));
  }
}

export function exterior(): Scene {
  const field = new Field(car, vector(-2.6, -0.1, -1.4), vector(2.6, 1.9, 1.4));

  const groundLight: GroundLight = (point) => {
    const outside = patch(point.x, point.z, 2.15, 0.88, 0.5);
    if (outside > 2.5) return DAYLIGHT;
    const open =
      (0.02 + 0.7 * ramp(-0.4, 0.45, outside) + 0.28 * ramp(0, 1.8, outside)) *
      ramp(-0.04, 0.14, field.roughly(point.x, 0, point.z));
    return along(scaled(SKYLIGHT, open), SUNLIGHT, SUN.y * field.light(point, SUN, 12));
  };

  return (from, ray) => {
    const point = field.hit(from, ray, ray.y < 0 ? min(9, -from.y / ray.y) : 9);
    if (!point) return { colour: lot(from, ray, groundLight), onCar: false };
    const normal = field.normal(point);
    const surface = carFinish(point, normal);
    const lifted = along(point, normal, 0.015);
    const open = field.openness(point, normal);
    const sun = dot(normal, SUN) > 0 ? dot(normal, SUN) * field.light(lifted, SUN, 12) : 0;
    const ambient = open * (0.85 + 0.35 * normal.y) * (0.55 + 0.45 * ramp(0.1, 0.9, point.y));
    const light = along(along(grey(surface.glow), SKYLIGHT, ambient), SUNLIGHT, sun);
    // Metallic paint is brightest where it faces the eye.
    const flake = surface === PAINT ? 0.5 + 0.7 * dot(ray, normal) ** 2 : 1;
    const body = surface === GLASS ? throughGlass(point, ray) : scaled(times(surface.colour, light), flake);
    if (!surface.gloss) return { colour: body, onCar: true };
    const reflection = scaled(lot(lifted, bounce(ray, normal), groundLight), 1.25 * open);
    return { colour: mix(body, reflection, mirrored(surface, ray, normal)), onCar: true };
  };
}
