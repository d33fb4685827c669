import { tracePaths } from '../../imaging/src/raster/paths.ts';
import type { Plane, Rgb } from '../../imaging/src/raster/picture.ts';

type Box = { x: number; y: number; width: number; height: number };

export const GRID = { width: 400, height: 300 };
export const BODY: Box = { x: 100, y: 100, width: 200, height: 130 };

function getPixelIndexes({ x, y, width, height }: Box) {
  return Array.from(
    { length: width * height },
    (_, k) => (y + Math.floor(k / width)) * GRID.width + x + (k % width),
  );
}

/** A probability map that is 0 outside `boxes`. Later boxes cover earlier ones. */
export function drawPlane(...boxes: (Box & { level?: number })[]): Plane {
  const data = new Uint8Array(GRID.width * GRID.height);
  for (const box of boxes) for (const index of getPixelIndexes(box)) data[index] = box.level ?? 255;
  return { ...GRID, data };
}

export function drawPhoto(backgroundColor: number[], ...boxes: (Box & { color: number[] })[]): Rgb {
  const data = new Uint8Array(3 * GRID.width * GRID.height);
  for (const box of [{ x: 0, y: 0, ...GRID, color: backgroundColor }, ...boxes]) {
    for (const index of getPixelIndexes(box)) data.set(box.color, 3 * index);
  }
  return { ...GRID, data };
}

export const traceBoxes = (...boxes: Box[]) => tracePaths(drawPlane(...boxes), 127)[0]!;

export const coversCenter = ({ data }: Plane, { x, y, width, height }: Box) =>
  data[Math.floor(y + height / 2) * GRID.width + Math.floor(x + width / 2)]! > 127;
