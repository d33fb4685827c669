import type { FrameFault } from '@lotlap/domain/frame';
import type { FrameFacts } from '../cutout/facts.ts';
import { median } from '../raster/numbers.ts';
import { secondOpinions } from './neighbours.ts';
import { borderShare, fragmentsIn, outlineIn } from './shape.ts';

const MIN_CONFIDENCE = 0.3;
/** Below this the models saw different things, so the outline may be only a part of the car. */
const SURE_CONFIDENCE = 0.6;
const MAX_BORDER_SHARE = 0.015;
const MIN_SHARPNESS = 0.26;
/** Of the lap's median sharpness. */
const MIN_RELATIVE_SHARPNESS = 0.62;
const MAX_DISSENT = 0.06;

/** For each frame, why it should be retaken, if it should. A null entry is a frame not analysed yet. */
export function reviewLap(lap: (FrameFacts | null)[]): (FrameFault | null)[] {
  const usualSharpness = median(lap.flatMap((facts) => facts?.car?.sharpness ?? []));
  const opinions = secondOpinions(lap);
  const isFragment = fragmentsIn(lap);
  return lap.map((facts, i) => {
    if (!facts) return null;
    const { car } = facts;
    if (!car || car.confidence < MIN_CONFIDENCE) return 'no_car';
    if (borderShare(outlineIn(facts)!) > MAX_BORDER_SHARE) return 'cut_off';
    if (car.sharpness < Math.max(MIN_SHARPNESS, MIN_RELATIVE_SHARPNESS * usualSharpness)) return 'blurred';
    const isOdd =
      isFragment[i] || car.confidence < SURE_CONFIDENCE || (opinions[i]?.dissent ?? 0) > MAX_DISSENT;
    return isOdd ? 'odd_outline' : null;
  });
}
