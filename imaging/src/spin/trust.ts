import type { FrameFacts } from '../cutout/facts.ts';
import { times } from '../raster/numbers.ts';
import { type Path, respaced, smoothed } from '../raster/paths.ts';
import { bridged } from './curves.ts';
import { compareWithNeighbours } from './neighbours.ts';
import { profileOf } from './profile.ts';
import { borderShare, fragmentsIn, outlineIn } from './shape.ts';

/** Below this the outline lacks most of what the models take for the subject. */
const MIN_CONFIDENCE = 0.45;
/** Below this the outline is suspect whatever its neighbours show. */
const FAIR_CONFIDENCE = 0.8;
/** Below this a quarter of `MAX_DEVIATION` is suspect, and so is a lack of neighbours to compare with. */
const GOOD_CONFIDENCE = 0.95;
const MAX_DEVIATION = 0.06;
const COLUMN_COUNT = 96;

const getNeighbours = <Item>(lap: Item[], index: number) => [
  lap.at(index - 1)!,
  lap[(index + 1) % lap.length]!,
];

/**
 * For each frame, whether its outline misses most of the car (`isLost`) or is at least suspect (`isSuspect`),
 * and its `comparison` with the frames on either side, if both are reliable enough to correct it.
 */
export function assessOutlines(lap: (FrameFacts | null)[]) {
  const comparisons = compareWithNeighbours(lap);
  const confidences = lap.map((facts) => facts?.car?.confidence ?? 0);
  const isUnreliable = confidences.map((confidence, index) => {
    const deviation = comparisons[index]?.deviation ?? 0;
    return confidence < (deviation > MAX_DEVIATION / 4 ? GOOD_CONFIDENCE : FAIR_CONFIDENCE);
  });
  return fragmentsIn(lap).map((isFragment, index) => {
    const confidence = confidences[index]!;
    const comparison = getNeighbours(isUnreliable, index).includes(true) ? null : comparisons[index]!;
    const isUnconfirmed =
      confidence < GOOD_CONFIDENCE && !comparison && getNeighbours(lap, index).every(Boolean);
    const deviates = comparison !== null && comparison.deviation > MAX_DEVIATION;
    const isLost = isFragment || confidence < MIN_CONFIDENCE;
    return { isLost, isSuspect: isLost || isUnreliable[index]! || isUnconfirmed || deviates, comparison };
  });
}

/** Null in place of each lost outline, and of each suspect one unless most are. */
export function getUsableOutlines(lap: FrameFacts[]) {
  const assessments = assessOutlines(lap);
  const outlines = lap.map((facts, index) => (assessments[index]!.isLost ? null : outlineIn(facts)));
  const usable = assessments.map(({ isSuspect }, index) => {
    const outline = outlines[index];
    if (!outline || borderShare(outline) > 0.2) return null;
    return isSuspect && lap[index]!.car!.confidence < GOOD_CONFIDENCE ? null : outline;
  });
  return usable.filter(Boolean).length > lap.length / 2 ? usable : outlines;
}

/** Along the top and back along the bottom, so that point n of one outline matches point n of the next. */
function resampleByColumn(outline: Path): Path {
  const { top, bottom, xOf } = profileOf(outline, COLUMN_COUNT);
  const toPoints = (edge: number[]) => edge.map((y, column) => ({ x: xOf(column), y }));
  return [...toPoints(top), ...toPoints(bottom).reverse()];
}

/** For each frame whose own outline is lost, an interpolation of the nearest ones that are not. Null for the rest. */
export function interpolateLostOutlines(lap: FrameFacts[]): (Path | null)[] {
  const known = assessOutlines(lap).map(({ isLost }, index) =>
    isLost ? null : resampleByColumn(outlineIn(lap[index]!)!),
  );
  return known.map((outline, index) => {
    if (outline || !lap[index]!.car || !known.some(Boolean)) return null;
    const interpolate = (k: number, axis: 'x' | 'y') =>
      bridged(known.map((path) => path && path[k]![axis]))[index]!;
    const points = times(2 * COLUMN_COUNT, (k) => ({ x: interpolate(k, 'x'), y: interpolate(k, 'y') }));
    return smoothed(respaced(points, 0.008), 20);
  });
}
