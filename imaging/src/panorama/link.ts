import { getResiduals } from './adjust.ts';
import { matchPair } from './match.ts';
import { filterConsistent } from './parallax.ts';
import type { PosedPyramid } from './view.ts';

const MIN_MATCHES = 6;
/** Of the places with detail, the share that must match. Unrelated photos match in a few by chance. */
const MIN_MATCHED_SHARE = 0.08;
const MIN_DETAILED = 40;

/** `clashes` is for two frames that both show detail and share none of it, as opposed to a blank overlap. */
export function linkPair(a: PosedPyramid, b: PosedPyramid, rangeDeg: number) {
  const found = matchPair(a, b, rangeDeg);
  const residuals = getResiduals(a.camera, b.camera, found.matches);
  const kept = new Set(filterConsistent(residuals));
  const isLinked = kept.size >= Math.max(MIN_MATCHES, MIN_MATCHED_SHARE * found.detailed);
  return {
    matches: found.matches.filter((_, i) => isLinked && kept.has(residuals[i]!)),
    clashes: !isLinked && found.detailed >= MIN_DETAILED,
  };
}
