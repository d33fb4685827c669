import { clamp, type Point, type Rect } from '@lotlap/domain/geometry';
import { boundsOf } from '../raster/paths.ts';
import type { Grid } from './grid.ts';

/** In fractions of the image. */
const BOUNDS_MARGIN = 0.02;

/** The first and last covered cell of a mask at height `y`, or none. All in fractions of the image. */
export function findRowEnds({ data, width, height }: Grid, y: number): number[] {
  const start = clamp(Math.floor(y * height), 0, height - 1) * width;
  let [first, last] = [0, width - 1];
  while (first < width && data[start + first]! < 0.5) first++;
  while (last > first && data[start + last]! < 0.5) last--;
  return first < width ? [(first + 0.5) / width, (last + 0.5) / width] : [];
}

/** The two ends of each row, in image widths. An empty mask gives the image's corners. */
export function getOutline(mask: Grid): Point[] {
  const { width, height } = mask;
  const rows = Array.from({ length: height }, (_, row) => row + 0.5);
  const ends = rows.flatMap((row) => findRowEnds(mask, row / height).map((x) => ({ x, y: row / width })));
  return ends.length > 4 ? ends : [0, 1].flatMap((x) => [0, height / width].map((y) => ({ x, y })));
}

/** The bounding box of all the masks, with a margin, in fractions of the image. */
export function getMaskBounds(masks: Grid[]): Rect {
  const { x, y, width, height } = boundsOf(masks.flatMap(getOutline));
  const aspect = masks[0]!.width / masks[0]!.height;
  return {
    x: x - BOUNDS_MARGIN,
    y: y * aspect - BOUNDS_MARGIN,
    width: width + 2 * BOUNDS_MARGIN,
    height: height * aspect + 2 * BOUNDS_MARGIN,
  };
}
