import type { FrameFault } from '@lotlap/domain/frame';
import type { FrameFacts } from '../cutout/facts.ts';
import { median } from '../raster/numbers.ts';
import { borderShare, outlineIn } from './shape.ts';
import { doubtsOf, MIN_CONFIDENCE } from './trust.ts';

const MAX_BORDER_SHARE = 0.015;
const MIN_SHARPNESS = 0.26;
/** Of the lap's median sharpness. */
const MIN_RELATIVE_SHARPNESS = 0.62;

/** For each frame, why it should be retaken, if it should. A null entry is a frame not analysed yet. */
export function reviewLap(lap: (FrameFacts | null)[]): (FrameFault | null)[] {
  const usualSharpness = median(lap.flatMap((facts) => facts?.car?.sharpness ?? []));
  const doubts = doubtsOf(lap);
  return lap.map((facts, i) => {
    if (!facts) return null;
    const { car } = facts;
    if (!car || car.confidence < MIN_CONFIDENCE) return 'no_car';
    if (borderShare(outlineIn(facts)!) > MAX_BORDER_SHARE) return 'cut_off';
    if (car.sharpness < Math.max(MIN_SHARPNESS, MIN_RELATIVE_SHARPNESS * usualSharpness)) return 'blurred';
    return doubts[i]!.isOdd ? 'odd_outline' : null;
  });
}
