import { toRadians } from '@lotlap/domain/angles';
import type { Affine, Rect, Size } from '@lotlap/domain/geometry';
import type { Lap } from '@lotlap/imaging/spin';
import { type FrameFacts, restorePath, storePath } from '../../imaging/src/cutout/facts.ts';
import {
  chain,
  mapPoints,
  scale,
  shift,
  toFractions,
  toPixels,
  turn,
} from '../../imaging/src/raster/affine.ts';
import { mean } from '../../imaging/src/raster/numbers.ts';
import { boundsOf } from '../../imaging/src/raster/paths.ts';
import { computeLayout } from '../../imaging/src/spin/layout.ts';
import { seededErrors } from './chance.ts';

const secondDifference = (curve: number[]) =>
  curve.map((value, i) => curve.at(i - 1)! - 2 * value + curve[(i + 1) % curve.length]!);

/** A shaky hand, in fractions of the photo: up to 5% of shift, 10% of scale and 3° of roll. */
export function shakeOf(photo: Size, error: (range: number) => number) {
  const twist = chain(toPixels(photo), turn(toRadians(error(3))), toFractions(photo));
  return chain(shift(-0.5, -0.5), twist, scale(1 + error(0.1)), shift(0.5 + error(0.05), 0.5 + error(0.05)));
}

/**
 * The RMS second difference, round the lap, of the error in the four edges of the car's box against a steady
 * lap's, as a share of the car's length. Boxes are in pixels, and one overall zoom is allowed for.
 */
export function measureWobble(boxes: Rect[], steady: Rect[]) {
  const zoom = mean(steady.map(({ width }) => width)) / mean(boxes.map(({ width }) => width));
  const edgesOf = ({ x, y, width, height }: Rect) => [x, y, x + width, y + height];
  const jerks = [0, 1, 2, 3].flatMap((edge) =>
    secondDifference(boxes.map((box, i) => zoom * edgesOf(box)[edge]! - edgesOf(steady[i]!)[edge]!)),
  );
  return Math.sqrt(mean(jerks.map((jerk) => jerk ** 2))) / Math.max(...steady.map(({ width }) => width));
}

/** The same measure against a box that stands still, so it includes what turning alone does to the edges. */
export const jerkOf = (boxes: Rect[]) => {
  const widths = boxes.map(({ width }) => width);
  const still = { x: 0, y: 0, width: mean(widths), height: 0 };
  return (
    (measureWobble(
      boxes,
      boxes.map(() => still),
    ) *
      still.width) /
    Math.max(...widths)
  );
};

/** The facts of a photo that was moved by `shake`. The outline moves exactly, so only alignment is on trial. */
export const shakenFacts = (facts: FrameFacts, shake: Affine): FrameFacts => ({
  ...facts,
  car: facts.car && { ...facts.car, outline: storePath(mapPoints(shake, restorePath(facts.car.outline))) },
});

/** The car's box in each finished picture of a lap in which every frame has a car. */
export function boxesOf(lap: Lap) {
  const layout = computeLayout(lap);
  return lap.frames.map(({ facts }, i) =>
    boundsOf(mapPoints(chain(layout.transforms[i]!, toPixels(layout)), restorePath(facts.car!.outline))),
  );
}

/** Adds seeded shake to a lap's outlines. */
export function shakeLap(lap: Lap, seed: string): Lap {
  const error = seededErrors(seed);
  const frames = lap.frames.map((frame) => ({
    ...frame,
    facts: shakenFacts(frame.facts, shakeOf(frame.facts, error)),
  }));
  return { ...lap, frames };
}
