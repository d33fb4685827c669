import type { FrameFault } from '@lotlap/domain/frame';
import type { FrameFacts } from '../cutout/facts.ts';
import { median } from '../raster/numbers.ts';
import { borderShare, outlineIn } from './shape.ts';
import { assessOutlines } from './trust.ts';

/** Below this the models found no single subject. */
const MIN_CAR_CONFIDENCE = 0.15;
/** Below this, what reaches the photo's border is more likely a fence than the car. */
const MIN_CUT_OFF_CONFIDENCE = 0.65;
const MAX_BORDER_SHARE = 0.015;
const MIN_SHARPNESS = 0.26;
/** Of the lap's median sharpness. */
const MIN_RELATIVE_SHARPNESS = 0.62;

/** For each frame, why it should be retaken, if it should. A null entry is a frame not analysed yet. */
export function reviewLap(lap: (FrameFacts | null)[]): (FrameFault | null)[] {
  const usualSharpness = median(lap.flatMap((facts) => facts?.car?.sharpness ?? []));
  const assessments = assessOutlines(lap);
  return lap.map((facts, i) => {
    if (!facts) return null;
    const { car } = facts;
    if (!car || car.confidence < MIN_CAR_CONFIDENCE) return 'no_car';
    const touchesBorder = borderShare(outlineIn(facts)!) > MAX_BORDER_SHARE;
    if (touchesBorder && car.confidence >= MIN_CUT_OFF_CONFIDENCE) return 'cut_off';
    if (car.sharpness < Math.max(MIN_SHARPNESS, MIN_RELATIVE_SHARPNESS * usualSharpness)) return 'blurred';
    return assessments[i]!.isSuspect ? 'odd_outline' : null;
  });
}
