import { toDegrees, wrap } from '@lotlap/domain';
import type { Aim } from './types';

const { sin, cos, atan2, asin } = Math;

type Angles = { alpha: number; beta: number; gamma: number };

/**
 * Turns the device's -Z axis by Rz(alpha)·Rx(beta)·Ry(gamma), all in radians. Alpha alone will not do: it
 * jumps when the phone stands upright.
 */
export function aimOf({ alpha, beta, gamma }: Angles): Omit<Aim, 'turnDegPerS' | 'absolute'> {
  const east = -cos(alpha) * sin(gamma) - sin(alpha) * sin(beta) * cos(gamma);
  const north = -sin(alpha) * sin(gamma) + cos(alpha) * sin(beta) * cos(gamma);
  const twistDeg = toDegrees(atan2(cos(beta) * sin(gamma), sin(beta)));
  const quarterTurns = Math.round(twistDeg / 90);
  return {
    headingDeg: wrap(toDegrees(atan2(east, north)), 360),
    pitchDeg: toDegrees(asin(-cos(beta) * cos(gamma))),
    rollDeg: twistDeg - quarterTurns * 90,
    landscape: quarterTurns % 2 !== 0,
  };
}

/** iOS and Android order a rotation rate's axes differently, so only its length is used. */
export const turnRateOf = (rate: Record<keyof Angles, number | null> | null | undefined) =>
  rate?.alpha == null ? null : Math.hypot(rate.alpha, rate.beta ?? 0, rate.gamma ?? 0);
