import { clamp, type FrameKind, MARKER_TOLERANCE_DEG } from '@lotlap/domain';
import type { Aim } from '@/device/types';

/** On the move, part of the tolerance is left for the sensor's noise and drift. */
export const MOVING_TOLERANCE_DEG = MARKER_TOLERANCE_DEG - 0.7;
/** After standing this long anywhere within the tolerance, the photo is taken there. */
export const SETTLE_MS = 700;
export const STANDING_DEG = 0.8;

/** A brisk walk turns the phone 12° a second, and each step shakes it besides. */
const STEADY_DEG_PER_S = 30;
const ON_MARKER_DEG = 1;
const USUAL_LAG_MS = 350;

const PITCH_RANGES_DEG = { exterior: [-35, 15], interior: [-20, 15] } as const;
const MAX_ROLL_DEG = 10;

export function isLevel(kind: FrameKind, { pitchDeg, rollDeg }: Aim) {
  const [lowest, highest] = PITCH_RANGES_DEG[kind];
  return Math.abs(rollDeg) <= MAX_ROLL_DEG && pitchDeg >= lowest && pitchDeg <= highest;
}

export const isSteady = (aim: Aim, degPerS: number) =>
  (aim.turnDegPerS ?? Math.abs(degPerS)) <= STEADY_DEG_PER_S;

/**
 * The photo is exposed at some moment between the call and its answer. So the shutter is released early, by
 * half of what the phone will turn until then. `offsetDeg` is clockwise from the marker.
 */
export function isTimeToShoot(offsetDeg: number, degPerS: number, lagMs: number, readingMs: number) {
  if (Math.abs(offsetDeg) <= ON_MARKER_DEG) return true;
  const sweepDeg = (Math.abs(degPerS) * (Math.max(lagMs, USUAL_LAG_MS) + readingMs)) / 1000;
  const approaching = offsetDeg * degPerS < 0;
  return approaching && Math.abs(offsetDeg) <= clamp(sweepDeg / 2, ON_MARKER_DEG, MOVING_TOLERANCE_DEG);
}
