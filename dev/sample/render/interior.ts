import { along, dot, scaled, times, unit, type Vector, vector } from '../vector.ts';
import { cabinFinish, windowEdge } from './cabin-finish.ts';
import { cabin, walls } from './cabin-shape.ts';
import { Field } from './field.ts';
import { bounce, CHROME, mirrored } from './finish.ts';
import { DAYLIGHT, lot } from './lot.ts';
import type { Scene } from './photograph.ts';
import { grey } from './shapes.ts';

/** A phone exposes for the cabin, which blows the windows out. */
const OUTSIDE_GAIN = 2.6;
const WINDOWS = [
  vector(0.8, 1.45, 0),
  vector(0, 1.3, -0.9),
  vector(0, 1.3, 0.9),
  vector(-0.9, 1.35, -0.9),
  vector(-0.9, 1.35, 0.9),
];

export function interior(): Scene {
  const field = new Field(cabin, vector(-2.3, 0.25, -0.9), vector(1.4, 1.6, 0.9));

  function seen(from: Vector, ray: Vector): Vector {
    const point = field.hit(from, ray, 4);
    if (!point || (walls(point.x, point.y, point.z) < 0.002 && windowEdge(point) < 0)) {
      return scaled(
        lot(from, ray, () => DAYLIGHT),
        OUTSIDE_GAIN,
      );
    }
    const normal = field.normal(point);
    const surface = cabinFinish(point);
    const bounced = bounce(ray, normal);
    if (surface === CHROME)
      return scaled(seen(along(point, normal, 0.02), unit({ ...bounced, y: bounced.y - 0.36 })), 0.5);
    const open = 0.25 + 0.75 * field.openness(point, normal);
    let light = 0.62 + 0.1 * normal.y;
    let sheen = 0;
    for (const window of WINDOWS) {
      const toWindow = unit(along(window, point, -1));
      light += 0.36 * Math.max(0, dot(normal, toWindow));
      sheen += 2.5 * Math.max(0, dot(bounced, toWindow)) ** 10;
    }
    const body = times(surface.colour, grey(light * open + surface.glow));
    return along(body, grey(sheen * open), mirrored(surface, ray, normal));
  }

  return (from, ray) => ({ colour: seen(from, ray), onCar: true });
}
