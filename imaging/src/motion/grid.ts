import { clamp, type Point, type Size } from '@lotlap/domain/geometry';

/** One number for each cell, row by row. */
export type Grid = Size & { data: Float32Array };

export function makeGrid(
  { width, height }: Size,
  valueAt?: (x: number, y: number, at: number) => number,
): Grid {
  const data = new Float32Array(width * height);
  for (let y = 0, at = 0; valueAt && y < height; y++) {
    for (let x = 0; x < width; x++, at++) data[at] = valueAt(x, y, at);
  }
  return { width, height, data };
}

/** Interpolates between cells, whose centres are at whole numbers. Beyond the edge it repeats the edge. */
export function sample({ data, width, height }: Grid, x: number, y: number) {
  const left = clamp(x, 0, width - 1.001);
  const top = clamp(y, 0, height - 1.001);
  const at = (top | 0) * width + (left | 0);
  const across = left - (left | 0);
  const upper = data[at]! + (data[at + 1]! - data[at]!) * across;
  const lower = data[at + width]! + (data[at + width + 1]! - data[at + width]!) * across;
  return upper + (lower - upper) * (top - (top | 0));
}

/** The same, at fractions of the grid's sides. */
export const valueAt = (grid: Grid, x: number, y: number) =>
  sample(grid, x * grid.width - 0.5, y * grid.height - 0.5);

export const centreOf = ({ width, height }: Size, x: number, y: number): Point => ({
  x: (x + 0.5) / width,
  y: (y + 0.5) / height,
});

export const halfOf = ({ width, height }: Size): Size => ({
  width: Math.ceil(width / 2),
  height: Math.ceil(height / 2),
});

/** For enlarging, or for shrinking by up to a half. */
export function resized(grid: Grid, size: Size, gain = 1): Grid {
  const result = makeGrid(size);
  for (let y = 0, at = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++)
      result.data[at++] = gain * valueAt(grid, (x + 0.5) / size.width, (y + 0.5) / size.height);
  }
  return result;
}

export const halved = (grid: Grid) => resized(grid, halfOf(grid));

/** Spreads known cells smoothly over the rest. `weighted` is each value times its weight, from 0 to 1. */
export function filled(weighted: Grid, weights: Grid): Grid {
  if (Math.min(weights.width, weights.height) < 3) {
    const total = ({ data }: Grid) => data.reduce((sum, value) => sum + value, 0);
    const mean = total(weighted) / (total(weights) || 1);
    return makeGrid(weights, () => mean);
  }
  const coarse = resized(filled(halved(weighted), halved(weights)), weights);
  return makeGrid(weights, (_x, _y, at) => weighted.data[at]! + (1 - weights.data[at]!) * coarse.data[at]!);
}
