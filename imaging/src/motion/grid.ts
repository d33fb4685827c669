import { clamp, type Point, type Rect, type Size } from '@lotlap/domain/geometry';
import { type Plane, samplePlane } from '../raster/picture.ts';

export type Grid = Plane<Float32Array>;

/** A block of cells, up to but not including `right` and `bottom`. */
export type Window = { left: number; top: number; right: number; bottom: number };

export const WHOLE_IMAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** The cells that cover `region`, which is in fractions of the grid. */
export const toWindow = (region: Rect, { width, height }: Size): Window => ({
  left: Math.max(0, Math.floor(region.x * width)),
  top: Math.max(0, Math.floor(region.y * height)),
  right: Math.min(width, Math.ceil((region.x + region.width) * width)),
  bottom: Math.min(height, Math.ceil((region.y + region.height) * height)),
});

export function makeGrid(
  { width, height }: Size,
  getValue?: (x: number, y: number, index: number) => number,
): Grid {
  const data = new Float32Array(width * height);
  for (let y = 0, index = 0; getValue && y < height; y++) {
    for (let x = 0; x < width; x++, index++) data[index] = getValue(x, y, index);
  }
  return { width, height, data };
}

/** Bilinear, with cell centres at integer coordinates. */
export const sampleCell = (grid: Grid, x: number, y: number) => samplePlane(grid, x + 0.5, y + 0.5);

/** Bilinear, at fractions of the grid's width and height. */
export const sampleFraction = (grid: Grid, x: number, y: number) =>
  samplePlane(grid, x * grid.width, y * grid.height);

/** In fractions of the grid. */
export const getCellCentre = ({ width, height }: Size, x: number, y: number): Point => ({
  x: (x + 0.5) / width,
  y: (y + 0.5) / height,
});

/** Bilinear, so it aliases when shrinking by more than half. Multiplies every value by `gain`. */
export function resizeGrid({ data, width, height }: Grid, size: Size, gain = 1): Grid {
  const result = makeGrid(size);
  const output = result.data;
  const sourceXs = new Float32Array(size.width).map((_, x) =>
    clamp(((x + 0.5) * width) / size.width - 0.5, 0, width - 1.001),
  );
  const lefts = Int32Array.from(sourceXs);
  const weights = sourceXs.map((x) => x % 1);
  const row = new Float32Array(width);
  for (let y = 0, index = 0; y < size.height; y++) {
    const top = clamp(((y + 0.5) * height) / size.height - 0.5, 0, height - 1.001);
    const lower = gain * (top - (top | 0));
    for (let x = 0, source = (top | 0) * width; x < width; x++, source++)
      row[x] = data[source]! * (gain - lower) + data[source + width]! * lower;
    for (let x = 0; x < lefts.length; x++)
      output[index++] = row[lefts[x]!]! + (row[lefts[x]! + 1]! - row[lefts[x]!]!) * weights[x]!;
  }
  return result;
}

export const halveGrid = (grid: Grid) =>
  resizeGrid(grid, { width: Math.ceil(grid.width / 2), height: Math.ceil(grid.height / 2) });

export const smoothGrid = (grid: Grid) => resizeGrid(halveGrid(grid), grid);

/** Push-pull interpolation of the unknown cells. `weighted` is each value times its weight, from 0 to 1. */
export function inpaintGrid(weighted: Grid, weights: Grid): Grid {
  if (Math.min(weights.width, weights.height) < 3) {
    const sumCells = ({ data }: Grid) => data.reduce((sum, value) => sum + value, 0);
    const mean = sumCells(weighted) / (sumCells(weights) || 1);
    return makeGrid(weights, () => mean);
  }
  const coarse = resizeGrid(inpaintGrid(halveGrid(weighted), halveGrid(weights)), weights);
  return makeGrid(
    weights,
    (_x, _y, index) => weighted.data[index]! + (1 - weights.data[index]!) * coarse.data[index]!,
  );
}
