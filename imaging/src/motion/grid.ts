import { clamp, type Point, type Rect, type Size } from '@lotlap/domain/geometry';
import { type Plane, samplePlane } from '../raster/picture.ts';

export type Grid = Plane<Float32Array>;

/** A block of cells, up to but not including `right` and `bottom`. */
export type Window = { left: number; top: number; right: number; bottom: number };

export const windowOf = (part: Rect, { width, height }: Size): Window => ({
  left: Math.max(0, Math.floor(part.x * width)),
  top: Math.max(0, Math.floor(part.y * height)),
  right: Math.min(width, Math.ceil((part.x + part.width) * width)),
  bottom: Math.min(height, Math.ceil((part.y + part.height) * height)),
});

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

/** Interpolates between cells, whose centres are here at whole numbers. */
export const sample = (grid: Grid, x: number, y: number) => samplePlane(grid, x + 0.5, y + 0.5);

/** The same, at fractions of the grid's sides. */
export const valueAt = (grid: Grid, x: number, y: number) =>
  samplePlane(grid, x * grid.width, y * grid.height);

export const centreOf = ({ width, height }: Size, x: number, y: number): Point => ({
  x: (x + 0.5) / width,
  y: (y + 0.5) / height,
});

const halfOf = ({ width, height }: Size): Size => ({
  width: Math.ceil(width / 2),
  height: Math.ceil(height / 2),
});

/** For enlarging, or for shrinking by up to a half. */
export function resized({ data, width, height }: Grid, size: Size, gain = 1): Grid {
  const result = makeGrid(size);
  const out = result.data;
  const places = new Float32Array(size.width).map((_, x) =>
    clamp(((x + 0.5) * width) / size.width - 0.5, 0, width - 1.001),
  );
  const lefts = Int32Array.from(places);
  const shares = places.map((place) => place % 1);
  const row = new Float32Array(width);
  for (let y = 0, at = 0; y < size.height; y++) {
    const top = clamp(((y + 0.5) * height) / size.height - 0.5, 0, height - 1.001);
    const lower = gain * (top - (top | 0));
    for (let x = 0, from = (top | 0) * width; x < width; x++, from++)
      row[x] = data[from]! * (gain - lower) + data[from + width]! * lower;
    for (let x = 0; x < lefts.length; x++)
      out[at++] = row[lefts[x]!]! + (row[lefts[x]! + 1]! - row[lefts[x]!]!) * shares[x]!;
  }
  return result;
}

export const halved = (grid: Grid) => resized(grid, halfOf(grid));

export const softened = (grid: Grid) => resized(halved(grid), grid);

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
