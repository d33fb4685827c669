import { clamp, type Size } from '@lotlap/domain/geometry';
import { flowThrough } from '../motion/flow.ts';
import {
  centreOf,
  type Grid,
  halved,
  makeGrid,
  sample,
  valueAt,
  type Window,
  windowOf,
} from '../motion/grid.ts';
import { around } from '../motion/outline.ts';
import { blurred } from '../raster/picture.ts';
import type { Step } from '../motion/measure.ts';

/** For each cell of an in-between: both layers' flow, the car's cover, and the second frame's share of the scenery. */
export type Recipe = Size & {
  cells: Float32Array;
  window: Window;
  share: number;
  carMix: number;
  hasBackdrop: boolean;
};

export const CELL = {
  carX: 0,
  carY: 1,
  sceneryX: 2,
  sceneryY: 3,
  cover: 4,
  sceneryMix: 5,
  length: 6,
} as const;

const STILL = { x: 0, y: 0 };

/** Any part of a cell counts as all of it, so that the car's edge is never left to the scenery. */
const coverAt = (mask: Grid, x: number, y: number) => Math.min(1, 8 * valueAt(mask, x, y));

/** Fades to nothing just past the picture's edge. */
const inPicture = (x: number, y: number) => clamp(1 + 100 * Math.min(x, y, 1 - x, 1 - y), 1e-3, 1);

/** How far below the car its shadow lies, in picture heights, and how far it spreads, in cells of a coarse mask. */
const SHADOW_DROP = 0.12;
const SHADOW_SPREAD = { across: 3, down: 1 };

/** The floor round the car in either frame. On a backdrop it moves with the car, which carries the shadow along. */
function floorOf(masks: [Grid, Grid]): Grid {
  const [first, second] = masks.map((mask) => halved(halved(mask))) as [Grid, Grid];
  const drop = SHADOW_DROP * first.height;
  const under = makeGrid(
    first,
    (x, y) => 4 * Math.max(sample(first, x, y - drop), sample(second, x, y - drop)),
  );
  return blurred(under, SHADOW_SPREAD.across, SHADOW_SPREAD.down);
}

/** `share` runs from 0, the first frame, to 1, the second. */
export function recipeFor({ car, scenery, masks: [first, second] }: Step, share: number): Recipe {
  const { width, height } = car.x;
  const cells = new Float32Array(width * height * CELL.length);
  const [back, ahead, time] = [2 * share, 2 * (1 - share), 2 * share - 1];
  // Favouring the nearer frame keeps a ghost faint where the flow is wrong.
  const mix = share * share * (3 - 2 * share);
  const floor = scenery ? null : floorOf([first, second]);
  const window = floor
    ? windowOf(around([first, second, floor]), car.x)
    : { left: 0, top: 0, right: width, bottom: height };
  for (let row = window.top; row < window.bottom; row++) {
    for (let column = window.left; column < window.right; column++) {
      const at = (row * width + column) * CELL.length;
      const point = centreOf(car.x, column, row);
      const { x, y } = point;
      const near = flowThrough(car, point, time);
      const far = scenery ? flowThrough(scenery, point, time) : STILL;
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
        Math.min(1, 4 * hiddenBefore, 4 * hiddenAfter),
        floor ? clamp(2 * valueAt(floor, x, y) - 1, 0, 1) : 0,
      );
    }
  }
  return { width, height, cells, window, share, carMix: mix, hasBackdrop: !scenery };
}
