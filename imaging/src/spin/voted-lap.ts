import { storePath } from '../cutout/facts.ts';
import { threaded } from '../threads/index.ts';
import type { Lap, LapFrame } from './lap.ts';
import { assessOutlines } from './trust.ts';

// Every preview plans the whole lap, so the vote is tried only where it is likely to change the outline.
const MIN_DEVIATION = 0.01;
const MAX_CONFIDENCE = 0.98;

const voter = threaded<typeof import('./vote.ts')>(new URL('./vote.ts', import.meta.url));

/** `lap` with its outlines as the neighbours' vote will leave them, so that scenery does not distort the layout. */
export async function getVotedLap(lap: Lap): Promise<Lap> {
  const assessments = assessOutlines(lap.frames.map(({ facts }) => facts));

  async function getVotedFrame(frame: LapFrame, index: number): Promise<LapFrame> {
    const { facts } = frame;
    const { comparison } = assessments[index]!;
    if (!facts.car || !comparison) return frame;
    if (comparison.deviation < MIN_DEVIATION || facts.car.confidence > MAX_CONFIDENCE) return frame;
    const outline = await voter.estimateVotedOutline(facts, await frame.cutout(), comparison.outlines);
    if (!outline) return frame;
    return { ...frame, facts: { ...facts, car: { ...facts.car, outline: storePath(outline) } } };
  }
  return { ...lap, frames: await Promise.all(lap.frames.map(getVotedFrame)) };
}
