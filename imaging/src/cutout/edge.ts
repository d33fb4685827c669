import { cheapestRoute, times } from '../raster/numbers.ts';
import { normalsOf, type Path, respaced, smoothed } from '../raster/paths.ts';
import { type Rgb, sampleRgb } from '../raster/picture.ts';

/** How far the true edge may be from the model's, as a share of the car's size. */
const REACH = 0.012;
const STEPS = 12;
/** The models draw a little outside the car, by about this share of the reach. */
const BIAS = -0.2;
/** A colour step of this many levels counts as half an edge, so that a faint one can beat a bold one further off. */
const HALF_EDGE = 14;
const MOVE_PRICES = [0, 0.22, 0.7];
/** Points by which the route runs on past its start, so that its two ends agree. */
const OVERRUN = 8;

/** Moves a model's outline onto the nearest continuous edge of the photo, as a retoucher's pen would. */
export function snapToEdges(rough: Path, photo: Rgb, carSize: number): Path {
  const path = smoothed(respaced(rough, Math.max(1.5, carSize / 300)), 12);
  const normals = normalsOf(path);
  const step = (REACH * carSize) / STEPS;
  const span = Math.max(1, Math.round(1 / step));
  const colours = new Float32Array(3 * (2 * (STEPS + span) + 1));
  const offsetPrices = times(2 * STEPS + 1, (k) => 0.45 * (k / STEPS - 1 - BIAS) ** 2);

  const costs = path.map(({ x, y }, i) => {
    for (let k = 0; k * 3 < colours.length; k++) {
      const offset = (k - STEPS - span) * step;
      sampleRgb(photo, x + normals[i]!.x * offset, y + normals[i]!.y * offset, colours, k * 3);
    }
    const isOnBorder = Math.min(x, y, photo.width - x, photo.height - y) < 1;
    const cost = new Float32Array(offsetPrices);
    for (let k = 0; k < cost.length; k++) {
      let squares = 0;
      for (let c = k * 3; c < k * 3 + 3; c++) squares += (colours[c + 6 * span]! - colours[c]!) ** 2;
      const contrast = Math.sqrt(squares / 3);
      cost[k] = isOnBorder
        ? Math.abs(k - STEPS)
        : cost[k]! - contrast / (contrast + HALF_EDGE) - contrast / 400;
    }
    return cost;
  });

  const route = cheapestRoute([...costs.slice(-OVERRUN), ...costs, ...costs.slice(0, OVERRUN)], MOVE_PRICES);
  const snapped = path.map(({ x, y }, i) => {
    let offset = 0;
    for (let k = -3; k <= 3; k++)
      offset += ((route[OVERRUN + i + k]! - STEPS) * step * (4 - Math.abs(k))) / 16;
    return { x: x + normals[i]!.x * offset, y: y + normals[i]!.y * offset };
  });
  return smoothed(snapped, 20);
}
