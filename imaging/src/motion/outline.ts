import { clamp, type Point, type Rect } from '@lotlap/domain/geometry';
import { boundsOf } from '../raster/paths.ts';
import type { Grid } from './grid.ts';

/** In fractions of the picture. */
const MARGIN = 0.02;

/** The first and last covered cell of a mask at one height, or nothing. All in fractions. */
export function endsOfRow({ data, width, height }: Grid, y: number): number[] {
  const start = clamp(Math.floor(y * height), 0, height - 1) * width;
  let [first, last] = [0, width - 1];
  while (first < width && data[start + first]! < 0.5) first++;
  while (last > first && data[start + last]! < 0.5) last--;
  return first < width ? [(first + 0.5) / width, (last + 0.5) / width] : [];
}

/** The two ends of each row, in picture widths. */
export function outlineOf(mask: Grid): Point[] {
  const { width, height } = mask;
  const rows = Array.from({ length: height }, (_, row) => row + 0.5);
  const ends = rows.flatMap((row) => endsOfRow(mask, row / height).map((x) => ({ x, y: row / width })));
  // With no car in the frame, the whole picture takes its place.
  return ends.length > 4 ? ends : [0, 1].flatMap((x) => [0, height / width].map((y) => ({ x, y })));
}

/** The part of the picture that the car takes up in any of these masks, and a margin. */
export function around(masks: Grid[]): Rect {
  const { x, y, width, height } = boundsOf(masks.flatMap(outlineOf));
  const aspect = masks[0]!.width / masks[0]!.height;
  return {
    x: x - MARGIN,
    y: y * aspect - MARGIN,
    width: width + 2 * MARGIN,
    height: height * aspect + 2 * MARGIN,
  };
}
