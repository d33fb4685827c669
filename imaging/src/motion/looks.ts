import type { Size } from '@lotlap/domain/geometry';
import { type Grid, halved, makeGrid, resized } from './grid.ts';
import type { Look } from './refine.ts';

/** A frame's brightness and its car's mask, a byte for each cell. */
export type Thumbnail = Size & { grey: Uint8Array; mask: Uint8Array };

/** Contrast above this counts little more, so that a faint door seam weighs nearly as much as a wheel. */
const FAINT = 0.05;
const DETAIL_WEIGHT = 0.25;
const OUTLINE_WEIGHT = 0.5;

export const gridOfBytes = (size: Size, bytes: Uint8Array) =>
  makeGrid(size, (_x, _y, at) => bytes[at]! / 255);

/** Coarsest first. */
const pyramid = (grid: Grid, levels: number): Grid[] =>
  levels > 1 ? [...pyramid(halved(grid), levels - 1), grid] : [grid];

/** What is left without the broad shading, which changes with the light and the exposure. */
function detailOf(grey: Grid, coarser: Grid) {
  const broad = resized(halved(coarser), grey);
  return makeGrid(grey, (_x, _y, at) => {
    const detail = grey.data[at]! - broad.data[at]!;
    return (DETAIL_WEIGHT * detail) / (Math.abs(detail) + FAINT);
  });
}

const LEVELS = 5;
/** The level at which guesses are made and compared. */
export const GUESS_LEVEL = 2;

/** The car alone, on plain grey. */
export function carLooks({ grey, mask, ...size }: Thumbnail): Look[] {
  const greys = pyramid(
    makeGrid(size, (_x, _y, at) => (grey[at]! / 255 - 0.5) * (mask[at]! / 255)),
    LEVELS,
  );
  const outlines = pyramid(
    makeGrid(size, (_x, _y, at) => (OUTLINE_WEIGHT * mask[at]!) / 255),
    LEVELS,
  );
  return greys.map((level, at) => ({
    channels: [at ? detailOf(level, greys[at - 1]!) : level, outlines[at]!],
  }));
}

/** Everything but the car, down to half the thumbnail's size. */
export function sceneryLooks({ grey, mask, ...size }: Thumbnail): Look[] {
  const greys = pyramid(halved(gridOfBytes(size, grey)), LEVELS - 1);
  return pyramid(halved(gridOfBytes(size, mask)), LEVELS - 1).map((cover, at) => ({
    channels: [at ? detailOf(greys[at]!, greys[at - 1]!) : greys[at]!],
    hidden: makeGrid(cover, (_x, _y, cell) => Math.min(1, 8 * cover.data[cell]!)),
  }));
}
