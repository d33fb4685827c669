import { adjustViewpoints } from './adjust.ts';
import { agreementOf } from './agreement.ts';
import { correctCells, correctTrend } from './correct.ts';
import type { Flow } from './flow.ts';
import { type Grid, valueAt } from './grid.ts';
import { flowOfSurface, levelGround } from './guess.ts';
import { Hull } from './hull.ts';
import { carLooks, sceneryLooks, type Thumbnail } from './looks.ts';
import { around } from './outline.ts';
import { packMatch, unpackMatch } from './record.ts';
import { fitViewpoints } from './rig.ts';
import { findTracks } from './tracks.ts';
import type { Viewpoint } from './viewpoint.ts';

const WHOLE_PICTURE = { x: 0, y: 0, width: 1, height: 1 };
/** While the cameras are only estimates, more of the masks may disagree about the hull. */
const ROUGH_DISSENT = 0.07;
const DIRECTION_CHECKS = 8;
/** How far from a guess to search, in cells. A car turns sideways, so most of the doubt is across. */
const WIDELY = { x: 7, y: 2 };
const CLOSELY = { x: 4, y: 1 };
const ACROSS = { x: 6, y: 0 };

const masksOf = (lap: Thumbnail[]) => lap.map(({ mask }) => mask);
const stepOf = <Item>(items: Item[], index: number): [Item, Item] => [
  items[index]!,
  items[(index + 1) % items.length]!,
];

/** The car in two neighbouring frames, and the flow that its hull would have between them. */
function guessCar(lap: Thumbnail[], viewpoints: Viewpoint[], index: number, dissent?: number) {
  const hull = new Hull(masksOf(lap), viewpoints);
  const masks = stepOf(masksOf(lap), index);
  const [coarse, middle, fine] = carLooks(stepOf(lap, index));
  const guess = flowOfSurface(
    (ray, { x, y }) =>
      valueAt(masks[0], x, y) + valueAt(masks[1], x, y) > 0 ? hull.lengthTo(ray, dissent) : null,
    ...stepOf(viewpoints, index),
    coarse.size,
    masks,
  );
  return { guess, masks, within: around(masks), coarse, middle, fine };
}

/** Cameras from the outlines alone, for a lap that runs one way, and how well the pictures bear that way out. */
export function estimateViewpoints(lap: Thumbnail[], turn: 1 | -1) {
  const viewpoints = fitViewpoints(masksOf(lap), turn);
  let score = 0;
  for (let check = 0; check < DIRECTION_CHECKS; check++) {
    const { guess, coarse } = guessCar(
      lap,
      viewpoints,
      Math.floor((check * lap.length) / DIRECTION_CHECKS),
      ROUGH_DISSENT,
    );
    score += agreementOf(coarse, guess).data.reduce((sum, value) => sum + value);
  }
  return { viewpoints, score };
}

export function matchRoughly(lap: Thumbnail[], estimates: Viewpoint[], index: number): Buffer {
  const { guess, masks, within, coarse, middle } = guessCar(lap, estimates, index, ROUGH_DISSENT);
  const car = correctCells([middle], correctTrend(coarse, guess, within, WIDELY), within, ACROSS);
  return packMatch({ mask: masks[0], car, agreement: agreementOf(middle, car) });
}

export const settleViewpoints = (lap: Thumbnail[], estimates: Viewpoint[], matches: Buffer[]) =>
  adjustViewpoints(estimates, findTracks(lap, matches.map(unpackMatch)));

/** A backdrop is the same in both frames, except for the car's shadow. */
function hasBackdrop([first, second]: [Thumbnail, Thumbnail]) {
  let balance = 0;
  for (let at = 0; at < first.grey.data.length; at++) {
    if (first.mask.data[at]! + second.mask.data[at]! > 0) continue;
    balance += Math.abs(first.grey.data[at]! - second.grey.data[at]!) < 0.015 ? 1 : -2;
  }
  return balance >= 0;
}

function sceneryFlow(frames: [Thumbnail, Thumbnail], viewpoints: [Viewpoint, Viewpoint]) {
  if (hasBackdrop(frames)) return null;
  const [coarse, ...finer] = sceneryLooks(frames);
  const guess = flowOfSurface(levelGround, ...viewpoints, coarse.size);
  return correctCells(finer, correctTrend(coarse, guess, WHOLE_PICTURE, WIDELY), WHOLE_PICTURE, CLOSELY);
}

/** The car and what lies behind it move apart, so each has its own flow. A backdrop has none. */
export type Step = { car: Flow; scenery: Flow | null; masks: [Grid, Grid] };

/** The flow in the detail that in-betweens need. */
export function measureStep(lap: Thumbnail[], viewpoints: Viewpoint[], index: number): Step {
  const { guess, masks, within, coarse, middle, fine } = guessCar(lap, viewpoints, index);
  const car = correctCells([middle, fine], correctTrend(coarse, guess, within, CLOSELY), within, ACROSS);
  const scenery = sceneryFlow(stepOf(lap, index), stepOf(viewpoints, index));
  return { car, scenery, masks };
}
