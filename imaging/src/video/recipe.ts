import { clamp, type Size } from '@lotlap/domain/geometry';
import { flowThrough } from '../motion/flow.ts';
import { centreOf, type Grid, valueAt } from '../motion/grid.ts';
import type { Step } from '../motion/record.ts';

/** For each cell of an in-between: both layers' flow, the car's cover, and the second frame's share of the scenery. */
export type Recipe = Size & { cells: Float32Array; share: number; carMix: number };

export const CELL = {
  carX: 0,
  carY: 1,
  sceneryX: 2,
  sceneryY: 3,
  cover: 4,
  sceneryMix: 5,
  length: 6,
} as const;

/** Any part of a cell counts as all of it, so that the car's edge is never left to the scenery. */
const coverAt = (mask: Grid, x: number, y: number) => Math.min(1, 8 * valueAt(mask, x, y));

/** Fades to nothing just past the picture's edge. */
const inPicture = (x: number, y: number) => clamp(1 + 100 * Math.min(x, y, 1 - x, 1 - y), 1e-3, 1);

/** `share` runs from 0, the first frame, to 1, the second. */
export function recipeFor({ car, scenery, masks: [first, second] }: Step, share: number): Recipe {
  const { width, height } = car.x;
  const cells = new Float32Array(width * height * CELL.length);
  const [back, ahead, time] = [2 * share, 2 * (1 - share), 2 * share - 1];
  // Favouring the nearer frame keeps a ghost faint where the flow is wrong.
  const mix = share * share * (3 - 2 * share);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at += CELL.length) {
      const point = centreOf(car.x, column, row);
      const { x, y } = point;
      const near = flowThrough(car, point, time);
      const far = flowThrough(scenery, point, time);
      const hiddenBefore = coverAt(first, x - back * far.x, y - back * far.y);
      const hiddenAfter = coverAt(second, x + ahead * far.x, y + ahead * far.y);
      const before = (1 - mix) * (1.000001 - hiddenBefore) * inPicture(x - back * far.x, y - back * far.y);
      const after = mix * (1.000001 - hiddenAfter) * inPicture(x + ahead * far.x, y + ahead * far.y);
      cells[at + CELL.carX] = near.x;
      cells[at + CELL.carY] = near.y;
      cells[at + CELL.sceneryX] = far.x;
      cells[at + CELL.sceneryY] = far.y;
      cells[at + CELL.sceneryMix] = after / (before + after);
      // Scenery that neither frame saw is borrowed from beside the car, by moving with it.
      cells[at + CELL.cover] = Math.max(
        coverAt(first, x - back * near.x, y - back * near.y),
        coverAt(second, x + ahead * near.x, y + ahead * near.y),
        Math.min(hiddenBefore, hiddenAfter),
      );
    }
  }
  return { width, height, cells, share, carMix: mix };
}
