import { toRadians, turnBetween } from '@lotlap/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aimOf } from './aim';

const { sin, cos, asin, atan2 } = Math;
const mix = (a, p, b, q) => a.map((value, axis) => value * p + b[axis] * q);

/** Builds the phone's axes (east, north, up) from a pose, and reads them as Android's `getOrientation` does. */
function androidAngles(headingDeg, pitchDeg, twistDeg) {
  const [h, p, t] = [headingDeg, pitchDeg, twistDeg].map(toRadians);
  const right = [cos(h), -sin(h), 0];
  const up = [-sin(h) * sin(p), -cos(h) * sin(p), cos(p)];
  const [x, y] = [mix(right, cos(t), up, -sin(t)), mix(right, sin(t), up, cos(t))];
  const [azimuth, pitch, roll] = [atan2(y[0], y[1]), asin(-y[2]), atan2(-x[2], -sin(p))];
  return { alpha: -azimuth, beta: -pitch, gamma: roll };
}

test('the heading, pitch and roll of the camera come out the same whichever way up the phone is', () => {
  const degrees = (min, max) => fc.integer({ min, max }).map((whole) => whole + 0.5);
  const recovers = fc.property(
    degrees(0, 359),
    degrees(-60, 60),
    degrees(-40, 40),
    fc.nat(3),
    (heading, pitch, roll, turns) => {
      const aim = aimOf(androidAngles(heading, pitch, roll + turns * 90));
      expect(turnBetween(heading, aim.headingDeg)).toBeCloseTo(0, 5);
      expect(aim).toMatchObject({
        pitchDeg: expect.closeTo(pitch, 5),
        rollDeg: expect.closeTo(roll, 5),
        landscape: turns % 2 === 1,
      });
    },
  );
  fc.assert(recovers, { seed: 1, numRuns: 500 });
});
