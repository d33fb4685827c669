import type { Point } from '@lotlap/domain/geometry';
import type { Grid } from './grid.ts';

export const TEMPLATE_RADIUS = 4;
const SIDE = 2 * TEMPLATE_RADIUS + 1;
const AREA = SIDE * SIDE;

/** Correlation charged for each pixel of offset. It keeps a match from sliding along a straight edge. */
const OFFSET_PENALTY = { x: 0.004, y: 0.02 };
/** Added to the structure tensor's diagonal, as a fraction of its trace, for the same reason. */
const DAMPING = 0.02;

/** A block of pixels with zero mean and unit norm, its gradients, and its damped structure tensor. */
export type Template = {
  values: number[];
  gradientsX: number[];
  gradientsY: number[];
  tensor: { xx: number; xy: number; yy: number };
};

function subtractMean(values: number[]) {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return values.map((value) => value - mean);
}

const sumProducts = (a: number[], b: number[]) => a.reduce((sum, value, index) => sum + value * b[index]!, 0);

/** `pixel` must be more than `TEMPLATE_RADIUS` from the border, in a block that is not uniform. */
export function extractTemplate({ data, width }: Grid, pixel: Point): Template {
  const channels: [number[], number[], number[]] = [[], [], []];
  for (let y = pixel.y - TEMPLATE_RADIUS; y <= pixel.y + TEMPLATE_RADIUS; y++) {
    for (let x = pixel.x - TEMPLATE_RADIUS; x <= pixel.x + TEMPLATE_RADIUS; x++) {
      const index = y * width + x;
      channels[0].push(data[index]!);
      channels[1].push((data[index + 1]! - data[index - 1]!) / 2);
      channels[2].push((data[index + width]! - data[index - width]!) / 2);
    }
  }
  const centred = channels.map(subtractMean);
  const norm = Math.sqrt(sumProducts(centred[0]!, centred[0]!));
  const [values, gradientsX, gradientsY] = centred.map((channel) =>
    channel.map((value) => value / norm),
  ) as typeof channels;
  const [xx, yy] = [sumProducts(gradientsX, gradientsX), sumProducts(gradientsY, gradientsY)];
  const damping = DAMPING * (xx + yy);
  const tensor = { xx: xx + damping, xy: sumProducts(gradientsX, gradientsY), yy: yy + damping };
  return { values, gradientsX, gradientsY, tensor };
}

/** The dot product of a zero-mean `kernel` with the normalised block of `window` whose first pixel is `start`. */
function correlateBlock(kernel: number[], { data, width }: Grid, start: number) {
  let product = 0;
  let sum = 0;
  let squares = 0;
  for (let row = 0, index = 0; row < SIDE; row++) {
    for (let source = start + row * width, end = source + SIDE; source < end; source++) {
      const value = data[source]!;
      product += value * kernel[index++]!;
      sum += value;
      squares += value * value;
    }
  }
  return product / Math.sqrt(squares - (sum * sum) / AREA + 1e-6);
}

/**
 * Finds the template in `window` by normalised cross-correlation, then to a fraction of a pixel by one Lucas-Kanade
 * step. Returns its offset from the window's centre, in pixels.
 */
export function matchTemplate(template: Template, window: Grid): Point & { correlation: number } {
  const rangeX = (window.width - SIDE) / 2;
  const rangeY = (window.height - SIDE) / 2;
  let best = { x: 0, y: 0, start: 0, correlation: 0, score: -Infinity };
  function tryOffset(x: number, y: number) {
    if (Math.abs(x) > rangeX || Math.abs(y) > rangeY) return;
    const start = (y + rangeY) * window.width + x + rangeX;
    const correlation = correlateBlock(template.values, window, start);
    const score = correlation - OFFSET_PENALTY.x * Math.abs(x) - OFFSET_PENALTY.y * Math.abs(y);
    if (score > best.score) best = { x, y, start, correlation, score };
  }
  // Every other offset in a checkerboard pattern, and then the four neighbours of the best.
  for (let y = -rangeY; y <= rangeY; y++)
    for (let x = -rangeX + (y & 1); x <= rangeX; x += 2) tryOffset(x, y);
  const coarse = best;
  for (const step of [-1, 1]) {
    tryOffset(coarse.x + step, coarse.y);
    tryOffset(coarse.x, coarse.y + step);
  }

  const { values, gradientsX, gradientsY, tensor } = template;
  const { start, correlation } = best;
  const errorX = correlation * sumProducts(gradientsX, values) - correlateBlock(gradientsX, window, start);
  const errorY = correlation * sumProducts(gradientsY, values) - correlateBlock(gradientsY, window, start);
  const determinant = tensor.xx * tensor.yy - tensor.xy ** 2;
  return {
    x: best.x + (tensor.yy * errorX - tensor.xy * errorY) / determinant,
    y: best.y + (tensor.xx * errorY - tensor.xy * errorX) / determinant,
    correlation,
  };
}
