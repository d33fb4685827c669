import type { FrameFacts } from '../cutout/facts.ts';
import { times } from '../raster/numbers.ts';
import { type Path, respaced, smoothed } from '../raster/paths.ts';
import { bridged } from './curves.ts';
import { secondOpinions } from './neighbours.ts';
import { profileOf } from './profile.ts';
import { borderShare, fragmentsIn, outlineIn } from './shape.ts';

/** Below this the two models did not see the same thing at all. */
export const MIN_CONFIDENCE = 0.3;
/** Below this they saw different parts of it. */
const FAIR_CONFIDENCE = 0.6;
/** Below this a little dissent from the neighbours is enough. */
const GOOD_CONFIDENCE = 0.86;
/** From this on the outline is right, and an odd one is only a photo from an odd place. */
const FULL_CONFIDENCE = 0.95;
const MAX_DISSENT = 0.06;
const COLUMNS = 96;

/** For each frame, whether its outline misses most of the car (`isLost`) or is at least suspect (`isOdd`). */
export function doubtsOf(lap: (FrameFacts | null)[]) {
  const opinions = secondOpinions(lap);
  return fragmentsIn(lap).map((isFragment, i) => {
    const confidence = lap[i]?.car?.confidence ?? 0;
    const dissent = opinions[i]?.dissent ?? 0;
    const isLost = isFragment || confidence < (dissent > MAX_DISSENT ? FAIR_CONFIDENCE : MIN_CONFIDENCE);
    const allowed = confidence < GOOD_CONFIDENCE ? MAX_DISSENT / 4 : MAX_DISSENT;
    const isOdd = isLost || confidence < FAIR_CONFIDENCE || dissent > allowed;
    return { isLost, isOdd };
  });
}

/** Null in place of each outline that is too poor to say where the car is, unless most are. */
export function usableOutlines(lap: FrameFacts[]) {
  const outlines = lap.map(outlineIn);
  const usable = doubtsOf(lap).map(({ isOdd }, i) => {
    const outline = outlines[i];
    if (!outline || borderShare(outline) > 0.2) return null;
    return isOdd && lap[i]!.car!.confidence < FULL_CONFIDENCE ? null : outline;
  });
  return usable.filter(Boolean).length > lap.length / 2 ? usable : outlines;
}

/** Along the top and back along the bottom, so that point n of one outline matches point n of the next. */
function inColumns(outline: Path): Path {
  const { top, bottom, xOf } = profileOf(outline, COLUMNS);
  const pointsOf = (edge: number[]) => edge.map((y, k) => ({ x: xOf(k), y }));
  return [...pointsOf(top), ...pointsOf(bottom).reverse()];
}

/** For each frame whose own outline is lost, a blend of the nearest ones that are not. Null for the rest. */
export function predictedOutlines(lap: FrameFacts[]): (Path | null)[] {
  const known = doubtsOf(lap).map(({ isLost }, i) => (isLost ? null : inColumns(outlineIn(lap[i]!)!)));
  return known.map((own, i) => {
    if (own || !lap[i]!.car || !known.some(Boolean)) return null;
    const blend = (k: number, axis: 'x' | 'y') => bridged(known.map((path) => path && path[k]![axis]))[i]!;
    return smoothed(
      respaced(
        times(2 * COLUMNS, (k) => ({ x: blend(k, 'x'), y: blend(k, 'y') })),
        0.008,
      ),
      20,
    );
  });
}
